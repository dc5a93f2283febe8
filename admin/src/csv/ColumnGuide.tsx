import { PagedTable } from './PagedTable';

const OWN_COLUMNS = {
  facilities: [
    ['category', 'Required', 'Toilets, lifts, bike parking, ticket machines or assistance point.'],
    ['description, location', 'Optional', 'What a traveller should know, and where to find it.'],
  ],
  shops: [
    ['name', 'Required', 'The shop’s name.'],
    ['category', 'Optional', 'In your own words, such as “Coffee”.'],
    [
      'monday to sunday',
      'Optional',
      '“9:00-17:30”, “07:00-12:00, 13:00-21:00”, “all day” or “closed”. Seven empty days mean that the hours are unknown.',
    ],
  ],
};

export type SheetName = keyof typeof OWN_COLUMNS;

export const ColumnGuide = ({ resource }: { resource: SheetName }) => (
  <PagedTable
    label="Columns of the file"
    items={[
      ['station or station_id', 'Required', 'The station’s name, or its id or code in the timetable.'],
      ...OWN_COLUMNS[resource],
      ['remove', 'Optional', '“yes” removes it. What the file does not mention stays as it is.'],
      ['id, version', 'Optional', 'An export fills these in. Leave them empty in a new row.'],
    ]}
    columns={{
      Column: ([column]) => <strong>{column}</strong>,
      Needed: ([, need]) => need,
      'What goes in it': ([, , meaning]) => meaning,
    }}
  />
);

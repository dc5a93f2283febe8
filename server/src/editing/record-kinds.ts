import type { EditSummary } from '@perron/domain/edit-log';
import { routeInWords, type NamedStation } from '@perron/domain/editing';
import { weekOfHours } from '@perron/domain/opening-hours';
import { writeDayHours } from '@perron/domain/typed-hours';
import { facilities, shops, stepFreeStates, writtenDisruptions } from './tables';

type EditedTable = typeof facilities | typeof shops | typeof stepFreeStates | typeof writtenDisruptions;
type Bookkeeping = Pick<EditedTable['$inferSelect'], 'id' | 'version' | 'updatedAt' | 'updatedBy' | 'words'>;

/** The columns that an editor's input decides. */
export type ValuesOf<Table extends EditedTable> = Omit<Table['$inferSelect'], keyof Bookkeeping>;
export type Stored<Values> = Values & Bookkeeping;

/** What saving, moving and logging need to know of one kind of record. */
export interface RecordKind<Values> {
  subject: EditSummary['subject'];
  table: EditedTable;
  label(values: Values): string;
  place(values: Values): string;
  /** All that it says, as text: for the log, for search and for spreadsheets. */
  fields(values: Values): Record<string, string>;
  stations(values: Values): NamedStation[];
  withStations<Row extends Values>(row: Row, replace: (station: NamedStation) => NamedStation): Row;
}

export interface AtStation {
  stationId: string;
  stationName: string;
}

const atOneStation: Pick<RecordKind<AtStation>, 'place' | 'stations' | 'withStations'> = {
  place: ({ stationName }) => stationName,
  stations: ({ stationId, stationName }) => [{ id: stationId, name: stationName }],
  withStations(row, replace) {
    const { id, name } = replace({ id: row.stationId, name: row.stationName });
    return { ...row, stationId: id, stationName: name };
  },
};

export const DAY_FIELDS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

export const FACILITY: RecordKind<ValuesOf<typeof facilities>> = {
  ...atOneStation,
  subject: 'facility',
  table: facilities,
  label: ({ category }) => category,
  fields: ({ stationName, category, description, location }) => ({
    station: stationName,
    category,
    description,
    location,
  }),
};

export const SHOP: RecordKind<ValuesOf<typeof shops>> = {
  ...atOneStation,
  subject: 'shop',
  table: shops,
  label: ({ name }) => name,
  fields({ stationName, name, category, openingHours }) {
    const fields: Record<string, string> = { station: stationName, name, category };
    for (const { day, spans } of weekOfHours(openingHours)) {
      fields[DAY_FIELDS[day]] = openingHours.length > 0 ? writeDayHours(spans) : '';
    }
    return fields;
  },
};

export const STEP_FREE: RecordKind<ValuesOf<typeof stepFreeStates>> = {
  ...atOneStation,
  subject: 'step_free',
  table: stepFreeStates,
  label: () => '',
  fields: ({ stationName, stepFree }) => ({ station: stationName, step_free: stepFree }),
};

export const DISRUPTION: RecordKind<ValuesOf<typeof writtenDisruptions>> = {
  subject: 'disruption',
  table: writtenDisruptions,
  label: ({ title }) => title,
  place: routeInWords,
  fields: (values) => ({
    kind: values.kind,
    title: values.title,
    route: values.route,
    stations: values.stations.map(({ name }) => name).join(', '),
    start: values.startsAt.toISOString(),
    end: values.endsAt?.toISOString() ?? '',
    cause: values.cause,
    advice: values.advice,
    alternative_transport: values.alternativeTransport,
    may_not_run: values.mayNotRun ? 'yes' : '',
  }),
  stations: ({ stations }) => stations,
  withStations(row, replace) {
    const distinct = new Map(row.stations.map(replace).map((station) => [station.id, station]));
    return { ...row, stations: [...distinct.values()] };
  },
};

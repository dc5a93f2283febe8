import DoneIcon from '@mui/icons-material/Check';
import { Stack } from '@mui/material';
import type { StationSummary } from '@perron/domain/editing';
import { DataTable } from 'react-admin';
import { useCount } from '../api/queries';
import { stationPath } from '../paths';
import { BlankState } from '../ui/BlankState';
import { RowLink } from '../ui/cells';
import { Filter, ListPage } from '../ui/ListPage';
import { Tag } from '../ui/Tag';
import { figure } from '../words';
import { StepFreeTag } from './StepFree';

const Column = DataTable.Col<StationSummary>;

const COUNTS = {
  dailyDepartures: 'Departures a day',
  facilityCount: 'Facilities',
  shopCount: 'Shops',
} as const;

const ALL_CLEAR: Partial<Record<string, { title: string; hint: string }>> = {
  empty: {
    title: 'Every station has content',
    hint: 'A station that a new timetable adds will be listed here.',
  },
  gone: {
    title: 'No content has lost its station',
    hint: 'When a station leaves the timetable, it is listed here until you move its content.',
  },
};

function StateFilter() {
  const segments = [
    { value: '', label: 'All', count: useCount('stations', {}) },
    { value: 'empty', label: 'No content yet', count: useCount('stations', { state: 'empty' }) },
    { value: 'gone', label: 'Gone from the timetable', count: useCount('stations', { state: 'gone' }) },
  ];
  return <Filter name="state" label="Which stations" segments={segments} />;
}

const Name = ({ id, name, gone, facilityCount, shopCount }: StationSummary) => (
  <Stack direction="row" flexWrap="wrap" alignItems="center" columnGap={1.5} minHeight={24}>
    <RowLink to={stationPath(id)}>{name}</RowLink>
    {gone && <Tag tone="critical">Gone from the timetable</Tag>}
    {!gone && facilityCount + shopCount === 0 && <Tag tone="neutral">No content yet</Tag>}
  </Stack>
);

export const StationList = () => (
  <ListPage
    title="Stations"
    intro="Choose a station to edit its facilities, shops and step-free access."
    search="Find a station"
    sort={{ field: 'match', order: 'ASC' }}
    rowClick="show"
    filters={<StateFilter />}
    blank={({ state = '' }) => ALL_CLEAR[state] && <BlankState icon={DoneIcon} {...ALL_CLEAR[state]} />}
  >
    <Column source="name" label="Station" render={(station) => <Name {...station} />} />
    <Column label="Access" render={(station) => <StepFreeTag station={station} />} />
    {Object.entries(COUNTS).map(([source, label]) => (
      <Column
        key={source}
        {...{ source, label }}
        align="right"
        sortByOrder="DESC"
        render={(station) => figure(station[source as keyof typeof COUNTS])}
      />
    ))}
  </ListPage>
);

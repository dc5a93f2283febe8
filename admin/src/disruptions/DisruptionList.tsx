import AddIcon from '@mui/icons-material/Add';
import WarningIcon from '@mui/icons-material/WarningAmberRounded';
import { Button } from '@mui/material';
import { routeInWords, type DisruptionRecord } from '@perron/domain/editing';
import { toMs } from '@perron/domain/time';
import { DataTable } from 'react-admin';
import { Link } from 'react-router';
import { useNetwork, useWhen } from '../shell/network';
import { BlankState } from '../ui/BlankState';
import { LastChangedColumn, RowLink, SecondLine } from '../ui/cells';
import { Filter, ListPage } from '../ui/ListPage';
import { Tag } from '../ui/Tag';
import { allOr } from '../words';
import { KINDS } from './disruption-form';

const Column = DataTable.Col<DisruptionRecord>;

function State({ kind, end }: Pick<DisruptionRecord, 'kind' | 'end'>) {
  const { now } = useNetwork();
  if (end && toMs(end) <= toMs(now)) return <Tag tone="neutral">Ended</Tag>;
  return <Tag tone={KINDS[kind].tone}>{KINDS[kind].label}</Tag>;
}

export function DisruptionList() {
  const when = useWhen();
  return (
    <ListPage
      title="Disruptions"
      intro="Written by hand. Travellers see these beside those from the live feed."
      search="Title, station or text"
      sort={{ field: 'start', order: 'DESC' }}
      rowClick="edit"
      actions={
        <Button variant="contained" component={Link} to="/disruptions/create" startIcon={<AddIcon />}>
          Write a disruption
        </Button>
      }
      filters={<Filter name="period" label="Period" segments={allOr(['current', 'upcoming', 'ended'])} />}
      blank={({ period }) =>
        !period && (
          <BlankState
            icon={WarningIcon}
            title="Nothing written yet"
            hint="Write a disruption or planned work when the live feed does not tell travellers enough."
          />
        )
      }
    >
      <Column
        source="title"
        label="Title"
        render={(record) => (
          <>
            <RowLink to={`/disruptions/${record.id}`}>{record.title}</RowLink>
            <SecondLine>{routeInWords(record) || 'General notice'}</SecondLine>
          </>
        )}
      />
      <Column label="State" render={({ kind, end }) => <State {...{ kind, end }} />} />
      <Column
        source="start"
        label="Period"
        sx={{ minWidth: 200 }}
        render={({ start, end }) => (
          <>
            {when(start)}
            <SecondLine>until {end ? when(end) : 'further notice'}</SecondLine>
          </>
        )}
      />
      <LastChangedColumn />
    </ListPage>
  );
}

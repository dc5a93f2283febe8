import HistoryIcon from '@mui/icons-material/History';
import { Chip } from '@mui/material';
import type { LoggedEdit } from '@perron/domain/edit-log';
import { DataTable, useListContext } from 'react-admin';
import { BlankState } from '../ui/BlankState';
import { RowLink, SecondLine, WhenAndWho } from '../ui/cells';
import { Filter, ListPage } from '../ui/ListPage';
import { Tag } from '../ui/Tag';
import { ACTION_TONES, deedOf, titleOf } from './edit-words';
import { FieldChanges } from './FieldChanges';

const Column = DataTable.Col<LoggedEdit>;

const SUBJECTS = [
  { value: '', label: 'All' },
  { value: 'facility', label: 'Facilities', resource: 'facilities' },
  { value: 'shop', label: 'Shops', resource: 'shops' },
  { value: 'step_free', label: 'Step-free' },
  { value: 'disruption', label: 'Disruptions', resource: 'disruptions' },
  { value: 'feedback', label: 'Feedback', resource: 'feedback' },
];

/** Says so when the editor came here for the history of one record or station. */
function Scope() {
  const { filterValues, setFilters } = useListContext();
  const { recordId, stationId, ...others } = filterValues;
  if (!recordId && !stationId) return null;
  const widen = () => setFilters(others);
  return (
    <Chip
      label={recordId ? 'One record' : 'One station'}
      onClick={widen}
      onDelete={widen}
      sx={{ alignSelf: 'center' }}
    />
  );
}

function Subject({ edit }: { edit: LoggedEdit }) {
  const resource = SUBJECTS.find(({ value }) => value === edit.subject)?.resource;
  return (
    <>
      {resource && edit.action !== 'removed' ? (
        <RowLink to={`/${resource}/${edit.recordId}`}>{titleOf(edit)}</RowLink>
      ) : (
        <strong>{titleOf(edit)}</strong>
      )}
      <SecondLine>{edit.place}</SecondLine>
    </>
  );
}

export const ChangeList = () => (
  <ListPage
    title="Changes"
    intro="Who changed what, and when."
    search="Editor, name or station"
    sort={{ field: 'at', order: 'DESC' }}
    rowClick={false}
    filters={
      <>
        <Scope />
        <Filter name="subject" label="Kind of record" segments={SUBJECTS} />
      </>
    }
    blank={(filter) =>
      Object.keys(filter).length === 0 && (
        <BlankState
          icon={HistoryIcon}
          title="No changes yet"
          hint="Every edit, import and answer will be listed here."
        />
      )
    }
  >
    <Column source="at" label="When" render={({ at, editor }) => <WhenAndWho at={at} by={editor} />} />
    <Column label="Action" render={(edit) => <Tag tone={ACTION_TONES[edit.action]}>{deedOf(edit)}</Tag>} />
    <Column label="Record" sx={{ width: '22%' }} render={(edit) => <Subject edit={edit} />} />
    <Column label="Details" sx={{ width: '44%' }} render={(edit) => <FieldChanges edit={edit} />} />
  </ListPage>
);

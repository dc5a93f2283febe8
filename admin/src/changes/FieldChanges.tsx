import { Box } from '@mui/material';
import type { EditSummary } from '@perron/domain/edit-log';
import { Fragment } from 'react';
import { useWhen } from '../shell/network';
import { DAY_NAMES, inWords } from '../words';

type Field = EditSummary['fields'][number];

const LABELS: Partial<Record<string, string>> = {
  step_free: 'Step-free',
  alternative_transport: 'Alternative',
};

const grid = { display: 'grid', gridTemplateColumns: 'minmax(76px, max-content) 1fr', columnGap: 1.5, m: 0 };

/** Days in a row that changed alike read as one line: "Mon–Fri". */
function lines(fields: Field[]) {
  const joined: (Field & { label: string; day: number })[] = [];
  for (const field of fields) {
    const label = LABELS[field.name] ?? inWords(field.name);
    const day = DAY_NAMES.indexOf(label);
    const last = joined.at(-1);
    const followsAlike =
      last &&
      last.day >= 0 &&
      (last.day + 1) % 7 === day &&
      last.before === field.before &&
      last.after === field.after;
    if (followsAlike) Object.assign(last, { day, label: `${last.label.slice(0, 3)}–${label.slice(0, 3)}` });
    else joined.push({ ...field, label, day });
  }
  return joined;
}

/** What an edit did, field by field. */
export function FieldChanges({ edit: { action, subject, fields } }: { edit: EditSummary }) {
  const when = useWhen();
  const codes = ['kind', 'status', 'step_free', 'may_not_run', subject === 'facility' && 'category'];
  // The title and the place beside it say these already, unless they are what changed.
  const known =
    action === 'changed' ? [] : ['station', 'name', 'title', subject === 'facility' && 'category'];

  function shown(name: string, value: string) {
    if (value && (name === 'start' || name === 'end')) return when(value);
    return codes.includes(name) ? inWords(value) : value;
  }

  const listed = lines(fields.filter(({ name }) => !known.includes(name)));
  if (listed.length === 0) return null;
  return (
    <Box component="dl" sx={grid}>
      {listed.map(({ name, label, before, after }) => (
        <Fragment key={name}>
          <Box component="dt" color="text.secondary">
            {label}
          </Box>
          <Box component="dd" m={0} color="text.primary" whiteSpace="pre-line">
            {before && (
              <Box component="del" color="text.secondary">
                {shown(name, before)}
              </Box>
            )}
            {before && after && ' → '}
            {shown(name, after)}
          </Box>
        </Fragment>
      ))}
    </Box>
  );
}

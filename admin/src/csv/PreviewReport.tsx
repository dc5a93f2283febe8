import { Box, Stack, Typography } from '@mui/material';
import type { ImportCounts, ImportPreview } from '@perron/domain/content-import';
import type { ReactNode } from 'react';
import { ACTION_TONES, titleOf } from '../changes/edit-words';
import { FieldChanges } from '../changes/FieldChanges';
import { SecondLine } from '../ui/cells';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Page';
import { Tag } from '../ui/Tag';
import { counted, figure } from '../words';
import { PagedTable } from './PagedTable';

const PLANNED = { added: 'to add', changed: 'to change', removed: 'to remove', unchanged: 'unchanged' };
const VERBS = { added: 'Add', changed: 'Change', removed: 'Remove', answered: 'Answer' };

export const editCount = ({ added, changed, removed }: ImportCounts) => added + changed + removed;

const Problems = ({ problems, problemCount }: ImportPreview) => (
  <>
    <Notice tone="critical">
      <strong>This file has {counted(problemCount, 'problem')}, so none of it can be imported.</strong> Mend
      the file and choose it again.{' '}
      {problemCount > problems.length && `The first ${figure(problems.length)} are listed.`}
    </Notice>
    <PagedTable
      label="Problems"
      items={problems}
      columns={{
        Row: ({ row }) => row,
        Column: ({ column }) => <strong>{column ?? 'Whole row'}</strong>,
        Problem: ({ message }) => message,
      }}
    />
  </>
);

const Edits = ({ counts, edits, children }: ImportPreview & { children: ReactNode }) => (
  <>
    <Section>
      <Stack direction="row" flexWrap="wrap" alignItems="center" gap={2}>
        <Stack role="status" direction="row" flexWrap="wrap" flex="1 1 auto" columnGap={6} rowGap={2}>
          {Object.entries(PLANNED).map(([action, words]) => (
            <Box key={action}>
              <Typography variant="h3" component="span">
                {figure(counts[action as keyof ImportCounts])}
              </Typography>{' '}
              <SecondLine>{words}</SecondLine>
            </Box>
          ))}
        </Stack>
        {children}
      </Stack>
    </Section>
    {editCount(counts) > edits.length && (
      <Notice tone="neutral">The first {figure(edits.length)} changes are listed.</Notice>
    )}
    <PagedTable
      label="Changes"
      items={edits}
      columns={{
        Row: ({ row }) => row,
        Action: ({ action }) => <Tag tone={ACTION_TONES[action]}>{VERBS[action]}</Tag>,
        Record: (edit) => (
          <Box sx={{ overflowWrap: 'anywhere' }}>
            <strong>{titleOf(edit)}</strong>
            <SecondLine>{edit.place}</SecondLine>
          </Box>
        ),
        Details: (edit) => <FieldChanges edit={edit} />,
      }}
    />
  </>
);

/** What an import would do. Its child, the button that does it, is offered only when there is something to do. */
export function PreviewReport({ preview, children }: { preview: ImportPreview; children: ReactNode }) {
  const { counts, problemCount, ignoredColumns } = preview;
  const nothingToDo = (
    <Notice tone="neutral">
      {counts.unchanged > 0
        ? 'Nothing to import: all that this file says is so already.'
        : 'This file has a header, but no rows.'}
    </Notice>
  );
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Notice tone="warning">These columns are not read: {ignoredColumns.join(', ')}.</Notice>
      )}
      {problemCount > 0 && <Problems {...preview} />}
      {problemCount === 0 && (editCount(counts) > 0 ? <Edits {...preview}>{children}</Edits> : nothingToDo)}
    </>
  );
}

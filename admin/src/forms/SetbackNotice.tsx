import { Box, Stack } from '@mui/material';
import { useLatestEdits } from '../api/queries';
import { FieldChanges } from '../changes/FieldChanges';
import { Notice } from '../ui/Notice';
import type { Setback } from './use-record-form';

const MOST_EDITS_SHOWN = 5;

function TheirEdits({ recordId, edits }: { recordId: string; edits: number }) {
  const { data = [] } = useLatestEdits({ recordId }, Math.min(edits, MOST_EDITS_SHOWN));
  return (
    <Stack gap={1} mt={1}>
      {data.toReversed().map((edit) => (
        <Box key={edit.id} borderLeft={2} pl={1.5}>
          {edit.editor}
          <FieldChanges edit={edit} />
        </Box>
      ))}
    </Stack>
  );
}

export function SetbackNotice({ setback, noun }: { setback: Setback; noun: string }) {
  if (setback.kind === 'failed') {
    return (
      <Notice tone="critical">
        <strong>That did not go through.</strong> {setback.message}
      </Notice>
    );
  }
  return (
    <Notice tone="warning">
      <strong>
        Someone {setback.kind} this {noun} while you had it open.
      </strong>{' '}
      {setback.kind === 'removed' ? (
        'What you typed is still here. Save to add it again.'
      ) : (
        <>
          What you typed is kept, and the other fields now show their version. Check it and try again.
          <TheirEdits {...setback} />
        </>
      )}
    </Notice>
  );
}

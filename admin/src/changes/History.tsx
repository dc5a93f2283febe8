import { Box, Button, Typography } from '@mui/material';
import { Link } from 'react-router';
import { useLatestEdits } from '../api/queries';
import { useWhen } from '../shell/network';
import { Aside } from '../ui/Page';
import { counted } from '../words';
import { deedOf, titleOf } from './edit-words';

const MOST_SHOWN = 5;

/** A line with a ring at each stop, like a train's. */
const stop = {
  position: 'relative',
  pb: 1.5,
  pl: 3,
  '&::before, &:not(:last-child)::after': { content: '""', position: 'absolute', color: 'primary.main' },
  '&::before': { top: 5, left: 0, width: 10, height: 10, border: 2, borderRadius: '50%' },
  '&::after': { top: 15, bottom: -5, left: 4, borderLeft: 2 },
};

/** The latest edits of one record, or of all at one station. */
export function History(filter: { recordId: string } | { stationId: string }) {
  const when = useWhen();
  const { data = [], total = 0 } = useLatestEdits(filter, MOST_SHOWN);
  if (total === 0) return null;
  return (
    <Aside title="Latest changes">
      <Box component="ol" sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {data.map((edit) => (
          <Box key={edit.id} component="li" sx={stop}>
            <Typography variant="body2">
              {'stationId' in filter ? (
                <>
                  <strong>{titleOf(edit)}</strong> {deedOf(edit).toLowerCase()}
                </>
              ) : (
                deedOf(edit)
              )}
            </Typography>
            <Typography variant="caption" component="p" color="textSecondary">
              {when(edit.at)} · {edit.editor}
            </Typography>
          </Box>
        ))}
      </Box>
      <Button
        component={Link}
        to={`/changes?${new URLSearchParams({ filter: JSON.stringify(filter) })}`}
        sx={{ alignSelf: 'start', mt: -2, ml: 1 }}
      >
        See {counted(total, 'change')} in full
      </Button>
    </Aside>
  );
}

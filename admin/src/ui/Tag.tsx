import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { RADIUS, toned, type Tone } from '../theme/tokens';

const shape = { display: 'inline-block', px: 1, py: 0.5, borderRadius: RADIUS.tag, whiteSpace: 'nowrap' };

export const Tag = ({ tone, children }: { tone: Tone; children: ReactNode }) => (
  <Box component="span" sx={{ ...shape, ...toned(tone), typography: 'caption', fontWeight: 600 }}>
    {children}
  </Box>
);

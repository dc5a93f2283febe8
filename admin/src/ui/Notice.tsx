import DoneIcon from '@mui/icons-material/CheckCircleOutline';
import ErrorIcon from '@mui/icons-material/ErrorOutline';
import InfoIcon from '@mui/icons-material/InfoOutlined';
import WarningIcon from '@mui/icons-material/WarningAmberRounded';
import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { RADIUS, toned, type Tone } from '../theme/tokens';

const ICONS = { good: DoneIcon, warning: WarningIcon, critical: ErrorIcon, neutral: InfoIcon };

/** A strip with an icon and a sentence or two. */
export function Notice({ tone, children }: { tone: Tone; children: ReactNode }) {
  const Icon = ICONS[tone];
  const isUrgent = tone === 'critical' || tone === 'warning';
  return (
    <Stack
      role={isUrgent ? 'alert' : 'status'}
      direction="row"
      sx={{ ...toned(tone), gap: 1.5, px: 2, py: 1.5, borderRadius: RADIUS.field, typography: 'body2' }}
    >
      <Icon fontSize="small" />
      <Box flex={1} minWidth={0}>
        {children}
      </Box>
    </Stack>
  );
}

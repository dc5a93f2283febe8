import type { SvgIconComponent } from '@mui/icons-material';
import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { RingedIcon } from './RingedIcon';

interface Props {
  icon: SvgIconComponent;
  title: string;
  hint: string;
  /** It stands in for the whole page, so its title is the page's. */
  whole?: boolean;
  /** The next step. */
  children?: ReactNode;
}

export const BlankState = ({ icon, title, hint, whole, children }: Props) => (
  <Stack alignItems="center" textAlign="center" gap={1} px={3} py={whole ? 16 : 8}>
    <RingedIcon icon={icon} size={64} />
    <Typography variant="h2" component={whole ? 'h1' : 'h2'} mt={1}>
      {title}
    </Typography>
    <Typography color="textSecondary" maxWidth={460} mb={1}>
      {hint}
    </Typography>
    {children}
  </Stack>
);

import type { SvgIconComponent } from '@mui/icons-material';
import { Box } from '@mui/material';

const ring = { display: 'grid', placeItems: 'center', flexShrink: 0, border: 1.5, borderRadius: '50%' };

export const RingedIcon = ({ icon: Icon, size = 40 }: { icon: SvgIconComponent; size?: number }) => (
  <Box component="span" sx={{ ...ring, width: size, height: size, color: 'primary.main' }}>
    <Icon sx={{ fontSize: size * 0.55 }} />
  </Box>
);

import { Stack, Typography } from '@mui/material';
import mark from './mark.svg';

export const Wordmark = () => (
  <Stack direction="row" gap={1.5} alignItems="center">
    <img src={mark} alt="" width={40} height={40} />
    <div>
      <Typography variant="h2" component="p" lineHeight={1}>
        Perron
      </Typography>
      <Typography variant="caption" component="p" color="textSecondary">
        for editors
      </Typography>
    </div>
  </Stack>
);

import { Box, Stack, Typography } from '@mui/material';
import { openState } from '@perron/domain/opening-hours';
import type { Shop } from '@perron/domain/station-content';
import { useNetwork } from '../shell/network';
import { SecondLine } from '../ui/cells';
import { Tag } from '../ui/Tag';
import { stateInWords } from './hours';

type Props = Omit<Shop, 'id' | 'stationId'> & { timeZone?: string };

/** A shop, and whether it is open on its station's clock. */
export function ShopLine({ name, category, openingHours, timeZone }: Props) {
  const network = useNetwork();
  const now = openState(openingHours, network.now, timeZone ?? network.timeZone);
  return (
    <Stack direction="row" flex={1} flexWrap="wrap" alignItems="center" gap={1}>
      <Box flex="1 1 240px">
        <Typography variant="subtitle1">{name}</Typography>
        <SecondLine>{category}</SecondLine>
      </Box>
      <Tag tone={now.state === 'open' ? 'good' : 'neutral'}>{stateInWords(now)}</Tag>
    </Stack>
  );
}

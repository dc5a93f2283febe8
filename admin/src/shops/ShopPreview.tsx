import { Box, Card, Stack } from '@mui/material';
import type { ShopDraft } from '@perron/domain/editing';
import { OpeningHours, weekOfHours } from '@perron/domain/opening-hours';
import { localDay, weekdayOf } from '@perron/domain/time';
import { useWatch } from 'react-hook-form';
import { useStations } from '../forms/use-stations';
import { useNetwork } from '../shell/network';
import { DAY_NAMES } from '../words';
import { dayInWords, tidyHours } from './hours';
import { ShopLine } from './ShopLine';

const week = { gap: 0.75, mt: 2, mb: 0, pt: 2, borderTop: 1, borderColor: 'divider', typography: 'body2' };

export function ShopPreview() {
  const { stationId, name, category, openingHours } = useWatch() as ShopDraft;
  const network = useNetwork();
  const timeZone = useStations().find(stationId)?.timeZone ?? network.timeZone;
  const today = weekdayOf(localDay(network.now, timeZone));
  const hours = tidyHours(openingHours).filter((span) => OpeningHours.element.safeParse(span).success);

  return (
    <Card sx={{ p: 2 }}>
      <ShopLine name={name.trim() || 'Name'} category={category} openingHours={hours} timeZone={timeZone} />
      {hours.length > 0 && (
        <Stack component="dl" sx={week}>
          {weekOfHours(hours).map(({ day, spans }) => (
            <Stack
              key={day}
              direction="row"
              gap={2}
              sx={day === today ? { fontWeight: 600 } : { color: 'text.secondary' }}
            >
              <Box component="dt" flexShrink={0}>
                {DAY_NAMES[day]}
              </Box>
              <Box
                component="dd"
                sx={{ ml: 'auto', textAlign: 'right', fontVariantNumeric: 'tabular-nums', whiteSpace: 'pre' }}
              >
                {dayInWords(spans).replaceAll(', ', '\n')}
              </Box>
            </Stack>
          ))}
        </Stack>
      )}
    </Card>
  );
}

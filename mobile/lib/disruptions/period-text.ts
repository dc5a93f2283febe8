import type { Period } from '@perron/domain/disruption';
import { DAY_MS, localDay, toMs } from '@perron/domain/time';
import type { JourneyWords } from '../journey/journey-words';

/** Further off than this, a date without its year could be either of two. */
const CLEAR_WITHOUT_YEAR_MS = 180 * DAY_MS;

/** "Today 06:00 – 16:00", "Sat 9 Jan 01:00 – Mon 11 Jan 05:00" or "Today 06:00, until further notice" */
export function periodText(
  { start, end }: Period,
  zone: string,
  nowMs: number,
  { t, format }: Pick<JourneyWords, 't' | 'format'>,
): string {
  function dated(moment: string) {
    const day = localDay(moment, zone);
    const year = Math.abs(toMs(moment) - nowMs) > CLEAR_WITHOUT_YEAR_MS ? ` ${day.slice(0, 4)}` : '';
    return `${format.day(day, zone)}${year} ${format.time(moment, zone)}`;
  }
  if (!end) return t('disruptions.openEnded', { start: dated(start) });
  return `${dated(start)} – ${localDay(start, zone) === localDay(end, zone) ? format.time(end, zone) : dated(end)}`;
}

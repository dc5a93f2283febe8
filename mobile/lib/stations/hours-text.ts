import { isAllDay, type OpeningSpan, type OpenState } from '@perron/domain/opening-hours';
import type { TFunction } from 'i18next';
import type { Formatter } from '../format/formatter';

/** "Open now · until 21:00" or "Closed · opens Mon 07:00" */
export function openStateText(t: TFunction, format: Formatter, open: OpenState): string {
  const when = ({ day, time }: { day?: number; time: string }) =>
    day === undefined ? time : `${format.weekday(day)} ${time}`;
  switch (open.state) {
    case 'unknown':
      return t('station.hours.unknown');
    case 'closed':
      return t('station.hours.opens', { when: when(open.opens) });
    case 'open':
      return open.until
        ? t('station.hours.openUntil', { when: when(open.until) })
        : t('station.hours.alwaysOpen');
  }
}

/** One day's hours, a line for each span. */
export function dayHoursText(t: TFunction, spans: OpeningSpan[]): string[] {
  if (spans.length === 0) return [t('station.hours.closed')];
  return spans.map((span) => (isAllDay(span) ? t('station.hours.allDay') : `${span.open} – ${span.close}`));
}

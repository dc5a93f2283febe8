import { clockTime, localDay, localMoment, shiftDay, toInstant } from '@perron/domain/time';
import { isEndOfDay, readClockTime } from '@perron/domain/typed-hours';
import { Day } from '@perron/domain/values';

/** A date and a time as typed, on the network's clock. */
export interface LocalTime {
  day: string;
  time: string;
  /** Kept until either is typed over, since one hour a year comes twice on that clock. */
  instant?: string;
}

export const toLocalTime = (instant: string | undefined, timeZone: string): LocalTime =>
  instant
    ? { day: localDay(instant, timeZone), time: clockTime(instant, timeZone), instant }
    : { day: '', time: '' };

/** Undefined when both parts are empty, and '' when they make no moment, which the schema refuses. */
export function instantOf({ day, time, instant }: LocalTime, timeZone: string): string | undefined {
  if (instant || (!day && !time.trim())) return instant;
  const clock = readClockTime(time);
  // While a year is being typed it reads 0002, then 0020.
  const isWhole = clock && Day.safeParse(day).success && day.startsWith('2');
  return isWhole ? toInstant(localMoment(isEndOfDay(time) ? shiftDay(day, 1) : day, clock, timeZone)) : '';
}

import type { TripPreferences } from './saved-trip';
import { shiftDay, weekdayOf } from './time';

export type Repetition = Pick<TripPreferences, 'repeatDays' | 'skipDates' | 'pausedUntil'>;

export const isRepeating = ({ repeatDays = [] }: Repetition) => repeatDays.length > 0;

/**
 * The first day, from `fromDay` on, on which a repeating trip is made; none if it does not repeat. A trip's
 * day is the local date of its departure. It starts on the day it was saved for, whatever weekday that is.
 */
export function nextTravelDay(repetition: Repetition, savedDay: string, fromDay: string): string | undefined {
  if (!isRepeating(repetition)) return undefined;
  const { repeatDays = [], skipDates = [], pausedUntil = '' } = repetition;
  const isMade = (day: string) =>
    (day === savedDay || repeatDays.includes(weekdayOf(day))) && !skipDates.includes(day);

  let day = fromDay > savedDay ? fromDay : savedDay;
  if (day <= pausedUntil) day = shiftDay(pausedUntil, 1);
  while (!isMade(day)) day = shiftDay(day, 1);
  return day;
}

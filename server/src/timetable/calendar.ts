import { DAY_MS, localMoment, toInstant } from '@perron/domain/time';
import { covers, serviceRunsOn, type Period } from '../gtfs/services';
import { DAY_SECONDS } from '../gtfs/values';
import { rememberingUpTo } from '../remembered';
import { perPlan } from './per-plan';
import type { Timetable } from './timetable';

export { DAY_SECONDS };

/** `YYYY-MM-DD` in days since 1970. */
export const dayOf = (date: string) => Date.parse(date) / DAY_MS;

const MOST_DAYS_KEPT = 5000;

export const dateOf = rememberingUpTo(MOST_DAYS_KEPT, (day) => toInstant(day * DAY_MS).slice(0, 10));

const originsOf = perPlan(({ timeZone }) =>
  rememberingUpTo(
    MOST_DAYS_KEPT,
    (day) => localMoment(dateOf(day), '12:00', timeZone) / 1000 - DAY_SECONDS / 2,
  ),
);

/** What a service day's times count from, in seconds since 1970. It is not midnight when the clocks change. */
export const dayOrigin = (plan: Timetable, day: number) => originsOf(plan)(day);

/** Which of these files, listed newest first, a day comes from; -1 when none covers it. */
const fileOfDay = (files: Period[], day: number) => files.findIndex((file) => covers(file, day));

/** The days of a file that none of the newer ones covers. */
export function daysServed({ firstDay, lastDay }: Period, newer: Period[]): number[] {
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
  return days.filter((day) => fileOfDay(newer, day) < 0);
}

export const runsOn = ({ files, trips, services }: Timetable, trip: number, day: number) =>
  fileOfDay(files, day) === trips.file[trip] && serviceRunsOn(services[trips.service[trip]], day);

/**
 * The service days, rising, whose runs may be under way between two moments in seconds since 1970.
 * Days outside the timetable are among them, since an extra train can run on any day.
 */
export function serviceDaysOverlapping(plan: Timetable, fromSec: number, untilSec: number): number[] {
  const reach = Math.max(plan.latestTime, DAY_SECONDS);
  const days: number[] = [];
  for (let day = Math.floor((fromSec - reach) / DAY_SECONDS); day <= untilSec / DAY_SECONDS + 1; day++) {
    const origin = dayOrigin(plan, day);
    if (origin <= untilSec && origin + reach >= fromSec) days.push(day);
  }
  return days;
}

import type { Journey } from '@perron/domain/journey';
import { dayOfJourney, movedToDay } from '@perron/domain/moved-journey';
import { nextTravelDay } from '@perron/domain/repeats';
import { HOUR_MS, shiftDay, toMs } from '@perron/domain/time';
import { hasArrived } from '@perron/domain/watching';
import type { DeviceTrip } from './device-trip';

/** How long past its last known arrival a train may still be under way without the phone knowing. */
export const UNHEARD_DELAY_MS = HOUR_MS;

const isOver = (journey: Journey, nowMs: number) =>
  hasArrived(journey, Math.max(toMs(journey.fetchedAt), nowMs - UNHEARD_DELAY_MS));

/** The day that a repeating trip is on, the one it was saved for, and the first that it may go back to. */
export function daysOf({ journey, days }: DeviceTrip, timeZone: string) {
  const current = dayOfJourney(journey, timeZone);
  const notLater = (day = current) => (day < current ? day : current);
  return { current, saved: notLater(days?.saved), from: notLater(days?.from) };
}

/** A repeating trip on the day that it is next made, or nothing if it is there already. */
export function movedOn(trip: DeviceTrip, nowMs: number, timeZone: string): DeviceTrip | undefined {
  const days = daysOf(trip, timeZone);
  let { from } = days;
  let day: string | undefined;
  while ((day = nextTravelDay(trip, days.saved, from))) {
    const journey = day === days.current ? trip.journey : movedToDay(trip.journey, day, timeZone);
    if (isOver(journey, nowMs)) {
      from = shiftDay(day, 1);
    } else if (day === days.current) {
      break;
    } else {
      const skipDates = trip.skipDates?.filter((skipped) => skipped >= from);
      return { ...trip, journey, skipDates, checkedAt: undefined, days: { saved: days.saved, from } };
    }
  }
  return undefined;
}

/** The next days of a repeating trip, from today on, with those that are skipped. */
export function comingDays(trip: DeviceTrip, today: string, timeZone: string, count: number): string[] {
  const { current, saved, from } = daysOf(trip, timeZone);
  const next = (fromDay: string) => nextTravelDay({ ...trip, skipDates: [] }, saved, fromDay);
  const days: string[] = [];
  for (let day = next(from); day && days.length < count; day = next(shiftDay(day, 1))) {
    if (day >= today || day === current) days.push(day);
  }
  return days;
}

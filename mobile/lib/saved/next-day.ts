import type { Journey } from '@perron/domain/journey';
import { dayOfJourney, movedToDay } from '@perron/domain/moved-journey';
import { isRepeating, nextTravelDay } from '@perron/domain/repeats';
import { HOUR_MS, shiftDay, toMs } from '@perron/domain/time';
import { hasArrived } from '@perron/domain/watching';
import { isSettled, type DeviceTrip } from './device-trip';

/** How long past its last known arrival a train may still be under way without the phone knowing. */
export const UNHEARD_DELAY_MS = HOUR_MS;

const isOver = (journey: Journey, nowMs: number) =>
  hasArrived(journey, Math.max(toMs(journey.fetchedAt), nowMs - UNHEARD_DELAY_MS));

/** A repeating trip on the day that it is next made, or nothing if it is there already. */
export function movedOn(trip: DeviceTrip, nowMs: number, timeZone: string): DeviceTrip | undefined {
  if (!isRepeating(trip)) return undefined;
  const current = dayOfJourney(trip.journey, timeZone);
  const notLater = (day = current) => (day < current ? day : current);
  const saved = notLater(trip.days?.saved);
  // Only a change made here can bring back a day that the server has passed over.
  let from = isSettled(trip) ? current : notLater(trip.days?.from);

  for (;;) {
    const day = nextTravelDay(trip, saved, from) ?? from;
    const journey = day === current ? trip.journey : movedToDay(trip.journey, day, timeZone);
    if (!isOver(journey, nowMs)) {
      return day === current ? undefined : { ...trip, journey, checkedAt: undefined, days: { saved, from } };
    }
    from = shiftDay(day, 1);
  }
}

/** The next days of a repeating trip, from today on, with those that are skipped. */
export function comingDays(trip: DeviceTrip, today: string, timeZone: string, count: number): string[] {
  const current = dayOfJourney(trip.journey, timeZone);
  const days = (trip.skipDates ?? []).filter((day) => day >= today && day < current).sort();
  const next = (from: string) => nextTravelDay({ ...trip, skipDates: [] }, current, from);
  for (let day = next(current); day && days.length < count; day = next(shiftDay(day, 1))) days.push(day);
  return days;
}

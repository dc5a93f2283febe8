import type { Journey } from '@perron/domain/journey';
import { outerLegs, ridesOf } from '@perron/domain/journey-state';
import { dayOfJourney } from '@perron/domain/moved-journey';
import type { Place } from '@perron/domain/place';
import { isRepeating, nextTravelDay } from '@perron/domain/repeats';
import { daysBetween, localDay, shiftDay } from '@perron/domain/time';
import { isGone, timetableMark } from '@perron/domain/trip-news';
import { watchedFromMs, watchedUntilMs } from '@perron/domain/watching';
import { lastKnownJourney } from '../journeys/last-known';
import { journeyDaysLater } from '../journeys/days-later';
import type { Snapshot } from '../live/snapshot';
import { findStation } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { keysOf } from './outline';
import type { StoredTrip } from './tables';

/** No journey that left longer ago is still under way. */
const LONGEST_JOURNEY_DAYS = 10;

export function stationAt(plan: Timetable, { stationId = '' }: Place) {
  const index = findStation(plan, stationId);
  return index === undefined ? undefined : plan.stations[index];
}

export const zoneAt = (plan: Timetable, place: Place) => stationAt(plan, place)?.timeZone ?? plan.timeZone;

/** A trip's days and evenings are those of the station where it starts. */
export const zoneOf = (plan: Timetable, journey: Journey) =>
  zoneAt(plan, (ridesOf(journey).at(0) ?? outerLegs(journey).first).fromPlace);

export const departureDay = (plan: Timetable, journey: Journey) =>
  dayOfJourney(journey, zoneOf(plan, journey));

/** All that a stored trip takes from its journey of the day. */
export const occurrence = (journey: Journey, day: string) => ({
  journey,
  day,
  arrivalMs: watchedUntilMs(journey),
  ...keysOf(journey),
});

/** Brings a known arrival up to date. A late train that drops out of the feed has not arrived for that. */
export function arrivalUpdater(lastKnown: Journey, nowMs: number): (knownMs: number) => number {
  const arrivalMs = watchedUntilMs(lastKnown);
  const isSure = outerLegs(lastKnown).last.expectedArr !== undefined || nowMs < watchedFromMs(lastKnown);
  return (knownMs) => (isSure ? arrivalMs : Math.max(arrivalMs, knownMs));
}

/** What the traveller has come to expect, once the trip has been made as this journey. */
function habitAfter({ familiarMark }: Pick<StoredTrip, 'familiarMark'>, made: Journey, timeZone: string) {
  const rides = ridesOf(made);
  const mark = timetableMark(rides, timeZone);
  return rides.some(isGone) ? {} : { familiarMark: mark, isHabit: mark === familiarMark };
}

/** A repeating trip on the day that is next for it: past those it has made, and around skips and pauses. */
export function onItsNextDay<Trip extends Omit<StoredTrip, 'ref'>>(
  snapshot: Snapshot,
  stored: Trip,
  nowMs: number,
): Trip {
  if (!isRepeating(stored.repetition)) return stored;
  const { plan } = snapshot;
  const original = stored.original ?? stored.journey;
  const [savedDay, timeZone] = [departureDay(plan, original), zoneOf(plan, original)];
  const today = localDay(nowMs, timeZone);
  const longAgo = shiftDay(today, -LONGEST_JOURNEY_DAYS);

  let trip = stored;
  for (;;) {
    const day = nextTravelDay(trip.repetition, savedDay, trip.fromDay) ?? trip.day;
    if (day !== trip.day) {
      const journey =
        day === savedDay ? original : journeyDaysLater(snapshot, original, daysBetween(savedDay, day), nowMs);
      // What this timetable has in store for that day can wait until the evening before.
      trip = { ...trip, ...occurrence(journey, day), original, planVersion: plan.version, checkedAtMs: null };
    }
    if (day > today) return trip;
    const lastKnown = lastKnownJourney(snapshot, trip.journey, nowMs);
    if (nowMs < arrivalUpdater(lastKnown, nowMs)(trip.arrivalMs)) return trip;

    const fromDay = day < longAgo ? longAgo : shiftDay(day, 1);
    trip = { ...trip, ...habitAfter(trip, lastKnown, timeZone), fromDay };
  }
}

/** A repeating trip as it will be once its present day's ride has arrived. */
export function onTheDayAfter(snapshot: Snapshot, trip: StoredTrip, nowMs: number): StoredTrip {
  const today = lastKnownJourney(snapshot, trip.journey, nowMs);
  const habit = habitAfter(trip, today, zoneOf(snapshot.plan, today));
  return onItsNextDay(snapshot, { ...trip, ...habit, fromDay: shiftDay(trip.day, 1) }, nowMs);
}

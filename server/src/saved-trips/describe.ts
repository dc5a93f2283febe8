import type { JourneyQuery } from '@perron/domain/journey-query';
import type { SavedTrip } from '@perron/domain/saved-trip';
import { clockTime, daysBetween, localDay, localMoment, shiftDay, toInstant } from '@perron/domain/time';
import { recordIdOf, recordsOf } from '../alerts/push-records';
import type { Context } from '../feature';
import { refreshJourney } from '../journeys/refresh';
import type { Timetable } from '../timetable/timetable';
import { departureDay, zoneOf } from './occurrence';
import { hasExpired, type StoredTrip } from './tables';

type Trip = Omit<StoredTrip, 'ref'>;

/** A repeating trip's search moves along with it, at the same local time. */
function queryOfTheDay(plan: Timetable, { query, original, day }: Trip): JourneyQuery {
  if (!original) return query;
  const timeZone = zoneOf(plan, original);
  const searchDay = shiftDay(
    localDay(query.dateTime, timeZone),
    daysBetween(departureDay(plan, original), day),
  );
  return {
    ...query,
    dateTime: toInstant(localMoment(searchDay, clockTime(query.dateTime, timeZone), timeZone)),
  };
}

/** One account's trips as the API gives them, each journey up to date. */
export async function describeTrips({ db, snapshots, clock }: Context, userId: string, trips: Trip[]) {
  const records = await recordsOf(db, [userId]);
  const [snapshot, nowMs] = [snapshots.current(), clock.now()];
  return trips.map((trip): SavedTrip => ({
    id: trip.id,
    userId,
    query: queryOfTheDay(snapshot.plan, trip),
    journey: refreshJourney(snapshot, trip.journey, nowMs),
    notify: trip.notify,
    thresholdMin: trip.thresholdMin,
    ...trip.repetition,
    lastNotifiedDelayMin: records.get(recordIdOf(trip))?.delayMin ?? 0,
    createdAt: toInstant(trip.createdAtMs),
    syncState: 'synced',
    expired: hasExpired(trip, nowMs),
    checkedAt: trip.checkedAtMs === null ? undefined : toInstant(trip.checkedAtMs),
  }));
}

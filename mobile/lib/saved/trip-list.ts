import { isBroken } from '@perron/domain/journey-state';
import { LIMITS } from '@perron/domain/limits';
import { isSamePlace } from '@perron/domain/place';
import { isRepeating } from '@perron/domain/repeats';
import { toMs } from '@perron/domain/time';
import { hasArrived, isExpired, isWatched } from '@perron/domain/watching';
import { isAnothers, type DeviceTrip } from './device-trip';

const byDeparture = (a: DeviceTrip, b: DeviceTrip) =>
  toMs(a.journey.plannedDeparture) - toMs(b.journey.plannedDeparture) || (a.id < b.id ? -1 : 1);

/** The next trip first; then those that are over, latest first; and the expired ones too old to keep. */
export function arrangeTrips(trips: DeviceTrip[], nowMs: number) {
  const isPast = (trip: DeviceTrip) => !isRepeating(trip) && hasArrived(trip.journey, nowMs);
  const inOrder = [...trips].sort(byDeparture);
  const past = inOrder.filter(isPast).reverse();
  const surplus = past.filter((trip) => isExpired(trip, nowMs)).slice(LIMITS.expiredTrips);
  return {
    coming: inOrder.filter((trip) => !isPast(trip)),
    past: past.filter((trip) => !surplus.includes(trip)),
    surplus,
  };
}

/** The first trip that is near or under way, unless it has failed and another one goes to the same place. */
export function tripOnTheWay(trips: DeviceTrip[], nowMs: number): DeviceTrip | undefined {
  const near = trips.filter(({ journey }) => isWatched(journey, nowMs)).sort(byDeparture);
  const [first] = near;
  const getsThere = (trip: DeviceTrip) =>
    first && isSamePlace(trip.query.to, first.query.to) && !isBroken(trip.journey);
  return near.find(getsThere) ?? first;
}

export const isAtLimit = (trips: DeviceTrip[], userId: string | undefined, nowMs: number) =>
  trips.filter((trip) => !isAnothers(trip, userId) && !isExpired(trip, nowMs)).length >= LIMITS.savedTrips;

import { isRide, type Journey, type Leg, type Ride } from '@perron/domain/journey';
import { toMs } from '@perron/domain/time';
import { findExtra } from '../live/extras';
import type { LiveRun, RunSpan, Snapshot } from '../live/snapshot';
import { dayOrigin } from '../timetable/calendar';
import { findStation } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import type { JourneyPart } from './describe';
import { matchRides, recutLegs, type RideMatch } from './rematch';

function spanInExtra(plan: Timetable, { trip, day, planned }: LiveRun, ride: Ride): RunSpan | undefined {
  const nearestCall = (stationId: string | undefined, instant: string, after: number) => {
    const station = findStation(plan, stationId ?? '');
    const time = toMs(instant) / 1000 - dayOrigin(plan, day);
    const distance = (position: number) => Math.abs(planned.arrival[position] - time);
    return [...planned.stop.keys()]
      .filter((position) => position > after && plan.stops.station[planned.stop[position]] === station)
      .sort((a, b) => distance(a) - distance(b))
      .at(0);
  };
  const from = nearestCall(ride.fromPlace.stationId, ride.plannedDep, -1);
  const to = nearestCall(ride.toPlace.stationId, ride.plannedArr, from ?? Infinity);
  return from === undefined || to === undefined ? undefined : { trip, day, from, to };
}

/** `withdrawn` is an extra train that the feed no longer lists. */
export type RideLocation = RideMatch | { state: 'withdrawn' };

/** Where each of a journey's rides is in this snapshot: among the extra trains, or else in the plan. */
function locateRides({ plan, overlay }: Snapshot, legs: Leg[]): Map<Ride, RideLocation> {
  const rides = legs.filter(isRide);
  const matches = matchRides(plan, rides);
  const locate = (ride: Ride, match: RideMatch): RideLocation => {
    const extra = findExtra(overlay, ride);
    const span = extra && spanInExtra(plan, extra, ride);
    if (span) return { state: 'found', span };
    const isTimetabled =
      match.state === 'found' && plan.trips.ids[match.span.trip] === ride.tripId && !ride.startTime;
    return ride.extra && !isTimetabled ? { state: 'withdrawn' } : match;
  };
  return new Map(rides.map((ride, index) => [ride, locate(ride, matches[index])]));
}

/** The journey's legs, cut into trips as this plan cuts its trains, and where each ride is. */
export function locateLegs(snapshot: Snapshot, { legs }: Journey) {
  const locations = locateRides(snapshot, legs);
  const isAnyGone = [...locations.values()].some(({ state }) => state === 'gone');
  const recut = isAnyGone && recutLegs(snapshot.plan, legs);
  return recut ? { legs: recut, locations: locateRides(snapshot, recut) } : { legs, locations };
}

/** For each leg, the part that `assembleJourney` takes; nothing for a ride that is not found any more. */
export function partsOf(snapshot: Snapshot, journey: Journey): (JourneyPart | undefined)[] {
  const locations = locateRides(snapshot, journey.legs);
  return journey.legs.map((leg) => {
    if (!isRide(leg)) return leg;
    const location = locations.get(leg);
    return location?.state === 'found' ? { ...location.span, staySeated: leg.staySeated } : undefined;
  });
}

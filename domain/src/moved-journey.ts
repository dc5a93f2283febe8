import { isRide, type Journey, type Leg, type Ride } from './journey';
import { changeBetween, outerLegs, ridesOf } from './journey-state';
import { daysBetween, localDay, localMoment, shiftDay, toInstant, toMs } from './time';

const NOTHING_LIVE = { expectedDep: undefined, expectedArr: undefined, cancelled: false };

/** A journey's day is the local date of its planned departure. */
export const dayOfJourney = (journey: Journey, timeZone: string) =>
  localDay(journey.plannedDeparture, timeZone);

/** Timetables count from noon, so this keeps a train's local times when the clocks change in between. */
const msBetweenNoons = (day: string, days: number, timeZone: string) =>
  localMoment(shiftDay(day, days), '12:00', timeZone) - localMoment(day, '12:00', timeZone);

/** One day's retiming says nothing of the next. */
export const usualTimes = ({ timetableChange: change, plannedDep, plannedArr }: Ride) =>
  change?.kind === 'retimed'
    ? { plannedDep: change.formerDep, plannedArr: change.formerArr }
    : { plannedDep, plannedArr };

const later = (instant: string, ms: number) => toInstant(toMs(instant) + ms);

function movedRide(ride: Ride, days: number, timeZone: string): Ride {
  const usual = usualTimes(ride);
  const ms = msBetweenNoons(ride.serviceDate, days, timeZone);
  return {
    ...ride,
    ...NOTHING_LIVE,
    serviceDate: shiftDay(ride.serviceDate, days),
    plannedDep: later(usual.plannedDep, ms),
    plannedArr: later(usual.plannedArr, ms),
    platformActual: undefined,
    arrivalPlatformActual: undefined,
    joinSkipped: undefined,
    extra: undefined,
    disruptionIds: undefined,
    timetableChange: undefined,
    stops: ride.stops.map((stop) => ({
      ...stop,
      ...NOTHING_LIVE,
      plannedArr: stop.plannedArr && later(stop.plannedArr, ms),
      plannedDep: stop.plannedDep && later(stop.plannedDep, ms),
      platformActual: undefined,
    })),
  };
}

/** The legs so many days later, as first planned and with nothing of their own day's live data. */
export function movedLegs(legs: Leg[], days: number, timeZone: string): Leg[] {
  const msMoved = (ride: Ride, end: 'plannedDep' | 'plannedArr') =>
    toMs(movedRide(ride, days, timeZone)[end]) - toMs(ride[end]);

  /** A walk moves with the ride before it, or else with the first. */
  function msOfWalk(walk: Leg, index: number) {
    const [before, first] = [legs.slice(0, index).findLast(isRide), legs.find(isRide)];
    if (before) return msMoved(before, 'plannedArr');
    return first
      ? msMoved(first, 'plannedDep')
      : msBetweenNoons(localDay(walk.plannedDep, timeZone), days, timeZone);
  }

  return legs.map((leg, index) => {
    if (isRide(leg)) return movedRide(leg, days, timeZone);
    const ms = msOfWalk(leg, index);
    return {
      ...leg,
      ...NOTHING_LIVE,
      plannedDep: later(leg.plannedDep, ms),
      plannedArr: later(leg.plannedArr, ms),
    };
  });
}

/** The journey at the same local times on another day, as planned. A refresh then finds its trains that day. */
export function movedToDay(journey: Journey, day: string, timeZone: string): Journey {
  const legs = movedLegs(journey.legs, daysBetween(dayOfJourney(journey, timeZone), day), timeZone);
  const rides = ridesOf({ legs });
  const { first, last } = outerLegs({ legs });
  return {
    id: `${journey.id.replace(/@[\d-]+$/, '')}@${day}`,
    legs,
    plannedDeparture: first.plannedDep,
    plannedArrival: last.plannedArr,
    transfers: journey.transfers,
    status: 'normal',
    changes: journey.changes.flatMap(({ neededMin }, index) => {
      const [before, after] = rides.slice(index);
      return before && after ? changeBetween(before, after, neededMin) : [];
    }),
    disruptionIds: [],
    fetchedAt: journey.fetchedAt,
  };
}

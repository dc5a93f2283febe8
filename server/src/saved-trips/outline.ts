import { isRide, type Journey, type Leg, type Ride, type Walk } from '@perron/domain/journey';
import { outerLegs, ridesOf } from '@perron/domain/journey-state';
import { usualTimes } from '@perron/domain/moved-journey';
import { toMs } from '@perron/domain/time';
import { digest } from '../limits/digest';

const NO_LIVE_TIMES = { expectedDep: undefined, expectedArr: undefined, cancelled: false };
const BARE_WALK = { ...NO_LIVE_TIMES, path: undefined, streets: undefined } satisfies Partial<Walk>;
const BARE_RIDE = {
  ...NO_LIVE_TIMES,
  stops: [],
  platformActual: undefined,
  arrivalPlatformActual: undefined,
  joinSkipped: undefined,
  disruptionIds: undefined,
} satisfies Partial<Ride>;

const asPlanned = (leg: Leg): Leg => Object.assign({}, leg, isRide(leg) ? BARE_RIDE : BARE_WALK);

/**
 * A journey as planned, from its first boarding to its last alighting. Travellers on the same trains have the
 * same outline, wherever they live and whenever they saved it.
 */
export function outlineOf(journey: Journey): Journey {
  const [firstRide, lastRide] = [journey.legs.findIndex(isRide), journey.legs.findLastIndex(isRide)];
  const legs = (firstRide < 0 ? journey.legs : journey.legs.slice(firstRide, lastRide + 1)).map(asPlanned);
  const { first, last } = outerLegs({ legs });
  return {
    id: 'outline',
    legs,
    plannedDeparture: first.plannedDep,
    plannedArrival: last.plannedArr,
    transfers: journey.transfers,
    status: 'normal',
    changes: journey.changes.map(({ stationId, neededMin }) => ({
      stationId,
      neededMin,
      minutes: 0,
      state: 'ok',
    })),
    disruptionIds: [],
    fetchedAt: first.plannedDep,
  };
}

/** Keys come from a journey's content and never from its `id`, which the device could make up. */
export function keysOf(journey: Journey) {
  const outline = outlineOf(journey);
  const trains = ridesOf(journey).flatMap((ride) => {
    const { plannedDep, plannedArr } = usualTimes(ride);
    const { routeName, fromPlace, toPlace } = ride;
    return [routeName, fromPlace.stationId, toPlace.stationId, toMs(plannedDep), toMs(plannedArr)];
  });
  return {
    outlineKey: digest(JSON.stringify(outline)),
    recordKey: digest(JSON.stringify(trains)),
    walkBeforeMs: toMs(outline.plannedDeparture) - toMs(journey.plannedDeparture),
    walkAfterMs: toMs(journey.plannedArrival) - toMs(outline.plannedArrival),
  };
}

import { delayMinutes, punctuality } from './delay';
import { isRide, type Change, type Journey, type Leg, type Ride } from './journey';
import { MINUTE_MS, toMs } from './time';
import type { Call } from './trip';

type Legs = Pick<Journey, 'legs'>;

/** When a leg leaves, as far as is known. */
export const departureMs = (leg: Leg) => toMs(leg.expectedDep ?? leg.plannedDep);

/** When a leg arrives, as far as is known: without a prediction, never before the last time that has one. */
export function arrivalMs(leg: Leg): number {
  if (leg.expectedArr) return toMs(leg.expectedArr);
  const lastKnown = isRide(leg) ? leg.stops.findLast((stop) => stop.expectedDep)?.expectedDep : undefined;
  return Math.max(toMs(leg.plannedArr), toMs(lastKnown ?? leg.expectedDep ?? 0));
}

/** A journey's first and last leg. */
export function outerLegs({ legs }: Legs): { first: Leg; last: Leg } {
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last) throw new Error('A journey has no legs');
  return { first, last };
}

export const journeyDepartureMs = (journey: Legs) => departureMs(outerLegs(journey).first);

export const journeyArrivalMs = (journey: Legs) => arrivalMs(outerLegs(journey).last);

/** The call at which one trip goes on as the next, unless the train does not stop there. */
function joinCalls(before: Ride, after: Ride): Call[] {
  const { stationId, label } = after.fromPlace;
  if (stationId === undefined) return [];
  return [
    {
      stationId,
      name: label,
      plannedArr: before.plannedArr,
      expectedArr: before.expectedArr,
      plannedDep: after.plannedDep,
      expectedDep: after.expectedDep,
      platformPlanned: after.platformPlanned,
      platformActual: after.platformActual,
      cancelled: after.joinSkipped === true || (before.cancelled && after.cancelled),
    },
  ];
}

function joinedTimetableChange(before: Ride, after: Ride): Ride['timetableChange'] {
  const [first, second] = [before.timetableChange, after.timetableChange];
  if (first?.kind === 'gone' || second?.kind === 'gone') return { kind: 'gone' };
  const formerDep = first?.formerDep ?? before.plannedDep;
  const formerArr = second?.formerArr ?? after.plannedArr;
  const isRetimed = formerDep !== before.plannedDep || formerArr !== after.plannedArr;
  return isRetimed ? { kind: 'retimed', formerDep, formerArr } : undefined;
}

const joinRides = (before: Ride, after: Ride): Ride => ({
  ...before,
  toPlace: after.toPlace,
  plannedArr: after.plannedArr,
  expectedArr: after.expectedArr,
  arrivalPlatformPlanned: after.arrivalPlatformPlanned,
  arrivalPlatformActual: after.arrivalPlatformActual,
  headsign: after.headsign,
  cancelled: before.cancelled || after.cancelled,
  stops: [...before.stops, ...joinCalls(before, after), ...after.stops],
  disruptionIds: [...new Set([...(before.disruptionIds ?? []), ...(after.disruptionIds ?? [])])],
  timetableChange: joinedTimetableChange(before, after),
});

/** The legs as the traveller lives them: trips that are joined by staying seated are one ride. */
export function stagesOf({ legs }: Legs): Leg[] {
  const stages: Leg[] = [];
  for (const leg of legs) {
    const before = stages.at(-1);
    if (isRide(leg) && leg.staySeated && before && isRide(before)) {
      stages[stages.length - 1] = joinRides(before, leg);
    } else {
      stages.push(leg);
    }
  }
  return stages;
}

/** One ride for each boarding. `changes[n]` lies between rides `n` and `n + 1`. */
export const ridesOf = (journey: Legs): Ride[] => stagesOf(journey).filter(isRide);

/** Each boarding and alighting, in order. */
const rideEndsOf = (journey: Legs) =>
  ridesOf(journey).flatMap((ride) => [
    { ride, isBoarding: true, atMs: departureMs(ride), delayMin: departureDelayMin(ride) },
    { ride, isBoarding: false, atMs: arrivalMs(ride), delayMin: arrivalDelayMin(ride) },
  ]);

const departureDelayMin = (leg: Leg) => delayMinutes(leg.plannedDep, leg.expectedDep);

const arrivalDelayMin = (leg: Leg) => delayMinutes(leg.plannedArr, leg.expectedArr);

/** The largest delay at any boarding or alighting, or at those from `nowMs` on. Unknown without live data. */
export function journeyDelayMin(journey: Legs, nowMs = -Infinity): number | undefined {
  const delays = rideEndsOf(journey).flatMap(({ atMs, delayMin }) => (atMs >= nowMs ? (delayMin ?? []) : []));
  return delays.length > 0 ? Math.max(...delays) : undefined;
}

export function changeBetween(before: Ride, after: Ride, neededMin: number): Change {
  const spareMin = (departureMs(after) - arrivalMs(before)) / MINUTE_MS;
  return {
    stationId: before.toPlace.stationId ?? after.fromPlace.stationId ?? before.tripId,
    minutes: Math.floor(spareMin),
    neededMin,
    state: spareMin < 0 ? 'missed' : spareMin < neededMin ? 'tight' : 'ok',
  };
}

const isLate = (ride: Ride) =>
  punctuality(departureDelayMin(ride)) === 'late' || punctuality(arrivalDelayMin(ride)) === 'late';

/** An alternative is an option that is worth showing only because of the live situation. */
export function statusOf(journey: Legs, isAlternative: boolean): Journey['status'] {
  const rides = ridesOf(journey);
  if (rides.some((ride) => ride.cancelled)) return 'cancelled';
  if (rides.some(isLate)) return 'delayed';
  return isAlternative ? 'alternative' : 'normal';
}

/** Whether it cannot be travelled: a ride is cancelled, or a change is missed. */
export const isBroken = ({ status, changes }: Journey) =>
  status === 'cancelled' || changes.some(({ state }) => state === 'missed');

/** Whether every ride runs and every change has its time. A tight journey neither works nor is broken. */
export const works = ({ status, changes }: Journey) =>
  status !== 'cancelled' && changes.every(({ state }) => state === 'ok');

/** The stations that a ride calls at, its ends included. */
export const stationIdsOfRide = ({ fromPlace, stops, toPlace }: Ride) =>
  [fromPlace, ...stops, toPlace].flatMap(({ stationId }) => stationId ?? []);

export const stationIdsOf = ({ legs }: Legs) => new Set(legs.filter(isRide).flatMap(stationIdsOfRide));

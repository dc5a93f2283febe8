import { isRide, type Leg, type Ride } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { toInstant, toMs } from '@perron/domain/time';
import { covers } from '../gtfs/services';
import type { RunSpan } from '../live/snapshot';
import { dayOf, dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import { routeName, routeNameOf } from '../timetable/labels';
import { callsAt, findStation, placeOfStop } from '../timetable/lookup';
import { onwardRuns } from '../timetable/through-runs';
import { ALIGHTS, BOARDS, type Timetable } from '../timetable/timetable';

export type RideMatch = { state: 'found'; span: RunSpan } | { state: 'gone' } | { state: 'unknown' };

/** One train from boarding to alighting: a span for each trip that the feed cuts it into. */
interface Candidate {
  spans: RunSpan[];
  /** How far its two times lie from those sought. */
  offSeconds: number;
}

const TOLERANCE_SECONDS = 10 * 60;
/** A ring line never ends, and a request may name an arrival years away. */
const MOST_JOINS_FOLLOWED = 500;

const callOf = (plan: Timetable, trip: number, position: number) => plan.trips.firstCall[trip] + position;

function trainsNear(plan: Timetable, ride: Ride): Candidate[] {
  const { calls, stops, trips } = plan;
  const [origin, target] = [ride.fromPlace, ride.toPlace].map(({ stationId }) =>
    findStation(plan, stationId ?? ''),
  );
  if (origin === undefined || target === undefined) return [];
  const [leaves, arrives] = [toMs(ride.plannedDep) / 1000, toMs(ride.plannedArr) / 1000];
  const candidates: Candidate[] = [];
  let joinsLeft = MOST_JOINS_FOLLOWED;

  function rideOn(before: RunSpan[], trip: number, day: number, from: number, offSeconds: number): void {
    const sought = arrives - dayOrigin(plan, day);
    let to = from;
    for (let call = callOf(plan, trip, from) + 1; call < trips.firstCall[trip + 1]; call++) {
      to++;
      const late = calls.arrival[call] - sought;
      if (late > TOLERANCE_SECONDS) return;
      if (
        late < -TOLERANCE_SECONDS ||
        stops.station[calls.stop[call]] !== target ||
        !(calls.flags[call] & ALIGHTS)
      )
        continue;
      candidates.push({
        spans: [...before, { trip, day, from, to }],
        offSeconds: offSeconds + Math.abs(late),
      });
    }
    if (joinsLeft-- <= 0) return;
    for (const next of onwardRuns(plan, trip, day)) {
      rideOn([...before, { trip, day, from, to }], next.trip, next.day, 0, offSeconds);
    }
  }

  for (const day of serviceDaysOverlapping(plan, leaves - TOLERANCE_SECONDS, leaves + TOLERANCE_SECONDS)) {
    const time = leaves - dayOrigin(plan, day);
    for (const call of callsAt(plan, origin, time - TOLERANCE_SECONDS, time + TOLERANCE_SECONDS)) {
      const trip = calls.trip[call];
      if (!(calls.flags[call] & BOARDS) || call === trips.firstCall[trip + 1] - 1 || !runsOn(plan, trip, day))
        continue;
      rideOn([], trip, day, call - trips.firstCall[trip], Math.abs(calls.departure[call] - time));
    }
  }
  return candidates;
}

/** The nearest in time. The train number breaks a tie, then the type, and then the trip id. */
function findTrain(plan: Timetable, ride: Ride): RunSpan[] | undefined {
  const likeness = ({ spans: [{ trip }] }: Candidate) =>
    4 * Number(routeName(ride.trainType, plan.texts[plan.trips.number[trip]]) === ride.routeName) +
    2 * Number(routeNameOf(plan, trip) === ride.routeName) +
    Number(plan.trips.ids[trip] === ride.tripId);
  return trainsNear(plan, ride)
    .sort((a, b) => a.offSeconds - b.offSeconds || likeness(b) - likeness(a))
    .at(0)?.spans;
}

const isStopBetween = (plan: Timetable, before: RunSpan, after: RunSpan) =>
  (plan.calls.flags[callOf(plan, before.trip, before.to)] | plan.calls.flags[callOf(plan, after.trip, 0)]) !==
  0;

/** Matches the legs that are joined by staying seated as the one ride that they are. */
function matchTrains(plan: Timetable, rides: Ride[]) {
  const boardings = rides.flatMap((ride, index) => (index > 0 && ride.staySeated ? [] : index));
  return boardings.map((first, index) => {
    const legs = rides.slice(first, boardings.at(index + 1));
    const [whole] = ridesOf({ legs });
    const spans = findTrain(plan, whole);
    const isCutAlike =
      spans?.length === legs.length &&
      spans.every(
        (span, at) =>
          at === 0 ||
          isStopBetween(plan, spans[at - 1], span) === (legs[at].fromPlace.stationId !== undefined),
      );
    return { legs, whole, spans, isCutAlike };
  });
}

/**
 * Where each of a journey's rides is in this plan. Trip ids change with every import, so a ride is known by
 * its stations and times. One that the plan cuts into other trips counts as gone until `recutLegs` has run.
 */
export function matchRides(plan: Timetable, rides: Ride[]): RideMatch[] {
  return matchTrains(plan, rides).flatMap(({ legs, spans, isCutAlike }): RideMatch[] => {
    if (spans && isCutAlike) return spans.map((span) => ({ state: 'found', span }));
    const isCovered = legs.every(({ serviceDate }) =>
      plan.files.some((file) => covers(file, dayOf(serviceDate))),
    );
    return legs.map(() => ({ state: isCovered ? 'gone' : 'unknown' }));
  });
}

/** The saved ride's own ends, with the plan's joins between them. A refresh fills in the rest. */
function cutAt(plan: Timetable, whole: Ride, spans: RunSpan[]): Ride[] {
  const joins = spans.slice(1).map((after, index) => {
    const before = spans[index];
    const [arriving, leaving] = [callOf(plan, before.trip, before.to), callOf(plan, after.trip, 0)];
    const place: Place = stationPlace(placeOfStop(plan, plan.calls.stop[leaving]));
    return {
      place: isStopBetween(plan, before, after) ? place : { ...place, stationId: undefined },
      arrival: toInstant((dayOrigin(plan, before.day) + plan.calls.arrival[arriving]) * 1000),
      departure: toInstant((dayOrigin(plan, after.day) + plan.calls.departure[leaving]) * 1000),
    };
  });
  return spans.map((_, index) => {
    const [start, end] = [index > 0 ? joins[index - 1] : undefined, joins.at(index)];
    const change = whole.timetableChange;
    return {
      ...whole,
      fromPlace: start?.place ?? whole.fromPlace,
      toPlace: end?.place ?? whole.toPlace,
      plannedDep: start?.departure ?? whole.plannedDep,
      plannedArr: end?.arrival ?? whole.plannedArr,
      staySeated: index > 0 || undefined,
      timetableChange:
        change?.kind === 'retimed'
          ? {
              ...change,
              formerDep: start?.departure ?? change.formerDep,
              formerArr: end?.arrival ?? change.formerArr,
            }
          : undefined,
    };
  });
}

/** A leg is one trip, so a train that this plan cuts differently needs other legs. Undefined if none does. */
export function recutLegs(plan: Timetable, legs: Leg[]): Leg[] | undefined {
  const replacements = new Map<Leg, Leg[]>();
  for (const { legs: former, whole, spans, isCutAlike } of matchTrains(plan, legs.filter(isRide))) {
    if (!spans || isCutAlike) continue;
    former.forEach((leg, index) => replacements.set(leg, index === 0 ? cutAt(plan, whole, spans) : []));
  }
  return replacements.size > 0 ? legs.flatMap((leg) => replacements.get(leg) ?? leg) : undefined;
}

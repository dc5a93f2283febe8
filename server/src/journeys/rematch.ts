import { isRide, type Leg, type Ride } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { toInstant } from '@perron/domain/time';
import { covers } from '../gtfs/services';
import type { RunSpan } from '../live/snapshot';
import { dayOf, dayOrigin } from '../timetable/calendar';
import { placeOfStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { findTrain } from './find-train';

export type RideMatch = { state: 'found'; span: RunSpan } | { state: 'gone' } | { state: 'unknown' };

const callOf = (plan: Timetable, trip: number, position: number) => plan.trips.firstCall[trip] + position;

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

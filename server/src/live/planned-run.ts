import { derived, remembered } from '../remembered';
import { kindOf, routeNameOf, startTimeOf, trainTypeOf } from '../timetable/labels';
import type { Timetable } from '../timetable/timetable';
import type { ExtraTrain, LiveRun, Run, RunCalls, Train } from './snapshot';

/** Views of the plan's columns, which must not be written to. */
export function plannedCalls({ trips, calls }: Timetable, trip: number): RunCalls {
  const [first, end] = [trips.firstCall[trip], trips.firstCall[trip + 1]];
  return {
    stop: calls.stop.subarray(first, end),
    flags: calls.flags.subarray(first, end),
    arrival: calls.arrival.subarray(first, end),
    departure: calls.departure.subarray(first, end),
  };
}

/** A live run of which nothing is predicted yet. */
export const asPlanned = ({ trip, day }: Run, planned: RunCalls, extra?: ExtraTrain): LiveRun => ({
  trip,
  day,
  state: 'running',
  isStale: false,
  stop: planned.stop,
  flags: planned.flags,
  arrival: planned.arrival,
  departure: planned.departure,
  planned,
  marks: new Uint8Array(planned.stop.length),
  platforms: undefined,
  extra,
});

export const plannedRun = (plan: Timetable, run: Run) => asPlanned(run, plannedCalls(plan, run.trip));

const trainsOf = derived((_plan: Timetable) => new Map<number, Train>());

export function trainOf(plan: Timetable, trip: number): Train {
  return remembered(trainsOf(plan), trip, () => ({
    route: plan.routes[plan.trips.route[trip]],
    direction: plan.trips.direction[trip],
    kind: kindOf(plan, trip),
    tripId: plan.trips.ids[trip],
    startTime: startTimeOf(plan, trip),
    trainType: trainTypeOf(plan, trip),
    routeName: routeNameOf(plan, trip),
  }));
}

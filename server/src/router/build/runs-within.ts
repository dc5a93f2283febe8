import { LRUCache } from 'lru-cache';
import { inTurns } from '../../in-turns';
import type { Run, RunCalls } from '../../live/snapshot';
import { remembered } from '../../remembered';
import { dayOrigin, runsOn, serviceDaysOverlapping } from '../../timetable/calendar';
import { perPlan } from '../../timetable/per-plan';
import type { Timetable } from '../../timetable/timetable';
import { changedRuns } from '../changed-runs';
import type { Period, Schedule } from '../network';

/** A run whose calls stand in `calls`, the plan's or its own, from `firstCall` to `lastCall`. */
export interface TimedRun extends Run {
  originSec: number;
  calls: RunCalls;
  firstCall: number;
  lastCall: number;
}

const DAYS_KEPT = 128;

const tripsByDay = perPlan(() => new LRUCache<number, Promise<Int32Array>>({ max: DAYS_KEPT }));

const tripsOn = (plan: Timetable, day: number) =>
  remembered<number, Promise<Int32Array>>(tripsByDay(plan), day, async () => {
    const trips: number[] = [];
    await inTurns(0, plan.trips.ids.length, (from, until) => {
      for (let trip = from; trip < until; trip++) if (runsOn(plan, trip, day)) trips.push(trip);
    });
    return Int32Array.from(trips);
  });

const isUnderWay = ({ originSec, calls, firstCall, lastCall }: TimedRun, { fromSec, untilSec }: Period) =>
  firstCall < lastCall &&
  originSec + calls.departure[firstCall] <= untilSec &&
  originSec + calls.arrival[lastCall] >= fromSec;

/** By day and trip. */
export async function plannedRunsWithin(plan: Timetable, period: Period): Promise<TimedRun[]> {
  const { calls, trips } = plan;
  const runs: TimedRun[] = [];
  for (const day of serviceDaysOverlapping(plan, period.fromSec, period.untilSec)) {
    const originSec = dayOrigin(plan, day);
    const running = await tripsOn(plan, day);
    await inTurns(0, running.length, (from, until) => {
      for (let index = from; index < until; index++) {
        const trip = running[index];
        const run = {
          trip,
          day,
          originSec,
          calls,
          firstCall: trips.firstCall[trip],
          lastCall: trips.firstCall[trip + 1] - 1,
        };
        if (isUnderWay(run, period)) runs.push(run);
      }
    });
  }
  return runs;
}

/** By day and trip. */
export const expectedRunsWithin = ({ plan, overlay }: Schedule, period: Period): TimedRun[] =>
  changedRuns(overlay).flatMap((calls) => {
    const { trip, day, state, stop } = calls;
    const run = {
      trip,
      day,
      originSec: dayOrigin(plan, day),
      calls,
      firstCall: 0,
      lastCall: stop.length - 1,
    };
    return state === 'running' && isUnderWay(run, period) ? run : [];
  });

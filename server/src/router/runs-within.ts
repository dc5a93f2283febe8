import { LRUCache } from 'lru-cache';
import { remembered } from '../live/remembered';
import { perPlan } from '../timetable/per-plan';
import { runKey, type Run, type RunCalls, type Snapshot } from '../live/snapshot';
import { dayOrigin, runsOn, serviceDaysOverlapping } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';
import { inTurns } from './in-turns';
import { AS_EXPECTED, AS_PLANNED, type Period } from './network';

/** What the router reads. */
export type Schedule = Pick<Snapshot, 'plan' | 'overlay' | 'editorial'>;

/** A run whose calls stand in `calls`, the plan's or its own, from `firstCall` to `lastCall`. */
export interface TimedRun extends Run {
  originSec: number;
  calls: RunCalls;
  firstCall: number;
  lastCall: number;
  /** AS_PLANNED, AS_EXPECTED, or 0 without live data. */
  version: number;
}

const DAYS_KEPT = 128;

const tripsByDay = perPlan(() => new LRUCache<number, Promise<Int32Array>>({ max: DAYS_KEPT }));

const tripsOn = (plan: Timetable, day: number) =>
  remembered<number, Promise<Int32Array>>(tripsByDay(plan), day, async () => {
    const trips: number[] = [];
    await inTurns(plan.trips.ids.length, (from, until) => {
      for (let trip = from; trip < until; trip++) if (runsOn(plan, trip, day)) trips.push(trip);
    });
    return Int32Array.from(trips);
  });

/** The runs that are under way at some time in the period. */
export async function runsWithin({ plan, overlay }: Schedule, { fromSec, untilSec }: Period) {
  const runs: TimedRun[] = [];
  const add = (run: TimedRun) => {
    const { originSec, calls, firstCall, lastCall } = run;
    const overlaps =
      originSec + calls.departure[firstCall] <= untilSec && originSec + calls.arrival[lastCall] >= fromSec;
    if (overlaps && firstCall < lastCall) runs.push(run);
  };

  const { calls, trips } = plan;
  for (const day of serviceDaysOverlapping(plan, fromSec, untilSec)) {
    const originSec = dayOrigin(plan, day);
    const running = await tripsOn(plan, day);
    await inTurns(running.length, (from, until) => {
      for (const trip of running.subarray(from, until)) {
        const version = overlay.has(runKey(trip, day)) ? AS_PLANNED : 0;
        const [firstCall, lastCall] = [trips.firstCall[trip], trips.firstCall[trip + 1] - 1];
        add({ trip, day, originSec, calls, firstCall, lastCall, version });
      }
    });
  }
  for (const live of overlay.values()) {
    const { trip, day, state, stop } = live;
    if (state !== 'running') continue;
    add({
      trip,
      day,
      originSec: dayOrigin(plan, day),
      calls: live,
      firstCall: 0,
      lastCall: stop.length - 1,
      version: AS_EXPECTED,
    });
  }
  return runs;
}

import { dayOrigin } from '../timetable/calendar';
import { onwardRuns } from '../timetable/through-runs';
import type { Timetable } from '../timetable/timetable';
import { plannedRun } from './planned-run';
import { keepInOrder } from './predict';
import { ARRIVAL_GIVEN, DEPARTURE_GIVEN, EXPECTED, runKey, type LiveRun } from './snapshot';

const GIVEN = ARRIVAL_GIVEN | DEPARTURE_GIVEN;

/** The run, leaving at that later time. The delay carries on until a call with a prediction of its own. */
function heldUntil(run: LiveRun, time: number): LiveRun {
  const { planned } = run;
  const held = {
    ...run,
    arrival: run.arrival.slice(),
    departure: run.departure.slice(),
    marks: run.marks.slice(),
  };
  const delay = time - planned.departure[0];
  for (let position = 0; position < held.marks.length; position++) {
    if (position > 0 && held.marks[position] & GIVEN) break;
    held.arrival[position] = planned.arrival[position] + delay;
    held.departure[position] = planned.departure[position] + delay;
    held.marks[position] |= EXPECTED;
  }
  held.marks[0] |= DEPARTURE_GIVEN;
  keepInOrder(held);
  return held;
}

/**
 * A train that goes on as another trip cannot leave before it has come in, whatever the feed says of that
 * trip. What follows from a stale run is added to `staleKeys`, and never overrules a fresh one.
 */
export function carryDelaysThrough(
  plan: Timetable,
  runs: Map<number, LiveRun>,
  staleKeys: Set<number>,
): void {
  const waiting = [...runs.values()];
  for (const run of waiting) {
    const last = run.marks.length - 1;
    const isExpected = (run.marks[last] & EXPECTED) !== 0;
    for (const onward of onwardRuns(plan, run.trip, run.day)) {
      const key = runKey(onward.trip, onward.day);
      if (!isExpected && !runs.has(key)) continue;
      const next = runs.get(key) ?? plannedRun(plan, onward);
      const comesIn = run.arrival[last] + dayOrigin(plan, run.day) - dayOrigin(plan, onward.day);
      if (next.state !== 'running' || next.departure[0] >= comesIn) continue;
      if (staleKeys.has(runKey(run.trip, run.day))) {
        if (runs.has(key) && !staleKeys.has(key)) continue;
        staleKeys.add(key);
      }
      const held = heldUntil(next, comesIn);
      runs.set(key, held);
      waiting.push(held);
    }
  }
}

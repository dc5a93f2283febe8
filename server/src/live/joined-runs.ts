import { headsignOf } from '../timetable/labels';
import { formerRuns, onwardRuns } from '../timetable/through-runs';
import type { Timetable } from '../timetable/timetable';
import { trainOf } from './planned-run';
import type { Run } from './snapshot';

export type Way = 'ahead' | 'behind';

function passes({ trips, calls, stops }: Timetable, trip: number, stop: number): boolean {
  for (let call = trips.firstCall[trip]; call < trips.firstCall[trip + 1]; call++) {
    if (stops.place[calls.stop[call]] === stops.place[stop]) return true;
  }
  return false;
}

/**
 * The other runs of the same train, nearest first. Where it splits, the part that keeps its name is followed.
 * A train that circles all day is followed only until it heads for where it has been.
 */
export function joinedRuns(plan: Timetable, start: Run, way: Way): Run[] {
  const { firstCall } = plan.trips;
  const train = [start];
  for (const { trip, day } of train) {
    const parts = (way === 'ahead' ? onwardRuns : formerRuns)(plan, trip, day);
    if (parts.length === 0) break;
    const { routeName } = trainOf(plan, trip);
    const next = parts.find((part) => trainOf(plan, part.trip).routeName === routeName) ?? parts[0];
    const nextStop =
      plan.calls.stop[way === 'ahead' ? firstCall[next.trip] + 1 : firstCall[next.trip + 1] - 2];
    if (!train.some((part) => passes(plan, part.trip, nextStop))) train.push(next);
  }
  return train.slice(1);
}

/** Without a headsign, the destination is that of the whole train, not of this one trip. */
export function destinationOf(plan: Timetable, run: Run, position: number): string {
  const { trips, calls } = plan;
  const call = trips.firstCall[run.trip] + position;
  const hasHeadsign = calls.headsign[call] || trips.headsign[run.trip];
  const last = hasHeadsign ? undefined : joinedRuns(plan, run, 'ahead').at(-1);
  return last ? headsignOf(plan, trips.firstCall[last.trip], last.day) : headsignOf(plan, call, run.day);
}

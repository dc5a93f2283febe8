import { joinedRuns, type Way } from '../live/joined-runs';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import { ALIGHTS, BOARDS } from '../timetable/timetable';

/** The name of the furthest station to or from which one can ride, as planned and as it now stands. */
interface FarEnd {
  planned?: string;
  /** This very station, when all beyond it are cancelled. */
  actual: string;
}

export function farEnd(snapshot: Snapshot, start: RunView, position: number, way: Way): FarEnd {
  const views = [start, ...joinedRuns(snapshot.plan, start, way).map((run) => new RunView(snapshot, run))];
  const firstLost = views.findIndex(({ state }) => state !== 'running');
  const [step, flag] = way === 'ahead' ? [-1, ALIGHTS] : [1, BOARDS];
  let planned: string | undefined;
  for (let index = views.length - 1; index >= 0; index--) {
    const view = views[index];
    const isReached = firstLost < 0 || index < firstLost;
    for (let at = way === 'ahead' ? view.last : 0; at >= 0 && at <= view.last; at += step) {
      if (view === start && at === position) break;
      if (!view.serves(at, flag)) continue;
      planned ??= view.station(at).name;
      if (isReached && !view.isSkipped(at)) return { planned, actual: view.station(at).name };
    }
  }
  return { planned, actual: start.station(position).name };
}

import { groupBy } from '../gtfs/columns';
import type { LiveRun, Overlay } from '../live/snapshot';
import { derived } from '../remembered';
import { dayOrigin } from '../timetable/calendar';
import type { Period, Schedule } from './network';

const keepsToPlan = ({ state, extra, stop, flags, arrival, departure, planned }: LiveRun) =>
  state === 'running' &&
  !extra &&
  stop.every(
    (_, call) =>
      arrival[call] === planned.arrival[call] &&
      departure[call] === planned.departure[call] &&
      flags[call] === planned.flags[call] &&
      stop[call] === planned.stop[call],
  );

/** The runs that differ from the plan, by day and trip. */
export const changedRuns = derived((overlay: Overlay) =>
  [...overlay.values()].filter((run) => !keepsToPlan(run)).sort((a, b) => a.day - b.day || a.trip - b.trip),
);

/** For each service day, the first and the last time of its changed runs, planned or expected. */
const extentsOf = derived((overlay: Overlay) =>
  Array.from(
    groupBy(changedRuns(overlay), ({ day }) => day),
    ([day, runs]) => {
      const versions = runs.flatMap((run) => [run, run.planned]);
      return {
        day,
        first: versions.reduce((first, { departure }) => Math.min(first, departure[0]), Infinity),
        last: versions.reduce((last, { arrival }) => Math.max(last, arrival[arrival.length - 1]), -Infinity),
      };
    },
  ),
);

export const isLiveDuring = ({ plan, overlay }: Schedule, { fromSec, untilSec }: Period) =>
  extentsOf(overlay).some(
    ({ day, first, last }) =>
      dayOrigin(plan, day) + first <= untilSec && dayOrigin(plan, day) + last >= fromSec,
  );

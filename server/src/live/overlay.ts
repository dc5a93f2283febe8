import { isDeepStrictEqual } from 'node:util';
import { remembered } from '../remembered';
import type { Timetable } from '../timetable/timetable';
import { runKey, SKIPPED, type LiveRun, type Overlay, type Snapshot } from './snapshot';
import { carryDelaysThrough } from './through-delays';

type Overlays = Pick<Snapshot, 'overlay' | 'lastKnown'>;

/** What outlasts a source going stale: cancellations, skipped calls, platforms and extra trains. */
const withoutPredictions = (run: LiveRun): LiveRun => ({
  ...run,
  arrival: run.planned.arrival,
  departure: run.planned.departure,
  marks: run.marks.map((marks) => marks & SKIPPED),
  isStale: true,
});

/** Where several speak of one run, a fresh source beats a stale one, then a cancellation wins, then the first. */
export function mergeSources(plan: Timetable, fresh: LiveRun[], stale: LiveRun[]): Overlays {
  const extraTrips = new Map<string, number>();
  const numbered = (run: LiveRun): LiveRun => {
    if (!run.extra) return run;
    const name = `${run.extra.startTime} ${run.extra.tripId}`;
    return { ...run, trip: remembered(extraTrips, name, () => plan.trips.ids.length + extraTrips.size) };
  };
  const byKey = (runs: LiveRun[]) => {
    const keyed = new Map<number, LiveRun>();
    for (const run of runs.map(numbered)) {
      const key = runKey(run.trip, run.day);
      if (!keyed.has(key) || run.state !== 'running') keyed.set(key, run);
    }
    return keyed;
  };

  const lastKnown = byKey(fresh);
  const staleKeys = new Set<number>();
  for (const [key, run] of byKey(stale)) {
    if (lastKnown.has(key)) continue;
    lastKnown.set(key, run);
    staleKeys.add(key);
  }
  carryDelaysThrough(plan, lastKnown, staleKeys);
  if (staleKeys.size === 0) return { overlay: lastKnown, lastKnown };

  const overlay = new Map(lastKnown);
  for (const [key, run] of lastKnown) if (staleKeys.has(key)) overlay.set(key, withoutPredictions(run));
  return { overlay, lastKnown };
}

const isSameColumn = (a: Int32Array | Uint8Array, b: Int32Array | Uint8Array) =>
  a.length === b.length && a.every((value, position) => value === b[position]);

const isSameRun = (a: LiveRun, b: LiveRun) =>
  a.extra
    ? isDeepStrictEqual(a, b)
    : a.state === b.state &&
      a.isStale === b.isStale &&
      isSameColumn(a.departure, b.departure) &&
      isSameColumn(a.arrival, b.arrival) &&
      isSameColumn(a.marks, b.marks) &&
      (a.platforms === b.platforms ||
        (isSameColumn(a.stop, b.stop) && isDeepStrictEqual(a.platforms, b.platforms)));

/** The former overlay of the same plan if it says the same, so that what was worked out from it still holds. */
export function unlessUnchanged(next: Overlay, former: Overlay | undefined): Overlay {
  if (next.size !== former?.size) return next;
  for (const [key, run] of next) {
    const was = former.get(key);
    if (!was || !isSameRun(run, was)) return next;
  }
  return former;
}

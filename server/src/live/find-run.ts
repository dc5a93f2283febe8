import { dayOf, runsOn } from '../timetable/calendar';
import { findExtra, type RunName } from './extras';
import { describedTrips } from './match-run';
import { RunView } from './run-view';
import type { Snapshot } from './snapshot';

/** Nothing if it does not run that day. Without `startTime`, a trip that repeats gives its first run. */
export function findRun(snapshot: Snapshot, name: RunName): RunView | undefined {
  const { plan, overlay } = snapshot;
  const day = dayOf(name.serviceDate);
  const trip = describedTrips(plan, name).find((each) => runsOn(plan, each, day));
  const run = findExtra(overlay, name) ?? (trip === undefined ? undefined : { trip, day });
  return run && new RunView(snapshot, run);
}

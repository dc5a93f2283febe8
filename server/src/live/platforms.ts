import { findStop, plannedStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import type { CallUpdate, CallUpdates } from './match-calls';
import { fieldValues, plainText, type StopUpdate } from './message';
import type { LiveRun, Run, RunCalls } from './snapshot';

/** The Dutch extension of a StopTimeUpdate, and its fields. */
const OVAPI_EXTENSION = 1003;
const SCHEDULED_TRACK = 2;
const ACTUAL_TRACK = 3;

/** The bindings do not know the extension, and keep its bytes among `$unknowns`. */
function dutchTrack({ $unknowns }: StopUpdate, field: number): string | undefined {
  if (!$unknowns) return undefined;
  for (const unknown of $unknowns) {
    for (const extension of fieldValues(unknown, OVAPI_EXTENSION, (reader) => reader.bytes())) {
      const [track] = fieldValues(extension, field, (reader) => plainText(reader.string()));
      if (track) return track;
    }
  }
  return undefined;
}

/** The platform that the timetable gives a call on that day. */
export function plannedPlatform(plan: Timetable, { trip, day }: Run, planned: RunCalls, position: number) {
  const isExtra = trip >= plan.trips.ids.length;
  const stop = isExtra
    ? planned.stop[position]
    : plannedStop(plan, plan.trips.firstCall[trip] + position, day);
  return plan.stops.platforms[stop] || undefined;
}

/** The platform of the same station to which an update moves a call. */
function assignedStop(plan: Timetable, timetabled: number, { update, stop }: CallUpdate): number | undefined {
  const assignedId = update.stopTimeProperties?.assignedStopId;
  if (!assignedId && stop === timetabled) return undefined;
  const assigned = assignedId ? findStop(plan, assignedId.trim()) : stop;
  const { place, platforms } = plan.stops;
  return assigned !== undefined && place[assigned] === place[timetabled] && platforms[assigned]
    ? assigned
    : undefined;
}

export function announcePlatforms(plan: Timetable, run: LiveRun, updates: CallUpdates): void {
  updates.forEach((named, position) => {
    if (!named) return;
    const assigned = assignedStop(plan, run.planned.stop[position], named);
    if (assigned !== undefined) {
      if (run.stop === run.planned.stop) run.stop = run.stop.slice();
      run.stop[position] = assigned;
    }
    const scheduled = dutchTrack(named.update, SCHEDULED_TRACK);
    const platformActual =
      dutchTrack(named.update, ACTUAL_TRACK) ??
      (assigned === undefined ? scheduled : plan.stops.platforms[assigned]);
    if (platformActual === undefined) return;
    const platformPlanned = plannedPlatform(plan, run, run.planned, position) ?? scheduled;
    (run.platforms ??= [])[position] = { platformPlanned, platformActual };
  });
}

import { dayOrigin } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';
import { copyOf } from './columns';
import type { CallUpdates } from './match-calls';
import { CallRelation, epochSeconds, sent, type StopEvent } from './message';
import { announcePlatforms } from './platforms';
import { ARRIVAL_GIVEN, DEPARTURE_GIVEN, EXPECTED, SKIPPED, type LiveRun, type RunCalls } from './snapshot';

/** Past this, a prediction is about another day's run, or is in milliseconds. */
const MOST_DELAY_SECONDS = 20 * 3600;

const plausible = (delay: number | undefined) =>
  delay !== undefined && Math.abs(delay) <= MOST_DELAY_SECONDS ? delay : undefined;

function delayOf(event: StopEvent | null | undefined, plannedTime: number): number | undefined {
  if (!event) return undefined;
  const time = epochSeconds(event.time);
  return plausible(time && time - plannedTime) ?? plausible(sent(event, 'delay'));
}

export function neverBackwards({ arrival, departure }: RunCalls): void {
  for (let position = 0; position < arrival.length; position++) {
    if (position > 0) arrival[position] = Math.max(arrival[position], departure[position - 1]);
    departure[position] = Math.max(departure[position], arrival[position]);
  }
}

/** A time that was only carried on gives way to a later call's own. Otherwise the later call waits. */
export function keepInOrder(run: LiveRun): void {
  const { arrival, departure, marks } = run;
  let latest = Infinity;
  for (let position = marks.length - 1; position >= 0; position--) {
    if (!(marks[position] & EXPECTED)) continue;
    if (marks[position] & DEPARTURE_GIVEN) latest = departure[position];
    else departure[position] = Math.min(departure[position], latest);
    if (marks[position] & ARRIVAL_GIVEN) latest = arrival[position];
    else arrival[position] = Math.min(arrival[position], latest);
  }
  neverBackwards(run);
}

/** Writes the updates into a run that is still as planned. A trip's delay holds until a call has its own. */
export function predict(plan: Timetable, run: LiveRun, updates: CallUpdates, tripDelay?: number): LiveRun {
  const origin = dayOrigin(plan, run.day);
  const { marks } = run;
  const arrival = (run.arrival = copyOf(run.arrival));
  const departure = (run.departure = copyOf(run.departure));
  let delay = plausible(tripDelay);
  for (let position = 0; position < marks.length; position++) {
    const update = updates[position]?.update;
    let arrivalDelay, departureDelay;
    if (update?.scheduleRelationship === CallRelation.NO_DATA) {
      delay = undefined;
    } else if (update?.scheduleRelationship === CallRelation.SKIPPED) {
      marks[position] |= SKIPPED;
      if (run.flags === run.planned.flags) run.flags = run.flags.slice();
      run.flags[position] = 0;
    } else if (update) {
      arrivalDelay = delayOf(update.arrival, origin + arrival[position]);
      departureDelay = delayOf(update.departure, origin + departure[position]);
      if (arrivalDelay !== undefined) marks[position] |= ARRIVAL_GIVEN;
      if (departureDelay !== undefined) marks[position] |= DEPARTURE_GIVEN;
    }
    arrivalDelay ??= delay ?? departureDelay;
    if (arrivalDelay === undefined) continue;
    delay = departureDelay ?? arrivalDelay;
    arrival[position] += arrivalDelay;
    departure[position] += delay;
    marks[position] |= EXPECTED;
  }
  keepInOrder(run);
  announcePlatforms(plan, run, updates);
  return run;
}

import { dayOrigin } from '../timetable/calendar';
import { findStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { epochSeconds, sent, type StopUpdate } from './message';
import type { LiveRun } from './snapshot';

/** A stop time update, with the stop that its `stop_id` names. */
export interface CallUpdate {
  update: StopUpdate;
  stop: number | undefined;
}

/** By position in the run. */
export type CallUpdates = (CallUpdate | undefined)[];

const NOT_FOUND = -1;

function misfit(plan: Timetable, { planned, day }: LiveRun, { update, stop }: CallUpdate, position: number) {
  const event = update.arrival ?? update.departure;
  const time = epochSeconds(event?.time);
  if (!time) return Number(planned.stop[position] !== stop);
  return Math.abs(time - (event?.delay ?? 0) - dayOrigin(plan, day) - planned.arrival[position]);
}

/**
 * The run's call at that place. Of several it is the one nearest in time, or else the first
 * that follows the update before, at the very stop if there is one.
 */
function callAtPlace(plan: Timetable, run: LiveRun, place: number, named: CallUpdate, after: number): number {
  const { stop } = run.planned;
  let best = NOT_FOUND;
  for (let position = 0; position < stop.length; position++) {
    if (plan.stops.place[stop[position]] !== place) continue;
    const isFirstAhead = best <= after && position > after;
    if (
      best === NOT_FOUND ||
      isFirstAhead ||
      misfit(plan, run, named, position) < misfit(plan, run, named, best)
    ) {
      best = position;
    }
  }
  return best;
}

/** Finds the call of each update, by the sequence numbers of `trip`. Where they disagree, `stop_id` wins. */
export function matchCalls(plan: Timetable, run: LiveRun, trip: number, updates: StopUpdate[]): CallUpdates {
  const { firstCall } = plan.trips;
  const sequences = plan.calls.sequence.subarray(firstCall[trip], firstCall[trip + 1]);
  const matched: CallUpdates = new Array(sequences.length);
  let previous = NOT_FOUND;
  for (const update of updates) {
    const stopId = update.stopId?.trim();
    const named = { update, stop: stopId ? findStop(plan, stopId) : undefined };
    const place = named.stop === undefined ? undefined : plan.stops.place[named.stop];
    const sequence = sent(update, 'stopSequence');
    let position = sequence === undefined ? NOT_FOUND : sequences.indexOf(sequence);
    if (place !== undefined && (position === NOT_FOUND || plan.stops.place[run.stop[position]] !== place)) {
      position = callAtPlace(plan, run, place, named, previous);
    }
    if (position === NOT_FOUND) continue;
    matched[position] = named;
    previous = position;
  }
  return matched;
}

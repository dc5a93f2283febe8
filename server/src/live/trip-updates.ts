import { Id } from '@perron/domain/values';
import { parseTime } from '../gtfs/values';
import type { Timetable } from '../timetable/timetable';
import { copiedRun, newRun, replacementRun } from './extra-runs';
import { matchCalls } from './match-calls';
import { matchRun, startOf } from './match-run';
import { RunRelation, sent, type TripUpdate } from './message';
import { plannedRun } from './planned-run';
import { predict } from './predict';
import { findRoute } from './route-trips';
import type { LiveRun, Run } from './snapshot';

export interface RunNews {
  runs: LiveRun[];
  /** How many trip updates the message holds, of any kind. */
  updates: number;
  /** The share of the updates about timetabled trains that match a run; 1 if there are none. */
  matchedShare: number;
}

function timetabledRuns(plan: Timetable, update: TripUpdate, feedTime: number, match: Run): LiveRun[] {
  const run = plannedRun(plan, match);
  const relation = update.trip.scheduleRelationship;
  if (relation === RunRelation.CANCELED) return [{ ...run, state: 'cancelled' }];
  if (relation === RunRelation.DELETED) return [{ ...run, state: 'deleted' }];
  const replacement = relation === RunRelation.REPLACEMENT && replacementRun(plan, update, feedTime, match);
  if (replacement) return [{ ...run, state: 'deleted' }, replacement];
  const calls = matchCalls(plan, run, run.trip, update.stopTimeUpdate ?? []);
  return [predict(plan, run, calls, sent(update, 'delay'))];
}

/** A train that the feed still calls extra may have entered the timetable since. */
function addedRuns(plan: Timetable, update: TripUpdate, feedTime: number): LiveRun[] {
  const { tripId, startTime } = update.trip;
  const match = tripId ? matchRun(plan, update, feedTime) : undefined;
  if (match && (!startTime || parseTime(startTime) === startOf(plan, match.trip))) {
    return timetabledRuns(plan, update, feedTime, match);
  }
  const run = newRun(plan, update, feedTime);
  return run ? [run] : [];
}

/** For the sake of older readers, a feed may repeat a NEW or DUPLICATED trip as ADDED. */
function extraRuns(plan: Timetable, updates: TripUpdate[], feedTime: number): LiveRun[] {
  const isAdded = ({ trip }: TripUpdate) => trip.scheduleRelationship === RunRelation.ADDED;
  const twinIds = new Set(
    updates.flatMap((update) => (isAdded(update) ? [] : [update.trip.tripId, update.tripProperties?.tripId])),
  );
  return updates
    .filter((update) => !(isAdded(update) && twinIds.has(update.trip.tripId)))
    .flatMap((update) =>
      update.trip.scheduleRelationship === RunRelation.DUPLICATED
        ? (copiedRun(plan, update, feedTime) ?? [])
        : addedRuns(plan, update, feedTime),
    )
    .filter(({ extra }) => !extra || Id.safeParse(extra.tripId).success);
}

const EXTRA = new Set([RunRelation.ADDED, RunRelation.NEW, RunRelation.DUPLICATED]);

export function readTripUpdates(plan: Timetable, updates: Iterable<TripUpdate>, feedTime: number): RunNews {
  const runs: LiveRun[] = [];
  const extras: TripUpdate[] = [];
  const count = { matched: 0, unmatched: 0, otherRoutes: 0 };
  for (const update of updates) {
    const { scheduleRelationship, routeId } = update.trip;
    if (EXTRA.has(scheduleRelationship ?? RunRelation.SCHEDULED)) {
      extras.push(update);
      continue;
    }
    const match = matchRun(plan, update, feedTime);
    if (match) runs.push(...timetabledRuns(plan, update, feedTime, match));
    count[match ? 'matched' : routeId && !findRoute(plan, routeId.trim()) ? 'otherRoutes' : 'unmatched']++;
  }
  const timetabled = count.matched + count.unmatched + count.otherRoutes;
  return {
    runs: runs.concat(extraRuns(plan, extras, feedTime)),
    updates: timetabled + extras.length,
    // A national feed also covers the buses that we drop. Those count only if nothing at all matches.
    matchedShare: timetabled === 0 ? 1 : count.matched / (count.matched + count.unmatched || 1),
  };
}

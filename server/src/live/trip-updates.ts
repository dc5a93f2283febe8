import { Id } from '@perron/domain/values';
import { parseTime } from '../gtfs/values';
import { startOf } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { copiedRun, newRun, replacementRun } from './extra-runs';
import { matchCalls } from './match-calls';
import { matchRun } from './match-run';
import { RunRelation, sent, type TripDescriptor, type TripUpdate } from './message';
import { plannedRun } from './planned-run';
import { predict } from './predict';
import { findRoute, isDropped } from './route-trips';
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
  const { startTime } = update.trip;
  const match = matchRun(plan, update, feedTime);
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

function whyUnmatched(plan: Timetable, trip: TripDescriptor) {
  if (isDropped(plan, trip)) return 'dropped';
  return trip.routeId && !findRoute(plan, trip.routeId.trim()) ? 'unknownRoute' : 'unknownRun';
}

export function readTripUpdates(plan: Timetable, updates: Iterable<TripUpdate>, feedTime: number): RunNews {
  const runs: LiveRun[] = [];
  const extras: TripUpdate[] = [];
  const count = { matched: 0, dropped: 0, unknownRoute: 0, unknownRun: 0 };
  for (const update of updates) {
    if (EXTRA.has(update.trip.scheduleRelationship ?? RunRelation.SCHEDULED)) {
      extras.push(update);
      continue;
    }
    const match = matchRun(plan, update, feedTime);
    if (match) runs.push(...timetabledRuns(plan, update, feedTime, match));
    count[match ? 'matched' : whyUnmatched(plan, update.trip)]++;
  }
  const { matched, dropped, unknownRoute, unknownRun } = count;
  // The timetable may be cut from a larger one, so unknown routes count only if nothing at all matches.
  const unmatched = unknownRun + (matched === 0 ? unknownRoute : 0);
  return {
    runs: runs.concat(extraRuns(plan, extras, feedTime)),
    updates: matched + dropped + unknownRoute + unknownRun + extras.length,
    matchedShare: unmatched === 0 ? 1 : matched / (matched + unmatched),
  };
}

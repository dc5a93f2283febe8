import type { Disruption } from '@perron/domain/disruption';
import type { LiveState } from '@perron/domain/network';
import type { Platforms, RunLabel } from '@perron/domain/trip';
import type { Availability } from '@perron/domain/values';
import type { Route, Timetable } from '../timetable/timetable';
import type { FeedAlert } from './feed-alert';

/** A trip on a service day. A `trip` past the plan's last is an extra train, known only to the overlay. */
export interface Run {
  trip: number;
  day: number;
}

/** Part of a run. `from` and `to` are positions among all its calls, passed ones included, from 0. */
export interface RunSpan extends Run {
  from: number;
  to: number;
}

/** One run's calls, by position. Times are in seconds from the day's origin. */
export interface RunCalls {
  stop: Int32Array;
  flags: Uint8Array;
  arrival: Int32Array;
  departure: Int32Array;
}

/** Bits of `LiveRun.marks`. The last two say that the feed gave the time itself, so it was not carried on. */
export const EXPECTED = 1;
export const SKIPPED = 2;
export const ARRIVAL_GIVEN = 4;
export const DEPARTURE_GIVEN = 8;

/** What a trip is, on whichever day. */
export interface Train extends Pick<RunLabel, 'kind' | 'tripId' | 'startTime' | 'trainType' | 'routeName'> {
  route: Route;
  /** -1 when unknown. */
  direction: number;
}

/** A train that is not in the plan. */
export interface ExtraTrain extends Train {
  headsign: string;
  /** It runs in place of the plan's run with the same trip id, which is `deleted`. */
  isReplacement: boolean;
}

/**
 * A run that live data speaks of. It hides the plan's copy for that day, and has the same calls. Its flags are
 * cleared where a call is skipped. Its times are expected where known, else planned, and never go backwards.
 */
export interface LiveRun extends Run, RunCalls {
  state: 'running' | 'cancelled' | 'deleted';
  /** Its source is stale, so its expected times were taken out. */
  isStale: boolean;
  planned: RunCalls;
  marks: Uint8Array;
  /** By position, where the feed announces any. */
  platforms?: (Platforms | undefined)[];
  extra?: ExtraTrain;
}

/** By `runKey`. */
export type Overlay = ReadonlyMap<number, LiveRun>;

export const runKey = (trip: number, day: number) => trip * 65_536 + day;

/** What editors have written that planning and boards need. It is held in memory, like the feeds. */
export interface Editorial {
  disruptions: Disruption[];
  /** By station id; it overrules the feed. */
  stepFree: ReadonlyMap<string, Availability>;
}

/** All that one request reads. Its parts keep their identity until they change, so they can key a cache. */
export interface Snapshot {
  plan: Timetable;
  overlay: Overlay;
  /** The same runs, but those of a stale source still have their last expected times. */
  lastKnown: Overlay;
  alerts: FeedAlert[];
  editorial: Editorial;
  live: LiveState;
}

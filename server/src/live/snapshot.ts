import type { Disruption } from '@perron/domain/disruption';
import type { LiveState } from '@perron/domain/network';
import type { Availability } from '@perron/domain/values';
import type { Timetable } from '../timetable/timetable';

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

/** A run that live data speaks of. It has an entry for each call, and hides the plan's copy for that day. */
export interface LiveRun extends Run {
  state: 'running' | 'cancelled' | 'deleted';
  stop: Int32Array;
  /** The plan's flags, cleared where the call is skipped. */
  flags: Uint8Array;
  /** Expected where known, else planned, and never going backwards; in seconds from the day's origin. */
  arrival: Int32Array;
  departure: Int32Array;
}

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
  /** By `runKey`. */
  overlay: ReadonlyMap<number, LiveRun>;
  editorial: Editorial;
  live: LiveState;
}

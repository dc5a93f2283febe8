import { bisect, type Grouping } from '../gtfs/columns';
import type { Run, Snapshot } from '../live/snapshot';
import type { Timetable } from '../timetable/timetable';

/** What the router reads. */
export type Schedule = Pick<Snapshot, 'plan' | 'overlay' | 'editorial'>;

/** Bits of `events.flags`. Each forbids or marks something, so that one mask tests all that a search cares for. */
export const NO_BOARDING = 1;
export const NO_ALIGHTING = 2;
export const STOP_HAS_STEPS = 4;
export const TRAIN_HAS_STEPS = 8;
export const NO_BIKES = 16;
export const ENDS = 32;
export const GOES_ON = 64;
export const COMES_THROUGH = 128;
/** A run that live data has changed is there twice, and a search sees one of the two. */
export const AS_PLANNED = 256;
export const AS_EXPECTED = 512;

export const PASSES = NO_BOARDING | NO_ALIGHTING;

/** Later than any time in a network, and small enough to add to one. */
export const NEVER = 2 ** 28;

/** An event is a run at a place. A run's events lie side by side, in the order in which a search meets them. */
export interface Events {
  /** A station, or a point past the last station where trains only start, end or join. */
  place: Int32Array;
  stop: Int32Array;
  arrival: Int32Array;
  departure: Int32Array;
  flags: Uint16Array;
  run: Int32Array;
  /** Among all the calls of its run, in the order of travel. */
  position: Uint16Array;
}

/** Each station's events by time of departure, from `first[station]` up to `first[station + 1]`. */
export interface Departures {
  first: Int32Array;
  /** A station's list opens with -NEVER, which ends every walk down it. */
  time: Int32Array;
  event: Int32Array;
}

/** Sets of places. Whatever one train calls at lies within one of them. */
export interface Corridors {
  places: Grouping;
  byPlace: Grouping;
}

/** A stretch of time, in seconds since 1970. */
export interface Period {
  fromSec: number;
  untilSec: number;
}

/**
 * In a mirrored frame time runs backwards and every train runs from its end to its start, so that boarding
 * and alighting trade places. The search only ever looks forwards, and this is how it serves both directions.
 */
export interface Frame extends Period {
  mirrored: boolean;
}

/** Every run of some days, laid out for the search. Its times are seconds from the start of its frame. */
export interface Network extends Frame {
  plan: Timetable;
  placeCount: number;
  /** The planned runs by day and trip, and after them, likewise, the expected ones. */
  runs: { trip: Int32Array; day: Int32Array; firstEvent: Int32Array };
  events: Events;
  /** From a last event that GOES_ON to the first events that COME_THROUGH from it, and the other way round. */
  seats: Map<number, number[]>;
  departures: Departures;
  /** By place: pairs of a place that a train comes straight from, and the fewest seconds that takes. */
  hops: Grouping;
  corridors: Corridors;
}

export const toFrameTime = ({ mirrored, fromSec, untilSec }: Frame, sec: number) =>
  mirrored ? untilSec - sec : sec - fromSec;

export const fromFrameTime = ({ mirrored, fromSec, untilSec }: Frame, time: number) =>
  mirrored ? untilSec - time : fromSec + time;

export function findRun(runs: Network['runs'], { trip, day }: Run, from = 0, until = runs.trip.length) {
  const order = (run: number) => runs.day[run] - day || runs.trip[run] - trip;
  const run = from + bisect(until - from, (index) => order(from + index) < 0);
  return run < until && order(run) === 0 ? run : undefined;
}

/** The first index from `low` up to `high` at which the rising `times` reach `time`. */
export function firstFrom(times: Int32Array, low: number, high: number, time: number): number {
  for (let length = high - low; length > 0; length >>= 1) {
    // The sign of the difference stands in for a branch, which the processor would guess wrong half the time.
    low += (length - (length >> 1)) & ((times[low + (length >> 1)] - time) >> 31);
  }
  return low;
}

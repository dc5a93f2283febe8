import type { Feed } from '../../gtfs/read-feed';
import type { Trip } from '../../gtfs/trips';
import type { Timetable } from '../timetable';

/** The plan's places and runs, with the way to them from the feeds' own. Changes are built on this. */
export interface Draft extends Pick<Timetable, 'stations' | 'passingPoints' | 'stops' | 'trips' | 'calls'> {
  feeds: Feed[];
  /** By file and then by the feed's stop; -1 for one that is left out. */
  stopIndexes: Int32Array[];
  /** The first run of a trip that repeats by frequency. */
  tripIndexes: Map<Trip, number>;
}

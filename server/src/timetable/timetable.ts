import type { Bounds } from '@perron/domain/geo';
import type { Credit } from '@perron/domain/network';
import type { Station } from '@perron/domain/station';
import type { Grouping } from '../gtfs/columns';
import type { Feed } from '../gtfs/read-feed';
import type { Route } from '../gtfs/routes';
import type { Period, Service } from '../gtfs/services';

export { ALIGHTS, BOARDS } from '../gtfs/calls';
export type { Route };

/** Values of the `stepFree` and `bike` columns, as in GTFS; 0 is unknown. */
export const YES = 1;
export const NO = 2;

export type PlanStation = Omit<Station, 'hasRealtime'>;

/** A station, or a point that trains only pass. */
export type Spot = Pick<Station, 'id' | 'name' | 'lat' | 'lon'>;

/** A station that can be walked to from another. */
export interface Neighbour {
  station: number;
  distanceM: number;
  /** How long the feed says that the walk takes, or 0. */
  feedSeconds: number;
}

/** What a transfer rule asks of the arriving or the departing train. -1 and '' stand for any. */
export interface RuleEnd {
  station: number;
  stop: number;
  routeId: string;
  /** The first run of a trip that repeats by frequency stands for them all. */
  trip: number;
}

export interface TransferRule {
  file: number;
  from: RuleEnd;
  to: RuleEnd;
  /** Of the rules that fit a change, the one with the highest rank holds. */
  rank: number;
  /** Infinity where changing is forbidden. */
  seconds: number;
  isTimed: boolean;
}

/** A trip that the vehicle of another may go on as, on the days when both run. */
export interface Continuation {
  from: number;
  to: number;
  /** How many service days later `to` runs. */
  daysLater: number;
  /** False where travellers must get off all the same. */
  isSeated: boolean;
  /** True when `transfers.txt` says so, which overrules what a shared block suggests. */
  isStated: boolean;
}

/**
 * The plan, which never changes once built. It is plain data, so that a worker thread can hand it over.
 * Stations, stops, routes, trips and calls are known by their index. A day counts from 1970-01-01, and
 * a time is in seconds from its service day's origin.
 */
export interface Timetable {
  /** The same in every process that has loaded the same files. */
  version: string;
  name: string;
  language: string;
  timeZone: string;
  credits: Credit[];
  firstDay: number;
  lastDay: number;
  /** The latest time of any call, which tells how many service days can overlap. */
  latestTime: number;
  longestRunSeconds: number;

  /** The days that each file covers, newest first. A day comes from the first that covers it. */
  files: Period[];
  /** Around the central 90% of the stations. */
  bounds: Bounds;

  agencies: { id: string; name: string }[];
  stations: PlanStation[];
  passingPoints: Spot[];
  /** Of several with the same id, the first is as the newest file lists it. Some have only extra trains. */
  routes: Route[];
  /** What the import left out, of which a live feed may still speak. */
  dropped: Feed['dropped'];
  services: Service[];
  /** Headsigns and train numbers; the first is ''. */
  texts: string[];

  stops: {
    ids: string[];
    /** -1 where nobody ever boards or alights. */
    station: Int32Array;
    /** The station, or else the number of stations plus the passing point. */
    place: Int32Array;
    /** '' when the feed gives none. */
    platforms: string[];
    stepFree: Uint8Array;
  };

  /** One GTFS trip id has several entries when it repeats by frequency, or stands in several files. */
  trips: {
    ids: string[];
    /** The trips in the order of their ids. */
    byId: Int32Array;
    file: Uint16Array;
    /** The first run of a trip that repeats by frequency, and -1 for other trips. */
    template: Int32Array;
    /** -1 when unknown. */
    direction: Int8Array;
    route: Int32Array;
    service: Int32Array;
    headsign: Int32Array;
    number: Int32Array;
    stepFree: Uint8Array;
    bike: Uint8Array;
    /** A trip's calls run from `firstCall[trip]` up to `firstCall[trip + 1]`. */
    firstCall: Int32Array;
  };

  calls: {
    trip: Int32Array;
    /** As in `stop_times.txt`. The platform may depend on the day: see `plannedStop`. */
    stop: Int32Array;
    arrival: Int32Array;
    departure: Int32Array;
    flags: Uint8Array;
    sequence: Int32Array;
    headsign: Int32Array;
  };

  /** By station, in order of departure, without trains that pass through. */
  stationCalls: Grouping;
  /** The stops that a call uses on the days of a service, from `first[call]` on. All empty if there are none. */
  platformOverrides: { first: Int32Array; service: Int32Array; stop: Int32Array };

  /** By station. */
  neighbours: Neighbour[][];
  transfers: {
    /** In the order of their `keys`. */
    rules: TransferRule[];
    keys: Float64Array;
    /** By station: 1 where the time a change needs can depend on the trains or their platforms. */
    particular: Uint8Array;
  };
  /** Grouped by `from`, the soonest first, and by `to`. */
  continuations: { all: Continuation[]; onward: Grouping; former: Grouping };
}

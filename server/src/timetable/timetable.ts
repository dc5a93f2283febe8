import type { Credit } from '@perron/domain/network';
import type { Station } from '@perron/domain/station';
import type { RideKind } from '@perron/domain/trip';

/** Bits of `calls.flags`. A call with neither is a train passing through. */
export const BOARDS = 1;
export const ALIGHTS = 2;

/** Values of the `stepFree` and `bike` columns, as in GTFS; 0 is unknown. */
export const YES = 1;
export const NO = 2;

export type PlanStation = Omit<Station, 'hasRealtime'>;

export interface Route {
  id: string;
  agencyId: string;
  type: number;
  kind: RideKind;
  shortName: string;
  longName: string;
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

  stations: PlanStation[];
  routes: Route[];
  /** Headsigns and train numbers; the first is ''. */
  texts: string[];

  stops: {
    ids: string[];
    /** -1 where nobody ever boards or alights. */
    station: Int32Array;
    /** '' when the feed gives none. */
    platforms: string[];
    stepFree: Uint8Array;
  };

  /** One GTFS trip id has several entries when it repeats by frequency, or stands in several files. */
  trips: {
    ids: string[];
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
    stop: Int32Array;
    arrival: Int32Array;
    departure: Int32Array;
    flags: Uint8Array;
    sequence: Int32Array;
    headsign: Int32Array;
  };
}

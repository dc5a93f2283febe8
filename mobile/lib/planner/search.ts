import { queryFault, type JourneyQuery, type SearchOptions } from '@perron/domain/journey-query';
import { isSamePlace, type Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { clockTime, localDay, localMoment, MINUTE_MS, toInstant, type Moment } from '@perron/domain/time';
import type { StationDirectory } from '../stations/station-directory';

export type End = 'from' | 'to';

/** What a station's clock shows. It becomes an instant only once the station is known. */
export interface WallTime {
  day: string;
  time: string;
}

export interface When {
  mode: JourneyQuery['mode'];
  /** Left out for "now". */
  at?: WallTime;
}

/** The Planner's form. */
export interface Search extends When {
  from?: Place;
  to?: Place;
}

type Fault = 'from_missing' | 'to_missing' | 'unknown_station' | 'same_place' | 'date_out_of_range';
export type Faults = Partial<Record<End | 'when', Fault>>;

export const wallTime = (moment: Moment, zone: string): WallTime => ({
  day: localDay(moment, zone),
  time: clockTime(moment, zone),
});

/** A departure is read on the clock of the origin, and an arrival on that of the destination. */
export const zoneOfSearch = ({ mode, from, to }: Search, stations: StationDirectory) =>
  stations.zoneOf((mode === 'depart' ? from : to)?.stationId);

/** "Now" is the start of this minute: the 08:00 may still be there at 08:00:20. */
export const instantOf = (at: WallTime | undefined, zone: string, nowMs: number) =>
  toInstant(at ? localMoment(at.day, at.time, zone) : nowMs - (nowMs % MINUTE_MS));

export function searchOf(query: JourneyQuery, stations: StationDirectory): Search {
  const { from, to, mode, dateTime } = query;
  return { from, to, mode, at: wallTime(dateTime, zoneOfSearch(query, stations)) };
}

/** A remembered station as the present timetable knows it, if it does. */
function presentPlace(place: Place | undefined, stations: StationDirectory) {
  if (place?.stationId === undefined || stations.all.length === 0) return place;
  const station = stations.byId(place.stationId);
  return station && stationPlace(station);
}

/** The query to send at this moment, or what is wrong with each field. */
export function checkSearch(
  search: Search,
  options: SearchOptions | undefined,
  stations: StationDirectory,
  nowMs: number,
): { query?: JourneyQuery; faults: Faults } {
  const from = presentPlace(search.from, stations);
  const to = presentPlace(search.to, stations);
  if (!from || !to) {
    const lacking = (end: End): Fault => (search[end] ? 'unknown_station' : `${end}_missing`);
    return { faults: { from: from ? undefined : lacking('from'), to: to ? undefined : lacking('to') } };
  }
  const dateTime = instantOf(search.at, zoneOfSearch(search, stations), nowMs);
  const query = { from, to, dateTime, mode: search.mode, options };
  const fault = queryFault(query, nowMs);
  if (!fault) return { query, faults: {} };
  return { faults: fault === 'same_place' ? { to: fault } : { when: fault } };
}

/** A favourite is the destination, unless only the origin is still empty. Choosing the origin turns the trip round. */
export function withFavourite({ from, to }: Search, place: Place): Partial<Search> {
  if (from && isSamePlace(from, place)) return { from: to, to: place };
  if (!from && to && !isSamePlace(to, place)) return { from: place };
  return { to: place };
}

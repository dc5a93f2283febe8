import { z } from 'zod';
import { Point } from './geo';
import type { Place } from './place';
import { Availability } from './values';

export const Station = Point.extend({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  /** Translated names, by base language ("nl"). */
  names: z.record(z.string(), z.string()),
  platforms: z.array(z.string()),
  hasRealtime: z.boolean(),
  timeZone: z.string(),
  stepFree: Availability,
  /** Departures on an average day. Of two equal matches, a search offers the busier station first. */
  dailyDepartures: z.int(),
  /** Ids that this station had in earlier timetables. */
  formerIds: z.array(z.string()).optional(),
}).meta({ id: 'Station' });
export type Station = z.infer<typeof Station>;

export const StationList = z.object({ stations: z.array(Station) });
export type StationList = z.infer<typeof StationList>;

export const stationName = (station: Pick<Station, 'name' | 'names'>, language: string) =>
  station.names[language] ?? station.name;

export const stationPlace = ({
  id,
  name,
  lat,
  lon,
}: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>): Place => ({
  type: 'station',
  label: name,
  lat,
  lon,
  stationId: id,
});

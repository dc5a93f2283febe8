import { Id } from '@perron/domain/values';
import type { Archive } from './archive';
import { quoted } from './problems';
import { parseAccess, parseDegrees, parseTimeZone, tidyName, withoutZeroDecimal } from './values';

export interface Stop {
  /** Its place among the feed's stops, by which calls name it. */
  index: number;
  id: string;
  code: string;
  name: string;
  lat: number;
  lon: number;
  isStation: boolean;
  parent?: Stop;
  platform: string;
  /** Inherited from the parent where the stop's own is unknown. */
  stepFree: number;
  timeZone?: string;
}

const FILE = 'stops.txt';
const STATION = 1;

/** Stations and the stops that vehicles call at, by id. Entrances and nodes are left out. */
export async function readStops(archive: Archive): Promise<Map<string, Stop>> {
  const listed = new Map<string, { stop: Stop; parentId: string; line: number }>();
  const zones = new Map<string, string | undefined>([['', undefined]]);
  await archive.read(
    {
      file: FILE,
      needs: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      may: [
        'stop_code',
        'location_type',
        'parent_station',
        'platform_code',
        'wheelchair_boarding',
        'stop_timezone',
      ],
    },
    (row, line) => {
      const { stop_id: id, stop_timezone: zone } = row;
      const type = Number(row.location_type);
      if (type > STATION) return;
      if (!Id.safeParse(id).success) return `${quoted(id)} cannot be a stop_id. The row is skipped.`;
      if (listed.has(id)) return `stop ${quoted(id)} is listed twice. The first is used.`;
      if (!zones.has(zone)) zones.set(zone, parseTimeZone(zone));
      const stop: Stop = {
        index: -1,
        id,
        code: row.stop_code,
        name: tidyName(row.stop_name),
        lat: parseDegrees(row.stop_lat, 90),
        lon: parseDegrees(row.stop_lon, 180),
        isStation: type === STATION,
        parent: undefined,
        platform: withoutZeroDecimal(row.platform_code),
        stepFree: parseAccess(row.wheelchair_boarding),
        timeZone: zones.get(zone),
      };
      listed.set(id, {
        stop,
        parentId: stop.isStation || row.parent_station === id ? '' : row.parent_station,
        line,
      });
      if (zone && !stop.timeZone)
        return `stop_timezone ${quoted(zone)} is no time zone. The agency's is used.`;
    },
  );

  const isPlaced = ({ lat, lon }: Stop) => !Number.isNaN(lat + lon);
  for (const { stop, parentId, line } of listed.values()) {
    if (!parentId) continue;
    const parent = listed.get(parentId)?.stop;
    if (!parent) {
      archive.problems.add(
        FILE,
        line,
        `parent_station ${quoted(parentId)} is unknown. The stop stands alone.`,
      );
      continue;
    }
    stop.parent = parent;
    stop.stepFree ||= parent.stepFree;
    parent.name ||= stop.name;
    if (!isPlaced(parent)) [parent.lat, parent.lon] = [stop.lat, stop.lon];
  }

  const stops = new Map<string, Stop>();
  for (const { stop, line } of listed.values()) {
    if (!isPlaced(stop) && stop.parent) [stop.lat, stop.lon] = [stop.parent.lat, stop.parent.lon];
    if (!isPlaced(stop)) {
      archive.problems.add(
        FILE,
        line,
        `stop ${quoted(stop.id)} has no valid stop_lat and stop_lon. It is skipped.`,
      );
      continue;
    }
    stop.name ||= stop.id;
    stop.index = stops.size;
    stops.set(stop.id, stop);
  }
  return stops;
}

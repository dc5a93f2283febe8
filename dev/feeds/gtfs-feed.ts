import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';

export type Row = Record<string, string | number | undefined>;

const WEEK = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const RAIL = 2;
const REPLACEMENT_BUS = 714;

export const zipFiles = (files: Record<string, string | Uint8Array>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)])), {
    // A fixed date gives the same bytes for the same tables.
    mtime: '2026-01-01',
  });

/** Writes a GTFS feed. Wherever a `Row` is taken, its columns overrule the defaults. */
export class GtfsFeed {
  readonly tables: Record<string, Row[]> = {};
  readonly #stops = new Map<string, Row>();
  #stationCount = 0;

  constructor({ from = '2026-01-01', until = '2026-12-31', agency = {} as Row } = {}) {
    this.add('agency', {
      agency_id: 'rail',
      agency_name: 'Test Rail',
      agency_url: 'https://rail.example',
      agency_timezone: 'Europe/Amsterdam',
      agency_lang: 'en',
      ...agency,
    });
    this.add('calendar', {
      service_id: 'daily',
      ...Object.fromEntries(WEEK.map((weekday) => [weekday, 1])),
      start_date: from.replaceAll('-', ''),
      end_date: until.replaceAll('-', ''),
    });
  }

  add(table: string, row: Row): this {
    (this.tables[table] ??= []).push(row);
    return this;
  }

  /** Unless placed, stations lie on a grid, too far apart to walk. A known id is left as it is. */
  station(id: string, row: Row = {}): this {
    if (this.#stops.has(id)) return this;
    const cell = this.#stationCount++;
    const position = { stop_lat: 52 + Math.floor(cell / 16) / 16, stop_lon: 4.5 + (cell % 16) / 8 };
    return this.#addStop(id, { stop_name: id, ...position, location_type: 1, ...row });
  }

  /** The stop `Alder/4` is platform 4 of the station `Alder`, and `Alder/` is its stop without a platform. */
  platform(id: string, row: Row = {}): this {
    if (this.#stops.has(id)) return this;
    const [station, platform] = id.split('/');
    const { stop_name, stop_lat, stop_lon } = this.station(station).#stops.get(station) ?? {};
    return this.#addStop(id, {
      stop_name,
      stop_lat,
      stop_lon,
      parent_station: station,
      platform_code: platform,
      ...row,
    });
  }

  /**
   * Calls read `Alder/4 08:00, Birch 08:20-08:22 no-board, Harbour 09:00`; `no-alight` is the other mark.
   * The route is the id's leading capitals ("IC" of "IC215"), and the route "BUS" is a replacement bus.
   */
  trip(id: string, calls: string, row: Row = {}): this {
    const route = row.route_id ?? /^[A-Z]+/.exec(id)?.[0] ?? 'IC';
    if (!this.tables.routes?.some(({ route_id }) => route_id === route)) {
      const route_type = route === 'BUS' ? REPLACEMENT_BUS : RAIL;
      this.add('routes', { route_id: route, agency_id: 'rail', route_short_name: route, route_type });
    }
    const trip_short_name = /^[A-Z]+(\d+)$/.exec(id)?.[1];
    this.add('trips', { route_id: route, service_id: 'daily', trip_id: id, trip_short_name, ...row });

    calls.split(',').forEach((call, index) => {
      const [place, times, ...marks] = call.trim().split(/\s+/);
      const [arrival, departure = arrival] = times.split('-').map((time) => time.padEnd(8, ':00'));
      const stop = place.includes('/') ? place : `${place}/`;
      this.platform(stop).add('stop_times', {
        trip_id: id,
        arrival_time: arrival,
        departure_time: departure,
        stop_id: stop,
        stop_sequence: index + 1,
        pickup_type: Number(marks.includes('no-board')),
        drop_off_type: Number(marks.includes('no-alight')),
      });
    });
    return this;
  }

  files(): Record<string, string> {
    return Object.fromEntries(
      Object.entries(this.tables).map(([table, rows]) => {
        const columns = [...new Set(rows.flatMap(Object.keys))];
        return [`${table}.txt`, stringify(rows, { header: true, columns })];
      }),
    );
  }

  zip(): Uint8Array {
    return zipFiles(this.files());
  }

  #addStop(id: string, row: Row): this {
    this.#stops.set(id, row);
    return this.add('stops', { stop_id: id, ...row });
  }
}

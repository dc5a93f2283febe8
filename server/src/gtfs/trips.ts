import type { Archive } from './archive';
import { quoted, type Problems } from './problems';
import type { Omission, Route } from './routes';
import { periodOf, type Service } from './services';
import { isTrainNumber, parseAccess, withoutZeroDecimal } from './values';

export interface Trip {
  id: string;
  line: number;
  route: Route;
  serviceId: string;
  service: Service;
  headsign: string;
  number: string;
  /** -1 when unknown. */
  direction: number;
  block: string;
  stepFree: number;
  bike: number;
  /** Its calls run from `firstCall` up to `endCall`. */
  firstCall: number;
  endCall: number;
  /** When each run leaves, for a trip that repeats by frequency. */
  starts?: number[];
}

const FILE = 'trips.txt';
const NO_SERVICE: Service = { weekdays: 0, from: 0, until: 0, exceptions: new Int32Array() };

/** The trips that are kept so far. Of the others, only the ids are held. */
export class Trips {
  readonly kept = new Map<string, Trip>();
  readonly omitted: Record<Omission, number> = {
    otherAgency: 0,
    otherMode: 0,
    onDemand: 0,
    neverRuns: 0,
    broken: 0,
  };
  readonly omittedIds = new Set<string>();

  has(id: string): boolean {
    return this.kept.has(id) || this.omittedIds.has(id);
  }

  omit(id: string, why: Omission): void {
    this.kept.delete(id);
    this.omittedIds.add(id);
    this.omitted[why]++;
  }

  /** Leaves out a broken trip, and gives the words for the report. */
  reject(id: string, fault: string): string {
    this.omit(id, 'broken');
    return `${fault}. Trip ${quoted(id)} is skipped.`;
  }
}

export async function readTrips(archive: Archive, routes: Map<string, Route | Omission>): Promise<Trips> {
  const trips = new Trips();
  await archive.read(
    {
      file: FILE,
      needs: ['trip_id', 'route_id', 'service_id'],
      may: [
        'trip_headsign',
        'trip_short_name',
        'direction_id',
        'block_id',
        'wheelchair_accessible',
        'bikes_allowed',
      ],
    },
    (row, line) => {
      const id = row.trip_id;
      if (trips.has(id)) return `trip ${quoted(id)} is listed twice. The first is used.`;
      const route = routes.get(row.route_id);
      if (!route) return trips.reject(id, `route ${quoted(row.route_id)} is not in routes.txt`);
      if (typeof route === 'string') return void trips.omit(id, route);

      const headsign = row.trip_headsign;
      trips.kept.set(id, {
        id,
        line,
        route,
        serviceId: row.service_id,
        service: NO_SERVICE,
        headsign: isTrainNumber(headsign) ? '' : headsign,
        number: withoutZeroDecimal(row.trip_short_name) || (isTrainNumber(headsign) ? headsign : ''),
        direction: ['0', '1'].indexOf(withoutZeroDecimal(row.direction_id)),
        block: row.block_id,
        stepFree: parseAccess(row.wheelchair_accessible),
        bike: parseAccess(row.bikes_allowed),
        firstCall: 0,
        endCall: 0,
      });
    },
  );

  return trips;
}

/** Gives each trip its days, and leaves out those that have none. */
export function assignServices(trips: Trips, services: Map<string, Service>, problems: Problems): void {
  const running = new Set([...services.values()].filter((service) => periodOf([service])));
  for (const trip of trips.kept.values()) {
    const { id, line, serviceId } = trip;
    const service = services.get(serviceId);
    if (!service)
      problems.add(FILE, line, trips.reject(id, `service ${quoted(serviceId)} is in no calendar`));
    else if (running.has(service)) trip.service = service;
    else trips.omit(id, 'neverRuns');
  }
}

import type { Archive } from './archive';
import { quoted } from './problems';
import type { Stop } from './stops';
import type { Trip, Trips } from './trips';
import { parseCount } from './values';

/** In the order of `transfer_type`. */
const TYPES = ['recommended', 'timed', 'minimum', 'forbidden', 'seated', 'reboard'] as const;

/** What a row asks of the arriving or the departing train. What it leaves out may be anything. */
export interface TransferEnd {
  stop?: Stop;
  routeId?: string;
  trip?: Trip;
}

export interface Transfer {
  from: TransferEnd;
  to: TransferEnd;
  type: (typeof TYPES)[number];
  /** 0 when the row gives none. */
  seconds: number;
}

export async function readTransfers(archive: Archive, trips: Trips, stops: Map<string, Stop>) {
  const routeIds = new Set([...trips.kept.values()].map(({ route }) => route.id));

  /** Undefined when it is about something that is not kept. */
  function endOf(stopId: string, routeId: string, tripId: string): TransferEnd | undefined {
    const stop = stopId ? stops.get(stopId) : undefined;
    if (stopId && !stop) return undefined;
    if (tripId) return trips.kept.has(tripId) ? { stop, trip: trips.kept.get(tripId) } : undefined;
    if (routeId) return routeIds.has(routeId) ? { stop, routeId } : undefined;
    return { stop };
  }

  const transfers: Transfer[] = [];
  await archive.read(
    {
      file: 'transfers.txt',
      needs: [],
      may: [
        'from_stop_id',
        'to_stop_id',
        'from_route_id',
        'to_route_id',
        'from_trip_id',
        'to_trip_id',
        'transfer_type',
        'min_transfer_time',
      ],
    },
    (row) => {
      const from = endOf(row.from_stop_id, row.from_route_id, row.from_trip_id);
      const to = endOf(row.to_stop_id, row.to_route_id, row.to_trip_id);
      if (!from || !to) return;
      const type: Transfer['type'] | undefined = TYPES[Number(row.transfer_type)];
      const seconds = parseCount(row.min_transfer_time || '0');
      if (!type) return `transfer_type ${quoted(row.transfer_type)} is not from 0 to 5. The row is skipped.`;
      if (Number.isNaN(seconds))
        return `min_transfer_time ${quoted(row.min_transfer_time)} is not in whole seconds. The row is skipped.`;
      const needed = type === 'seated' || type === 'reboard' ? 'trip' : 'stop';
      if (!from[needed] || !to[needed])
        return `this transfer needs from_${needed}_id and to_${needed}_id. The row is skipped.`;
      transfers.push({ from, to, type, seconds });
    },
  );
  return transfers;
}

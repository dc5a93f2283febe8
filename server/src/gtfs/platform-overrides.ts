import type { Archive } from './archive';
import type { Calls } from './calls';
import { bisect, IntList, Numbering } from './columns';
import type { Stop } from './stops';
import type { Trips } from './trips';
import { parseCount } from './values';

export type PlatformOverrides = Awaited<ReturnType<typeof readPlatformOverrides>>;

/** `stop_time_overrides.txt` is outside the standard. It gives a call its platform on the days of a service. */
export async function readPlatformOverrides(
  archive: Archive,
  trips: Trips,
  stops: Map<string, Stop>,
  calls: Calls,
) {
  const rows = { call: new IntList(), stop: new IntList(), service: new IntList() };
  const serviceIds = new Numbering<string>();
  await archive.read(
    { file: 'stop_time_overrides.txt', needs: ['trip_id', 'stop_sequence', 'service_id', 'stop_id'] },
    (row) => {
      const trip = trips.kept.get(row.trip_id);
      if (!trip) return;
      const { firstCall, endCall } = trip;
      const sequence = parseCount(row.stop_sequence);
      const call =
        firstCall + bisect(endCall - firstCall, (index) => calls.sequence[firstCall + index] < sequence);
      const stop = stops.get(row.stop_id);
      if (!stop || call === endCall || calls.sequence[call] !== sequence) {
        return 'its stop_id or stop_sequence is unknown. The row is skipped.';
      }
      rows.call.push(call);
      rows.stop.push(stop.index);
      rows.service.push(serviceIds.indexOf(row.service_id));
    },
  );
  return {
    call: rows.call.filled,
    stop: rows.stop.filled,
    service: rows.service.filled,
    serviceIds: serviceIds.items,
  };
}

import type { Archive } from './archive';
import { FEED_LIMITS } from './limits';
import { checkCallCount } from './stop-times';
import type { Trips } from './trips';
import { DAY_SECONDS, parseCount, parseTime } from './values';

/** Gives each trip that repeats the times at which its runs leave. */
export async function readFrequencies(archive: Archive, trips: Trips): Promise<void> {
  let callCount = 0;
  await archive.read(
    { file: 'frequencies.txt', needs: ['trip_id', 'start_time', 'end_time', 'headway_secs'] },
    (row) => {
      const trip = trips.kept.get(row.trip_id);
      if (!trip) return;
      const from = parseTime(row.start_time);
      const until = parseTime(row.end_time);
      const headway = parseCount(row.headway_secs);
      if (!(from <= until && until <= FEED_LIMITS.tripDays * DAY_SECONDS && headway > 0)) {
        return trips.reject(
          trip.id,
          'a frequency needs a start_time, a later end_time and headway_secs above 0',
        );
      }
      checkCallCount((callCount += Math.ceil((until - from) / headway) * (trip.endCall - trip.firstCall)));
      trip.starts ??= [];
      for (let start = from; start < until; start += headway) trip.starts.push(start);
    },
  );

  for (const trip of trips.kept.values()) {
    if (trip.starts?.length === 0) trips.omit(trip.id, 'neverRuns');
    trip.starts &&= [...new Set(trip.starts)].sort((a, b) => a - b);
  }
}

import { Counter, Gauge } from 'prom-client';
import type { Context } from '../feature';
import type { Reading } from '../live/reading';

/** A source is known by its place in GTFS_RT_URLS, from 1, because its address may hold a key. */
export function liveMetrics({ metrics, snapshots, clock }: Context) {
  const common = { labelNames: ['source'], registers: [metrics] };
  const gauge = (name: string, help: string, value: (reading: Reading) => number) =>
    new Gauge({
      name,
      help,
      ...common,
      collect() {
        snapshots.readings.forEach(
          (reading, index) => reading && this.set({ source: index + 1 }, value(reading)),
        );
      },
    });
  gauge(
    'perron_live_feed_age_seconds',
    'Age of the live message in use',
    (each) => clock.now() / 1000 - each.timestamp,
  );
  gauge(
    'perron_live_updates_matched_ratio',
    'Share of trip updates that match a run',
    (each) => each.matchedShare,
  );
  gauge('perron_live_trip_updates', 'Trip updates in the live message in use', (each) => each.updates);
  const failures = new Counter({
    name: 'perron_live_failed_polls_total',
    help: 'Polls that failed',
    ...common,
  });
  return { countFailedPoll: (index: number) => failures.inc({ source: index + 1 }) };
}

import { Counter, Gauge, Histogram, type Registry } from 'prom-client';

export type AlertMetrics = ReturnType<typeof alertMetrics>;

export function alertMetrics(registry: Registry) {
  const registers = [registry];
  return {
    lagSeconds: new Gauge({
      name: 'perron_checker_lag_seconds',
      help: 'How long ago the round of checks that is waiting or running was due',
      registers,
    }),
    roundSeconds: new Histogram({
      name: 'perron_checker_round_seconds',
      help: 'How long the rounds of checks took',
      buckets: [1, 5, 15, 30, 60, 120],
      registers,
    }),
    failedRounds: new Counter({
      name: 'perron_checker_failures_total',
      help: 'Rounds of checks that failed',
      registers,
    }),
    checkedTrips: new Counter({
      name: 'perron_checked_trips_total',
      help: 'Saved trips that were checked',
      registers,
    }),
    pushes: new Counter({
      name: 'perron_pushes_total',
      help: 'Tries to hand a push to the gateway: sent, failed, dead_token or mismatch',
      labelNames: ['outcome'],
      registers,
    }),
  };
}

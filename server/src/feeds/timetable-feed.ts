import { localDay } from '@perron/domain/time';
import { Counter, Gauge } from 'prom-client';
import { isOutage } from '../db/outage';
import type { Context, Feature } from '../feature';
import { dayOf } from '../timetable/calendar';
import type { ProviderLock } from './provider-lock';
import { TimetableKeeper } from './timetable-keeper';

const FOLLOW_SECONDS = 1;
const LONGEST_EARLY_RETRY_SECONDS = 60;

function registerMetrics({ metrics, snapshots, clock }: Context) {
  new Gauge({
    name: 'perron_timetable_days_left',
    help: 'Days from today to the last day of the timetable; 0 while there is none',
    registers: [metrics],
    collect() {
      if (!snapshots.ready) return;
      const { lastDay, timeZone } = snapshots.current().plan;
      this.set(lastDay - dayOf(localDay(clock.now(), timeZone)));
    },
  });
  const failures = new Counter({
    name: 'perron_timetable_import_failures_total',
    help: 'Timetable reads that failed, because the source could not be read or its file was unusable',
    labelNames: ['cause'],
    registers: [metrics],
  });
  for (const cause of ['source', 'file']) failures.inc({ cause }, 0);
  return failures;
}

export function timetableFeed(context: Context, lock: ProviderLock): Feature {
  const { settings, schedule, snapshots } = context;
  const failures = registerMetrics(context);
  const keeper = new TimetableKeeper(context, (cause) => failures.inc({ cause }));
  const turnSeconds = Math.min(FOLLOW_SECONDS, settings.GTFS_REFRESH_SECONDS);
  let askedAt = -Infinity;
  let asks = 0;

  function isDue(): boolean {
    // A server without a timetable is of no use, so it does not wait for the next refresh.
    const earlyRetrySeconds = snapshots.ready ? Infinity : Math.min(2 ** asks, LONGEST_EARLY_RETRY_SECONDS);
    const waitSeconds = Math.min(settings.GTFS_REFRESH_SECONDS, earlyRetrySeconds);
    return (performance.now() - askedAt) / 1000 > waitSeconds - turnSeconds / 2;
  }

  async function turn(signal: AbortSignal): Promise<void> {
    try {
      await keeper.follow(signal);
    } catch (error) {
      // The plan serves on from memory, and a warning every second would add nothing.
      if (isOutage(error)) return;
      throw error;
    }
    if (!isDue() || !(await lock.mayAsk())) return;
    askedAt = performance.now();
    asks++;
    await keeper.refresh(signal);
  }

  return {
    start: () => schedule.every(turnSeconds, 'timetable', turn),
    stop: () => keeper.close(),
  };
}

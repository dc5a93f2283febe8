import { DAY_MS } from '@perron/domain/time';
import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Context, Feature } from '../feature';
import type { ProviderLock } from '../feeds/provider-lock';
import type { Walking } from '../walking/walking';
import { createChecker } from './checker';
import { deliverParcel, DELIVERY_TASK } from './delivery';
import { JobQueue, NEEDS_NEWEST_FEEDS } from './job-queue';
import { alertMetrics } from './metrics';
import { pushRecords } from './tables';

const ROUND_TASK = 'check_trips';
const LONGEST_TICK_SECONDS = 10;
const CLEAN_UP_SECONDS = 3600;
// A round that had used up its attempts would hold the key for good.
const MOST_ATTEMPTS = 32_767;

/**
 * Queues a round for the next multiple of the interval, unless one is waiting or running, so that any number
 * of processes run one round an interval between them. It resolves to how many seconds that round is overdue.
 */
async function queueRound(db: Database, seconds: number): Promise<number> {
  const { rows } = await db.execute<{ overdue: number }>(sql`
    select greatest(0, extract(epoch from now() - run_at))::float8 as overdue
    from graphile_worker.add_job(${ROUND_TASK},
      run_at => to_timestamp(ceil(extract(epoch from now())::float8 / ${seconds}) * ${seconds}),
      job_key => ${`${ROUND_TASK}:${seconds}`}, job_key_mode => 'unsafe_dedupe',
      priority => -1, max_attempts => ${MOST_ATTEMPTS}, flags => array[${NEEDS_NEWEST_FEEDS}])`);
  return rows[0].overdue;
}

export function alertsFeature(context: Context, walking: Walking, providerLock: ProviderLock): Feature {
  const { db, clock, log, schedule, settings, snapshots } = context;
  const metrics = alertMetrics(context.metrics);
  const runRound = createChecker(context, walking);
  // The other processes get each feed a little later, and would push the former state as news.
  let asksProviders = false;

  async function round(_payload: unknown, stopping: AbortSignal) {
    const stopTimer = metrics.roundSeconds.startTimer();
    try {
      const { checked } = await runRound(stopping);
      metrics.checkedTrips.inc(checked);
      stopTimer();
    } catch (err) {
      // The next round is the retry. The queue's own would come ever later, and hold that one up.
      log.error({ err }, 'A round of checks failed');
      metrics.failedRounds.inc();
    }
  }

  const queue = new JobQueue(
    context,
    { [DELIVERY_TASK]: (payload) => deliverParcel(context, metrics, payload), [ROUND_TASK]: round },
    () => asksProviders && snapshots.ready,
  );

  return {
    async start() {
      await queue.start();
      const seconds = settings.DELAY_CHECK_SECONDS;
      schedule.every(Math.min(seconds / 3, LONGEST_TICK_SECONDS), 'queue a round of checks', async () => {
        asksProviders = await providerLock.mayAsk();
        metrics.lagSeconds.set(await queueRound(db, seconds));
      });
      schedule.every(CLEAN_UP_SECONDS, 'clean up push records', async () => {
        await db.delete(pushRecords).where(lt(pushRecords.arrivalMs, clock.now() - 2 * DAY_MS));
      });
    },
    stop: () => queue.stop(),
  };
}

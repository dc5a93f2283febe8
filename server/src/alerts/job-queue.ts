import { lt, sql } from 'drizzle-orm';
import { Logger, runMigrations, runTaskList, type TaskList, type WorkerPool } from 'graphile-worker';
import type pg from 'pg';
import { IMPATIENT, openPool, type Database, type Transaction } from '../db/database';
import type { Context } from '../feature';
import { jobRunners } from './tables';

const WORKERS = 6;
const POLL_SECONDS = 1;
const HEARTBEAT_SECONDS = 2;
const SILENT_SINCE = sql`now() - interval '10 seconds'`;

/** The flag of a job that a process leaves to others unless it has the newest timetable and live data. */
export const NEEDS_NEWEST_FEEDS = 'needs-newest-feeds';

export async function addJob(db: Database | Transaction, task: string, payload: object, waitSeconds = 0) {
  await db.execute(sql`
    select graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${waitSeconds}))`);
}

/** graphile-worker, kept running through outages and crashes. It times jobs by the database's clock. */
export class JobQueue {
  readonly #pgPool: pg.Pool;
  readonly #logger: Logger;
  #workers?: WorkerPool;

  constructor(
    private readonly context: Context,
    private readonly tasks: Record<string, (payload: unknown, stopping: AbortSignal) => Promise<void>>,
    private readonly hasNewestFeeds: () => boolean,
  ) {
    // One connection listens for jobs, and the other takes and completes them.
    this.#pgPool = openPool(context.settings.DATABASE_URL, { ...IMPATIENT, max: 2 });
    // The library's own messages quote errors, and so the values in them.
    this.#logger = new Logger(() => (level, _message, meta) => {
      if (level === 'error') context.log.warn({ err: meta?.error ?? meta?.fatalError }, 'Queued work failed');
    });
  }

  async start(): Promise<void> {
    await runMigrations({ pgPool: this.#pgPool, logger: this.#logger });
    this.context.schedule.every(HEARTBEAT_SECONDS, 'keep the job queue running', async (stopping) => {
      this.#workers ??= this.#startWorkers(stopping);
      await this.#freeAbandonedJobs(this.#workers.id);
    });
  }

  async stop(): Promise<void> {
    // During an outage the jobs cannot be handed back. The next process to run frees them.
    await Promise.allSettled([this.#workers?.gracefulShutdown()]);
    await this.#pgPool.end();
  }

  #startWorkers(stopping: AbortSignal): WorkerPool {
    const { settings } = this.context;
    const taskList: TaskList = {};
    for (const [name, task] of Object.entries(this.tasks)) {
      // The queue stores an error's message, which must not hold a token or a journey.
      taskList[name] = (payload) =>
        task(payload, stopping).catch((cause: unknown) =>
          Promise.reject(new Error(`${name} failed`, { cause })),
        );
    }
    const options = {
      logger: this.#logger,
      noHandleSignals: true,
      concurrency: WORKERS,
      pollInterval: Math.min(POLL_SECONDS, settings.DELAY_CHECK_SECONDS / 2) * 1000,
      forbiddenFlags: () => (this.hasNewestFeeds() ? null : [NEEDS_NEWEST_FEEDS]),
      // Unless batched, a job that ends during an outage is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    const workers = runTaskList(options, taskList, this.#pgPool);
    // Batched, it ends only these workers, and the next heartbeat starts new ones.
    void Promise.allSettled([workers.promise]).then(() => (this.#workers = undefined));
    return workers;
  }

  /** Left to itself, the library keeps the jobs of a killed process locked for four hours. */
  async #freeAbandonedJobs(ownId: string): Promise<void> {
    const { db } = this.context;
    await db
      .insert(jobRunners)
      .values({ id: ownId })
      .onConflictDoUpdate({ target: jobRunners.id, set: { seenAt: sql`now()` } });
    await db.delete(jobRunners).where(lt(jobRunners.seenAt, SILENT_SINCE));
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
      where locked_at < ${SILENT_SINCE} and locked_by not in (select id from ${jobRunners})
      having count(*) > 0`);
  }
}

import type { PoolClient } from 'pg';
import { isOutage } from '../db/outage';
import type { Context, Feature } from '../feature';

const PING_SECONDS = 5;
/** PostgreSQL takes the lock from a holder that has frozen or lost its network for this long. */
const SILENCE = '30s';

/** Providers' quotas are small, so of all the processes on one database only this lock's holder asks them. */
export class ProviderLock implements Feature {
  #holder?: PoolClient;
  #attempt?: Promise<boolean>;

  constructor(private readonly context: Pick<Context, 'db' | 'schedule'>) {}

  start(): void {
    this.context.schedule.every(PING_SECONDS, 'hold the provider lock', () =>
      this.#holder?.query('select').catch(() => this.stop()),
    );
  }

  /** Also true while the database is away, since no other process can pass a feed on then. */
  async mayAsk(): Promise<boolean> {
    if (this.#holder) return true;
    try {
      return await (this.#attempt ??= this.#tryLock());
    } catch (error) {
      if (isOutage(error)) return true;
      throw error;
    } finally {
      this.#attempt = undefined;
    }
  }

  stop(): void {
    this.#holder?.release(true);
    this.#holder = undefined;
  }

  async #tryLock(): Promise<boolean> {
    const client = await this.context.db.$client.connect();
    let held = false;
    try {
      const { rows } = await client.query<{ held: boolean }>(
        `select pg_try_advisory_lock(hashtext('perron.providers')) as held`,
      );
      held = rows[0].held;
      if (!held) return false;
      this.#holder = client.once('error', () => this.stop());
      await client.query(`set idle_session_timeout = '${SILENCE}'`);
      return true;
    } finally {
      if (!held) client.release();
    }
  }
}

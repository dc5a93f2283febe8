import type { PoolClient } from 'pg';
import { isOutage } from '../db/outage';
import type { Context, Feature } from '../feature';

/** Providers' quotas are small, so of all the processes on one database only this lock's holder asks them. */
export class ProviderLock implements Feature {
  #holder?: PoolClient;
  #attempt?: Promise<boolean>;

  constructor(private readonly context: Pick<Context, 'db'>) {}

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
    try {
      const { rows } = await client.query<{ held: boolean }>(
        `select pg_try_advisory_lock(hashtext('perron.providers')) as held`,
      );
      if (rows[0].held) this.#holder = client.once('error', () => this.stop());
      return rows[0].held;
    } finally {
      if (!this.#holder) client.release();
    }
  }
}

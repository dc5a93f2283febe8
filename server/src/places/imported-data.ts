import type { Credit } from '@perron/domain/network';
import type { Database } from '../db/database';
import { isOutage } from '../db/outage';
import type { Context } from '../feature';
import { placeCredits } from './tables';

const CHECK_SECONDS = 2;
const PATIENCE_MS = 2500;

/** Knows what has been imported, and whether the database that holds it answers. */
export class ImportedData {
  credits: Credit[] = [];
  /** Changes with each import. */
  revision = '';
  #reachable = true;

  constructor(private readonly context: Context) {
    context.schedule.every(CHECK_SECONDS, 'imported places', () => this.check());
  }

  /** Undefined during an outage. Only the first call waits for it; the next check finds out when it is over. */
  async read<T>(work: (db: Database) => Promise<T>): Promise<T | undefined> {
    return this.#reachable ? this.#attempt(work) : undefined;
  }

  async check(): Promise<void> {
    const rows = await this.#attempt((db) => db.select().from(placeCredits).orderBy(placeCredits.name));
    if (!rows) return;
    this.#reachable = true;
    this.revision = rows.map(({ revision }) => revision).join();
    this.credits = rows.map(({ name, url, licence }) => ({
      subject: 'places',
      name,
      url: url ?? undefined,
      licence: licence ?? undefined,
    }));
  }

  async #attempt<T>(work: (db: Database) => Promise<T>): Promise<T | undefined> {
    let timer: NodeJS.Timeout | undefined;
    const silence = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () => reject(Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' })),
        PATIENCE_MS,
      );
    });
    try {
      return await Promise.race([work(this.context.db), silence]);
    } catch (err) {
      if (!isOutage(err)) throw err;
      if (this.#reachable) this.context.log.warn({ err }, 'Addresses and streets are out of reach');
      this.#reachable = false;
    } finally {
      clearTimeout(timer);
    }
  }
}

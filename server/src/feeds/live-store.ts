import { hash, randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { LiveMessage } from '../live/reading';
import { liveMessages } from './live-tables';

/** One source's last good message, kept for a restart and for the processes that do not ask the provider. */
export class LiveStore {
  readonly #source: string;
  /** Of the message that this process last wrote or read. */
  #revision: string = randomUUID();
  #unsaved?: LiveMessage;
  #saving?: Promise<void>;

  constructor(
    private readonly db: Database,
    address: string,
  ) {
    this.#source = hash('sha256', address);
  }

  /** Nothing unless it is new to this process. */
  async load(): Promise<LiveMessage | undefined> {
    const rows = await this.db
      .select()
      .from(liveMessages)
      .where(and(eq(liveMessages.source, this.#source), ne(liveMessages.revision, this.#revision)));
    const row = rows.at(0);
    if (!row) return undefined;
    this.#revision = row.revision;
    return {
      bytes: row.bytes,
      receivedAt: row.receivedAt.getTime() / 1000,
      alertsSince: row.alertsSince,
      lastMatching: row.lastMatching ?? undefined,
    };
  }

  /** Writes this message, or else one whose write failed. While the database is slow, only the newest waits. */
  save(message = this.#unsaved): Promise<void> {
    this.#unsaved = message;
    return (this.#saving ??= this.#writeAll().finally(() => (this.#saving = undefined)));
  }

  async #writeAll(): Promise<void> {
    while (this.#unsaved) {
      const message = this.#unsaved;
      const row = {
        revision: (this.#revision = randomUUID()),
        bytes: Buffer.from(message.bytes),
        receivedAt: new Date(message.receivedAt * 1000),
        alertsSince: message.alertsSince,
        lastMatching: message.lastMatching ? Buffer.from(message.lastMatching) : null,
      };
      await this.db
        .insert(liveMessages)
        .values({ source: this.#source, ...row })
        .onConflictDoUpdate({ target: liveMessages.source, set: row });
      if (this.#unsaved === message) this.#unsaved = undefined;
    }
  }
}

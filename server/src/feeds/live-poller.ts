import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Context } from '../feature';
import { UnusableMessageError } from '../live/message';
import { LiveStore } from './live-store';
import type { ProviderLock } from './provider-lock';
import { Source, SourceError } from './source';

const MOST_BYTES = 64 * 2 ** 20;
const TIMEOUT_SECONDS = 15;
const DATABASE_PATIENCE_MS = 2000;

type Step = 'read' | 'save' | 'load';

/** Keeps one live source up to date. It never waits long for the database, which is only a convenience here. */
export class LivePoller {
  readonly #source: Source;
  readonly #store: LiveStore;
  readonly #log: Logger;
  readonly #failing = new Map<Step, string>();
  #following?: Promise<boolean>;

  constructor(
    private readonly context: Context,
    private readonly lock: ProviderLock,
    private readonly index: number,
    private readonly onFailedPoll: () => void,
  ) {
    const { settings, db, log } = context;
    const address = settings.GTFS_RT_URLS[index];
    this.#source = new Source(address, {
      headers: settings.FEED_HEADERS,
      maxBytes: MOST_BYTES,
      timeoutSeconds: TIMEOUT_SECONDS,
    });
    this.#store = new LiveStore(db, address);
    this.#log = log.child({ liveSource: index + 1, host: this.#source.name });
  }

  /** Takes in the stored message. False if the database did not answer. */
  load(): Promise<boolean> {
    return this.#attempt('load', async () => {
      const message = await this.#store.load();
      if (message) this.context.snapshots.setMessage(this.index, message);
    });
  }

  /** Takes the provider's message from the process that holds the lock, or else asks for it. */
  async poll(stopping: AbortSignal): Promise<void> {
    if (await this.follow()) return;
    const isRead = await this.#attempt('read', async () => {
      const bytes = await this.#source.read(stopping, buffer).catch((error: unknown) => {
        if (!stopping.aborted) throw error;
      });
      if (bytes) this.#take(bytes);
    });
    if (!isRead) this.onFailedPoll();
    if (this.#failing.has('save')) void this.flush();
  }

  /** True if another process asks the provider, and the database passed its message on in time. */
  follow(): Promise<boolean> {
    if (!this.#following) {
      const work = this.lock.mayAsk().then(
        (mayAsk) => !mayAsk && this.load(),
        () => false,
      );
      this.#following = Promise.race([work, sleep(DATABASE_PATIENCE_MS, false, { ref: false })]);
      void work.then(() => (this.#following = undefined));
    }
    return this.#following;
  }

  flush(): Promise<unknown> {
    const saved = this.#attempt('save', () => this.#store.save());
    return Promise.race([saved, sleep(DATABASE_PATIENCE_MS, false, { ref: false })]);
  }

  #take(bytes: Uint8Array): void {
    try {
      const message = this.context.snapshots.receive(this.index, bytes);
      if (message) void this.#attempt('save', () => this.#store.save(message));
    } catch (error) {
      // Otherwise the next "not modified" would pass for a good poll.
      this.#source.forget();
      throw error;
    }
  }

  /** A fault is logged when it begins and when it ends, not at every turn. */
  async #attempt(step: Step, work: () => Promise<void>): Promise<boolean> {
    try {
      await work();
      if (this.#failing.delete(step)) this.#log.info({ step }, 'The live feed works again');
      return true;
    } catch (err) {
      const reason = err instanceof SourceError || err instanceof UnusableMessageError ? err.message : '';
      if (this.#failing.get(step) !== reason) this.#log.warn({ step, reason, err }, 'The live feed failed');
      this.#failing.set(step, reason);
      return false;
    }
  }
}

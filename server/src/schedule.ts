import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Work that one process repeats for as long as it runs. */
export class Schedule {
  readonly #stopping = new AbortController();
  readonly #loops: Promise<void>[] = [];

  constructor(private readonly log: Logger) {
    setMaxListeners(0, this.#stopping.signal);
  }

  /** Runs now and then at each interval, never overlapping. A failure is logged and tried again next turn. */
  every(seconds: number, name: string, work: (stopping: AbortSignal) => unknown): void {
    const { signal } = this.#stopping;
    const loop = async () => {
      while (!signal.aborted) {
        const turn = sleep(seconds * 1000, undefined, { signal }).catch(() => undefined);
        try {
          await work(signal);
        } catch (err) {
          if (!signal.aborted) this.log.warn({ err, work: name }, 'Scheduled work failed');
        }
        await turn;
      }
    };
    this.#loops.push(loop());
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#loops);
  }
}

import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Logger } from 'pino';

const TURN_MS = 5;

/** Works through the items while requests go on being answered. One that fails does not stop the rest. */
export async function inTurns<T>(items: Iterable<T>, log: Logger, work: (item: T) => unknown): Promise<void> {
  let turnStart = performance.now();
  for (const item of items) {
    try {
      await work(item);
    } catch (err) {
      log.error({ err }, 'A saved trip could not be checked in full');
    }
    if (performance.now() - turnStart > TURN_MS) {
      await letOthersRun();
      turnStart = performance.now();
    }
  }
}

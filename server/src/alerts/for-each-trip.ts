import type { Logger } from 'pino';
import { takeTurn } from '../in-turns';

/** Works through the items while requests go on being answered. One that fails does not stop the rest. */
export async function forEachTrip<T>(
  items: Iterable<T>,
  log: Logger,
  work: (item: T) => unknown,
): Promise<void> {
  for (const item of items) {
    try {
      await work(item);
    } catch (err) {
      log.error({ err }, 'A saved trip could not be checked in full');
    }
    await takeTurn();
  }
}

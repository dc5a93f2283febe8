import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;
const BATCH = 512;

/** Shared by all calls, since many short ones in a row would hold requests as long as one long one. */
let turnEndsMs = 0;

/** Works through `count` items in batches, and lets waiting requests in whenever it has had its turn. */
export async function inTurns(count: number, work: (from: number, until: number) => void): Promise<void> {
  for (let from = 0; from < count; from += BATCH) {
    if (performance.now() > turnEndsMs) {
      await nextTurn();
      turnEndsMs = performance.now() + TURN_MS;
    }
    work(from, Math.min(count, from + BATCH));
  }
}

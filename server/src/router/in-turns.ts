import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 4;
const BATCH = 512;

/** Works through `count` items in batches, and lets waiting requests in whenever it has had its turn. */
export async function inTurns(count: number, work: (from: number, until: number) => void): Promise<void> {
  let turnEndsMs = performance.now() + TURN_MS;
  for (let from = 0; from < count; from += BATCH) {
    work(from, Math.min(count, from + BATCH));
    if (performance.now() < turnEndsMs) continue;
    await nextTurn();
    turnEndsMs = performance.now() + TURN_MS;
  }
}

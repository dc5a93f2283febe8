import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;
const BATCH = 512;

/** Shared by all calls, since many short ones in a row would hold requests as long as one long one. */
let turnEndsMs = 0;

/** Lets waiting requests in, if long work has had its turn. */
export async function takeTurn(): Promise<void> {
  if (performance.now() <= turnEndsMs) return;
  await nextTurn();
  turnEndsMs = performance.now() + TURN_MS;
}

/** Works through the indexes from `first` up to `end` in batches, taking turns with requests. */
export async function inTurns(first: number, end: number, work: (from: number, until: number) => void) {
  for (let from = first; from < end; from += BATCH) {
    await takeTurn();
    work(from, Math.min(end, from + BATCH));
  }
}

import { toInstant } from '@perron/domain/time';

const MOST_KEPT = 50_000;
const instants = new Map<number, string>();

/** Answers repeat the same few times, and writing one out costs far more than looking it up. */
export function instantAt(epochSeconds: number): string {
  let instant = instants.get(epochSeconds);
  if (instant === undefined) {
    if (instants.size >= MOST_KEPT) instants.clear();
    instants.set(epochSeconds, (instant = toInstant(epochSeconds * 1000)));
  }
  return instant;
}

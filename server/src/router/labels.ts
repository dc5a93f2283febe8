/**
 * A label says how soon, and with how few changes, a node of a timeline leads to the goal; 0 leads nowhere. Its
 * low half is for a traveller who has been to the via station, and its high half for one who has not, so that
 * one pass works out both.
 *
 *   0x007f  a row of ones that every change shortens
 *   0x7f80  the rank of the arrival, the soonest highest
 *   0x8000  left free for comparing
 *
 * The masks stand in place, because names for them slow a via search by about a tenth.
 */
export const BEST_LABEL = 0x7fff7fff;
export const BEST_RANK = 0xff;

/** A seed that lets the high half take over what the low half has. The goal's seeds are low halves. */
export const AT_VIA = 0x7fff0000;

export const halfOf = (label: number, beforeVia: boolean) => (beforeVia ? label >> 16 : label & 0xffff);
export const halfWith = (rank: number, changes: number) => (rank << 7) | (0x7f >> changes);
export const rankOf = (half: number) => half >> 7;
export const changesOf = (half: number) => Math.clz32(half & 0x7f) - 25;
export const isAsGood = (half: number, other: number) => half >= other && (~half & other & 0x7f) === 0;

const afterChange = (label: number) => (label & 0x7f807f80) | ((label >> 1) & 0x003f003f);

/** The sooner arrival and the fewer changes, without a branch that the processor would guess wrong. */
const best = (a: number, b: number) => {
  const lead = ((a | 0x80008000) - b) | 0;
  const isAhead = lead & 0x80008000;
  return (b + (lead & (isAhead - (isAhead >>> 15)))) | ((a | b) & 0x007f007f);
};

/** Labels these steps from the later ones. Their own labels must be 0, or seeds on the nodes for being aboard. */
export function labelSteps(links: Int32Array, labels: Int32Array, from: number, until: number): void {
  for (let step = (until - 1) | 0, last = from | 0; step >= last; step = (step - 1) | 0) {
    const node = step << 1;
    const link = (3 * step) | 0;
    const staying = labels[links[link]];
    const changing = labels[links[(link + 1) | 0]];
    const waiting = labels[links[(link + 2) | 0]];
    const seed = labels[node];
    let aboard = best(staying, afterChange(changing));
    if (seed !== 0) {
      aboard = best(aboard, seed & 0xffff);
      aboard = best(aboard, (aboard << 16) & seed);
    }
    labels[node] = aboard;
    labels[node | 1] = best(aboard, waiting);
  }
}

import Fuse from 'fuse.js';

/** Whether `text` holds `pattern` with at most one letter wrong, missing or extra. */
const holdsNearly = (text: string, pattern: string) =>
  Fuse.match(pattern, text, { threshold: 1.5 / pattern.length, ignoreLocation: true, isCaseSensitive: true })
    .isMatch;

export const withNeighboursSwapped = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

/**
 * A test for words that are one slip from what was typed: a wrong, missing or extra letter, or two swapped.
 * If what was typed may be cut short, only the start of a word counts.
 */
export function oneSlipFrom(typed: string, mayBeCutShort: boolean): (word: string) => boolean {
  const end = mayBeCutShort ? '' : '$';
  const swapped = withNeighboursSwapped(typed);
  // One slip leaves the head or the tail whole. Fuse is too slow to try every word on each key.
  const head = typed.slice(0, (typed.length - 1) >> 1);
  const tail = typed.slice(head.length + 1);
  const tailAt = typed.length - tail.length;
  return (word) => {
    if (!mayBeCutShort && Math.abs(word.length - typed.length) > 1) return false;
    const found = word.indexOf(tail, tailAt - 1);
    if (!(found >= 0 && found <= tailAt + 1) && !word.startsWith(head)) return false;
    const start = word.slice(0, typed.length + 1) + end;
    return (
      swapped.some((other) => start.startsWith(other + end)) || holdsNearly(`^${start}`, `^${typed}${end}`)
    );
  };
}

import Fuse from 'fuse.js';

/** Whether `text` holds `pattern` with at most one letter wrong, missing or extra. */
const holdsNearly = (text: string, pattern: string) =>
  Fuse.match(pattern, text, { threshold: 1.5 / pattern.length, ignoreLocation: true, isCaseSensitive: true })
    .isMatch;

const withNeighboursSwapped = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

/** Finds items by the start of one of their words. */
export class WordIndex<Item> {
  readonly #items = new Map<string, Item[]>();
  readonly #words: string[];

  constructor(items: Item[], wordsOf: (item: Item) => string[]) {
    for (const item of items) {
      for (const word of wordsOf(item)) {
        const others = this.#items.get(word);
        if (others) others.push(item);
        else this.#items.set(word, [item]);
      }
    }
    this.#words = [...this.#items.keys()].sort();
  }

  /** An item comes once for each of its words that starts so. */
  startingWith(start: string): Item[] {
    return this.#words
      .slice(this.#firstFrom(start), this.#firstFrom(`${start}\uffff`))
      .flatMap((word) => this.#items.get(word) ?? []);
  }

  hasStart(start: string): boolean {
    return this.#words[this.#firstFrom(start)]?.startsWith(start) ?? false;
  }

  /** The words that are one slip away from what was typed or, if it may be cut short, whose start is. */
  corrections(typed: string, mayBeCutShort: boolean): string[] {
    const end = mayBeCutShort ? '' : '$';
    const swapped = withNeighboursSwapped(typed);
    // One slip leaves the head or the tail whole. Fuse is too slow to try every word on each key.
    const head = typed.slice(0, (typed.length - 1) >> 1);
    const tail = typed.slice(head.length + 1);
    const tailAt = typed.length - tail.length;
    return this.#words.filter((word) => {
      const found = word.indexOf(tail, tailAt - 1);
      if (!(found >= 0 && found <= tailAt + 1) && !word.startsWith(head)) return false;
      if (!mayBeCutShort && Math.abs(word.length - typed.length) > 1) return false;
      const start = word.slice(0, typed.length + 1) + end;
      return (
        swapped.some((other) => start.startsWith(other + end)) || holdsNearly(`^${start}`, `^${typed}${end}`)
      );
    });
  }

  #firstFrom(word: string): number {
    let [low, high] = [0, this.#words.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.#words[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

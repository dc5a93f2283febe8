import { oneSlipFrom } from './slips';

/** A word that thousands share, such as "gare", tells nothing apart and must not hold up a key. */
const MOST_ITEMS_PER_WORD = 300;
/** Shorter words do not have two pairs of letters. */
const PAIRED_FROM = 4;

function listsByKey<Item>(items: readonly Item[], keysOf: (item: Item) => string[]) {
  const lists = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const list = lists.get(key);
      if (!list) lists.set(key, [item]);
      else list.push(item);
    }
  }
  return lists;
}

/** Finds items by the start of one of their words. Give it the items that matter most first. */
export class WordIndex<Item> {
  readonly #items: Map<string, Item[]>;
  readonly #words: string[];
  /** For each word, how many items the words before it have. */
  readonly #itemsBefore = [0];
  #wordsByEarlyPair?: Map<string, string[]>;

  constructor(items: Item[], wordsOf: (item: Item) => string[]) {
    this.#items = listsByKey(items, wordsOf);
    this.#words = [...this.#items.keys()].sort();
    let count = 0;
    for (const word of this.#words) this.#itemsBefore.push((count += this.#items.get(word)?.length ?? 0));
  }

  /** An item comes once for each of its words that starts so. */
  startingWith(start: string): Item[] {
    return this.#wordsStartingWith(start).flatMap(
      (word) => this.#items.get(word)?.slice(0, MOST_ITEMS_PER_WORD) ?? [],
    );
  }

  countStartingWith(start: string): number {
    const [from = 0, to = 0] = this.#range(start).map((at) => this.#itemsBefore[at]);
    return to - from;
  }

  /** The words that are one slip away. It leaves the first two letters whole, or else the next two, moved by one at most. */
  corrections(typed: string, mayBeCutShort: boolean): string[] {
    this.#wordsByEarlyPair ??= listsByKey(this.#words, (word) => [
      word.slice(1, 3),
      word.slice(2, 4),
      word.length > PAIRED_FROM ? word.slice(3, 5) : '',
    ]);
    const isPaired = typed.length >= PAIRED_FROM;
    // Swapping the second letter with the third breaks both pairs.
    const starts = isPaired ? [typed.slice(0, 2), typed.charAt(0) + typed.charAt(2) + typed.charAt(1)] : [];
    const candidates = new Set([
      ...starts.flatMap((start) => this.#wordsStartingWith(start)),
      ...(this.#wordsByEarlyPair.get(isPaired ? typed.slice(2, 4) : '') ?? []),
    ]);
    return [...candidates].filter(oneSlipFrom(typed, mayBeCutShort));
  }

  #wordsStartingWith(start: string): string[] {
    return this.#words.slice(...this.#range(start));
  }

  #range(start: string): [number, number] {
    return [this.#firstFrom(start), this.#firstFrom(`${start}\uffff`)];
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

/** Finds items by the start of one of their words. */
export class WordIndex<Item> {
  readonly #items = new Map<string, Item[]>();
  /** Sorted. */
  readonly words: readonly string[];

  constructor(items: Item[], wordsOf: (item: Item) => string[]) {
    for (const item of items) {
      for (const word of wordsOf(item)) {
        const others = this.#items.get(word);
        if (others) others.push(item);
        else this.#items.set(word, [item]);
      }
    }
    this.words = [...this.#items.keys()].sort();
  }

  /** An item comes once for each of its words that starts so. */
  startingWith(start: string): Item[] {
    return this.words
      .slice(this.#firstFrom(start), this.#firstFrom(`${start}\uffff`))
      .flatMap((word) => this.#items.get(word) ?? []);
  }

  hasStart(start: string): boolean {
    return this.words[this.#firstFrom(start)]?.startsWith(start) ?? false;
  }

  #firstFrom(word: string): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.words[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

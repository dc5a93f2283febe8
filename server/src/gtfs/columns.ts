/// <reference lib="es2024.arraybuffer" />

/**
 * For columns that an import throws away. A resizable buffer comes straight from the system and goes back to
 * it, whereas the allocator behind ordinary ones keeps what is freed, even after the worker has ended.
 */
export const scratchInts = (length: number): Int32Array =>
  new Int32Array(new ArrayBuffer(length * 4, { maxByteLength: length * 4 }), 0, length);

/** A column of whole numbers that grows as rows are read. */
export class IntList {
  values: Int32Array = new Int32Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = scratchInts(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  get filled(): Int32Array {
    return this.values.subarray(0, this.length);
  }
}

/** Gives each distinct item an index, in order of first use. */
export class Numbering<T> {
  readonly items: T[] = [];
  readonly #indexes = new Map<T, number>();

  constructor(first: T[] = []) {
    for (const item of first) this.indexOf(item);
  }

  indexOf(item: T): number {
    let index = this.#indexes.get(item);
    if (index === undefined) this.#indexes.set(item, (index = this.items.push(item) - 1));
    return index;
  }
}

/** The rows of a key run from `first[key]` up to `first[key + 1]`. */
export interface Grouping {
  first: Int32Array;
  rows: Int32Array;
}

/** Groups rows by their key, each group in rising `order`. Rows with a negative key are left out. */
export function groupRows(keys: Int32Array, keyCount: number, order?: Int32Array): Grouping {
  const first = new Int32Array(keyCount + 1);
  for (let row = keys.length - 1; row >= 0; row--) if (keys[row] >= 0) first[keys[row] + 1]++;
  for (let key = 0; key < keyCount; key++) first[key + 1] += first[key];

  const grouping = { first, rows: new Int32Array(first[keyCount]) };
  const next = first.slice();
  for (let row = 0; row < keys.length; row++) if (keys[row] >= 0) grouping.rows[next[keys[row]]++] = row;
  if (!order) return grouping;
  for (let key = 0; key < keyCount; key++) {
    const rows = rowsOf(grouping, key);
    if (rows.some((row, at) => at > 0 && order[row] < order[rows[at - 1]]))
      rows.sort((a, b) => order[a] - order[b]);
  }
  return grouping;
}

export const rowsOf = ({ first, rows }: Grouping, key: number) => rows.subarray(first[key], first[key + 1]);

/** The first index below `length` that is not `isBefore` what is sought, or else `length`. */
export function bisect(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

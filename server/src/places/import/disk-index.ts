import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firstAtLeast } from '../../walking/sorted';

const PER_PAGE = 256;
const PAGE_BYTES = PER_PAGE * 16;
const CACHED_PAGES = 16_384;

class Page {
  number = -1;
  readonly bytes = new Uint8Array(PAGE_BYTES);
  readonly ids = new Float64Array(this.bytes.buffer, 0, PER_PAGE).fill(Infinity);
  readonly values = new Int32Array(this.bytes.buffer, PER_PAGE * 8);
}

export type Pair = [number, number];

/**
 * Two 32-bit integers for each id, in a temporary file, since a country has more nodes than memory holds.
 * Ids are expected in rising order; those that are not stay in memory.
 */
export class DiskIndex {
  readonly outOfOrder = new Map<number, Pair>();
  readonly #file: number;
  readonly #lastIds: number[] = [];
  readonly #cache = new Array<Page | undefined>(CACHED_PAGES);
  readonly #open = new Page();
  #filled = 0;
  #highest = -Infinity;

  constructor() {
    const path = join(tmpdir(), `perron-${randomUUID()}`);
    this.#file = openSync(path, 'wx+');
    // Without a name, the file goes when the process does, however that ends.
    unlinkSync(path);
  }

  set(id: number, first: number, second: number): void {
    if (id <= this.#highest) return void this.outOfOrder.set(id, [first, second]);
    const { ids, values, bytes } = this.#open;
    ids[this.#filled] = this.#highest = id;
    values[this.#filled * 2] = first;
    values[this.#filled * 2 + 1] = second;
    if (++this.#filled < PER_PAGE) return;
    writeFileSync(this.#file, bytes);
    this.#lastIds.push(id);
    this.#filled = 0;
    ids.fill(Infinity);
  }

  get(id: number): Pair | undefined {
    const { ids, values } = this.#page(firstAtLeast(this.#lastIds, id));
    const at = firstAtLeast(ids, id);
    return ids[at] === id ? [values[at * 2], values[at * 2 + 1]] : this.outOfOrder.get(id);
  }

  close(): void {
    closeSync(this.#file);
  }

  #page(number: number): Page {
    if (number === this.#lastIds.length) return this.#open;
    const page = (this.#cache[number % CACHED_PAGES] ??= new Page());
    if (page.number !== number) readSync(this.#file, page.bytes, 0, PAGE_BYTES, number * PAGE_BYTES);
    page.number = number;
    return page;
  }
}

import { inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { ImportedData } from '../places/imported-data';
import { streetTiles } from './tables';
import { decodeTile, type Tile } from './tile';

const CACHE_BYTES = 128 * 2 ** 20;
/** Roughly what an entry, or a name, costs the heap. */
const OVERHEAD_BYTES = { entry: 600, name: 50 };

/** Loads street tiles as walks need them, and keeps those used last. */
export class TileStore {
  /** A cell without streets is remembered too. */
  readonly #cache = new LRUCache<number, { revision: string; tile?: Tile }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ tile }) =>
      OVERHEAD_BYTES.entry +
      (tile ? tile.nodes.byteLength + tile.segments.byteLength + tile.names.length * OVERHEAD_BYTES.name : 0),
  });

  constructor(private readonly imported: ImportedData) {}

  /** None at all if some are out of reach, since a map with holes would give wrong walks. */
  async load(cells: number[]): Promise<Tile[]> {
    const { revision } = this.imported;
    const tiles: Tile[] = [];
    const missing: number[] = [];
    for (const cell of cells) {
      const kept = this.#cache.get(cell);
      if (kept?.revision !== revision) missing.push(cell);
      else if (kept.tile) tiles.push(kept.tile);
    }
    if (missing.length === 0) return tiles;

    const rows = await this.imported.read((db) =>
      db.select().from(streetTiles).where(inArray(streetTiles.cell, missing)),
    );
    if (!rows) return [];
    const loaded = new Map(rows.map((row) => [row.cell, decodeTile(row)]));
    for (const cell of missing) this.#cache.set(cell, { revision, tile: loaded.get(cell) });
    // In a fixed order, so that of two equally long ways every server picks the same.
    return [...tiles, ...loaded.values()].sort((a, b) => a.cell - b.cell);
  }
}

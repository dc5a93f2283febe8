import type { Readable } from 'node:stream';
import type { Point } from '@perron/domain/geo';
import { UNITS_PER_DEGREE } from '../../walking/tile';
import { DiskIndex, type Pair } from './disk-index';
import { osmBlocks, type OsmItem } from './osm-blocks';
import { hasSteps, isWalkable, lacksStreet, spotsOf, type Tags } from './osm-tags';
import { emptyBatch, tidy, UnreadableFile, type Batch } from './source';

const CREDIT = {
  name: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
  licence: 'ODbL',
};
const MOST_OUT_OF_ORDER = 1_000_000;
const UNSORTED = 'Its nodes and ways are not in order. Sort it with: osmium sort FILE -o sorted.osm.pbf';

/** A node's id takes two of the index's integers. */
const ID_BASE = 2 ** 30;

function centreOf(corners: (Pair | undefined)[]): Point | undefined {
  const known = corners.filter((corner) => corner !== undefined);
  const mean = (axis: number) =>
    known.reduce((sum, corner) => sum + corner[axis], 0) / known.length / UNITS_PER_DEGREE;
  return known.length > 0 ? { lat: mean(0), lon: mean(1) } : undefined;
}

/** Remembers where nodes and ways are, for the ways and relations that follow them in the file. */
class Geometry {
  readonly #nodes = new DiskIndex();
  readonly #firstNodes = new DiskIndex();
  #pastNodes = false;

  note(item: OsmItem): void {
    if (item.type === 'node') {
      if (this.#pastNodes) throw new UnreadableFile(UNSORTED);
      this.#nodes.set(
        item.id,
        Math.round(item.lat * UNITS_PER_DEGREE),
        Math.round(item.lon * UNITS_PER_DEGREE),
      );
    } else if (item.type === 'way') {
      this.#pastNodes = true;
      this.#firstNodes.set(item.id, Math.trunc(item.refs[0] / ID_BASE), item.refs[0] % ID_BASE);
    }
    if (this.#nodes.outOfOrder.size + this.#firstNodes.outOfOrder.size > MOST_OUT_OF_ORDER)
      throw new UnreadableFile(UNSORTED);
  }

  locate(item: OsmItem): Point | undefined {
    if (item.type === 'node') return { lat: item.lat, lon: item.lon };
    if (item.type === 'way') {
      const known = this.stretches(item.refs).flat();
      const isRing = item.refs[0] === item.refs.at(-1) && known.length > 1;
      return centreOf(isRing ? known.slice(1) : [known[(known.length - 1) >> 1], known[known.length >> 1]]);
    }
    const outline = item.members.filter(({ type, role }) => type === 'way' && role !== 'inner');
    const firstNodes = outline.map(({ ref }) => this.#firstNodes.get(ref));
    return centreOf(firstNodes.map((id) => id && this.#nodes.get(id[0] * ID_BASE + id[1])));
  }

  /** A way that leaves the extract and comes back has several. */
  stretches(refs: number[]): Pair[][] {
    const stretches: Pair[][] = [[]];
    for (const ref of refs) {
      const node = this.#nodes.get(ref);
      if (node) stretches[stretches.length - 1].push(node);
      else stretches.push([]);
    }
    return stretches;
  }

  close(): void {
    this.#nodes.close();
    this.#firstNodes.close();
  }
}

function take(item: OsmItem, tags: Tags, geometry: Geometry, batch: Batch): void {
  // Other relations are routes and borders, which are at no one place.
  if (item.type === 'relation' && tags.type !== 'multipolygon') return;
  if (lacksStreet(tags)) batch.skipped.push({ where: `${item.type} ${item.id}`, why: 'no street' });
  batch.spots.push(...spotsOf(tags, item.type === 'way', () => geometry.locate(item)));
  if (item.type !== 'way' || !isWalkable(tags)) return;
  for (const stretch of geometry.stretches(item.refs)) {
    if (stretch.length > 1)
      batch.ways.push({ name: tidy(tags.name), steps: hasSteps(tags), points: stretch });
  }
}

/** Reads addresses, named places and walkable ways from OpenStreetMap PBF, in one pass. */
export async function* readOsm(bytes: Readable): AsyncGenerator<Batch> {
  const geometry = new Geometry();
  try {
    for await (const items of osmBlocks(bytes)) {
      const batch = emptyBatch(CREDIT);
      for (const item of items) {
        geometry.note(item);
        if (item.tags) take(item, item.tags, geometry, batch);
      }
      yield batch;
    }
  } finally {
    geometry.close();
  }
}

import { deflateSync } from 'node:zlib';
import type { Point } from '@perron/domain/geo';
import protobuf from 'protobufjs/minimal.js';

export type OsmTags = Record<string, string>;

export interface OsmNode extends Point {
  id: number;
  tags?: OsmTags;
}

/** A way with its nodes, or a relation with its outer ways. */
export interface OsmGroup {
  id: number;
  refs: number[];
  tags: OsmTags;
}

const ITEMS_PER_BLOCK = 8000;

/** The field numbers below are those of osmformat.proto and fileformat.proto. */
class Message {
  readonly #writer = protobuf.Writer.create();

  number(field: number, value: number): this {
    this.#writer.uint32(field << 3).int64(value);
    return this;
  }

  nest(field: number, values: (Message | Uint8Array | string)[]): this {
    for (const value of values) {
      this.#writer
        .uint32((field << 3) | 2)
        .bytes(value instanceof Message ? value.bytes() : Buffer.from(value));
    }
    return this;
  }

  packed(field: number, values: number[], type: 'uint32' | 'sint64' = 'uint32'): this {
    const list = protobuf.Writer.create();
    for (const value of values) list[type](value);
    return this.nest(field, [list.finish()]);
  }

  deltas(field: number, values: number[]): this {
    return this.packed(
      field,
      values.map((value, at) => value - (values[at - 1] ?? 0)),
      'sint64',
    );
  }

  bytes(): Uint8Array {
    return this.#writer.finish();
  }
}

function blob(type: string, content: Message): Buffer {
  const raw = content.bytes();
  const body = new Message()
    .number(2, raw.length)
    .nest(3, [deflateSync(raw, { level: 1 })])
    .bytes();
  const header = new Message().nest(1, [type]).number(3, body.length).bytes();
  return Buffer.concat([Uint8Array.of(0, 0, 0, header.length), header, body]);
}

function* blocks<Item>(
  items: Item[],
  group: (items: Item[], indexOf: (text: string) => number) => Message,
): Generator<Buffer> {
  for (let from = 0; from < items.length; from += ITEMS_PER_BLOCK) {
    const strings = new Map([['', 0]]);
    const indexOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
    const content = group(items.slice(from, from + ITEMS_PER_BLOCK), indexOf);
    yield blob(
      'OSMData',
      new Message().nest(1, [new Message().nest(1, [...strings.keys()])]).nest(2, [content]),
    );
  }
}

const tagged = ({ id, tags }: OsmGroup, indexOf: (text: string) => number) =>
  new Message()
    .number(1, id)
    .packed(2, Object.keys(tags).map(indexOf))
    .packed(3, Object.values(tags).map(indexOf));

export const headerBlock = (features = ['OsmSchema-V0.6', 'DenseNodes']) =>
  blob('OSMHeader', new Message().nest(4, features));

export const nodeBlocks = (all: OsmNode[]) =>
  blocks(all, (nodes, indexOf) =>
    new Message().nest(2, [
      new Message()
        .deltas(
          1,
          nodes.map(({ id }) => id),
        )
        .deltas(
          8,
          nodes.map(({ lat }) => Math.round(lat * 1e7)),
        )
        .deltas(
          9,
          nodes.map(({ lon }) => Math.round(lon * 1e7)),
        )
        .packed(
          10,
          nodes.flatMap(({ tags }) => (tags ? [...Object.entries(tags).flat().map(indexOf), 0] : 0)),
        ),
    ]),
  );

export const wayBlocks = (all: OsmGroup[]) =>
  blocks(all, (ways, indexOf) =>
    new Message().nest(
      3,
      ways.map((way) => tagged(way, indexOf).deltas(8, way.refs)),
    ),
  );

const relationBlocks = (all: OsmGroup[]) =>
  blocks(all, (relations, indexOf) =>
    new Message().nest(
      4,
      relations.map((relation) => {
        const forEachMember = (value: number) => relation.refs.map(() => value);
        return tagged(relation, indexOf)
          .packed(8, forEachMember(indexOf('outer')))
          .deltas(9, relation.refs)
          .packed(10, forEachMember(1));
      }),
    ),
  );

/** A small map, written as a real OpenStreetMap file. Ways through the same point share its node. */
export class OsmMap {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmGroup[] = [];
  readonly #relations: OsmGroup[] = [];
  readonly #nodeIds = new Map<string, number>();

  node(point: Point, tags?: OsmTags): number {
    // Real ids have long passed 32 bits.
    const id = 10_000_000_000 + this.nodes.length;
    this.nodes.push({ id, lat: point.lat, lon: point.lon, tags });
    this.#nodeIds.set(`${point.lat} ${point.lon}`, id);
    return id;
  }

  way(points: Point[], tags: OsmTags = {}): number {
    const refs = points.map((point) => this.#nodeIds.get(`${point.lat} ${point.lon}`) ?? this.node(point));
    return this.ways.push({ id: this.ways.length + 1, refs, tags });
  }

  relation(ways: number[], tags: OsmTags): void {
    this.#relations.push({ id: this.#relations.length + 1, refs: ways, tags });
  }

  pbf(): Buffer {
    return Buffer.concat([
      headerBlock(),
      ...nodeBlocks(this.nodes),
      ...wayBlocks(this.ways),
      ...relationBlocks(this.#relations),
    ]);
  }
}

import type { Point } from '@perron/domain/geo';
import { BLOCKS } from '../places/grid';
import { firstAtLeast } from './sorted';
import type { TileRow } from './tables';

/** OpenStreetMap's own precision, about a centimetre. Ways meet where they share a position. */
export const UNITS_PER_DEGREE = 1e7;
export type Position = [lat: number, lon: number];

/** Longer ones are split on import, so that a segment is never far from the tiles that hold it. */
export const LONGEST_SEGMENT_M = 200;

export interface Way {
  name: string;
  steps: boolean;
  points: Position[];
}

export interface Tile {
  cell: number;
  names: string[];
  /** Rising node codes. Some nodes lie in a neighbouring cell, whose tile has them too. */
  nodes: Float64Array;
  /** Three numbers each: the indexes of its two nodes, and twice the index of its name, plus 1 if it has steps. */
  segments: Int32Array;
}

export const toPoint = (lat: number, lon: number): Point => ({
  lat: lat / UNITS_PER_DEGREE,
  lon: lon / UNITS_PER_DEGREE,
});
export const cellOf = (lat: number, lon: number) =>
  BLOCKS.cellAt(lat / UNITS_PER_DEGREE, lon / UNITS_PER_DEGREE);

const LAT_STEP = 2 ** 32;

/** Turns a position in or near the cell into one number, its node code, and back. */
export class NodeCodes {
  readonly #baseLat: number;

  constructor(cell: number) {
    this.#baseLat = Math.round(BLOCKS.centre(cell).lat * UNITS_PER_DEGREE);
  }

  of(lat: number, lon: number): number {
    return (lat - this.#baseLat) * LAT_STEP + lon;
  }

  lat(code: number): number {
    return this.#baseLat + Math.floor(code / LAT_STEP + 0.5);
  }

  lon(code: number): number {
    return code - Math.floor(code / LAT_STEP + 0.5) * LAT_STEP;
  }
}

/** Of two ways along one segment, the first counts. */
export function encodeTile(cell: number, ways: Way[]): TileRow {
  const codes = new NodeCodes(cell);
  const coded = ways.map(({ points }) => points.map(([lat, lon]) => codes.of(lat, lon)));
  const nodes = new Float64Array(coded.flat()).sort().filter((code, at, all) => code !== all[at - 1]);
  const names = new Map<string, number>();
  const seen = new Set<number>();
  const segments: number[] = [];

  ways.forEach(({ name, steps }, way) => {
    const nameIndex = names.get(name) ?? names.size;
    names.set(name, nameIndex);
    const indexes = coded[way].map((code) => firstAtLeast(nodes, code));
    for (let at = 1; at < indexes.length; at++) {
      const from = Math.min(indexes[at - 1], indexes[at]);
      const to = Math.max(indexes[at - 1], indexes[at]);
      if (from === to || seen.has(from * nodes.length + to)) continue;
      seen.add(from * nodes.length + to);
      segments.push(from, to, nameIndex * 2 + Number(steps));
    }
  });
  return {
    cell,
    names: [...names.keys()],
    nodes: Buffer.from(nodes.buffer),
    segments: Buffer.from(new Int32Array(segments).buffer),
  };
}

/** The bytes are copied, because a Buffer need not start on a whole number. */
export const decodeTile = ({ cell, names, nodes, segments }: TileRow): Tile => ({
  cell,
  names,
  nodes: new Float64Array(new Uint8Array(nodes).buffer),
  segments: new Int32Array(new Uint8Array(segments).buffer),
});

/** Each segment as a way of its own. */
export function segmentsOf({ cell, names, nodes, segments }: Tile): Way[] {
  const codes = new NodeCodes(cell);
  const position = (node: number): Position => [codes.lat(nodes[node]), codes.lon(nodes[node])];
  return Array.from({ length: segments.length / 3 }, (_, segment) => {
    const [from, to, way] = segments.subarray(segment * 3, segment * 3 + 3);
    return { name: names[way >> 1], steps: way % 2 === 1, points: [position(from), position(to)] };
  });
}

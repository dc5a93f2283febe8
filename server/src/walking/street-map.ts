import { degreeM, type Point } from '@perron/domain/geo';
import { firstAtLeast } from './sorted';
import { cellOf, NodeCodes, UNITS_PER_DEGREE, type Tile } from './tile';

/** Metres to the east and the north of a street map's centre. */
export interface Flat {
  x: number;
  y: number;
}

interface Part {
  tile: Tile;
  codes: NodeCodes;
  firstNode: number;
  firstSegment: number;
  endSegment: number;
}

/** Some tiles joined into one flat graph. Segment `s` has the two ends `2s` and `2s + 1`. */
export class StreetMap {
  readonly x: Float32Array;
  readonly y: Float32Array;
  /** By end. */
  readonly node: Int32Array;
  /** The ends at a node form a list: `firstEnd[node]`, then `nextEnd[end]`, until -1. */
  readonly firstEnd: Int32Array;
  readonly nextEnd: Int32Array;
  readonly lengthM: Float32Array;
  /** The nodes at which a street goes on into a tile that is not part of this map. */
  readonly exits = new Set<number>();
  #segmentCount = 0;
  readonly #nameIndex: Int32Array;
  readonly #parts = new Map<number, Part>();
  readonly #degreeM: { north: number; east: number };

  constructor(
    tiles: Tile[],
    private readonly centre: Point,
    stepFree: boolean,
  ) {
    let [nodes, segments] = [0, 0];
    for (const tile of tiles) {
      this.#parts.set(tile.cell, {
        tile,
        codes: new NodeCodes(tile.cell),
        firstNode: nodes,
        firstSegment: 0,
        endSegment: 0,
      });
      nodes += tile.nodes.length;
      segments += tile.segments.length / 3;
    }
    this.#degreeM = degreeM(centre.lat);
    this.x = new Float32Array(nodes);
    this.y = new Float32Array(nodes);
    this.firstEnd = new Int32Array(nodes).fill(-1);
    this.node = new Int32Array(segments * 2);
    this.nextEnd = new Int32Array(segments * 2);
    this.lengthM = new Float32Array(segments);
    this.#nameIndex = new Int32Array(segments);
    for (const part of this.#parts.values()) this.#addSegments(part, this.#addNodes(part), stepFree);
  }

  flat({ lat, lon }: Point): Flat {
    return {
      x: (lon - this.centre.lon) * this.#degreeM.east,
      y: (lat - this.centre.lat) * this.#degreeM.north,
    };
  }

  point({ x, y }: Flat): Point {
    return { lat: this.centre.lat + y / this.#degreeM.north, lon: this.centre.lon + x / this.#degreeM.east };
  }

  at(node: number): Flat {
    return { x: this.x[node], y: this.y[node] };
  }

  nodesOf(segment: number): [number, number] {
    return [this.node[segment * 2], this.node[segment * 2 + 1]];
  }

  /** The other end at this end's node, or -1 at a junction or a dead end. */
  onlyWayOn(end: number): number {
    const first = this.firstEnd[this.node[end]];
    const second = this.nextEnd[first];
    if (second < 0 || this.nextEnd[second] >= 0) return -1;
    return end === first ? second : first;
  }

  /** All the streets that are joined to this segment, or undefined if it has had enough of them before they end. */
  spread(segment: number, isEnough: (node: number, lengthM: number) => boolean) {
    const nodes = new Set(this.nodesOf(segment));
    let lengthM = 0;
    for (const node of nodes) {
      if (isEnough(node, lengthM)) return undefined;
      for (let end = this.firstEnd[node]; end >= 0; end = this.nextEnd[end]) {
        nodes.add(this.node[end ^ 1]);
        lengthM += this.lengthM[end >> 1] / 2;
      }
    }
    return { nodes, lengthM };
  }

  /** From the first up to, but without, the second. */
  segmentsIn(cell: number): [number, number] {
    const part = this.#parts.get(cell);
    return part ? [part.firstSegment, part.endSegment] : [0, 0];
  }

  nameOf(segment: number): string {
    for (const { tile, endSegment } of this.#parts.values()) {
      if (segment < endSegment) return tile.names[this.#nameIndex[segment]];
    }
    return '';
  }

  /** Gives the map's node for each of the tile's. One that lies in another tile is that tile's. */
  #addNodes({ tile, codes, firstNode }: Part): Int32Array {
    const nodes = new Int32Array(tile.nodes.length);
    for (let own = 0; own < nodes.length; own++) {
      const lat = codes.lat(tile.nodes[own]);
      const lon = codes.lon(tile.nodes[own]);
      let node = firstNode + own;
      if (cellOf(lat, lon) !== tile.cell) {
        const twin = this.#nodeAt(lat, lon);
        if (twin === undefined) this.exits.add(node);
        else node = twin;
      }
      nodes[own] = node;
      this.x[node] = (lon / UNITS_PER_DEGREE - this.centre.lon) * this.#degreeM.east;
      this.y[node] = (lat / UNITS_PER_DEGREE - this.centre.lat) * this.#degreeM.north;
    }
    return nodes;
  }

  #nodeAt(lat: number, lon: number): number | undefined {
    const home = this.#parts.get(cellOf(lat, lon));
    if (!home) return undefined;
    const code = home.codes.of(lat, lon);
    const at = firstAtLeast(home.tile.nodes, code);
    return home.tile.nodes[at] === code ? home.firstNode + at : undefined;
  }

  #addSegments(part: Part, nodes: Int32Array, stepFree: boolean): void {
    const { x, y, node, firstEnd, nextEnd } = this;
    const { segments } = part.tile;
    part.firstSegment = this.#segmentCount;
    for (let at = 0; at < segments.length; at += 3) {
      if (stepFree && segments[at + 2] & 1) continue;
      const segment = this.#segmentCount++;
      for (let side = 0; side < 2; side++) {
        const end = segment * 2 + side;
        node[end] = nodes[segments[at + side]];
        nextEnd[end] = firstEnd[node[end]];
        firstEnd[node[end]] = end;
      }
      const from = node[segment * 2];
      const to = node[segment * 2 + 1];
      this.lengthM[segment] = Math.sqrt((x[to] - x[from]) ** 2 + (y[to] - y[from]) ** 2);
      this.#nameIndex[segment] = segments[at + 2] >> 1;
    }
    part.endSegment = this.#segmentCount;
  }
}

import type { Point } from '@perron/domain/geo';
import { BLOCKS } from '../places/grid';
import type { Flat, StreetMap } from './street-map';
import { LONGEST_SEGMENT_M } from './tile';

/** A door that is further than this from any street is where the map ends. */
const SNAP_M = 150;
/** How far from a point the tiles of the segments near it may be. */
export const SNAP_REACH_M = SNAP_M + LONGEST_SEGMENT_M / 2;
/** Less street than this, leading nowhere, is a platform or a courtyard that the map forgot to join up. */
const FRAGMENT_M = 2000;

/** Streets that are joined to one another. */
interface Network {
  lengthM: number;
  /** It goes on beyond the tiles at hand. */
  open: boolean;
}

/** Where a walk steps onto a street, or off it. */
export interface Snap extends Flat {
  segment: number;
  offStreetM: number;
  network: Network;
}

export const isFragment = ({ network }: Snap) => !network.open && network.lengthM < FRAGMENT_M;

function networkFinder({ node, firstEnd, nextEnd, lengthM, exits }: StreetMap): (start: number) => Network {
  const networks: Network[] = [];
  const networkOf = new Int32Array(firstEnd.length).fill(-1);
  return (start) => {
    if (networkOf[start] >= 0) return networks[networkOf[start]];
    const id = (networkOf[start] = networks.length);
    let bothWaysM = 0;
    const waiting = [start];
    for (let from = waiting.pop(); from !== undefined; from = waiting.pop()) {
      for (let end = firstEnd[from]; end >= 0; end = nextEnd[end]) {
        const to = node[end ^ 1];
        bothWaysM += lengthM[end >> 1];
        if (networkOf[to] < 0) waiting.push(to);
        networkOf[to] = id;
      }
    }
    return (networks[id] = { lengthM: bothWaysM / 2, open: exits.some((exit) => networkOf[exit] === id) });
  };
}

/** For a point, it finds the nearest spot on each network in reach, nearest first. */
export function snapper(map: StreetMap): (point: Point) => Snap[] {
  const networkAt = networkFinder(map);
  return (point) => {
    const door = map.flat(point);
    const snaps = new Map<Network, Snap>();
    for (const cell of BLOCKS.within(SNAP_REACH_M, point)) {
      const [first, end] = map.segmentsIn(cell);
      for (let segment = first; segment < end; segment++) {
        const from = map.node[segment * 2];
        const to = map.node[segment * 2 + 1];
        const east = map.x[to] - map.x[from];
        const north = map.y[to] - map.y[from];
        const along =
          ((door.x - map.x[from]) * east + (door.y - map.y[from]) * north) / (east * east + north * north);
        const share = Math.max(0, Math.min(1, along));
        const x = map.x[from] + share * east;
        const y = map.y[from] + share * north;
        const offStreetM = Math.sqrt((x - door.x) ** 2 + (y - door.y) ** 2);
        if (offStreetM > SNAP_M) continue;
        const network = networkAt(from);
        if (offStreetM < (snaps.get(network)?.offStreetM ?? Infinity))
          snaps.set(network, { x, y, segment, offStreetM, network });
      }
    }
    return [...snaps.values()].sort((a, b) => a.offStreetM - b.offStreetM);
  };
}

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

/** Where a walk steps onto a street, or off it. */
export interface Snap extends Flat {
  segment: number;
  offStreetM: number;
}

function nearestSnap(map: StreetMap, point: Point, passedOver: Set<number>): Snap | undefined {
  const { x, y, node, lengthM } = map;
  const door = map.flat(point);
  let best: Snap | undefined;
  let leastM = SNAP_M;
  for (const cell of BLOCKS.within(SNAP_REACH_M, point)) {
    const [first, end] = map.segmentsIn(cell);
    for (let segment = first; segment < end; segment++) {
      const from = node[segment * 2];
      if (Math.abs(door.y - y[from]) > leastM + lengthM[segment]) continue;
      const east = x[node[segment * 2 + 1]] - x[from];
      const north = y[node[segment * 2 + 1]] - y[from];
      const along = ((door.x - x[from]) * east + (door.y - y[from]) * north) / (east * east + north * north);
      const share = Math.max(0, Math.min(1, along));
      const offEast = x[from] + share * east - door.x;
      const offNorth = y[from] + share * north - door.y;
      const offStreetM = Math.sqrt(offEast * offEast + offNorth * offNorth);
      if (offStreetM < leastM && !passedOver.has(from)) {
        best = { x: door.x + offEast, y: door.y + offNorth, segment, offStreetM };
        leastM = offStreetM;
      }
    }
  }
  return best;
}

/** The nearest spot on a street that leads somewhere, or that `suits` all the same; else on the longest fragment. */
export function snap(map: StreetMap, point: Point, suits?: (snap: Snap) => boolean): Snap | undefined {
  const passedOver = new Set<number>();
  let longest: { snap?: Snap; lengthM: number } = { lengthM: 0 };
  for (let snap; (snap = nearestSnap(map, point, passedOver));) {
    if (suits?.(snap)) return snap;
    const fragment = map.spread(
      snap.segment,
      (node, lengthM) => lengthM >= FRAGMENT_M || map.exits.has(node),
    );
    if (!fragment) return snap;
    for (const node of fragment.nodes) passedOver.add(node);
    if (fragment.lengthM > longest.lengthM) longest = { snap, lengthM: fragment.lengthM };
  }
  return longest.snap;
}

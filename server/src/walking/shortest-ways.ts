import FlatQueue from 'flatqueue';
import type { Snap } from './snap';
import type { Flat, StreetMap } from './street-map';

/** A point on a walk, and the segment that leads to it. */
export interface Step extends Flat {
  segment: number;
}

interface StreetWay {
  /** From door to door; Infinity if the search did not get there. */
  lengthM: number;
  steps(): Step[];
}

export const between = (a: Flat, b: Flat) => Math.hypot(a.x - b.x, a.y - b.y);

/** Dijkstra's search. Only junctions go into the queue: most nodes are mere bends, and are walked through. */
function search(map: StreetMap, start: Snap, limitM: number) {
  const { node, firstEnd, nextEnd, lengthM } = map;
  const reachedM = new Float64Array(firstEnd.length).fill(Infinity);
  /** The end by which the walk left the node before. */
  const cameBy = new Int32Array(firstEnd.length).fill(-1);
  const queue = new FlatQueue();
  let metLimit = false;

  for (const first of map.nodesOf(start.segment)) {
    reachedM[first] = start.offStreetM + between(start, map.at(first));
    queue.push(first, reachedM[first]);
  }
  for (let from = queue.pop(); from !== undefined; from = queue.pop()) {
    for (let turning = firstEnd[from]; turning >= 0; turning = nextEnd[turning]) {
      for (let end = turning, soFarM = reachedM[from]; end >= 0;) {
        const to = node[end ^ 1];
        soFarM += lengthM[end >> 1];
        if (soFarM >= reachedM[to]) break;
        metLimit ||= soFarM > limitM;
        if (soFarM > limitM) break;
        reachedM[to] = soFarM;
        cameBy[to] = end;
        end = map.onlyWayOn(end ^ 1);
        if (end < 0) queue.push(to, soFarM);
      }
    }
  }
  return { reachedM, cameBy, metLimit };
}

/** Searches from the start once, and then knows the shortest way to any end. */
export function shortestWays(map: StreetMap, start: Snap, limitM: number) {
  const { reachedM, cameBy, metLimit } = search(map, start, limitM);
  const isReached = (node: number) => reachedM[node] < Infinity;
  const goesOn = metLimit || [...map.exits].some(isReached);

  function stepsTo(last: number): Step[] {
    const steps = [];
    for (; cameBy[last] >= 0; last = map.node[cameBy[last]])
      steps.push({ ...map.at(last), segment: cameBy[last] >> 1 });
    return [{ ...map.at(last), segment: start.segment }, ...steps.reverse()];
  }

  return {
    to(end: Snap): StreetWay {
      const [one, other] = map.nodesOf(end.segment);
      if (map.nodesOf(start.segment).every((node) => node === one || node === other)) {
        return {
          lengthM: start.offStreetM + between(start, end) + end.offStreetM,
          steps: () => [start, end],
        };
      }
      const via = (last: number) => reachedM[last] + between(map.at(last), end) + end.offStreetM;
      const last = via(one) <= via(other) ? one : other;
      return { lengthM: via(last), steps: () => [start, ...stepsTo(last), end] };
    },

    /** Whether the streets at either end stop short. The two banks of a river do not: they meet too far away. */
    hasGapBefore: (end: Snap) =>
      map.spread(end.segment, (node) => isReached(node) || (goesOn && map.exits.has(node))) !== undefined,
  };
}

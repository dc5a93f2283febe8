import FlatQueue from 'flatqueue';
import type { Snap } from './snap';
import type { Flat, StreetMap } from './street-map';

/** A point on a walk, and the segment that leads to it. */
export interface Step extends Flat {
  segment: number;
}

export interface StreetWay {
  /** From door to door; Infinity if it is over the limit. */
  lengthM: number;
  steps(): Step[];
}

export const between = (a: Flat, b: Flat) => Math.hypot(a.x - b.x, a.y - b.y);

/** Dijkstra's search from the start, once, which then gives the shortest way to any end. */
export function shortestWays(map: StreetMap, start: Snap, limitM: number): (end: Snap) => StreetWay {
  const { node, firstEnd, nextEnd, lengthM } = map;
  const at = (node: number) => ({ x: map.x[node], y: map.y[node] });
  const nodesOf = ({ segment }: Snap) => [node[segment * 2], node[segment * 2 + 1]];
  const reachedM = new Float64Array(firstEnd.length).fill(Infinity);
  /** The end by which the walk left the node before. */
  const cameBy = new Int32Array(firstEnd.length).fill(-1);
  const queue = new FlatQueue();

  for (const first of nodesOf(start)) {
    reachedM[first] = start.offStreetM + between(start, at(first));
    queue.push(first, reachedM[first]);
  }
  for (let from = queue.pop(); from !== undefined; from = queue.pop()) {
    for (let end = firstEnd[from]; end >= 0; end = nextEnd[end]) {
      const to = node[end ^ 1];
      const soFarM = reachedM[from] + lengthM[end >> 1];
      if (soFarM >= reachedM[to] || soFarM > limitM) continue;
      reachedM[to] = soFarM;
      cameBy[to] = end;
      queue.push(to, soFarM);
    }
  }

  function stepsTo(last: number): Step[] {
    const steps = [];
    for (; cameBy[last] >= 0; last = node[cameBy[last]])
      steps.push({ ...at(last), segment: cameBy[last] >> 1 });
    return [{ ...at(last), segment: start.segment }, ...steps.reverse()];
  }

  return (end) => {
    if (nodesOf(end).every((own) => nodesOf(start).includes(own))) {
      return { lengthM: start.offStreetM + between(start, end) + end.offStreetM, steps: () => [start, end] };
    }
    const via = (last: number) => reachedM[last] + between(at(last), end) + end.offStreetM;
    const [one, other] = nodesOf(end);
    const last = via(one) <= via(other) ? one : other;
    return { lengthM: via(last), steps: () => [start, ...stepsTo(last), end] };
  };
}

import { distanceM, type Point } from '@perron/domain/geo';
import { LIMITS } from '@perron/domain/limits';
import { estimatedWalkM } from '@perron/domain/walking';
import { between, shortestWays, type Step } from './shortest-ways';
import { snap } from './snap';
import type { StreetMap } from './street-map';
import type { FoundWalk } from './walking';

/** A street that is only crossed, or touched at a corner, is not worth naming. */
const SHORTEST_NAMED_M = 15;

function estimate(origin: Point, target: Point): FoundWalk | undefined {
  const distanceM = estimatedWalkM(origin, target);
  return distanceM > LIMITS.walkM ? undefined : { distanceM, trace: () => ({ estimated: true }) };
}

function streetsAlong(map: StreetMap, steps: Step[]): string[] {
  const streets: string[] = [];
  let stretch = { name: '', lengthM: 0 };
  steps.slice(1).forEach((step, before) => {
    const name = map.nameOf(step.segment);
    if (name !== stretch.name) stretch = { name, lengthM: 0 };
    stretch.lengthM += between(steps[before], step);
    if (name && stretch.lengthM >= SHORTEST_NAMED_M && name !== streets.at(-1)) streets.push(name);
  });
  return streets;
}

function pathOf(points: Point[]): [number, number][] {
  const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
  return points
    .map(({ lat, lon }): [number, number] => [rounded(lat), rounded(lon)])
    .filter(([lat, lon], at, path) => at === 0 || lat !== path[at - 1][0] || lon !== path[at - 1][1]);
}

/** The walk to each target along the map's streets, or an estimate where the map does not tell. */
export function walksOn(map: StreetMap, origin: Point, targets: Point[]): (FoundWalk | undefined)[] {
  const start = snap(map, origin);
  if (!start) return targets.map((target) => estimate(origin, target));
  const ways = shortestWays(map, start, LIMITS.walkM);

  return targets.map((target) => {
    const straightM = distanceM(origin, target);
    if (straightM > LIMITS.walkM) return undefined;
    const end = snap(map, target, (spot) => ways.to(spot).lengthM < Infinity);
    if (!end || ways.hasGapBefore(end)) return estimate(origin, target);
    const isNearerThanTheStreet = straightM <= Math.min(start.offStreetM, end.offStreetM);
    if (isNearerThanTheStreet) return estimate(origin, target);

    const way = ways.to(end);
    if (way.lengthM > LIMITS.walkM) return undefined;
    return {
      distanceM: Math.round(way.lengthM),
      trace() {
        const steps = way.steps();
        return {
          path: pathOf([origin, ...steps.map((step) => map.point(step)), target]),
          streets: streetsAlong(map, steps),
        };
      },
    };
  });
}

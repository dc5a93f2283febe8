import { distanceM, type Point } from '@perron/domain/geo';
import type { Walk } from '@perron/domain/journey';
import { LIMITS } from '@perron/domain/limits';
import { BLOCKS } from '../places/grid';
import type { ImportedData } from '../places/imported-data';
import { SNAP_REACH_M } from './snap';
import { StreetMap } from './street-map';
import { TileStore } from './tile-store';
import { walksOn } from './walks';

export interface FoundWalk {
  distanceM: number;
  /** From the origin to the target. Only the walks that end up in a journey are traced. */
  trace(): Pick<Walk, 'path' | 'streets' | 'estimated'>;
}

export interface Walking {
  /** The walk to each target, or undefined where it is over 2 km. Without the database it gives estimates. */
  from(origin: Point, targets: Point[], options: { stepFree?: boolean }): Promise<(FoundWalk | undefined)[]>;
}

/** The cells that a walk within the limit to any of the targets could touch. */
function cellsBetween(origin: Point, targets: Point[]): number[] {
  const inReach = targets.filter((target) => distanceM(origin, target) <= LIMITS.walkM);
  const reachM = LIMITS.walkM + SNAP_REACH_M;
  return BLOCKS.within(reachM, origin).filter((cell) =>
    inReach.some((target) => BLOCKS.gapM(cell, origin) + BLOCKS.gapM(cell, target) <= reachM),
  );
}

export function createWalking(imported: ImportedData): Walking {
  const store = new TileStore(imported);
  return {
    async from(origin, targets, { stepFree = false }) {
      const tiles = await store.load(cellsBetween(origin, targets));
      return walksOn(new StreetMap(tiles, origin, stepFree), origin, targets);
    },
  };
}

import type { Point } from '@perron/domain/geo';
import type { Walk } from '@perron/domain/journey';
import { LIMITS } from '@perron/domain/limits';
import { estimatedWalkM } from '@perron/domain/walking';
import type { Context } from '../feature';

export interface FoundWalk {
  distanceM: number;
  /** From the origin to the target. Only the walks that end up in a journey are traced. */
  trace(): Pick<Walk, 'path' | 'streets' | 'estimated'>;
}

export interface Walking {
  /** The walk to each target, or undefined where it is over 2 km. Without the database it gives estimates. */
  from(origin: Point, targets: Point[], options: { stepFree?: boolean }): Promise<(FoundWalk | undefined)[]>;
}

export const createWalking = (_context: Context): Walking => ({
  from: async (origin, targets) =>
    targets.map((target) => {
      const distanceM = estimatedWalkM(origin, target);
      return distanceM > LIMITS.walkM ? undefined : { distanceM, trace: () => ({ estimated: true }) };
    }),
});

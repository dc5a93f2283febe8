import { LIMITS } from '@perron/domain/limits';
import { estimatedWalkM } from '@perron/domain/walking';
import type { Walking } from '@perron/server/walking/walking';

/** Walks in a country without streets, for planning without a database. */
export const estimatedWalking: Walking = {
  from: async (origin, targets) =>
    targets.map((target) => {
      const distanceM = estimatedWalkM(origin, target);
      return distanceM > LIMITS.walkM ? undefined : { distanceM, trace: () => ({ estimated: true }) };
    }),
};

import { distanceM, type Point } from './geo';
import { DEFAULTS } from './limits';

/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;

/** The length of a walk where no streets are known. */
export const estimatedWalkM = (from: Point, to: Point) => Math.round(distanceM(from, to) * DETOUR);

/** Rounded up, so that a shown time is never too hopeful. */
export const walkMinutes = (lengthM: number, speedKmh: number = DEFAULTS.walkSpeedKmh) =>
  Math.ceil((lengthM * 60) / (speedKmh * 1000));

import type { Point } from '@perron/domain/geo';

/**
 * The number is '' for a point that only shows where a street runs; a named place has its street in it too.
 * The position is in millionths of a degree, since whole numbers pass through JSON several times as fast.
 */
export type Door = [number: string, postcode: string, lat: number, lon: number];

const PER_DEGREE = 1e6;

export const doorAt = ({
  number,
  postcode,
  lat,
  lon,
}: Point & { number: string; postcode: string }): Door => [
  number,
  postcode,
  Math.round(lat * PER_DEGREE),
  Math.round(lon * PER_DEGREE),
];

export const doorPoint = (door: Door): Point => ({ lat: door[2] / PER_DEGREE, lon: door[3] / PER_DEGREE });

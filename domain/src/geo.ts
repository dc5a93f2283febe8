import { z } from 'zod';

export const Point = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type Point = z.infer<typeof Point>;

export const Bounds = z
  .object({ south: Point.shape.lat, west: Point.shape.lon, north: Point.shape.lat, east: Point.shape.lon })
  .meta({ id: 'Bounds' });
export type Bounds = z.infer<typeof Bounds>;

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** The length of a degree to the north and to the east, at that latitude. */
export const degreeM = (lat: number) => ({
  north: EARTH_RADIUS_M * RADIANS,
  east: EARTH_RADIUS_M * RADIANS * Math.cos(lat * RADIANS),
});

/** The great-circle distance. */
export function distanceM(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The nearest of these, if any is within reach. */
export function nearest<P extends Point>(points: Iterable<P>, to: Point, withinM = Infinity): P | undefined {
  let found: P | undefined;
  for (const point of points) {
    const awayM = distanceM(point, to);
    if (awayM < withinM) [found, withinM] = [point, awayM];
  }
  return found;
}

import { z } from 'zod';
import { distanceM, Point } from './geo';
import { LIMITS } from './limits';
import { Id, Text } from './values';

export const Place = Point.extend({
  type: z.enum(['station', 'address', 'poi']),
  label: Text.max(500),
  /** A second line that tells namesakes apart, such as a postcode and town. */
  detail: Text.max(500).optional(),
  stationId: Id.optional(),
}).meta({ id: 'Place' });
export type Place = z.infer<typeof Place>;

const Degrees = z.string().trim().min(1).transform(Number);

/** A point as a query string gives it. */
export const PointQuery = z.object({
  lat: Degrees.pipe(Point.shape.lat),
  lon: Degrees.pipe(Point.shape.lon),
});

export const PlaceQuery = z.object({
  q: Text.max(LIMITS.searchLength),
  near: z
    .string()
    .regex(/^[^,]+,[^,]+$/, 'Expected lat,lon')
    .transform((text) => {
      const [lat = '', lon = ''] = text.split(',');
      return { lat, lon };
    })
    .pipe(PointQuery)
    .optional(),
});

export const PlaceList = z.object({ places: z.array(Place) });
export type PlaceList = z.infer<typeof PlaceList>;

export const NamedPoint = z.object({ place: Place });
export type NamedPoint = z.infer<typeof NamedPoint>;

export function isSamePlace(a: Place, b: Place): boolean {
  if (a.stationId !== undefined || b.stationId !== undefined) return a.stationId === b.stationId;
  return distanceM(a, b) < 1;
}

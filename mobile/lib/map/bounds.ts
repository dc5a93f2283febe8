import type { Bounds, Point } from '@perron/domain/geo';

const METRES_PER_DEGREE = 111_195;

/** What a map shows. */
export interface Viewport {
  bounds: Bounds;
  centre: Point;
  zoom: number;
}

export const centreOf = ({ south, west, north, east }: Bounds): Point => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

const boundsAround = ({ lat, lon }: Point, latSpan: number, lonSpan: number): Bounds => ({
  south: lat - latSpan / 2,
  west: lon - lonSpan / 2,
  north: lat + latSpan / 2,
  east: lon + lonSpan / 2,
});

/** The box that holds these points with a margin on every side. */
export function boundsOf(points: Point[], marginM: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const south = Math.min(...lats);
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((south * Math.PI) / 180);
  return {
    south: south - latMargin,
    west: Math.min(...lons) - lonMargin,
    north: Math.max(...lats) + latMargin,
    east: Math.max(...lons) + lonMargin,
  };
}

/** The bounds after zooming in by so many levels, or out if negative. */
export function zoomedBy({ bounds, centre }: Viewport, levels: number, onto = centre): Bounds {
  // A little tight, because a map that cannot quite fit the bounds steps further out.
  const scale = 0.97 / 2 ** levels;
  return boundsAround(onto, (bounds.north - bounds.south) * scale, (bounds.east - bounds.west) * scale);
}

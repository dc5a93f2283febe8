import type { Bounds, Point } from './geo';

export const TILE_POINTS = 256;
export const MAX_ZOOM = 19;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Where a point lies on the flat world map, from 0 to 1 each way, counted from the north-west. */
export const project = ({ lat, lon }: Point) => ({
  x: (lon + 180) / 360,
  y: (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2,
});

/** The zoom at which these bounds are this many points wide. */
export const zoomOf = ({ west, east }: Bounds, widthPoints: number) =>
  Math.log2((360 * widthPoints) / (TILE_POINTS * (east - west)));

export function tilesCovering({ south, west, north, east }: Bounds, z: number): Tile[] {
  const index = (share: number) => Math.min(2 ** z - 1, Math.max(0, Math.floor(share * 2 ** z)));
  const first = project({ lat: north, lon: west });
  const last = project({ lat: south, lon: east });
  const tiles: Tile[] = [];
  for (let y = index(first.y); y <= index(last.y); y++) {
    for (let x = index(first.x); x <= index(last.x); x++) tiles.push({ z, x, y });
  }
  return tiles;
}

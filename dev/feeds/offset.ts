import { degreeM, type Point } from '@perron/domain/geo';

/** The point so many metres to the east and the north. */
export function offset({ lat, lon }: Point, eastM: number, northM: number): Point {
  const { north, east } = degreeM(lat);
  return { lat: lat + northM / north, lon: lon + eastM / east };
}

import { distanceM, type Point } from '@perron/domain/geo';
import type { Station } from '@perron/domain/station';

export const nearestStations = (stations: Station[], point: Point, count: number) =>
  stations
    .map((station) => ({ station, distanceM: distanceM(point, station) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, count);

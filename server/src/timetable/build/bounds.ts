import { distanceM, type Bounds, type Point } from '@perron/domain/geo';

const CENTRAL_SHARE = 0.9;

const sorted = (points: Point[], axis: keyof Point) =>
  new Float64Array(points.map((point) => point[axis])).sort();

/** The country, without the far ends of its international trains. */
export function centralBounds(stations: Point[]): Bounds {
  const middle = Math.floor(stations.length / 2);
  const centre = { lat: sorted(stations, 'lat')[middle], lon: sorted(stations, 'lon')[middle] };
  const central = stations
    .map(({ lat, lon }) => ({ lat, lon, awayM: distanceM({ lat, lon }, centre) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, Math.ceil(stations.length * CENTRAL_SHARE));
  const [lats, lons] = [sorted(central, 'lat'), sorted(central, 'lon')];
  return { south: lats[0], west: lons[0], north: lats[central.length - 1], east: lons[central.length - 1] };
}

import { createRequire } from 'node:module';
import type { Point } from '@perron/domain/geo';
import { project } from '@perron/domain/mercator';
import type { Timetable } from '@perron/server/timetable/timetable';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** A line or an outline on the flat world map, with the box around it. */
export interface Shape {
  points: { x: number; y: number }[];
  left: number;
  top: number;
  right: number;
  bottom: number;
  name?: string;
}

export function shapeOf(line: Point[], name?: string): Shape {
  const points = line.map(project);
  const xs = points.map(({ x }) => x).sort((a, b) => a - b);
  const ys = points.map(({ y }) => y).sort((a, b) => a - b);
  return { points, left: xs[0], right: xs[xs.length - 1], top: ys[0], bottom: ys[ys.length - 1], name };
}

/** The countries of Natural Earth, which are in the public domain. */
export function countryOutlines(): Shape[] {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Topology<{
    countries: GeometryCollection;
  }>;
  return feature(world, world.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates;
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .map(([outer]) => shapeOf(unwrapped(outer)));
}

/** A coast that crosses the date line would otherwise be drawn right across the world. */
function unwrapped(ring: number[][]): Point[] {
  const crosses = ring.some(([lon], index) => index > 0 && Math.abs(lon - ring[index - 1][0]) > 180);
  return ring.map(([lon, lat]) => ({ lat, lon: crosses && lon < 0 ? lon + 360 : lon }));
}

/** A straight line between each two stations that some train calls at in turn. */
export function railLines({ stations, stops, trips, calls }: Timetable): Shape[] {
  const hops = new Map<number, Shape>();
  for (let trip = 0; trip + 1 < trips.firstCall.length; trip++) {
    const path = calls.stop
      .slice(trips.firstCall[trip], trips.firstCall[trip + 1])
      .map((stop) => stops.station[stop])
      .filter((station) => station >= 0);
    for (let hop = 1; hop < path.length; hop++) {
      const [low, high] = path.slice(hop - 1, hop + 1).sort();
      const key = low * stations.length + high;
      if (!hops.has(key)) hops.set(key, shapeOf([stations[low], stations[high]]));
    }
  }
  return [...hops.values()];
}

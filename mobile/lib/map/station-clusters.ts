import type { Point } from '@perron/domain/geo';
import Supercluster from 'supercluster';
import type { Viewport } from './bounds';
import { TILE_POINTS } from '@perron/domain/mercator';

/** Pins nearer to each other than this, in points, could not be tapped apart. */
const CLUSTER_RADIUS = 52;

type Group<Station> = { id: string; at: Point } & (
  { station: Station } | { count: number; splitsAtZoom: number }
);

/** Gives the function that lists the single stations and the clusters in view. */
export function stationClusters<Station extends Point & { id: string }>(stations: Station[]) {
  const index = new Supercluster<{ station: Station }>({ radius: CLUSTER_RADIUS, extent: TILE_POINTS }).load(
    stations.map((station) => ({
      type: 'Feature',
      properties: { station },
      geometry: { type: 'Point', coordinates: [station.lon, station.lat] },
    })),
  );

  return ({ bounds: { west, south, east, north }, zoom }: Viewport): Group<Station>[] =>
    index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
      if (!('cluster' in properties))
        return { id: properties.station.id, at: properties.station, ...properties };
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        id: `cluster ${properties.cluster_id}`,
        at: { lat, lon },
        count: properties.point_count,
        splitsAtZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
}

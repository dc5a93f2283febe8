import type { Credit } from '@perron/domain/network';
import { NamedPoint, PlaceList, PlaceQuery, PointQuery } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { stationSearch } from '@perron/domain/station-search';
import type { Context, Feature } from '../feature';
import { endpoint } from '../http/endpoint';

interface PlacesFeature extends Feature {
  /** One for each source of the imported places, so none means no addresses. Answers from memory. */
  credits: () => Credit[];
}

export const placesFeature = ({ snapshots }: Context): PlacesFeature => ({
  credits: () => [],
  endpoints: [
    endpoint(
      {
        method: 'get',
        path: '/v1/places',
        summary: 'Find stations, addresses and places',
        query: PlaceQuery,
        response: PlaceList,
      },
      ({ query }) => ({
        places: stationSearch(snapshots.current().plan.stations)(query.q, query).map(stationPlace),
      }),
    ),
    endpoint(
      {
        method: 'get',
        path: '/v1/places/reverse',
        summary: 'Name a point on the map',
        query: PointQuery,
        response: NamedPoint,
      },
      ({ query }) => ({
        place: {
          type: 'address' as const,
          label: `${query.lat.toFixed(5)}, ${query.lon.toFixed(5)}`,
          ...query,
        },
      }),
    ),
  ],
});

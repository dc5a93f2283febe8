import type { Point } from '@perron/domain/geo';
import { NamedPoint, type Place } from '@perron/domain/place';
import { useApi } from '../api/use-api';

/** Gives the function that names a point. Without the server, its coordinates are its name. */
export function usePointNamer() {
  const api = useApi();
  return ({ lat, lon }: Point): Promise<Place> =>
    api.get('/v1/places/reverse', NamedPoint, { params: { lat, lon } }).then(
      ({ place }) => place,
      () => ({ type: 'address', label: `${lat.toFixed(4)}, ${lon.toFixed(4)}`, lat, lon }),
    );
}

import { TripAnswer } from '@perron/domain/trip';
import { useLiveQuery } from '../query/use-live-query';
import type { TripLink } from './trip-link';

export const useTrip = ({ tripId, serviceDate: date, startTime }: TripLink) =>
  useLiveQuery({
    queryKey: ['trip', tripId, date, startTime],
    load: (api) =>
      api.get(`/v1/trips/${encodeURIComponent(tripId)}`, TripAnswer, { params: { date, startTime } }),
    kept: 3,
  });

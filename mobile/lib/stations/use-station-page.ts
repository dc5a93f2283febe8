import { StationPage } from '@perron/domain/station-content';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/use-api';
import { keptOnDevice } from '../query/kept-queries';

export function useStationPage(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['station', id],
    queryFn: () => api.get(`/v1/stations/${encodeURIComponent(id)}`, StationPage),
    ...keptOnDevice(10),
  });
}

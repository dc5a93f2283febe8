import { Network } from '@perron/domain/network';
import { MINUTE_MS } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './api/use-api';
import { keptOnDevice } from './query/kept-queries';

/** The rail network that the server plans on, and what its operator has set up. */
export function useNetwork() {
  const api = useApi();
  return useQuery({
    queryKey: ['network'],
    queryFn: () => api.get('/v1/network', Network),
    staleTime: 5 * MINUTE_MS,
    ...keptOnDevice(),
  });
}

import type { Point } from '@perron/domain/geo';
import { PlaceList } from '@perron/domain/place';
import { MINUTE_MS } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/use-api';
import { useOnline } from '../query/online';
import { useNetwork } from '../use-network';

const SHORTEST = 3;
const TYPING_PAUSE_MS = 200;

/** The server's addresses and places for exactly this text, so that no row is ever swapped under a finger. */
export function useAddresses(typed: string, position: Point | undefined) {
  const api = useApi();
  const online = useOnline();
  const q = typed.trim();
  // A kilometre is exact enough to rank by.
  const near = position && `${position.lat.toFixed(2)},${position.lon.toFixed(2)}`;
  const offered = useNetwork().data?.features.addresses ?? false;
  const wanted = offered && q.length >= SHORTEST;

  const { data, isError, refetch } = useQuery({
    queryKey: ['places', q],
    enabled: wanted,
    staleTime: Infinity,
    gcTime: MINUTE_MS,
    retry: false,
    async queryFn({ signal }) {
      // The next key aborts the signal, and the call is then never sent.
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      const { places } = await api.get('/v1/places', PlaceList, { params: { q, near }, signal });
      return places.filter(({ type }) => type !== 'station');
    },
  });

  function state() {
    if (!wanted || data) return 'done';
    if (!online) return 'offline';
    return isError ? 'failed' : 'loading';
  }

  return { offered, state: state(), places: data ?? [], retry: refetch } as const;
}

import { MINUTE_MS } from '@perron/domain/time';
import { watchedFromMs, watchedUntilMs } from '@perron/domain/watching';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount, useTraveller } from '../account/traveller';
import { ApiError } from '../api/api-error';
import { useApi } from '../api/use-api';
import type { DeviceTrip } from './device-trip';
import { UNHEARD_DELAY_MS } from './next-day';
import { refreshTrips } from './refresh-trips';
import { useSavedTrips } from './use-saved-trips';

const NEAR_REFRESH_MS = 30_000;
export const FAR_REFRESH_MS = 5 * MINUTE_MS;
const SYNC_MS = 2 * MINUTE_MS;
const SYNC_RETRY_MS = 10_000;

/** Their answers go to the trip store. The query cache only says when they run, and how they went. */
export const SAVED_QUERIES = { queryKey: ['saved'] };
const RUNS = { staleTime: 2000, gcTime: 0 };

function syncPauseMs(error: Error | null) {
  if (!error) return SYNC_MS;
  return Math.max(SYNC_RETRY_MS, 1000 * ((error instanceof ApiError && error.retryAfterSeconds) || 0));
}

/** Syncs after each change, on signing in or out, on reconnecting, and now and then. */
function useSync(subscribed: boolean) {
  const { sync } = useTraveller();
  return useQuery({
    queryKey: ['saved', 'sync', useAccount().token, useSavedTrips().lastQueued],
    queryFn: () => sync().then(() => true),
    ...RUNS,
    subscribed,
    retry: false,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => syncPauseMs(state.error),
  });
}

function useRefresh(trips: DeviceTrip[], everyMs: number, subscribed: boolean) {
  const api = useApi();
  const { store } = useTraveller();
  return useQuery({
    queryKey: ['saved', 'live', ...trips.map(({ id, journey }) => `${id} ${journey.id}`)],
    queryFn: () =>
      refreshTrips(
        api,
        store,
        trips.map(({ id }) => id),
      ),
    ...RUNS,
    subscribed,
    enabled: trips.length > 0,
    refetchInterval: everyMs,
  });
}

/**
 * Keeps the saved trips in step with the account and, signed in or not, with the trains. A screen that
 * comes into view has both done at once.
 */
export function useTripUpdates(nowMs: number, inView = true) {
  const queryClient = useQueryClient();
  const open = useSavedTrips().trips.filter(
    ({ journey }) => nowMs < watchedUntilMs(journey) + UNHEARD_DELAY_MS,
  );
  const isNear = ({ journey }: DeviceTrip) => nowMs >= watchedFromMs(journey);

  const sync = useSync(inView);
  const near = useRefresh(open.filter(isNear), NEAR_REFRESH_MS, inView);
  const far = useRefresh(
    open.filter((trip) => !isNear(trip)),
    FAR_REFRESH_MS,
    inView,
  );

  return {
    sync,
    live: near.data,
    isError: near.isError || far.isError,
    async refetch() {
      await queryClient.invalidateQueries(SAVED_QUERIES);
      const asked = queryClient.getQueryCache().findAll({ ...SAVED_QUERIES, type: 'active' });
      return { isSuccess: asked.every(({ state }) => state.status === 'success') };
    },
  };
}

import type { LiveState } from '@perron/domain/network';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Api } from '../api/client';
import { useApi } from '../api/use-api';
import { useServices } from '../services';
import { useNow } from '../use-now';
import { keptOnDevice } from './kept-queries';
import { useOnline } from './online';

export const REFRESH_MS = 30_000;

interface LiveAnswer {
  updatedAt: string;
  live: LiveState;
}

export type LiveQuery<Answer = LiveAnswer> = UseQueryResult<Answer & { receivedAtMs: number }>;

interface Options<Answer> {
  queryKey: QueryKey;
  load(api: Api): Promise<Answer>;
  /** How many answers of this kind survive a restart. */
  kept: number;
}

/** An answer that is asked again every 30 seconds, while its screen is in front. */
export function useLiveQuery<Answer extends LiveAnswer>({
  queryKey,
  load,
  kept,
}: Options<Answer>): LiveQuery<Answer> {
  const api = useApi();
  const { clock } = useServices();
  return useQuery({
    queryKey,
    // Its age is counted on the phone's own clock, which may be minutes away from the server's.
    queryFn: async () => ({ ...(await load(api)), receivedAtMs: clock.now() }),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    ...keptOnDevice(kept),
  });
}

/** True offline, after a failed refresh, and while a copy from earlier waits for a slow answer. */
export function useIsOld({ data, isError }: LiveQuery): boolean {
  const nowMs = useNow();
  return !useOnline() || isError || (data !== undefined && nowMs - data.receivedAtMs > 2 * REFRESH_MS);
}

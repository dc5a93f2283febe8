import type { JourneyQuery } from '@perron/domain/journey-query';
import { JourneyPage } from '@perron/domain/planning';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../api/use-api';
import { joinPages } from './journey-list';

/** A refresh plans every page again, so a longer list refreshes less often. */
const REFRESH_PER_PAGE_MS = 30_000;

export function useResults(query: JourneyQuery) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['results', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.post('/v1/journeys', JourneyPage, { body: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getPreviousPageParam: (page) => page.earlier,
    getNextPageParam: (page) => page.later,
    select: joinPages,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data ? state.data.pages.length * REFRESH_PER_PAGE_MS : false),
    retry: false,
    // The same search, made again, starts again at its first page.
    gcTime: 0,
  });
}

export type Results = ReturnType<typeof useResults>;

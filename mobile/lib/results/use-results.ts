import type { JourneyQuery } from '@perron/domain/journey-query';
import { JourneyPage } from '@perron/domain/planning';
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../api/use-api';
import { joinPages } from './journey-list';

/** A refresh plans every page again, so a longer list refreshes less often. */
const REFRESH_PER_PAGE_MS = 30_000;

export function useResults(query: JourneyQuery) {
  const api = useApi();
  const client = useQueryClient();
  const queryKey = ['results', query];
  const cursorOf = (index: number) =>
    client.getQueryData<InfiniteData<JourneyPage, string>>(queryKey)?.pageParams[index];

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.post('/v1/journeys', JourneyPage, { body: { ...query, cursor: pageParam || undefined }, signal }),
    initialPageParam: '',
    getPreviousPageParam: (page) => page.earlier,
    // An empty page has no cursors, and a refresh that starts at one must still reach the pages after it.
    getNextPageParam: (page, pages) => page.later ?? cursorOf(pages.length),
    select: joinPages,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data ? state.data.pages.length * REFRESH_PER_PAGE_MS : false),
    retry: false,
    // The same search, made again, starts again at its first page.
    gcTime: 0,
  });
}

export type Results = ReturnType<typeof useResults>;

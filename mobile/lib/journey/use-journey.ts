import type { JourneyQuery } from '@perron/domain/journey-query';
import { JourneyPage, RefreshedJourneys } from '@perron/domain/planning';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Api } from '../api/client';
import { useApi } from '../api/use-api';
import type { Params } from '../planner/query-params';
import { keptOnDevice } from '../query/kept-queries';
import { REFRESH_MS } from '../query/use-live-query';
import { journeyKey, type OpenJourney } from './open-journey';

export async function refreshed(api: Api, known: OpenJourney): Promise<OpenJourney> {
  const body = { journeys: [known.journey] };
  const { journeys, ...situation } = await api.post('/v1/journeys/refresh', RefreshedJourneys, { body });
  return { ...known, ...situation, journey: journeys[0] ?? known.journey };
}

async function find(
  api: Api,
  query: JourneyQuery,
  { id, depart, until }: Params,
): Promise<OpenJourney | null> {
  const { journeys, disruptions, live } = await api.post('/v1/journeys', JourneyPage, { body: query });
  const journey =
    journeys.find((option) => option.id === id) ??
    // A new timetable may give the same trains other ids.
    journeys.find((option) => option.plannedDeparture === depart && option.plannedArrival === until);
  return journey ? { query, journey, disruptions, live } : null;
}

/** The journey that a link names, kept up to date. Its data is null when that journey is no longer offered. */
export function useJourney(params: Params, query: JourneyQuery) {
  const api = useApi();
  return useQuery({
    queryKey: journeyKey(params),
    queryFn({ client, queryKey }) {
      const known = client.getQueryData<OpenJourney | null>(queryKey);
      return known ? refreshed(api, known) : find(api, query, params);
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data ? REFRESH_MS : false),
    ...keptOnDevice(5),
  });
}

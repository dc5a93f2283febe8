import type { Disruption } from '@perron/domain/disruption';
import type { JourneyQuery } from '@perron/domain/journey-query';
import type { LiveState } from '@perron/domain/network';
import type { PlannedJourney } from '@perron/domain/planning';
import { useQueryClient } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { queryParams, type Params } from '../planner/query-params';
import { useServices } from '../services';

export interface OpenJourney extends PlannedJourney {
  disruptions: Disruption[];
  live?: LiveState;
}

/** The search that finds this journey again. */
export const queryFinding = ({ query, journey }: PlannedJourney): JourneyQuery => ({
  ...query,
  mode: 'depart',
  dateTime: journey.plannedDeparture,
});

/** That search, and how to tell the journey from the other options. */
const journeyParams = (planned: PlannedJourney) => ({
  ...queryParams(queryFinding(planned)),
  until: planned.journey.plannedArrival,
  id: planned.journey.id,
});

export const journeyKey = (params: Params) => ['journey', params];

/** Chat apps make only web addresses tappable, so a phone's link goes through a page of the server. */
export function useJourneyLink(planned: PlannedJourney): string {
  const { url } = useServices().backend;
  const params = new URLSearchParams(journeyParams(planned));
  return Platform.OS === 'web' ? `${createURL('journey')}?${params}` : new URL(`/shared#${params}`, url).href;
}

/** Gives the function that opens Journey detail at once, with what is known already. */
export function useOpenJourney() {
  const client = useQueryClient();
  return useCallback(
    (known: OpenJourney) => {
      const params = journeyParams(known);
      client.setQueryData(journeyKey(params), known);
      router.navigate({ pathname: '/journey', params });
    },
    [client],
  );
}

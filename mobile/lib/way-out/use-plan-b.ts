import { departureMs, works } from '@perron/domain/journey-state';
import { PlanB, type PlannedJourney } from '@perron/domain/planning';
import { MINUTE_MS } from '@perron/domain/time';
import { hasArrived } from '@perron/domain/watching';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../api/use-api';
import { keptOnDevice } from '../query/kept-queries';
import { useNow } from '../use-now';
import { newRides } from './way-out-words';

const IN_TROUBLE_MS = 30_000;

/** What to do if the journey fails. The last answer stays at hand without a network, until its train has left. */
export function usePlanB({ query, journey }: PlannedJourney): PlanB | undefined {
  const api = useApi();
  const nowMs = useNow();
  const isAhead = !hasArrived(journey, nowMs);
  const trouble = [journey.legs.map((leg) => leg.cancelled), journey.changes.map(({ state }) => state)];
  const everyMs = works(journey) ? 10 * MINUTE_MS : IN_TROUBLE_MS;
  const { data } = useQuery({
    queryKey: ['plan-b', query, journey.id, journey.disruptionIds, trouble],
    queryFn: ({ signal }) => api.post('/v1/journeys/plan-b', PlanB, { body: { query, journey }, signal }),
    enabled: useIsFocused() && isAhead,
    staleTime: everyMs,
    refetchInterval: everyMs,
    ...keptOnDevice(3),
  });
  if (!isAhead || !data) return undefined;
  const [instead] = data.replacement ? newRides(journey, data.replacement) : [];
  return instead && departureMs(instead) < nowMs ? { ...data, replacement: undefined } : data;
}

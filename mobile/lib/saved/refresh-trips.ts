import { LIMITS } from '@perron/domain/limits';
import type { LiveState } from '@perron/domain/network';
import { RefreshedJourneys } from '@perron/domain/planning';
import type { Api } from '../api/client';
import { disruptionsOf } from '../journey/outlook';
import type { TripStore } from './trip-store';

/** Stores the live state of these trips, so that the last known times are there without a network. */
export async function refreshTrips(api: Api, store: TripStore, ids: string[]): Promise<LiveState> {
  const asked = ids.slice(0, LIMITS.journeysPerRefresh).flatMap((id) => store.trip(id) ?? []);
  const body = { journeys: asked.map(({ journey }) => journey) };
  const { journeys, disruptions, live } = await api.post('/v1/journeys/refresh', RefreshedJourneys, { body });

  await store.commit(
    asked.flatMap((before, index) => {
      const [trip, journey] = [store.trip(before.id), journeys[index]];
      // It may have been deleted meanwhile, or moved to another day.
      if (!journey || trip?.journey.plannedDeparture !== before.journey.plannedDeparture) return [];
      return { ...trip, journey, disruptions: disruptionsOf(journey, disruptions) };
    }),
  );
  const rest = ids.slice(LIMITS.journeysPerRefresh);
  return rest.length > 0 ? refreshTrips(api, store, rest) : live;
}

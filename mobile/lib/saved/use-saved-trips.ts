import type { Journey } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { useMemo } from 'react';
import { useAccount, useTraveller } from '../account/traveller';
import { useObserved } from '../observable';
import type { StationDirectory } from '../stations/station-directory';
import { isAnothers, isSameJourney } from './device-trip';

export const useSavedTrips = () => useObserved(useTraveller().store);

/** The journey of every saved trip; for one that repeats, on its next day. */
export function useSavedJourneys(): Journey[] {
  const { trips } = useSavedTrips();
  return useMemo(() => trips.map(({ journey }) => journey), [trips]);
}

/** A trip's days are those of the station where it starts. */
export const tripZone = (journey: Journey, { zoneOf }: StationDirectory) =>
  zoneOf(ridesOf(journey)[0]?.fromPlace.stationId);

/** The saved trip that is this journey, if there is one. */
export function useSavedAs(planned: PlannedJourney) {
  const userId = useAccount().user?.id;
  return useSavedTrips().trips.find((trip) => !isAnothers(trip, userId) && isSameJourney(trip, planned));
}

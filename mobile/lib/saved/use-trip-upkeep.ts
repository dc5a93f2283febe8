import { useEffect } from 'react';
import { useTraveller } from '../account/traveller';
import { useStations } from '../stations/use-stations';
import { movedOn } from './next-day';
import { arrangeTrips } from './trip-list';
import { tripZone, useSavedTrips } from './use-saved-trips';

/** Moves repeating trips to their next day, and clears out old trips that no server will. */
export function useTripUpkeep(nowMs: number): void {
  const { store } = useTraveller();
  const stations = useStations();
  const shown = useSavedTrips();

  useEffect(() => {
    // Not the rendered trips: an answer may have changed the store since.
    const { trips } = store.snapshot();
    const zonesAreKnown = stations.all.length > 0;
    const moved = trips.flatMap((trip) => movedOn(trip, nowMs, tripZone(trip.journey, stations)) ?? []);
    const old = arrangeTrips(trips, nowMs).surplus.filter(({ syncState }) => syncState === 'local');
    void store.commit(
      zonesAreKnown ? moved : [],
      old.map(({ id }) => id),
    );
  }, [store, shown, stations, nowMs]);
}

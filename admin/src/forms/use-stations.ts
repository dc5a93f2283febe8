import type { NamedStation } from '@perron/domain/editing';
import type { Station, StationList } from '@perron/domain/station';
import { stationSearch } from '@perron/domain/station-search';
import { MINUTE_MS } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { ask } from '../api/http';

const MOST_OFFERED = 20;

function indexed({ stations }: StationList) {
  const search = stationSearch(stations);
  const busiest = stations.toSorted((a, b) => b.dailyDepartures - a.dailyDepartures).slice(0, MOST_OFFERED);
  return {
    byId: new Map(stations.map((station) => [station.id, station])),
    offer: (typed: string) => (typed.trim() ? search(typed, { limit: MOST_OFFERED }) : busiest),
  };
}

export type StationOption = NamedStation & Partial<Station>;

/** The timetable's stations. `kept` names those of a record, which the timetable may no longer have. */
export function useStations(kept: NamedStation[] = []) {
  const { data, isPending, error } = useQuery({
    queryKey: ['timetable-stations'],
    queryFn: () => ask<StationList>('stations').then(indexed),
    staleTime: MINUTE_MS,
  });
  return {
    isPending,
    error,
    offer: (typed: string): StationOption[] => data?.offer(typed) ?? [],
    find: (id: string): StationOption | undefined => data?.byId.get(id) ?? kept.find((one) => one.id === id),
  };
}

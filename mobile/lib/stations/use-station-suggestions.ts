import type { Point } from '@perron/domain/geo';
import { useMemo } from 'react';
import { useStations } from './use-stations';

export function useBusiestStations(limit: number) {
  const { all } = useStations();
  return useMemo(
    () => [...all].sort((a, b) => b.dailyDepartures - a.dailyDepartures).slice(0, limit),
    [all, limit],
  );
}

/** The stations that match what is typed or, before the first key, the busiest. */
export function useStationSuggestions(typed: string, limit: number, near?: Point) {
  const { search } = useStations();
  const busiest = useBusiestStations(limit);
  // Searching for nothing builds the index as the sheet opens, so that the first key need not wait for it.
  const matches = useMemo(() => search(typed, { near, limit }), [search, typed, near, limit]);
  return typed.trim() === '' ? busiest : matches;
}

import type { SearchOptions } from '@perron/domain/journey-query';
import { toInstant } from '@perron/domain/time';
import { useServices } from '../services';
import { useStations } from '../stations/use-stations';
import { useStore } from '../storage/use-store';
import { openResults } from './links';
import { newestRoutes, recentSearches } from './recent-searches';
import { checkSearch, type Faults, type Search } from './search';

/** Gives the function that checks a search and, if nothing is wrong, remembers it and opens its results. */
export function usePlan() {
  const { clock } = useServices();
  const stations = useStations();
  const recents = useStore(recentSearches);

  return (search: Search, options: SearchOptions | undefined): Faults => {
    const nowMs = clock.now();
    const { query, faults } = checkSearch(search, options, stations, nowMs);
    if (query) {
      openResults(query);
      void recents.update((before) => newestRoutes([{ query, usedAt: toInstant(nowMs) }, ...before]));
    }
    return faults;
  };
}

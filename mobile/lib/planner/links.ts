import type { JourneyQuery } from '@perron/domain/journey-query';
import { router } from 'expo-router';
import { queryParams } from './query-params';

/** Unlike `push`, `navigate` opens one screen for a double tap. */
export const openResults = (query: JourneyQuery) =>
  router.navigate({ pathname: '/results', params: queryParams(query) });

/** Changes the search of the results that are open. */
export function changeResults(before: JourneyQuery, change: Partial<JourneyQuery>): void {
  const cleared = Object.keys(queryParams(before)).map((name) => [name, undefined]);
  router.setParams({ ...Object.fromEntries(cleared), ...queryParams({ ...before, ...change }) });
}

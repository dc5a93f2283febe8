import { DAY_MS } from '@perron/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { splitStorage } from './split-storage';

/** Change this when the shape of a kept answer changes. */
const SHAPES = '1';
const MAX_AGE_MS = 90 * DAY_MS;

/** The station list is large and seldom changes, so it is not written again with every board. */
const SHELVES = ['stations', 'answers'] as const;
const keyOf = (shelf: string) => `perron.cache.${shelf}`;
const shelfOf = (query: Query) => (query.queryHash === '["stations"]' ? 'stations' : 'answers');

/** Query options that keep, across restarts, the `newest` answers whose keys begin with the same word. */
export const keptOnDevice = (newest = 1) => ({ gcTime: Infinity, meta: { newest } });

function isKept(client: QueryClient, query: Query): boolean {
  const newest = query.meta?.newest;
  // Not by status: a failed refresh turns a query to `error`, while its data is still the best we have.
  if (typeof newest !== 'number' || query.state.data === undefined) return false;
  const newer = client.getQueryCache().findAll({
    queryKey: query.queryKey.slice(0, 1),
    predicate: (other) => other.state.dataUpdatedAt > query.state.dataUpdatedAt,
  });
  return newer.length < newest;
}

async function keepShelf(queryClient: QueryClient, shelf: (typeof SHELVES)[number]) {
  const persister = createAsyncStoragePersister({ storage: splitStorage, key: keyOf(shelf) });
  const options = { queryClient, persister, buster: SHAPES };
  const belongs = (query: Query) => shelfOf(query) === shelf && isKept(queryClient, query);

  await persistQueryClientRestore({
    ...options,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined); // The library has dropped the damaged copy, and the server has a good one.

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && belongs(event.query)) {
      void persistQueryClientSave({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: belongs, shouldDehydrateMutation: () => false },
      });
    }
  });
}

/** Restores the kept answers, and from then on stores each new one. */
export const keepQueries = (client: QueryClient) =>
  Promise.all(SHELVES.map((shelf) => keepShelf(client, shelf)));

/** Never rejects. */
export const dropKeptQueries = () =>
  Promise.allSettled(SHELVES.map((shelf) => splitStorage.removeItem(keyOf(shelf))));

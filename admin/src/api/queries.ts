import type { LoggedEdit } from '@perron/domain/edit-log';
import { useGetList, useGetOne, useParams, useResourceContext, type RaRecord } from 'react-admin';

const SORT_FIELDS = { stations: 'name', feedback: 'createdAt' };

/** How many records a filter finds; undefined until that is known. */
export const useCount = (resource: keyof typeof SORT_FIELDS, filter: object) =>
  useGetList(resource, {
    filter,
    pagination: { page: 1, perPage: 1 },
    sort: { field: SORT_FIELDS[resource], order: 'DESC' },
  }).total;

/** Newest first. */
export const useLatestEdits = (filter: { recordId: string } | { stationId: string }, most: number) =>
  useGetList<LoggedEdit>('changes', {
    filter,
    pagination: { page: 1, perPage: most },
    sort: { field: 'at', order: 'DESC' },
  });

/** The record that the address names. A cached copy is never given, as an edit would build on an old version. */
export function useRoutedRecord<Item extends RaRecord>() {
  const resource = useResourceContext() ?? '';
  const { id } = useParams<{ id: string }>();
  const { data, error, isFetchedAfterMount, refetch } = useGetOne<Item>(
    resource,
    // `meta` keeps it apart from the rows that a list has put in the cache.
    { id, meta: 'opened' },
    { gcTime: 0, refetchOnWindowFocus: false, refetchOnReconnect: false },
  );
  return { record: isFetchedAfterMount ? data : undefined, error, refetch };
}

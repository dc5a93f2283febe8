import type { ReactNode } from 'react';
import type { RaRecord } from 'react-admin';
import { codeOf } from '../api/http';
import { useRoutedRecord } from '../api/queries';
import { NotFound } from '../shell/DeadEnds';
import { Pending } from './Pending';

/** Draws the record that the address names, once it has loaded. */
export function Routed<Item extends RaRecord>({ children }: { children(record: Item): ReactNode }) {
  const { record, error, refetch } = useRoutedRecord<Item>();
  if (codeOf(error) === 'not_found' || codeOf(error) === 'invalid') return <NotFound />;
  return record ? children(record) : <Pending {...{ error, refetch }} />;
}

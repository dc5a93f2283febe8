import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../../lib/api/failure-text';
import { useOnline } from '../../lib/query/online';
import { BlankState } from './BlankState';
import { Announced } from './design-system/Spoken';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactNode;
  /** Says what needs a connection, when offline with no copy. */
  offlineText?: string;
  children(data: Data): ReactNode;
}

/** Draws a query's data, however old, and otherwise its offline, error or loading state. */
export function Loaded<Data>({ query, skeleton, offlineText, children }: Props<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    const text = offlineText ?? t('common.offline.needsConnection');
    return (
      <Announced text={text}>
        <BlankState icon="wifi-off" title={t('common.offline.title')} text={text} />
      </Announced>
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  const text = failureText(t, query.error);
  return (
    <Announced text={text}>
      <BlankState
        icon="cloud-alert-outline"
        title={t('common.failure.title')}
        text={text}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    </Announced>
  );
}

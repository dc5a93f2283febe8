import type { LiveState } from '@perron/domain/network';
import type { Moment } from '@perron/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { useOnline } from '../../lib/query/online';
import { Notice } from './Notice';

interface Props {
  /** When the server gave what is on screen. */
  updatedAt: Moment;
  query?: { isError: boolean; refetch(): unknown };
  live?: LiveState;
  timeZone?: string;
}

/** Says why what is on screen may be old: offline, a failed refresh or a stale feed. Otherwise nothing. */
export function FreshnessNotice({ updatedAt, query, live, timeZone }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const time = useFormat().moment(updatedAt, timeZone);
  if (!online) return <Notice announced icon="wifi-off" text={t('common.freshness.offline', { time })} />;
  if (query?.isError) {
    return (
      <Notice
        announced
        icon="cloud-alert-outline"
        text={t('common.freshness.failed', { time })}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (live?.state === 'stale')
    return <Notice icon="access-point-off" text={t('common.freshness.staleFeed')} />;
  return null;
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { useOnline } from '../../lib/query/online';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { Text } from './design-system/Text';

/** The age of a live answer. Offline or after a failure, `FreshnessNotice` gives it instead. */
export function UpdatedAt({ query, timeZone }: { query: LiveQuery; timeZone?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const old = useIsOld(query);
  if (!query.data || query.isError || !online) return null;
  const time = format.moment(query.data.updatedAt, timeZone);
  return (
    <Text variant={old ? 'smallLabel' : 'small'} color={old ? 'late' : 'muted'}>
      {t(old ? 'common.freshness.refreshing' : 'common.freshness.updated', { time })}
    </Text>
  );
}

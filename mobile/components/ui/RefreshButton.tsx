import { useTranslation } from 'react-i18next';
import { announce } from '../../lib/announce';
import { lightHaptic } from '../../lib/haptics';
import { useOnline } from '../../lib/query/online';
import { IconButton } from './design-system/Button';

/** Pull to refresh, without the gesture. */
export function RefreshButton({ query }: { query: { refetch(): Promise<{ isSuccess: boolean }> } }) {
  const { t } = useTranslation();
  const online = useOnline();

  async function refresh() {
    lightHaptic();
    if ((await query.refetch()).isSuccess) announce(t('common.freshness.refreshed'));
  }

  return (
    <IconButton
      icon="refresh"
      color="muted"
      label={t('common.refresh')}
      disabled={!online}
      onPress={refresh}
    />
  );
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../lib/announce';
import { lightHaptic } from '../../lib/haptics';
import { useOnline } from '../../lib/query/online';
import { IconButton } from './design-system/Button';

const TICK_MS = 1500;
const ICONS = { idle: 'refresh', asking: 'dots-horizontal', done: 'check' } as const;

/** Pull to refresh, without the gesture. It shows a tick, because most refreshes change nothing. */
export function RefreshButton({ query }: { query: { refetch(): Promise<{ isSuccess: boolean }> } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [state, setState] = useState<keyof typeof ICONS>('idle');

  useEffect(() => {
    if (state !== 'done') return;
    announce(t('common.freshness.refreshed'));
    const timer = setTimeout(() => setState('idle'), TICK_MS);
    return () => clearTimeout(timer);
  }, [state, t]);

  async function refresh() {
    lightHaptic();
    setState('asking');
    setState((await query.refetch()).isSuccess ? 'done' : 'idle');
  }

  return (
    <IconButton
      icon={ICONS[state]}
      color="muted"
      label={t('common.refresh')}
      aria-busy={state === 'asking'}
      disabled={!online}
      onPress={refresh}
    />
  );
}

import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { lightHaptic } from '../../lib/haptics';
import { useOnline } from '../../lib/query/online';
import { useColors } from '../../lib/theme';

/** A list's `refreshControl`. It spins only for a pull, so that timed refreshes stay silent. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      // Offline, a query waits for the connection.
      refreshing={pulled && online}
      onRefresh={() => {
        lightHaptic();
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
      tintColor={colors.accentInk}
      colors={[colors.accentInk]}
      progressBackgroundColor={colors.card}
    />
  );
}

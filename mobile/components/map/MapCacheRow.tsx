import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TILE_LIMIT_MB } from '../../lib/map/tile-store';
import { tileStore } from '../../lib/map/use-tiles';
import { useSnackbar } from '../../lib/snackbar';
import { ListRow } from '../ui';

export function MapCacheRow() {
  const { t, i18n } = useTranslation();
  const snackbar = useSnackbar();
  const size = useQuery({
    queryKey: ['map-cache-size'],
    queryFn: () => tileStore().sizeBytes(),
    networkMode: 'always',
    subscribed: useIsFocused(),
  });
  const clear = useMutation({
    mutationFn: () => tileStore().clear(),
    onSettled: (_cleared, error) => {
      snackbar({ text: t(error ? 'map.cache.notCleared' : 'map.cache.cleared') });
      return size.refetch();
    },
  });
  // Rounded up, so that only an empty cache reads as 0.
  const used = (Math.ceil((size.data ?? 0) / 1e5) / 10).toLocaleString(i18n.language);

  return (
    <ListRow
      icon="map-outline"
      title={t('map.cache.clear')}
      detail={t('map.cache.used', { used, limit: TILE_LIMIT_MB })}
      onPress={() => clear.mutate()}
    />
  );
}

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Viewport } from '../../lib/map/bounds';
import type { Tiles } from '../../lib/map/use-tiles';
import { radius, space, themedStyles } from '../../lib/theme';
import { Text } from '../ui';

/** The line in a map's corner: whose tiles these are or, without any, that the map is missing. */
export function MapCredit({ tiles, viewport }: { tiles?: Tiles; viewport?: Viewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyright = useQuery({
    queryKey: ['map-copyright', viewport],
    queryFn: tiles && viewport ? () => tiles.copyright(viewport).catch(() => '') : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return (
    <View style={styles.corner}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {tiles ? [tiles.provider, copyright.data].filter(Boolean).join(' · ') : t('map.unavailable')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    // Google's own logo stands in the other corner.
    maxWidth: '78%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.tag,
    backgroundColor: colors.card,
  },
}));

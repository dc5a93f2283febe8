import { View } from 'react-native';
import type { Pin } from '../../lib/map/pin';
import { radius, size, space, themedStyles } from '../../lib/theme';
import { Icon, Text } from '../ui';

export function MapPin({ pin: { kind, count } }: { pin: Pin }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles[kind]]}>
        {kind === 'station' && <Icon name="train" size="medium" color="accent" />}
        {kind === 'door' && <Icon name="map-marker" size="small" color="card" />}
        {kind === 'cluster' && (
          <Text variant="smallLabel" figures allowFontScaling={false}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const across = (points: number) => ({ width: points, height: points });

const useStyles = themedStyles((colors) => ({
  target: { ...centred, ...across(size.touch) },
  disc: { ...centred, borderRadius: radius.round, borderWidth: 2, borderColor: colors.card },
  station: { ...across(space.xl), backgroundColor: colors.accent.fill },
  cluster: { ...across(size.touch - space.xs), backgroundColor: colors.card, borderColor: colors.accentInk },
  door: { ...across(space.lg + space.xs), backgroundColor: colors.ink },
  you: { ...across(space.md + space.xs), backgroundColor: colors.link, borderWidth: 3 },
}));

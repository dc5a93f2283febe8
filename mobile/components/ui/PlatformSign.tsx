import { isPlatformChanged, type Platforms } from '@perron/domain/trip';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../lib/theme';
import { Text } from './design-system/Text';

interface Props {
  /** A call, a ride or a board's row. */
  platforms: Platforms;
  small?: boolean;
  /** The word "Platform", where no column makes that plain. */
  caption?: string;
}

/** Draws nothing where the feed names no platform. */
export function PlatformSign({ platforms, small, caption }: Props) {
  const styles = useStyles();
  const platform = platforms.platformActual ?? platforms.platformPlanned;
  if (!platform) return null;
  const changed = isPlatformChanged(platforms);
  return (
    <View style={styles.row}>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
      {changed && (
        <Text variant="small" color="muted" struck figures>
          {platforms.platformPlanned}
        </Text>
      )}
      <View style={[styles.sign, small && styles.small, changed && styles.changed]}>
        <Text variant={small ? 'caption' : 'label'} color={changed ? 'changed' : 'ink'} figures>
          {platform}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: space.xl,
    minHeight: space.xl,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  small: { minWidth: space.lg, minHeight: space.lg, borderWidth: 1 },
  changed: { borderColor: colors.changed.ink, backgroundColor: colors.changed.fill },
}));

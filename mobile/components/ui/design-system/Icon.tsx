import { memo } from 'react';
import { View } from 'react-native';
import { IconFont } from '../../../lib/fonts';
import { radius, themedStyles, useInk, type Ink } from '../../../lib/theme';

export type IconName = keyof typeof IconFont.glyphMap;

const SIZES = { small: 16, medium: 20, regular: 24, large: 36 };

interface Props {
  name: IconName;
  color?: Ink;
  size?: keyof typeof SIZES;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, color = 'accentInk', size = 'regular' }: Props) {
  return <IconFont name={name} size={SIZES[size]} color={useInk(color)} aria-hidden />;
});

export function RingedIcon({ name, color = 'accentInk', size = 'medium' }: Props) {
  const styles = useStyles();
  const across = 2 * SIZES[size];
  return (
    <View style={[styles.ring, { width: across, height: across, borderColor: useInk(color) }]}>
      <Icon name={name} color={color} size={size} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    backgroundColor: colors.card,
  },
}));

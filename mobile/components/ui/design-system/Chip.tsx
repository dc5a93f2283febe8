import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  /** Quieter words after the label, such as a distance. */
  detail?: string;
  icon?: IconName;
  /** With the role `radio` or `checkbox`, screen readers hear it too. */
  selected?: boolean;
}

export function Chip({ label, detail, icon, selected, role = 'button', ...rest }: Props) {
  const styles = useStyles();
  const checked = role === 'radio' || role === 'checkbox' ? Boolean(selected) : undefined;
  return (
    <Tappable role={role} aria-checked={checked} {...rest} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size="medium" color={selected ? 'card' : 'accentInk'} />}
        <Text variant="smallLabel" color={selected ? 'card' : 'ink'} style={styles.label}>
          {label}
          {detail ? <Text variant="small" color={selected ? 'card' : 'muted'}>{` ${detail}`}</Text> : null}
        </Text>
      </View>
    </Tappable>
  );
}

/** Chips that wrap or, with `scroll`, stay on one line that runs to the screen's edges. */
export function ChipRow({ scroll, children }: PropsWithChildren<{ scroll?: boolean }>) {
  const styles = useStyles();
  if (!scroll) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.sheet },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  line: { gap: space.sm, paddingHorizontal: space.md },
}));

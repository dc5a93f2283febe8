import { View } from 'react-native';
import { radius, space, themedStyles } from '../../../lib/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Set when it switches between views, rather than sets a value in a form. */
  tabs?: boolean;
}

export function SegmentedControl<Value>({ label, options, value, onChange, tabs }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="smallLabel" color={chosen ? 'card' : 'muted'} centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, padding: space.xs, borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.field - space.xs,
  },
  chosen: { backgroundColor: colors.ink },
}));

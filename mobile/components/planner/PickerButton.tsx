import { radius, space, themedStyles } from '../../lib/theme';
import { Icon, Tappable, Text, type IconName } from '../ui';

interface Props {
  /** For screen readers. */
  label: string;
  value: string;
  icon: IconName;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a dialog. */
export function PickerButton({ label, value, icon, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.field}>
      <Icon name={icon} size="medium" />
      <Text variant="smallLabel" style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-down" color="muted" size="medium" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));

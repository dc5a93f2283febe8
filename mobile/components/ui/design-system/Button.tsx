import { ActivityIndicator } from 'react-native';
import { radius, size, space, themedStyles, useInk, type Ink } from '../../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const INKS = { primary: 'accent', secondary: 'ink', text: 'link', danger: 'critical' } as const;

/** Something the traveller can do next, as notices, blank states and snackbars offer it. */
export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends TappableProps {
  label: string;
  /** A screen has one `primary`. */
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Spins in place and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const ink = disabled ? 'neutral' : INKS[variant];
  const spinnerColor = useInk(ink);
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], disabled && variant !== 'text' && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} color={ink} size="medium" />
      )}
      <Text variant="label" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  color?: Ink;
}

export function IconButton({ icon, label, color = 'ink', style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.iconButton, style]}>
      <Icon name={icon} color={rest.disabled ? 'muted' : color} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  primary: { minHeight: size.control, paddingHorizontal: space.lg, backgroundColor: colors.accent.fill },
  secondary: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  text: { paddingHorizontal: space.sm },
  danger: { minHeight: size.control, backgroundColor: colors.critical.fill },
  disabled: { backgroundColor: colors.neutral.fill, borderColor: colors.neutral.fill },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));

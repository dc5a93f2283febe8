import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, typography, useColors } from '../../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Announced } from './Spoken';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** For a field that the title above it names already. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, labelHidden, hint, error, icon, trailing, style, ...input }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && <Text variant="smallLabel">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accentInk}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Announced text={text} style={styles.error}>
      <Icon name="alert-circle-outline" color="critical" size="medium" />
      <Text variant="small" color="critical" style={styles.errorText}>
        {text}
      </Text>
    </Announced>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accentInk,
    outlineColor: colors.accentInk,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.critical.ink, outlineColor: colors.critical.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingRight: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 3 * size.control,
    paddingVertical: space.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  error: { flexDirection: 'row', gap: space.sm },
  errorText: { flex: 1 },
}));

import { Platform, StyleSheet, Switch } from 'react-native';
import { palettes, space, useColors } from '../../../lib/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB = palettes.light.card;

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, icon, value, onChange, disabled }: Props) {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      detail={detail}
      icon={icon}
      // A thumb may tap the words too, while keyboards and screen readers meet only the switch.
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={disabled ? undefined : () => onChange(!value)}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.accent.fill }}
          thumbColor={THUMB}
          {...Platform.select({ web: { activeThumbColor: THUMB } })}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { marginRight: space.sm, ...Platform.select({ web: { height: space.lg } }) },
});

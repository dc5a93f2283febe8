import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props) {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[tone].fill }]}>
      {icon && <Icon name={icon} color={tone} size="small" />}
      <Text variant={tone === 'neutral' ? 'small' : 'smallLabel'} color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});

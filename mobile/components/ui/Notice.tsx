import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../../lib/theme';
import type { Action } from './design-system/Button';
import { Icon, type IconName } from './design-system/Icon';
import { Announced } from './design-system/Spoken';
import { Tappable } from './design-system/Tappable';
import { Text } from './design-system/Text';

const ICONS = {
  neutral: 'information-outline',
  onTime: 'check-circle-outline',
  late: 'alert-outline',
  critical: 'alert-circle-outline',
} satisfies Partial<Record<Tone, IconName>>;

interface Props {
  text: string;
  /** A few bold words above the sentence. */
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Action;
  /** Has screen readers say it when it appears. */
  announced?: boolean;
}

export function Notice({ text, title, tone = 'neutral', icon = ICONS[tone], action, announced }: Props) {
  const strip = (
    <View style={[styles.strip, { backgroundColor: useColors()[tone].fill }]}>
      <View style={styles.message}>
        <Icon name={icon} color={tone} size="medium" />
        <View style={styles.words}>
          {title ? (
            <Text variant="smallLabel" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={tone}>
            {text}
          </Text>
        </View>
      </View>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="smallLabel" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
  return announced ? <Announced text={title ? `${title}. ${text}` : text}>{strip}</Announced> : strip;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  message: { flexDirection: 'row', flexGrow: 1, flexBasis: '65%', gap: space.sm, paddingVertical: space.xs },
  words: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '100%', marginVertical: -space.sm },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Ink } from '../../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** For the title and the icon. */
  color?: Ink;
  /** Shows that the row opens something. */
  chevron?: boolean;
  /** Stands beside the tapped part, so it may be a control of its own. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, color, chevron, trailing, ...tap }: Props) {
  const ink = tap.disabled ? 'muted' : color;
  const content = (
    <>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <Text color={ink}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {tap.onPress ? (
        <Tappable {...tap} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});

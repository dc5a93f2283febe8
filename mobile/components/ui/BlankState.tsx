import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Button, type Action } from './design-system/Button';
import { RingedIcon, type IconName } from './design-system/Icon';
import { Text } from './design-system/Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
}

export function BlankState({ icon, title, text, action, children }: Props) {
  return (
    <View style={styles.blank}>
      <RingedIcon name={icon} size="large" />
      <View style={styles.words}>
        <Text variant="title" level={2} centered>
          {title}
        </Text>
        {text ? (
          <Text color="muted" centered>
            {text}
          </Text>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xxl },
  words: { alignSelf: 'stretch', gap: space.sm },
  action: { minWidth: '50%', maxWidth: '100%', marginTop: space.sm },
});

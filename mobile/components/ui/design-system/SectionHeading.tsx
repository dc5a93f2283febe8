import { StyleSheet, View } from 'react-native';
import { space } from '../../../lib/theme';
import { Button, type Action } from './Button';
import { Text } from './Text';

export function SectionHeading({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={styles.row}>
      <Text variant="label" level={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Closer to what it heads than to what came before.
  row: { flexDirection: 'row', alignItems: 'center', minHeight: space.xl, marginBottom: -space.sm },
  title: { flex: 1 },
  action: { margin: -space.sm },
});

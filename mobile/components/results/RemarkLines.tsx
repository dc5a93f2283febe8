import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Icon, Text } from '../ui';
import type { Remark } from './remarks';

export function RemarkLines({ remarks }: { remarks: Remark[] }) {
  return remarks.map(({ text, icon, tone }, position) => (
    <View key={position} style={styles.line}>
      <Icon name={icon} color={tone} size="medium" />
      <Text variant="small" color={tone} style={styles.words}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});

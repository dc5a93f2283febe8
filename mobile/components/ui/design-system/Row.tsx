import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../lib/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Things side by side, which wrap as the text grows. */
export function Row({ gap = 'sm', spread, style, ...rest }: Props) {
  return <View {...rest} style={[styles.row, { columnGap: space[gap] }, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.xs, maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});

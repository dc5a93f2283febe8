import { StyleSheet } from 'react-native';
import { space } from '../../../lib/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  unfolded: boolean;
  onChange(unfolded: boolean): void;
}

export function FoldButton({ label, unfolded, onChange }: Props) {
  return (
    <Tappable aria-expanded={unfolded} onPress={() => onChange(!unfolded)} style={styles.fold}>
      <Text variant="smallLabel" color="link">
        {label}
      </Text>
      <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="link" size="medium" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fold: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
    maxWidth: '100%',
  },
});

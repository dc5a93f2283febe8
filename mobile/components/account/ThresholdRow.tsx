import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { ListRow, SegmentedControl } from '../ui';

const CHOICES_MIN = [3, 5, 10, 15, 30];

interface Props {
  thresholdMin: number;
  /** Without it, the row only shows the threshold. */
  onChange?(thresholdMin: number): void;
}

export function ThresholdRow({ thresholdMin, onChange }: Props) {
  const { t } = useTranslation();
  const choices = [...new Set([...CHOICES_MIN, thresholdMin])].sort((a, b) => a - b);
  return (
    <View>
      <ListRow
        icon="timer-outline"
        title={t('account.alerts.threshold')}
        detail={t('account.alerts.thresholdDetail', { minutes: thresholdMin })}
      />
      {onChange && (
        <View style={styles.choices}>
          <SegmentedControl
            label={t('account.alerts.thresholdChoice')}
            options={choices.map((minutes) => ({ value: minutes, label: String(minutes) }))}
            value={thresholdMin}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { paddingHorizontal: space.md, paddingBottom: space.md } });

import { localMoment } from '@perron/domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { wallTime } from '../../lib/planner/search';
import { Row } from '../ui';
import { PickerButton } from './PickerButton';
import type { WallTimePickerProps } from './wall-time-picker-props';

export function WallTimePicker({ value, zone, firstDay, lastDay, dateOnly, onChange }: WallTimePickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dateAt = (day: string, time: string) => new Date(localMoment(day, time, zone));
  const picker = {
    value: dateAt(value.day, value.time),
    minimumDate: dateAt(firstDay, '00:00'),
    maximumDate: dateAt(lastDay, '23:59'),
    timeZoneName: zone,
    onValueChange: (_event: unknown, date: Date) => onChange(wallTime(date.getTime(), zone)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        mode={dateOnly ? 'date' : 'datetime'}
        display="spinner"
        locale={t('planner.when.localeWith24Hours')}
        style={styles.wheels}
      />
    );
  }

  const open = (mode: 'date' | 'time') => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <Row>
      <PickerButton
        icon="calendar-outline"
        label={t('planner.when.date')}
        value={format.date(value.day)}
        onPress={() => open('date')}
      />
      {!dateOnly && (
        <PickerButton
          icon="clock-outline"
          label={t('planner.when.time')}
          value={value.time}
          onPress={() => open('time')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

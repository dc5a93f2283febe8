import { shiftDay } from '@perron/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { space } from '../../lib/theme';
import { WallTimePicker } from '../planner/WallTimePicker';
import { SwitchRow } from '../ui';

const USUAL_DAYS = 7;
const LONGEST_DAYS = 180;

interface Props {
  until: string | undefined;
  today: string;
  zone: string;
  onChange(until: string | undefined): void;
}

export function PauseRow({ until = '', today, zone, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const paused = until >= today;
  return (
    <View>
      <SwitchRow
        icon="pause-circle-outline"
        label={t('saved.repeat.pause')}
        detail={paused ? t('saved.repeat.pausedUntil', { date: format.date(until) }) : undefined}
        value={paused}
        onChange={(on) => onChange(on ? shiftDay(today, USUAL_DAYS) : undefined)}
      />
      {paused && (
        <View style={styles.picker}>
          <WallTimePicker
            dateOnly
            value={{ day: until, time: '12:00' }}
            zone={zone}
            firstDay={today}
            lastDay={shiftDay(today, LONGEST_DAYS)}
            onChange={({ day }) => onChange(day)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.md, paddingBottom: space.md },
});

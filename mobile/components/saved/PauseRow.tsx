import { shiftDay } from '@perron/domain/time';
import { Day } from '@perron/domain/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { space } from '../../lib/theme';
import { WallTimePicker } from '../planner/WallTimePicker';
import { FieldError, SwitchRow } from '../ui';

const USUAL_DAYS = 7;
const LONGEST_DAYS = 365;

interface Props {
  until: string | undefined;
  today: string;
  zone: string;
  onChange(until: string | undefined): void;
}

export function PauseRow({ until = '', today, zone, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  // A browser's date field can hold half a date.
  const [unusable, setUnusable] = useState<string>();
  const [paused, lastDay] = [until >= today, shiftDay(today, LONGEST_DAYS)];

  function choose(day: string | undefined) {
    const usable = day === undefined || (Day.safeParse(day).success && day >= today && day <= lastDay);
    setUnusable(usable ? undefined : day);
    if (usable) onChange(day);
  }

  return (
    <View>
      <SwitchRow
        icon="pause-circle-outline"
        label={t('saved.repeat.pause')}
        detail={paused ? t('saved.repeat.pausedUntil', { date: format.date(until) }) : undefined}
        value={paused}
        onChange={(on) => choose(on ? shiftDay(today, USUAL_DAYS) : undefined)}
      />
      {paused && (
        <View style={styles.picker}>
          <WallTimePicker
            dateOnly
            value={{ day: unusable ?? until, time: '12:00' }}
            zone={zone}
            firstDay={today}
            lastDay={lastDay}
            onChange={({ day }) => choose(day)}
          />
          {unusable !== undefined && <FieldError text={t('saved.repeat.pauseRange')} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});

import { dayOfJourney } from '@perron/domain/moved-journey';
import { isRepeating, type Repetition } from '@perron/domain/repeats';
import { localDay, weekdayOf } from '@perron/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { comingDays } from '../../lib/saved/next-day';
import { WORKING_DAYS } from '../../lib/saved/trip-words';
import { tripZone } from '../../lib/saved/use-saved-trips';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { Chip, ChipRow, ListRow, RowsCard, SwitchRow } from '../ui';
import { PauseRow } from './PauseRow';
import { WeekdayPicker } from './WeekdayPicker';

const SKIPPABLE_DAYS = 10;
const ONCE = { repeatDays: [], skipDates: [], pausedUntil: undefined };

const toggled = <Item,>(items: Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item].sort();

interface Props {
  trip: DeviceTrip;
  nowMs: number;
  onChange(repetition: Repetition): void;
}

export function RepeatSettings({ trip, nowMs, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = tripZone(trip.journey, useStations());
  const { repeatDays = [], skipDates = [], pausedUntil } = trip;
  const [today, repeats] = [localDay(nowMs, zone), isRepeating(trip)];
  const weekday = weekdayOf(dayOfJourney(trip.journey, zone));
  const usualDays = WORKING_DAYS.includes(weekday) ? WORKING_DAYS : [weekday];

  return (
    <RowsCard>
      <View>
        <SwitchRow
          icon="repeat"
          label={t('saved.repeat.label')}
          detail={
            repeats
              ? t('saved.repeat.next', { when: format.dayAndTime(trip.journey.plannedDeparture, zone) })
              : t('saved.repeat.hint')
          }
          value={repeats}
          onChange={(on) => onChange(on ? { repeatDays: usualDays } : ONCE)}
        />
        {repeats && (
          <View style={styles.control}>
            <WeekdayPicker
              chosen={repeatDays}
              onToggle={(day) => onChange({ repeatDays: toggled(repeatDays, day) })}
            />
          </View>
        )}
      </View>
      {repeats && (
        <View>
          <ListRow icon="calendar-remove-outline" title={t('saved.repeat.skip')} />
          <View style={styles.control}>
            <ChipRow scroll>
              {comingDays(trip, today, zone, SKIPPABLE_DAYS).map((day) => (
                <Chip
                  key={day}
                  role="checkbox"
                  aria-label={t('saved.repeat.skipDay', { day: format.day(day, zone) })}
                  label={format.day(day, zone)}
                  icon={skipDates.includes(day) ? 'cancel' : undefined}
                  selected={skipDates.includes(day)}
                  onPress={() => onChange({ skipDates: toggled(skipDates, day) })}
                />
              ))}
            </ChipRow>
          </View>
        </View>
      )}
      {repeats && (
        <PauseRow
          until={pausedUntil}
          today={today}
          zone={zone}
          onChange={(until) => onChange({ pausedUntil: until })}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: space.md, paddingBottom: space.sm } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { zoneOfSearch, type Faults, type Search, type When } from '../../lib/planner/search';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import { FieldError } from '../ui';
import { ModeControl } from './ModeControl';
import { PickerButton } from './PickerButton';
import { WhenSheet } from './WhenSheet';

interface Props {
  search: Search;
  fault: Faults['when'];
  onChange(when: When): void;
}

export function WhenField({ search, fault, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfSearch(search, useStations());
  const [open, setOpen] = useState(false);
  const { mode, at } = search;
  // Overnight, "Tomorrow" has to become "Today".
  useNow();

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <View style={styles.mode}>
          <ModeControl value={mode} onChange={(next) => onChange({ mode: next, at })} />
        </View>
        <PickerButton
          icon="clock-outline"
          label={t('planner.when.title')}
          value={at ? `${format.day(at.day, zone)} ${at.time}` : t('planner.when.now')}
          onPress={() => setOpen(true)}
        />
      </View>
      {fault && <FieldError text={t(`planner.faults.${fault}`)} />}
      {open && <WhenSheet search={search} onConfirm={onChange} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  mode: { flexGrow: 1, maxWidth: '100%' },
});

import { isPlannable } from '@perron/domain/journey-query';
import { LIMITS } from '@perron/domain/limits';
import { shiftDay } from '@perron/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { instantOf, wallTime, zoneOfSearch, type Search, type When } from '../../lib/planner/search';
import { useStations } from '../../lib/stations/use-stations';
import { useNow } from '../../lib/use-now';
import { Button, Chip, ChipRow, FieldError, Sheet, ZoneNotice } from '../ui';
import { ModeControl } from './ModeControl';
import { WallTimePicker } from './WallTimePicker';

interface Props {
  title?: string;
  confirmLabel?: string;
  search: Search;
  onConfirm(when: When): void;
  onClose(): void;
}

export function WhenSheet({ title, confirmLabel, search, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [mode, setMode] = useState(search.mode);
  const [at, setAt] = useState(search.at);
  const zone = zoneOfSearch({ ...search, mode }, useStations());
  const now = wallTime(nowMs, zone);
  const shown = at ?? now;
  const valid = isPlannable(instantOf(at, zone, nowMs), nowMs);

  function confirm() {
    onClose();
    onConfirm({ mode, at });
  }

  const dayChip = (word: 'today' | 'tomorrow', day: string) => (
    <Chip label={t(`common.${word}`)} selected={at?.day === day} onPress={() => setAt({ ...shown, day })} />
  );

  return (
    <Sheet
      title={title ?? t('planner.when.title')}
      onClose={onClose}
      footer={<Button label={confirmLabel ?? t('common.done')} disabled={!valid} onPress={confirm} />}
    >
      <ModeControl value={mode} onChange={setMode} />
      <ChipRow>
        <Chip label={t('planner.when.now')} selected={!at} onPress={() => setAt(undefined)} />
        {dayChip('today', now.day)}
        {dayChip('tomorrow', shiftDay(now.day, 1))}
      </ChipRow>
      <WallTimePicker
        value={shown}
        zone={zone}
        firstDay={shiftDay(now.day, -LIMITS.planDaysBack)}
        lastDay={shiftDay(now.day, LIMITS.planDaysAhead)}
        onChange={setAt}
      />
      {!valid && <FieldError text={t('planner.faults.date_out_of_range')} />}
      <ZoneNotice zones={[zone]} at={nowMs} />
    </Sheet>
  );
}

import type { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasOptions } from '../../lib/planner/search-options';
import { useStations } from '../../lib/stations/use-stations';
import { NEED_ICONS } from '../journey/AccessTag';
import {
  Button,
  IconButton,
  ListRow,
  RowsCard,
  SectionHeading,
  SegmentedControl,
  Sheet,
  StationSearchSheet,
  SwitchRow,
} from '../ui';

const TRANSFER_MINUTES = [5, 10, 15, 20];
const WALK_KMH = { slow: 3, normal: undefined, fast: 6 };

interface Props {
  options: SearchOptions;
  /** Called once, as the sheet closes. */
  onChange(options: SearchOptions): void;
  onClose(): void;
}

export function OptionsSheet({ options, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useStations();
  const [draft, setDraft] = useState(options);
  const [choosingVia, setChoosingVia] = useState(false);
  const set = (change: SearchOptions) => setDraft({ ...draft, ...change });

  function finish() {
    onClose();
    if (draft !== options) onChange(draft);
  }

  const choice = (
    name: 'maxTransfers' | 'minTransferMin' | 'walkSpeed',
    values: { value: number | undefined; label: string }[],
  ) => (
    <>
      <SectionHeading title={t(`planner.options.${name}`)} />
      <SegmentedControl
        label={t(`planner.options.${name}`)}
        options={values}
        value={draft[name]}
        onChange={(value) => set({ [name]: value })}
      />
    </>
  );

  return (
    <Sheet
      title={t('planner.options.title')}
      onClose={finish}
      action={
        hasOptions(draft) && (
          <Button variant="text" label={t('planner.options.reset')} onPress={() => setDraft({})} />
        )
      }
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <RowsCard>
        <ListRow
          icon="map-marker-plus-outline"
          title={
            draft.via
              ? t('planner.options.viaStation', { name: nameOf(draft.via, draft.via) })
              : t('planner.options.via')
          }
          chevron={!draft.via}
          onPress={() => setChoosingVia(true)}
          trailing={
            draft.via && (
              <IconButton
                icon="close"
                color="muted"
                label={t('planner.options.removeVia')}
                onPress={() => set({ via: undefined })}
              />
            )
          }
        />
        {(['stepFree', 'bike'] as const).map((need) => (
          <SwitchRow
            key={need}
            icon={NEED_ICONS[need]}
            label={t(`planner.options.${need}`)}
            detail={t(`planner.options.${need}Detail`, { minutes: DEFAULTS.stepFreeTransferMin })}
            value={draft[need] ?? false}
            onChange={(on) => set({ [need]: on || undefined })}
          />
        ))}
      </RowsCard>
      {choice('maxTransfers', [
        { value: undefined, label: t('planner.options.any') },
        ...[2, 1, 0].map((count) => ({ value: count, label: t('planner.options.atMost', { count }) })),
      ])}
      {choice('minTransferMin', [
        { value: undefined, label: t('planner.options.normal') },
        ...TRANSFER_MINUTES.map((value) => ({ value, label: String(value) })),
      ])}
      {choice(
        'walkSpeed',
        (['slow', 'normal', 'fast'] as const).map((pace) => ({
          value: WALK_KMH[pace],
          label: t(`planner.options.${pace}`),
        })),
      )}
      {choosingVia && (
        <StationSearchSheet
          title={t('planner.options.via')}
          onPick={({ id }) => set({ via: id })}
          onClose={() => setChoosingVia(false)}
        />
      )}
    </Sheet>
  );
}

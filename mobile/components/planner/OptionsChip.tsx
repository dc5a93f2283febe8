import type { SearchOptions } from '@perron/domain/journey-query';
import { useTranslation } from 'react-i18next';
import { optionLabels } from '../../lib/planner/search-options';
import { useStations } from '../../lib/stations/use-stations';
import { Chip } from '../ui';

export function OptionsChip({ options, onPress }: { options: SearchOptions; onPress(): void }) {
  const { t } = useTranslation();
  const chosen = optionLabels(t, options, useStations());
  const name = t('planner.options.short');
  if (chosen.length === 0) return <Chip icon="tune-variant" label={name} onPress={onPress} />;
  return (
    <Chip
      selected
      icon="tune-variant"
      label={chosen.join(' · ')}
      aria-label={`${name}: ${chosen.join(', ')}`}
      onPress={onPress}
    />
  );
}

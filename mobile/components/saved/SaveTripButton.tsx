import type { Disruption } from '@perron/domain/disruption';
import { isBroken } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { useTranslation } from 'react-i18next';
import { openSaved } from '../../lib/saved/links';
import { useSavedAs } from '../../lib/saved/use-saved-trips';
import { useTripActions } from '../../lib/saved/use-trip-actions';
import { Button } from '../ui';

export function SaveTripButton({
  query,
  journey,
  disruptions,
}: PlannedJourney & { disruptions: Disruption[] }) {
  const { t } = useTranslation();
  const { save } = useTripActions();
  if (useSavedAs({ query, journey })) {
    return <Button variant="secondary" icon="bookmark-check" label={t('saved.show')} onPress={openSaved} />;
  }
  return (
    <Button
      // The way out is then the thing to save.
      variant={isBroken(journey) ? 'secondary' : 'primary'}
      icon="bookmark-outline"
      label={t('saved.save')}
      onPress={() => save({ query, journey }, disruptions)}
    />
  );
}

import { ridesOf } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { useTranslation } from 'react-i18next';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { detourQuery } from '../../lib/journey/onward-searches';
import { openResults } from '../../lib/planner/links';
import { useServices } from '../../lib/services';
import { Notice } from '../ui';

export function CancellationNotice(planned: PlannedJourney) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const words = useJourneyWords();
  const rides = ridesOf(planned.journey);
  const firstCancelled = rides.findIndex(({ cancelled }) => cancelled);
  if (firstCancelled < 0) return null;

  const reasons = rides
    .filter(({ cancelled }) => cancelled)
    .map((ride) =>
      t(ride.timetableChange?.kind === 'gone' ? 'journey.rideGone' : 'journey.rideCancelled', {
        service: words.service(ride),
      }),
    );
  return (
    <Notice
      tone="critical"
      text={`${reasons.join('. ')}.`}
      action={{
        label: t('journey.findAnother'),
        onPress: () => openResults(detourQuery(planned, firstCancelled, clock.now())),
      }}
    />
  );
}

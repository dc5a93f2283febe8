import type { PlannedJourney } from '@perron/domain/planning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calendarFile } from '../../lib/journey/calendar-file';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { returnQuery } from '../../lib/journey/onward-searches';
import { useJourneyLink } from '../../lib/journey/open-journey';
import { searchOf, type Search } from '../../lib/planner/search';
import { usePlan } from '../../lib/planner/use-plan';
import { useOnline } from '../../lib/query/online';
import { useServices } from '../../lib/services';
import { shareFile } from '../../lib/share/share';
import { useSnackbar } from '../../lib/snackbar';
import { useStations } from '../../lib/stations/use-stations';
import { WhenSheet } from '../planner/WhenSheet';
import { ListRow, RowsCard } from '../ui';

export function MoreActions(planned: PlannedJourney) {
  const { t } = useTranslation();
  const { clock, crashes } = useServices();
  const link = useJourneyLink(planned);
  const words = useJourneyWords();
  const stations = useStations();
  const online = useOnline();
  const plan = usePlan();
  const showSnack = useSnackbar();
  const [wayBack, setWayBack] = useState<Search>();

  const addToCalendar = () =>
    shareFile(calendarFile(planned.journey, link, words)).catch((error: unknown) => {
      crashes.record(error);
      showSnack({ text: t('journey.calendarFailed') });
    });

  return (
    <>
      <RowsCard>
        <ListRow
          icon="arrow-u-left-top"
          title={t('journey.planReturn')}
          detail={online ? undefined : t('planner.offline')}
          disabled={!online}
          onPress={() => setWayBack(searchOf(returnQuery(planned, clock.now()), stations))}
        />
        <ListRow icon="calendar-plus" title={t('journey.addToCalendar')} onPress={addToCalendar} />
      </RowsCard>
      {wayBack && (
        <WhenSheet
          title={t('journey.planReturn')}
          confirmLabel={t('planner.plan')}
          search={wayBack}
          onConfirm={(when) => plan({ ...wayBack, ...when }, planned.query.options)}
          onClose={() => setWayBack(undefined)}
        />
      )}
    </>
  );
}

import type { JourneyQuery } from '@perron/domain/journey-query';
import { toInstant, toMs } from '@perron/domain/time';
import { useTranslation } from 'react-i18next';
import { failureCode } from '../../lib/api/api-error';
import { useJourney } from '../../lib/journey/use-journey';
import { openResults } from '../../lib/planner/links';
import type { Params } from '../../lib/planner/query-params';
import { useRouteTitle } from '../../lib/planner/use-route-title';
import { useServices } from '../../lib/services';
import { SaveTripButton } from '../saved/SaveTripButton';
import { BlankState, FreshnessNotice, Loaded, RefreshButton, Screen } from '../ui';
import { WayOut } from '../way-out/WayOut';
import { JourneyScreen } from './JourneyScreen';
import { JourneySkeleton } from './JourneySkeleton';

export function LinkedJourney({ query, params }: { query: JourneyQuery; params: Params }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const heading = useRouteTitle(query);
  const linked = useJourney(params, query);

  if (linked.data) {
    const { live, ...open } = linked.data;
    return (
      <JourneyScreen
        {...open}
        onRefresh={linked.refetch}
        refreshButton={<RefreshButton query={linked} />}
        notices={
          <>
            <FreshnessNotice query={linked} updatedAt={open.journey.fetchedAt} live={live} />
            <WayOut {...open} />
          </>
        }
        action={<SaveTripButton {...open} />}
      />
    );
  }

  const planAgain = () =>
    openResults({ ...query, dateTime: toInstant(Math.max(clock.now(), toMs(query.dateTime))) });
  const missing = (why: 'past' | 'withdrawn') => (
    <BlankState
      icon="calendar-remove-outline"
      title={t(`journey.${why}.title`)}
      text={t(`journey.${why}.text`)}
      action={{ label: t('journey.findAnother'), onPress: planAgain }}
    />
  );
  return (
    <Screen {...heading}>
      {failureCode(linked.error) === 'date_out_of_range' ? (
        missing('past')
      ) : (
        <Loaded query={linked} skeleton={<JourneySkeleton rows={2} />}>
          {() => missing('withdrawn')}
        </Loaded>
      )}
    </Screen>
  );
}

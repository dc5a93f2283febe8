import type { JourneyQuery } from '@perron/domain/journey-query';
import type { PlanNotice } from '@perron/domain/planning';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { useStations } from '../../lib/stations/use-stations';
import { Notice } from '../ui';

export function FarWalkNotices({ query, notices }: { query: JourneyQuery; notices: PlanNotice[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useStations();
  return notices
    .filter((notice) => notice.code === 'walk_too_far')
    .map(({ end, stationId, stationName, distanceM }) => (
      <Notice
        key={end}
        tone="late"
        icon="bike"
        title={t('results.farWalk.title')}
        text={t(`results.farWalk.${end}`, {
          station: nameOf(stationId, stationName),
          place: query[end].label,
          distance: format.distance(distanceM),
        })}
      />
    ));
}

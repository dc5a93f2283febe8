import type { JourneyQuery } from '@perron/domain/journey-query';
import { useTranslation } from 'react-i18next';
import { useStations } from '../stations/use-stations';

export function useRouteTitle({ from, to }: JourneyQuery) {
  const { t } = useTranslation();
  const { placeName } = useStations();
  return { title: placeName(to), subtitle: t('planner.fromPlace', { name: placeName(from) }) };
}

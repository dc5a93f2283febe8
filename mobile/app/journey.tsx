import { useTranslation } from 'react-i18next';
import { LinkedJourney } from '../components/journey/LinkedJourney';
import { LinkedQuery } from '../components/planner/LinkedQuery';

export default function JourneyRoute() {
  const { t } = useTranslation();
  return (
    <LinkedQuery title={t('journey.title')}>
      {(query, params) => <LinkedJourney query={query} params={params} />}
    </LinkedQuery>
  );
}

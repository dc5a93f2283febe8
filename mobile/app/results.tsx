import { useTranslation } from 'react-i18next';
import { LinkedQuery } from '../components/planner/LinkedQuery';
import { ResultsScreen } from '../components/results/ResultsScreen';

export default function ResultsRoute() {
  const { t } = useTranslation();
  return <LinkedQuery title={t('results.title')}>{(query) => <ResultsScreen query={query} />}</LinkedQuery>;
}

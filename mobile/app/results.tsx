import { Screen } from '../components/ui';

export default function ResultsScreen() {
  return <Screen title="Results" />;
}

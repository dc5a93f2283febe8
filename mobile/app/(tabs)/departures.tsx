import { Screen } from '../../components/ui';

export default function DeparturesScreen() {
  return <Screen tab title="Departures" />;
}

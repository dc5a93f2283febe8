import { Screen } from '../../components/ui';

export default function DisruptionsScreen() {
  return <Screen tab title="Disruptions" />;
}

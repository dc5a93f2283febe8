import { Screen } from '../../components/ui';

export default function StationScreen() {
  return <Screen title="Station" />;
}

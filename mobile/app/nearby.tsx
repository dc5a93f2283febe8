import { Screen } from '../components/ui';

export default function NearbyScreen() {
  return <Screen title="Nearby" />;
}

import { Screen } from '../components/ui';

export default function TripScreen() {
  return <Screen title="Trip" />;
}

import { Screen } from '../../components/ui';

export default function SavedTripScreen() {
  return <Screen title="SavedTrip" />;
}

import { Screen } from '../components/ui';

export default function JourneyScreen() {
  return <Screen title="Journey" />;
}

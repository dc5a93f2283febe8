import { Screen } from '../components/ui';

export default function AboutScreen() {
  return <Screen title="About" />;
}

import { Screen } from '../../components/ui';

export default function SavedScreen() {
  return <Screen tab title="Saved" />;
}

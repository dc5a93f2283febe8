import { Screen } from '../components/ui';

export default function FeedbackScreen() {
  return <Screen title="Feedback" />;
}

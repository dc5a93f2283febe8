import { Screen } from '../../components/ui';

export default function PlannerScreen() {
  return <Screen tab title="Planner" />;
}

import { PlannerScreen } from '@/planner/components/PlannerScreen';

export default function PlannerRoute() {
  return <PlannerScreen />;
}

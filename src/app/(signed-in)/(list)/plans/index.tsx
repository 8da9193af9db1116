import { PlanListScreen } from '@/planner/components/PlanListScreen';

export default function PlanListRoute() {
  return <PlanListScreen />;
}

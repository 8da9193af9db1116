import { LimitsScreen } from '@/planner/bestTimes/components/LimitsScreen';

export default function LimitsRoute() {
  return <LimitsScreen />;
}

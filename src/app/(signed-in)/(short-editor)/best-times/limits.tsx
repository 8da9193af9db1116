import { LimitsScreen } from '@/planner/forecast/LimitsScreen';

export default function LimitsRoute() {
  return <LimitsScreen />;
}

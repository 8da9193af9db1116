import { SpotChoiceScreen } from '@/planner/bestTimes/components/SpotChoiceScreen';

export default function SpotChoiceRoute() {
  return <SpotChoiceScreen />;
}

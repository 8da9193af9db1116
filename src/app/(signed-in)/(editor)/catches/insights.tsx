import { InsightsScreen } from '@/catches/insights/components/InsightsScreen';

export default function InsightsRoute() {
  return <InsightsScreen />;
}

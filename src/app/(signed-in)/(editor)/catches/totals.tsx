import { SeasonTotalsScreen } from '@/catches/components/SeasonTotalsScreen';

export default function SeasonTotalsRoute() {
  return <SeasonTotalsScreen />;
}

import { BoatsScreen } from '@/ledger/components/BoatOverviewScreen';

export default function BoatsRoute() {
  return <BoatsScreen />;
}

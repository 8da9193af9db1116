import { BoatListScreen } from '@/boats/components/BoatListScreen';

export default function BoatListRoute() {
  return <BoatListScreen />;
}

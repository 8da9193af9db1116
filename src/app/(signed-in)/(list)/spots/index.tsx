import { SpotListScreen } from '@/spots/components/SpotListScreen';

export default function SpotListRoute() {
  return <SpotListScreen />;
}

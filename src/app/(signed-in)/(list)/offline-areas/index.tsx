import { AreaListScreen } from '@/offline-areas/components/AreaListScreen';

export default function AreaListRoute() {
  return <AreaListScreen />;
}

import { shareSpots } from '@/import-export/exporting/shareExport';
import { SpotListScreen } from '@/spots/components/SpotListScreen';

export default function SpotListRoute() {
  return <SpotListScreen exportSpots={shareSpots} />;
}

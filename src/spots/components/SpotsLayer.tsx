import type { Spot } from '@domain/records/collections';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { useRecords } from '@/store/useRecords';
import { useOpenSpot } from '../hooks/useOpenSpot';

export function SpotsLayer() {
  const spots = useRecords('spots');
  const openSpot = useOpenSpot();
  return (
    <ClusteredMarkers
      items={spots}
      color="spots"
      pluralName="spots"
      describeItem={(spot: Spot) => ({ label: spot.name, subtitle: spot.note, icon: 'map-marker' })}
      onPressItem={openSpot}
    />
  );
}

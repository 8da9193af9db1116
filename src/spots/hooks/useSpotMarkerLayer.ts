import type { Spot } from '@domain/records/collections';
import type { MarkerLayer } from '@/map/hooks/useMarkerGroups';
import { useRecords } from '@/store/useRecords';
import { useOpenSpot } from './useOpenSpot';

export function useSpotMarkerLayer(isShown: boolean): MarkerLayer<Spot> {
  const spots = useRecords('spots');
  return {
    items: isShown ? spots : undefined,
    icon: 'map-marker',
    color: 'spots',
    pluralName: 'spots',
    describeItem: (spot) => ({ label: spot.name, subtitle: spot.note }),
    onPressItem: useOpenSpot(),
  };
}

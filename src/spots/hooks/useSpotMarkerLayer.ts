import type { Spot } from '@domain/records/collections';
import type { MarkerLayer } from '@/map/hooks/useMarkerGroups';
import { useRecords } from '@/store/useRecords';
import { getSpotGlyph } from '../spotAppearance';
import { useFilteredSpots } from '../spotFilter';
import { useOpenSpot } from './useOpenSpot';

export function useSpotMarkerLayer(isShown: boolean): MarkerLayer<Spot> {
  const spots = useFilteredSpots(useRecords('spots'));
  return {
    items: isShown ? spots : undefined,
    icon: 'map-marker',
    color: 'spots',
    pluralName: 'spots',
    getItemAppearance: (spot) => ({
      ...getSpotGlyph(spot),
      label: spot.name,
      name: spot.name,
      subtitle: spot.note,
    }),
    onPressItem: useOpenSpot(),
  };
}

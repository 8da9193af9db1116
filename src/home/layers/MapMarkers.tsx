import { memo } from 'react';
import { useCatchMarkerLayer } from '@/catches/hooks/useCatchMarkerLayer';
import { StackedMarkers } from '@/map/components/StackedMarkers';
import { useMarkerGroups } from '@/map/hooks/useMarkerGroups';
import { useSpotMarkerLayer } from '@/spots/hooks/useSpotMarkerLayer';
import { useWreckMarkerLayer } from '@/wrecks/useWreckMarkerLayer';
import type { LayerSelection } from './layerSelection';

export const MapMarkers = memo(function MapMarkers({ selection }: { selection: LayerSelection }) {
  const spotGroups = useMarkerGroups(useSpotMarkerLayer(selection.showsSpots));
  const wreckGroups = useMarkerGroups(useWreckMarkerLayer(selection.showsWrecks));
  const catchGroups = useMarkerGroups(useCatchMarkerLayer(selection.showsCatches));
  return <StackedMarkers groups={[...spotGroups, ...wreckGroups, ...catchGroups]} />;
});

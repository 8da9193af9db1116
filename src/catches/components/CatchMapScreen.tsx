import { useEffect, useEffectEvent } from 'react';
import { showRegion } from '@/map/camera';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { MapControls } from '@/map/components/MapControls';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { fitRegionToPositions } from '@/map/regions';
import { useCatchMarkerLayer } from '../hooks/useCatchMarkerLayer';
import { FilteredCatchSheet, type FilteredCatches } from './CatchFilters';

function CatchMap({ catches, filter }: FilteredCatches) {
  const camera = useMapCamera(() => fitRegionToPositions(catches));
  const markerLayer = useCatchMarkerLayer();
  const fitCatches = useEffectEvent(() => {
    const region = fitRegionToPositions(catches);
    if (region) showRegion(camera, region);
  });
  // An edited catch does not move the camera; a new filter does.
  useEffect(() => fitCatches(), [filter]);

  return (
    <>
      <ThemedMap camera={camera} accessibilityLabel="Catch map">
        <ClusteredMarkers {...markerLayer} items={catches} />
      </ThemedMap>
      <MapControls camera={camera} />
    </>
  );
}

export function CatchMapScreen() {
  return <FilteredCatchSheet title="Catch Map" Body={CatchMap} />;
}

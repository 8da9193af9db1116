import { useEffect, useEffectEvent } from 'react';
import type { Catch } from '@domain/records/collections';
import { showRegion } from '@/map/camera';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { MapControls } from '@/map/components/MapControls';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { fitRegionToPositions } from '@/map/regions';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import type { CatchFilter } from '../catchLog';
import { useCatchMarkerLayer } from '../hooks/useCatchMarkerLayer';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { NoCatches, NoMatchingCatches } from './NoCatches';

function CatchMap({ catches, filter }: { catches: readonly Catch[]; filter: CatchFilter }) {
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
  const { matches, filter, setFilter, countText, hasCatches } = useFilteredCatches();
  return (
    <Sheet
      title="Catch Map"
      subtitle={hasCatches ? countText : undefined}
      toolbar={hasCatches && <CatchFilterBar filter={filter} onChange={setFilter} />}
    >
      {matches.length > 0 ? (
        <CatchMap catches={matches} filter={filter} />
      ) : (
        <ScrollBody>
          {hasCatches ? <NoMatchingCatches onClearFilters={() => setFilter({})} /> : <NoCatches />}
        </ScrollBody>
      )}
    </Sheet>
  );
}

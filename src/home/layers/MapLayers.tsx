import { useCatchMarkerLayer } from '@/catches/hooks/useCatchMarkerLayer';
import { OceanOverlay } from '@/conditions/layers/components/OceanOverlay';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { StackedMarkers } from '@/map/components/StackedMarkers';
import { useMarkerGroups } from '@/map/hooks/useMarkerGroups';
import { useSpotMarkerLayer } from '@/spots/hooks/useSpotMarkerLayer';
import { useWreckMarkerLayer } from '@/wrecks/useWreckMarkerLayer';
import type { LayerSelection } from './layerSelection';

type Props = { selection: LayerSelection; layerView: LayerView | null };

function MapMarkers({ selection }: Pick<Props, 'selection'>) {
  const spotGroups = useMarkerGroups(useSpotMarkerLayer(selection.showsSpots));
  const wreckGroups = useMarkerGroups(useWreckMarkerLayer(selection.showsWrecks));
  const catchGroups = useMarkerGroups(useCatchMarkerLayer(selection.showsCatches));
  return <StackedMarkers groups={[...spotGroups, ...wreckGroups, ...catchGroups]} />;
}

export function MapLayers({ selection, layerView }: Props) {
  return (
    <>
      {/* The key discards the previous layer's images, which do not match the new legend. */}
      {layerView && <OceanOverlay key={layerView.layer.id} view={layerView} />}
      <MapMarkers selection={selection} />
    </>
  );
}

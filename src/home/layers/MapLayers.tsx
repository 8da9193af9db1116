import { CatchesLayer } from '@/catches/components/CatchesLayer';
import { OceanOverlay } from '@/conditions/layers/components/OceanOverlay';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { SpotsLayer } from '@/spots/components/SpotsLayer';
import { WrecksLayer } from '@/wrecks/components/WrecksLayer';
import type { LayerSelection } from './layerSelection';

type Props = { selection: LayerSelection; layerView: LayerView | null };

export function MapLayers({ selection, layerView }: Props) {
  return (
    <>
      {/* The key discards the previous layer's images, which do not match the new legend. */}
      {layerView && <OceanOverlay key={layerView.layer.id} view={layerView} />}
      {selection.showsWrecks && <WrecksLayer />}
      {selection.showsSpots && <SpotsLayer />}
      {selection.showsCatches && <CatchesLayer />}
    </>
  );
}

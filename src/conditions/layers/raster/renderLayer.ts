import type { ColorScale } from '../colorScale';
import { extrapolateToShore, getLayerCells } from '../layerCells';
import type { OceanLayer } from '../oceanLayers';
import type { LoadedTile } from '../viewTiles';
import { applyLandMask, isSquareMasked, type LandMask } from './landMask';
import { createRaster, paintTile, type Raster } from './paintTile';

/** What the map shows. An observed layer has no `timeMs`. */
export type LayerScene = {
  layer: OceanLayer;
  tiles: LoadedTile[];
  scale: ColorScale;
  timeMs?: number;
};

/** Colors the water in the frame of `landMask`. */
export function renderLayer(
  { layer, tiles, scale, timeMs }: LayerScene,
  landMask: LandMask,
): Raster {
  const raster = createRaster(landMask.frame);
  for (const loadedTile of tiles) {
    const { tile, bounds } = loadedTile;
    const cells = getLayerCells(layer, tile, timeMs);
    if (!cells) continue;
    // Without a mask, extrapolated cells would cover land.
    const reachesShore = layer.id === 'waves' && isSquareMasked(landMask, bounds);
    paintTile(raster, loadedTile, reachesShore ? extrapolateToShore(tile, cells) : cells, scale);
  }
  applyLandMask(raster, landMask);
  return raster;
}

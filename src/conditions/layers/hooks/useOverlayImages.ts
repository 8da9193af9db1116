import { useEffect, useMemo, useState } from 'react';
import type { MapImageOverlayProps } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import { useTheme } from '@/ui/theme/useTheme';
import { updateLayerState } from '../layerState';
import { createPalette, getColorRamp } from '../palettes';
import { encodeIndexedPng } from '../raster/indexedPng';
import type { LandMask } from '../raster/landMask';
import { writeOverlayFile } from '../raster/overlayFiles';
import { renderLayer, type LayerScene } from '../raster/renderLayer';

/** Draws `scene` once per mask. The previous images are returned until the new files exist. */
export function useOverlayImages(scene: LayerScene, landMasks: LandMask[]): MapImageOverlayProps[] {
  const store = useAppStore();
  const { mode } = useTheme();
  const layerId = scene.layer.id;
  const palette = useMemo(() => createPalette(getColorRamp(layerId, mode)), [layerId, mode]);
  const [images, setImages] = useState<MapImageOverlayProps[]>([]);

  useEffect(() => {
    let isCancelled = false;

    async function drawImage(landMask: LandMask): Promise<MapImageOverlayProps> {
      const png = encodeIndexedPng(renderLayer(scene, landMask), palette);
      return { uri: await writeOverlayFile(store, png), bounds: landMask.frame.bounds };
    }

    function publishImages(newImages: MapImageOverlayProps[], hasDrawingFailed: boolean) {
      if (isCancelled) return;
      setImages(newImages);
      updateLayerState(store, { hasDrawingFailed });
    }

    async function drawImages() {
      try {
        const hasTiles = scene.tiles.length > 0;
        publishImages(hasTiles ? await Promise.all(landMasks.map(drawImage)) : [], false);
      } catch (error) {
        store.services.logger.logError(`Draw the ${scene.layer.id} layer`, error);
        // The previous images would contradict the legend and the slider.
        publishImages([], true);
      }
    }

    // The timer lets queued slider events run first, so that a fast drag skips steps.
    const timer = setTimeout(drawImages);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [store, scene, landMasks, palette]);

  return images;
}

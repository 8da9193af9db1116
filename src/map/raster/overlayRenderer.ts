import type { Bounds } from '@domain/geo';
import type { Steps } from '@domain/steps';
import type { MapRegion } from '@/services/mapView';
import { listFrames, type Raster } from './frames';
import { encodeIndexedPng } from './indexedPng';
import { applyLandMask, createLandMask, type LandMask, type LandSource } from './landMask';
import type { Palette } from './palette';

export type OverlayImage = { png: Uint8Array; bounds: Bounds };

/** Sets pixels to indexes of the ramp. It need not leave out the land. */
export type WaterPainter = (raster: Raster) => Steps<void>;

// About one pixel per point. The map interpolates the rest when it enlarges the image.
const PIXELS_PER_VIEW_WIDTH = 360;

/** Returns a function that renders the images of `region`, and locates the land only once. */
export function createOverlayRenderer(region: MapRegion, listLand: LandSource) {
  const landMasks: LandMask[] = [];

  return function* renderImages(
    palette: Palette,
    paintWater?: WaterPainter,
  ): Steps<OverlayImage[]> {
    const images: OverlayImage[] = [];
    for (const [index, frame] of listFrames(region, PIXELS_PER_VIEW_WIDTH).entries()) {
      const raster = { frame, pixels: new Uint8ClampedArray(frame.width * frame.height) };
      const landMask = (landMasks[index] ??= yield* createLandMask(frame, listLand));
      if (paintWater) yield* paintWater(raster);
      applyLandMask(raster, landMask);
      images.push({ png: yield* encodeIndexedPng(raster, palette), bounds: frame.bounds });
    }
    return images;
  };
}

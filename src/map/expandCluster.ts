import type { Position } from '@domain/geo';
import { getTargetRegion, type MapCamera, showPosition } from './camera';
import { fitRegionToPositions, getAspectRatio, getViewCenter, LON_SPANS } from './regions';

// Markers within this span overlap even in the narrowest view.
const INSEPARABLE_LON_SPAN = LON_SPANS.min / 5;

// Keeps the outermost markers clear of the buttons along the sides of the map.
const CONTROLS_MARGIN_FACTOR = 1.5;

/** Zooms in on `positions`. Returns false, without moving, if they fit in `minLonSpan`. */
export function expandCluster(
  camera: MapCamera,
  positions: readonly Position[],
  minLonSpan = INSEPARABLE_LON_SPAN,
): boolean {
  const region = getTargetRegion(camera);
  const fittedRegion = fitRegionToPositions(positions, INSEPARABLE_LON_SPAN / 2);
  if (!fittedRegion) return false;

  const width = fittedRegion.lonSpan;
  const height = width * getAspectRatio(fittedRegion);
  const isFullyZoomedIn = region.lonSpan < LON_SPANS.min * 1.5;
  if (isFullyZoomedIn || Math.max(width, height) < minLonSpan) return false;

  const lonSpan = Math.min(Math.max(width, height) * CONTROLS_MARGIN_FACTOR, region.lonSpan / 2);
  showPosition(camera, getViewCenter(fittedRegion), lonSpan);
  return true;
}

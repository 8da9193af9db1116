import { proxy, ref } from 'valtio';
import type { Position } from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { MapRegion, MapViewHandle } from '@/services/mapView';
import { createRegion, getAspectRatio, getViewCenter, LON_SPANS } from './regions';

export type MapCamera = {
  /** A valtio proxy with the region at which the camera last stopped. */
  readonly state: { region: MapRegion };
  /** The destination of the running animation. */
  target: MapRegion | null;
  view: MapViewHandle | null;
};

export function createCamera(region: MapRegion): MapCamera {
  return { state: proxy({ region: ref(region) }), target: null, view: null };
}

export function attachView(camera: MapCamera, view: MapViewHandle | null): void {
  camera.view = view;
}

export function setCameraRegion(camera: MapCamera, region: MapRegion): void {
  camera.target = null;
  camera.state.region = ref(region);
}

export function getTargetRegion(camera: MapCamera): MapRegion {
  return camera.target ?? camera.state.region;
}

export function showRegion(camera: MapCamera, region: MapRegion): void {
  if (!camera.view) return setCameraRegion(camera, region);
  camera.target = region;
  camera.view.animateToRegion(region);
}

/** Keeps the zoom unless `lonSpan` is given. `topFraction` is as in `createRegion`. */
export function showPosition(
  camera: MapCamera,
  position: Position,
  lonSpan?: number,
  topFraction?: number,
): void {
  const region = getTargetRegion(camera);
  const clampedSpan = clampNumber(lonSpan ?? region.lonSpan, LON_SPANS.min, LON_SPANS.max);
  const aspectRatio = getAspectRatio(region);
  showRegion(camera, createRegion(position, clampedSpan, { aspectRatio, topFraction }));
}

/** Centers on `position`, and zooms in if the view is wider than `maxLonSpan`. */
export function zoomToPosition(camera: MapCamera, position: Position, maxLonSpan: number): void {
  showPosition(camera, position, Math.min(getTargetRegion(camera).lonSpan, maxLonSpan));
}

/** A positive `levelCount` zooms in. Each level halves the width of the view. */
export function zoomCamera(camera: MapCamera, levelCount: number): void {
  const region = getTargetRegion(camera);
  showPosition(camera, getViewCenter(region), region.lonSpan / 2 ** levelCount);
}

import { proxy, ref } from 'valtio';
import { normalizeLon, type Position } from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { MapRegion, MapViewHandle } from '@/services/mapView';
import {
  createRegion,
  fitRegionToPositions,
  getAspectRatio,
  getViewCenter,
  LON_SPANS,
} from './regions';

// The middle of the part of the view that the instruments and the legend leave, from the top.
const FOLLOW_TOP_FRACTION = 0.58;
// Every stop of the camera redraws the layers, so it waits for a move of this fraction of the view.
const FOLLOW_TOLERANCES = { lat: 0.05, lon: 0.1 };
// A gesture that changes the width of the view by less than this fraction is a pan.
const MIN_ZOOM_CHANGE = 0.05;
// Markers within this span overlap even in the narrowest view.
const INSEPARABLE_LON_SPAN = LON_SPANS.min / 5;
// Keeps the outermost markers clear of the buttons along the sides of the map.
const CONTROLS_MARGIN_FACTOR = 1.5;

export type MapCamera = {
  /** A valtio proxy. `region` is the one at which the camera last stopped. */
  readonly state: { region: MapRegion; isFollowing: boolean };
  /** The destination of the running animation. */
  target: MapRegion | null;
  followedPosition: Position | null;
  isGestureActive: boolean;
  view: MapViewHandle | null;
};

export function createCamera(region: MapRegion): MapCamera {
  return {
    state: proxy({ region: ref(region), isFollowing: false }),
    target: null,
    followedPosition: null,
    isGestureActive: false,
    view: null,
  };
}

export function attachView(camera: MapCamera, view: MapViewHandle | null): void {
  camera.view = view;
}

export function beginGesture(camera: MapCamera): void {
  camera.isGestureActive = true;
}

/** Records a stop of the camera. A pan by the user ends following, and a zoom does not. */
export function setCameraRegion(camera: MapCamera, region: MapRegion): void {
  const zoomChange = Math.abs(region.lonSpan / camera.state.region.lonSpan - 1);
  if (camera.isGestureActive && zoomChange < MIN_ZOOM_CHANGE) stopFollowing(camera);
  camera.isGestureActive = false;
  camera.target = null;
  camera.state.region = ref(region);
}

export function getTargetRegion(camera: MapCamera): MapRegion {
  return camera.target ?? camera.state.region;
}

function animateCamera(camera: MapCamera, region: MapRegion): void {
  if (!camera.view) return setCameraRegion(camera, region);
  camera.target = region;
  camera.view.animateToRegion(region);
}

function createCameraRegion(
  camera: MapCamera,
  position: Position,
  lonSpan?: number,
  topFraction?: number,
): MapRegion {
  const region = getTargetRegion(camera);
  const clampedSpan = clampNumber(lonSpan ?? region.lonSpan, LON_SPANS.min, LON_SPANS.max);
  return createRegion(position, clampedSpan, { aspectRatio: getAspectRatio(region), topFraction });
}

/** Ends following. */
export function showRegion(camera: MapCamera, region: MapRegion): void {
  stopFollowing(camera);
  animateCamera(camera, region);
}

/** Keeps the zoom unless `lonSpan` is given. `topFraction` is as in `createRegion`. */
export function showPosition(
  camera: MapCamera,
  position: Position,
  lonSpan?: number,
  topFraction?: number,
): void {
  showRegion(camera, createCameraRegion(camera, position, lonSpan, topFraction));
}

/** Centers on `position`, and zooms in if the view is wider than `maxLonSpan`. */
export function zoomToPosition(camera: MapCamera, position: Position, maxLonSpan: number): void {
  showPosition(camera, position, Math.min(getTargetRegion(camera).lonSpan, maxLonSpan));
}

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

/** A positive `levelCount` zooms in. Each level halves the width of the view. */
export function zoomCamera(camera: MapCamera, levelCount: number): void {
  const region = getTargetRegion(camera);
  const lonSpan = region.lonSpan / 2 ** levelCount;
  if (camera.followedPosition) startFollowing(camera, camera.followedPosition, lonSpan);
  else animateCamera(camera, createCameraRegion(camera, getViewCenter(region), lonSpan));
}

/** Without a `position`, the camera waits for the first call of `followPosition`. */
export function startFollowing(
  camera: MapCamera,
  position: Position | null,
  lonSpan?: number,
): void {
  camera.state.isFollowing = true;
  camera.followedPosition = position;
  // A map that is still gliding after a pan must not end following when it stops.
  camera.isGestureActive = false;
  if (!position) return;
  animateCamera(camera, createCameraRegion(camera, position, lonSpan, FOLLOW_TOP_FRACTION));
}

export function stopFollowing(camera: MapCamera): void {
  camera.state.isFollowing = false;
  camera.followedPosition = null;
}

/** Keeps `position` near the middle of a camera that is following. */
export function followPosition(camera: MapCamera, position: Position): void {
  if (!camera.state.isFollowing || camera.isGestureActive) return;
  camera.followedPosition = position;
  const { lat, lon, latSpan, lonSpan } = getTargetRegion(camera);
  const region = createCameraRegion(camera, position, lonSpan, FOLLOW_TOP_FRACTION);
  const hasMoved =
    Math.abs(region.lat - lat) > latSpan * FOLLOW_TOLERANCES.lat ||
    Math.abs(normalizeLon(region.lon - lon)) > lonSpan * FOLLOW_TOLERANCES.lon;
  if (hasMoved) animateCamera(camera, region);
}

import { proxy, ref } from 'valtio';
import { isInBounds, normalizeLon, projectLatRange, type Position } from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { MapRegion, MapViewHandle } from '@/services/mapView';
import {
  createRegion,
  fitRegionToPositions,
  getAspectRatio,
  getBoundsRegion,
  getEnclosingBounds,
  getUncoveredBounds,
  getViewCenter,
  LON_SPANS,
  type ViewPadding,
} from './regions';

// Every stop of the camera redraws the layers, so it waits for a move of this fraction of the view.
const FOLLOW_TOLERANCES = { lat: 0.05, lon: 0.1 };
// A gesture that changes the width of the view by less than this fraction is a pan.
const MIN_ZOOM_CHANGE = 0.05;
// Markers within this span overlap even in the narrowest view.
const INSEPARABLE_LON_SPAN = LON_SPANS.min / 5;
// Clears the buttons of a map that does not measure its controls.
const DEFAULT_PADDING: ViewPadding = { top: 0.25, bottom: 0.25, side: 0.22 };
// The least fraction of the view's height that positions are fitted into.
const MIN_UNCOVERED_HEIGHT = 0.1;
// Without a margin, a boat that leaves its destination would widen the view at every fix.
const FIT_MARGIN_FACTOR = 1.15;

export type MapCamera = {
  /** A valtio proxy. `region` is the one at which the camera last stopped. */
  readonly state: { region: MapRegion; isFollowing: boolean };
  /** The destination of the running animation. */
  target: MapRegion | null;
  padding: ViewPadding;
  /** What the user has asked to see. It stays out of `padding` until the user moves the map. */
  focusedPositions: readonly Position[];
  followedPosition: Position | null;
  /** Pauses following. See `selectPosition`. */
  hasSelection: boolean;
  isGestureActive: boolean;
  view: MapViewHandle | null;
};

export function createCamera(region: MapRegion): MapCamera {
  return {
    state: proxy({ region: ref(region), isFollowing: false }),
    target: null,
    padding: DEFAULT_PADDING,
    focusedPositions: [],
    followedPosition: null,
    hasSelection: false,
    isGestureActive: false,
    view: null,
  };
}

export function attachView(camera: MapCamera, view: MapViewHandle | null): void {
  camera.view = view;
}

export function beginGesture(camera: MapCamera): void {
  camera.isGestureActive = true;
  clearFocus(camera);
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

/** Centers `position` in the view, or in the part of it that `padding` leaves uncovered. */
function createCameraRegion(
  camera: MapCamera,
  position: Position,
  lonSpan?: number,
  padding?: ViewPadding,
): MapRegion {
  const region = getTargetRegion(camera);
  const clampedSpan = clampNumber(lonSpan ?? region.lonSpan, LON_SPANS.min, LON_SPANS.max);
  return createRegion(position, clampedSpan, {
    aspectRatio: getAspectRatio(region),
    topFraction: padding && (1 + padding.top - padding.bottom) / 2,
  });
}

/** Where too little is uncovered, the top is reduced, since part of it is only room for a name. */
function getFitPadding({ padding }: MapCamera): ViewPadding {
  return { ...padding, top: Math.min(padding.top, 1 - padding.bottom - MIN_UNCOVERED_HEIGHT) };
}

/** Returns the center of `positions`, and the width of the view in which none of them is covered. */
function calculateFit(camera: MapCamera, positions: readonly Position[]) {
  const { top, bottom, side } = getFitPadding(camera);
  const content = getBoundsRegion(getEnclosingBounds(positions)!);
  const viewWidth = content.lonSpan / (1 - 2 * side);
  const viewHeight = projectLatRange(content).height / (1 - top - bottom);
  const lonSpan = Math.max(viewWidth, viewHeight / getAspectRatio(getTargetRegion(camera)));
  return { center: getViewCenter(content), lonSpan: lonSpan * FIT_MARGIN_FACTOR };
}

function isAnyCovered(camera: MapCamera, positions: readonly Position[], padding: ViewPadding) {
  const bounds = getUncoveredBounds(getTargetRegion(camera), padding);
  return positions.some((position) => !isInBounds(position, bounds));
}

function listFocusedPositions({ focusedPositions, followedPosition }: MapCamera) {
  return followedPosition ? [followedPosition, ...focusedPositions] : focusedPositions;
}

function createFocusRegion(camera: MapCamera, minLonSpan: number): MapRegion {
  const { center, lonSpan } = calculateFit(camera, listFocusedPositions(camera));
  return createCameraRegion(camera, center, Math.max(lonSpan, minLonSpan), getFitPadding(camera));
}

function showFocus(camera: MapCamera, minLonSpan = getTargetRegion(camera).lonSpan): void {
  if (listFocusedPositions(camera).length === 0) return;
  const region = createFocusRegion(camera, minLonSpan);
  // Positions that do not fit in the widest view would move the camera at every fix.
  if (region.lonSpan === LON_SPANS.max) clearFocus(camera);
  animateCamera(camera, region);
}

/** Moves the camera only if a focused or followed position is covered. It never zooms in. */
function revealFocus(camera: MapCamera): void {
  if (isAnyCovered(camera, listFocusedPositions(camera), getFitPadding(camera))) showFocus(camera);
}

export function clearFocus(camera: MapCamera): void {
  camera.focusedPositions = [];
}

export function setCameraPadding(camera: MapCamera, padding: Partial<ViewPadding>): void {
  camera.padding = { ...camera.padding, ...padding };
  if (!camera.isGestureActive) revealFocus(camera);
}

/** Ends following. */
export function showRegion(camera: MapCamera, region: MapRegion): void {
  stopFollowing(camera);
  animateCamera(camera, region);
}

/** Keeps the zoom unless `lonSpan` is given. `padding` is as in `createCameraRegion`. */
export function showPosition(
  camera: MapCamera,
  position: Position,
  lonSpan?: number,
  padding?: ViewPadding,
): void {
  showRegion(camera, createCameraRegion(camera, position, lonSpan, padding));
}

/** Centers on `position`, and zooms in if the view is wider than `maxLonSpan`. */
export function zoomToPosition(camera: MapCamera, position: Position, maxLonSpan: number): void {
  showPosition(camera, position, Math.min(getTargetRegion(camera).lonSpan, maxLonSpan));
}

/** Fits `positions` between the controls, and keeps them there. Ends following. */
export function focusPositions(camera: MapCamera, positions: readonly Position[]): void {
  stopFollowing(camera);
  camera.focusedPositions = positions;
  showFocus(camera, LON_SPANS.minFit);
}

/**
 * Moves the camera only if `sheetPadding` covers `position`. A following camera pauses until the
 * returned function is called. Any other keeps `position` uncovered after the sheet has closed.
 */
export function selectPosition(
  camera: MapCamera,
  position: Position,
  sheetPadding: ViewPadding,
): () => void {
  camera.hasSelection = true;
  if (!camera.state.isFollowing) camera.focusedPositions = [position];
  if (isAnyCovered(camera, [position], sheetPadding)) {
    animateCamera(camera, createCameraRegion(camera, position, undefined, sheetPadding));
  }
  return () => {
    camera.hasSelection = false;
  };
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

  const size = Math.max(fittedRegion.lonSpan, projectLatRange(fittedRegion).height);
  const isFullyZoomedIn = region.lonSpan < LON_SPANS.min * 1.5;
  if (isFullyZoomedIn || size < minLonSpan) return false;

  const { center, lonSpan } = calculateFit(camera, positions);
  showPosition(camera, center, Math.min(lonSpan, region.lonSpan / 2), getFitPadding(camera));
  return true;
}

/** A positive `levelCount` zooms in. Each level halves the width of the view. */
export function zoomCamera(camera: MapCamera, levelCount: number): void {
  const region = getTargetRegion(camera);
  const lonSpan = region.lonSpan / 2 ** levelCount;
  clearFocus(camera);
  if (camera.followedPosition) showFocus(camera, lonSpan);
  else animateCamera(camera, createCameraRegion(camera, getViewCenter(region), lonSpan));
}

/**
 * Without a `position`, the camera waits for the first call of `followPosition`. It zooms out from
 * `lonSpan` as far as is needed to show `destination`, until the user zooms.
 */
export function startFollowing(
  camera: MapCamera,
  position: Position | null,
  lonSpan?: number,
  destination?: Position,
): void {
  camera.state.isFollowing = true;
  camera.followedPosition = position;
  camera.focusedPositions = destination ? [destination] : [];
  // A map that is still gliding after a pan must not end following when it stops.
  camera.isGestureActive = false;
  showFocus(camera, lonSpan);
}

export function stopFollowing(camera: MapCamera): void {
  camera.state.isFollowing = false;
  camera.followedPosition = null;
  clearFocus(camera);
}

/** Keeps `position`, with any destination, near the middle of a camera that is following. */
export function followPosition(camera: MapCamera, position: Position): void {
  if (!camera.state.isFollowing || camera.isGestureActive) return;
  camera.followedPosition = position;
  if (camera.hasSelection) return;

  const { lat, lon, latSpan, lonSpan } = getTargetRegion(camera);
  const region = createFocusRegion(camera, lonSpan);
  const hasMoved =
    Math.abs(region.lat - lat) > latSpan * FOLLOW_TOLERANCES.lat ||
    Math.abs(normalizeLon(region.lon - lon)) > lonSpan * FOLLOW_TOLERANCES.lon;
  if (hasMoved) showFocus(camera);
  else revealFocus(camera);
}

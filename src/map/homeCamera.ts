import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { PROFILE_ID } from '@domain/records/account';
import { latField, lonField } from '@domain/records/fields';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { subscribeToEvent } from '@/store/events';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getProfile } from '@/store/profile';
import { getRecord } from '@/store/records';
import { defineSessionState } from '@/store/sessionScope';
import {
  createCamera,
  followPosition,
  getTargetRegion,
  selectPosition,
  showPosition,
  startFollowing,
  type MapCamera,
} from './camera';
import { createRegion, getViewCenter, LON_SPANS, type ViewPadding } from './regions';
import { getUserLocationState, requestUserFix } from './userLocation';

// The search bar and a half-height sheet.
const SHEET_PADDING: ViewPadding = { top: 0.16, bottom: 0.52, side: 0 };

// A center nearer than this to its initial position means that the user has not moved the map.
const MIN_PAN_DISTANCE_NM = 0.5;

const savedRegionState = defineLocalState({
  name: 'homeMapRegion',
  scope: 'user',
  schema: z
    .object({
      lat: latField,
      lon: lonField,
      latSpan: z.number().positive(),
      lonSpan: z.number().positive(),
    })
    .nullable(),
  defaultValue: null,
});

export function getHomePosition(store: AppStore): Position {
  const { homeLat, homeLon } = getProfile(store);
  return { lat: homeLat, lon: homeLon };
}

/** Returns the camera of the signed-in user's Conditions Map. */
export const getHomeCamera = defineSessionState((store): MapCamera => {
  const savedRegion = getLocalState(store, savedRegionState);
  return createCamera(savedRegion ?? createRegion(getHomePosition(store), LON_SPANS.area));
});

/** Moves the Conditions Map to `position`, ahead of opening a half-height sheet about it. */
export function showAboveSheet(store: AppStore, position: Position, lonSpan: number): void {
  showPosition(getHomeCamera(store), position, lonSpan, SHEET_PADDING);
}

/** Shows the position of a half-height sheet above it. See `selectPosition`. */
export function revealPosition(store: AppStore, position: Position): Unsubscribe {
  return selectPosition(getHomeCamera(store), position, SHEET_PADDING);
}

/** Makes the Conditions Map follow the phone. By default it zooms in only from a wide view. */
export function followUser(store: AppStore, lonSpan?: number, destination?: Position): void {
  const camera = getHomeCamera(store);
  const defaultSpan = Math.min(getTargetRegion(camera).lonSpan, LON_SPANS.area);
  startFollowing(camera, getUserLocationState(store).position, lonSpan ?? defaultSpan, destination);
}

/** Chooses the launch position, follows the phone and the home region, and stores each stop. */
export function startHomeCamera(store: AppStore): Unsubscribe {
  const { location, logger } = store.services;
  const { scope } = store;
  const camera = getHomeCamera(store);
  const hasProfileRecord = () => getRecord(store, 'profiles', PROFILE_ID) !== undefined;

  let isStopped = false;
  let isCenteredOnUser = false;
  let automaticCenter = getViewCenter(camera.state.region);
  let previousProfile = { home: getHomePosition(store), hasRecord: hasProfileRecord() };

  const isActive = () => !isStopped && !scope?.signal.aborted;

  function showAutomaticCenter(position: Position) {
    if (camera.state.isFollowing) return;
    automaticCenter = position;
    showPosition(camera, position, LON_SPANS.area);
  }

  async function findLaunchPosition(): Promise<Position | null> {
    const isFirstLaunch = getLocalState(store, savedRegionState) === null;
    if ((await location.getPermission()) === 'denied') return getHomePosition(store);
    if (!isFirstLaunch) return null;

    const result = await requestUserFix(store);
    isCenteredOnUser = result.status === 'located';
    return result.status === 'located' ? result.fix : null;
  }

  async function showLaunchPosition() {
    const position = await findLaunchPosition();
    const center = getViewCenter(getTargetRegion(camera));
    const hasUserPanned = calculateDistanceNm(center, automaticCenter) >= MIN_PAN_DISTANCE_NM;
    if (position && isActive() && !hasUserPanned) showAutomaticCenter(position);
  }

  function followHomeRegion() {
    if (!isActive()) return;
    const profile = { home: getHomePosition(store), hasRecord: hasProfileRecord() };
    const hasHomeChanged =
      calculateDistanceNm(profile.home, previousProfile.home) >= MIN_PAN_DISTANCE_NM;
    const isFirstPull = profile.hasRecord && !previousProfile.hasRecord;
    previousProfile = profile;
    if (hasHomeChanged && !(isFirstPull && isCenteredOnUser)) showAutomaticCenter(profile.home);
  }

  function saveRegion() {
    if (!isActive()) return;
    setLocalState(store, savedRegionState, camera.state.region).catch((error) =>
      logger.logError('Save the map region', error),
    );
  }

  const subscriptions = [
    subscribeToEvent(store, 'profiles', followHomeRegion),
    subscribeKey(camera.state, 'region', saveRegion),
    subscribeKey(getUserLocationState(store), 'fix', (fix) => fix && followPosition(camera, fix)),
  ];
  showLaunchPosition().catch((error) => logger.logError('Find the launch position', error));

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

import { proxy, ref } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import { latField, lonField } from '@domain/records/fields';
import { followUser, getHomeCamera } from '@/map/homeCamera';
import { getUserLocationState } from '@/map/userLocation';
import { isAccurateFix, type LocationFix } from '@/services/location';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { defineDeviceState, defineSessionState } from '@/store/sessionScope';
import { createDriftTracker, type Drift } from './drift';

// Faster than a walk.
const MIN_MOVING_SPEED_KT = 4;
// Keeps the theme from changing at every stop.
const MOVING_TIMEOUT_MS = 30 * MINUTE_MS;

const destinationSchema = z.object({
  name: z.string(),
  lat: latField,
  lon: lonField,
  spotId: z.string().optional(),
  manOverboardAt: z.number().optional(),
});

export type Destination = z.infer<typeof destinationSchema>;

const destinationState = defineLocalState({
  name: 'destination',
  scope: 'user',
  schema: destinationSchema.nullable(),
  defaultValue: null,
});

type NavigationState = {
  destination: Destination | null;
  /** The spot that Mark saved last. */
  lastMarkId: string | undefined;
  drift: Drift | null;
};

/** A valtio proxy. */
export const getNavigationState = defineSessionState((store) => {
  const destination = getLocalState(store, destinationState);
  return proxy<NavigationState>({
    destination: destination && ref(destination),
    lastMarkId: undefined,
    drift: null,
  });
});

/** A valtio proxy. The theme reads it, also while no user is signed in. */
export const getMotionState = defineDeviceState(() => proxy({ isBoatMoving: false }));

/** Takes effect before it is stored, so that a full storage cannot prevent Man Overboard. */
export function setDestination(store: AppStore, destination: Destination | null): void {
  getNavigationState(store).destination = destination && ref(destination);
  setLocalState(store, destinationState, destination).catch((error) =>
    store.services.logger.logError('Store the destination', error),
  );
}

/** Resumes a stored Go To, and derives the drift and `isBoatMoving` from the map's fixes. */
export function startMotionTracking(store: AppStore): Unsubscribe {
  const state = getNavigationState(store);
  const motion = getMotionState(store);
  const camera = getHomeCamera(store);
  const trackDrift = createDriftTracker();
  let movingTimer: ReturnType<typeof setTimeout> | undefined;

  function setIsBoatMoving(isBoatMoving: boolean) {
    motion.isBoatMoving = isBoatMoving;
    clearTimeout(movingTimer);
    if (isBoatMoving) movingTimer = setTimeout(() => setIsBoatMoving(false), MOVING_TIMEOUT_MS);
  }

  function handleFix(fix: LocationFix | null) {
    if (!fix || !isAccurateFix(fix)) return;
    const drift = trackDrift(fix);
    state.drift = drift && ref(drift);
    const isNavigating = camera.state.isFollowing || state.destination !== null;
    if (isNavigating && (fix.speedKt ?? 0) >= MIN_MOVING_SPEED_KT) setIsBoatMoving(true);
  }

  if (state.destination) followUser(store, camera.state.region.lonSpan);
  const unsubscribe = subscribeKey(getUserLocationState(store), 'fix', handleFix);
  return () => {
    unsubscribe();
    setIsBoatMoving(false);
  };
}

import { proxy, ref, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { latField, lonField } from '@domain/records/fields';
import { clearFocus } from '@/map/camera';
import { followUser, getHomeCamera } from '@/map/homeCamera';
import { getUserLocationState } from '@/map/userLocation';
import { isAccurateFix, type LocationFix } from '@/services/location';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { defineDeviceState, defineSessionState } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { calculateDriftStart, createDriftTracker, type Drift } from './drift';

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

/** `line` leads from where the next drift should start to the mark that it then crosses. */
type DriftPlan = { drift: Drift; line?: [start: Position, mark: Position] };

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
  if (!destination) clearFocus(getHomeCamera(store));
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

  if (state.destination) followUser(store, camera.state.region.lonSpan, state.destination);
  const unsubscribe = subscribeKey(getUserLocationState(store), 'fix', handleFix);
  return () => {
    unsubscribe();
    setIsBoatMoving(false);
  };
}

function useNavigationState() {
  return useSnapshot(getNavigationState(useAppStore()));
}

/** A spot's present name and position override those that it had when Go To started. */
export function useDestination(): Destination | null {
  const { destination } = useNavigationState();
  const spot = useRecord('spots', destination?.spotId);
  if (!destination || !spot) return destination;
  return { ...destination, name: spot.name, lat: spot.lat, lon: spot.lon };
}

/** The mark is the destination or, if that is not nearby, the spot that Mark saved last. */
export function useDriftPlan(): DriftPlan | null {
  const { drift, lastMarkId } = useNavigationState();
  const destination = useDestination();
  const lastMark = useRecord('spots', lastMarkId);
  // A second target would distract from a person in the water.
  if (!drift || destination?.manOverboardAt !== undefined) return null;
  for (const mark of [destination, lastMark]) {
    const start = mark && calculateDriftStart(drift, mark);
    if (start) return { drift, line: [start, mark] };
  }
  return drift.isActive ? { drift } : null;
}

/** True if the boat has recently moved while the map followed it or Go To was running. */
export function useIsBoatMoving(): boolean {
  return useSnapshot(getMotionState(useAppStore())).isBoatMoving;
}

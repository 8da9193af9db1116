import { proxy, ref } from 'valtio';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { calculateDistanceNm, METERS_PER_NM, type Position } from '@domain/geo';
import type { LocationFix } from '@/services/location';
import type { PermissionStatus, Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { subscribeToEvent } from '@/store/events';
import { defineDeviceState } from '@/store/sessionScope';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
// Rejects fixes from cell towers and from the phone's approximate-location setting.
const MAX_FIX_ERROR_M = 500;
const FIX_LIFETIME_MS = 10 * SECOND_MS;
const POSITION_LIFETIME_MS = 2 * MINUTE_MS;
// Smaller moves are GPS noise, and would render every list of distances again each second.
const MIN_MOVE_NM = 20 / METERS_PER_NM;

export type FixFailure = 'denied' | 'unavailable';
export type FixResult = { status: 'located'; fix: LocationFix } | { status: FixFailure };

type UserLocationState = {
  permission: PermissionStatus;
  /** For lists of distances: it ignores small moves, and is null once it is two minutes old. */
  position: Position | null;
  /** The latest fix, however old. Its `timeMs` is the phone's time at its arrival. */
  fix: LocationFix | null;
  isFixStale: boolean;
};

/** A valtio proxy, which is current while `watchUserLocation` has a subscriber. */
export const getUserLocationState = defineDeviceState(() =>
  proxy<UserLocationState>({
    permission: 'undetermined',
    position: null,
    fix: null,
    isFixStale: false,
  }),
);

type Watch = {
  subscriberCount: number;
  unsubscribeFromForeground?: Unsubscribe;
  unsubscribeFromFixes?: Unsubscribe;
  staleTimer?: ReturnType<typeof setTimeout>;
  expiryTimer?: ReturnType<typeof setTimeout>;
};

const getWatch = defineDeviceState((): Watch => ({ subscriberCount: 0 }));

function markFixStale(store: AppStore): void {
  clearTimeout(getWatch(store).staleTimer);
  getUserLocationState(store).isFixStale = true;
}

function clearPosition(store: AppStore): void {
  clearTimeout(getWatch(store).expiryTimer);
  getUserLocationState(store).position = null;
}

function publishFix(store: AppStore, fix: LocationFix): void {
  const watch = getWatch(store);
  clearTimeout(watch.staleTimer);
  clearTimeout(watch.expiryTimer);
  watch.staleTimer = setTimeout(() => markFixStale(store), FIX_LIFETIME_MS);
  watch.expiryTimer = setTimeout(() => clearPosition(store), POSITION_LIFETIME_MS);

  const state = getUserLocationState(store);
  state.fix = ref({ ...fix, timeMs: store.services.clock.getTimeMs() });
  state.isFixStale = false;
  if (state.position && calculateDistanceNm(state.position, fix) < MIN_MOVE_NM) return;
  state.position = ref({ lat: fix.lat, lon: fix.lon });
}

/** Always resubscribes, because a subscription made with location services off stays silent. */
function restartFixes(store: AppStore): void {
  const { location, clock } = store.services;
  const watch = getWatch(store);
  const { permission, fix } = getUserLocationState(store);
  const isEnabled = watch.subscriberCount > 0 && permission === 'granted';

  // The timers do not run while the app is suspended.
  const fixAgeMs = isEnabled && fix ? Math.abs(clock.getTimeMs() - fix.timeMs) : Infinity;
  if (fixAgeMs >= FIX_LIFETIME_MS) markFixStale(store);
  if (fixAgeMs >= POSITION_LIFETIME_MS) clearPosition(store);
  watch.unsubscribeFromFixes?.();
  watch.unsubscribeFromFixes = isEnabled
    ? location.watchFixes((fix) => publishFix(store, fix))
    : undefined;
}

async function refreshPermission(store: AppStore): Promise<void> {
  try {
    getUserLocationState(store).permission = await store.services.location.getPermission();
    restartFixes(store);
  } catch (error) {
    store.services.logger.logError('Read the location permission', error);
  }
}

/** Keeps `getUserLocationState` current. Subscribers share one GPS subscription. Never prompts. */
export function watchUserLocation(store: AppStore): Unsubscribe {
  const watch = getWatch(store);
  watch.subscriberCount += 1;
  if (watch.subscriberCount === 1) {
    watch.unsubscribeFromForeground = subscribeToEvent(store, 'foreground', () =>
      refreshPermission(store),
    );
    void refreshPermission(store);
  }

  return () => {
    watch.subscriberCount -= 1;
    if (watch.subscriberCount > 0) return;
    watch.unsubscribeFromForeground?.();
    restartFixes(store);
  };
}

/** Shows the system's prompt if it still allows one. Resolves to true if permission is granted. */
export async function requestLocationPermission(store: AppStore): Promise<boolean> {
  const { location } = store.services;
  let permission = await location.getPermission();
  if (permission !== 'granted') permission = await location.requestPermission();

  const state = getUserLocationState(store);
  if (state.permission !== permission) {
    state.permission = permission;
    restartFixes(store);
  }
  return permission === 'granted';
}

/** Requests permission if necessary, then a new fix. Never returns a stored position. */
export async function requestUserFix(
  store: AppStore,
  timeoutMs = FIX_TIMEOUT_MS,
): Promise<FixResult> {
  if (!(await requestLocationPermission(store))) return { status: 'denied' };
  const fix = await store.services.location.getCurrentFix(timeoutMs);
  if (!fix || (fix.accuracyM ?? 0) > MAX_FIX_ERROR_M) return { status: 'unavailable' };
  return { status: 'located', fix };
}

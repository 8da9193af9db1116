import * as Location from 'expo-location';
import { SECOND_MS } from '@domain/durations';
import type { LocationFix, LocationService } from '@/services/location';
import type { Clock, Logger, Unsubscribe } from '@/services/system';

// Both platforms can start a subscription with a cached fix, or a coarse one from cell towers.
const MAX_FIX_AGE_MS = 15 * SECOND_MS;
const TARGET_ACCURACY_M = 100;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  // With no distance filter, a missing fix means a lost signal and not a stationary boat.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const SINGLE_FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

export function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractional milliseconds.
    timeMs: Math.round(timestamp),
    accuracyM: coords.accuracy ?? undefined,
  };
}

export function createLocationService(clock: Clock, logger: Logger): LocationService {
  function subscribeToFixes(
    options: Location.LocationOptions,
    listener: (fix: LocationFix) => void,
    onStartFailure?: () => void,
  ): Unsubscribe {
    let isActive = true;
    const pendingSubscription = Location.watchPositionAsync(options, (location) => {
      const isRecent = clock.getTimeMs() - location.timestamp <= MAX_FIX_AGE_MS;
      if (isActive && isRecent) listener(convertLocationToFix(location));
    }).catch((error) => {
      logger.logError('watchPositionAsync', error);
      onStartFailure?.();
      return null;
    });

    return () => {
      isActive = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  }

  // `getCurrentPositionAsync` has no timeout and cannot be cancelled, so this uses a subscription.
  function getCurrentFix(timeoutMs: number): Promise<LocationFix | null> {
    return new Promise((resolve) => {
      let latestFix: LocationFix | null = null;
      const timer = setTimeout(finishRequest, timeoutMs);
      const unsubscribe = subscribeToFixes(SINGLE_FIX_OPTIONS, handleFix, finishRequest);

      function handleFix(fix: LocationFix) {
        latestFix = fix;
        if ((fix.accuracyM ?? 0) <= TARGET_ACCURACY_M) finishRequest();
      }

      function finishRequest() {
        clearTimeout(timer);
        unsubscribe();
        resolve(latestFix);
      }
    });
  }

  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    getCurrentFix,
    watchFixes: (listener) => subscribeToFixes(WATCH_OPTIONS, listener),
  };
}

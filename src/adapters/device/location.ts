import * as Location from 'expo-location';
import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { METERS_PER_NM } from '@domain/geo';
import { correctWeekRollover, createLiveFixFilter } from '@domain/tracks/fixTimes';
import { isAccurateFix, type LocationFix, type LocationService } from '@/services/location';
import type { Clock, Logger, Unsubscribe } from '@/services/system';

const KNOTS_PER_METER_PER_SECOND = HOUR_MS / SECOND_MS / METERS_PER_NM;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SECOND_MS,
  // With no distance filter, a missing fix means a lost signal and not a stationary boat.
  distanceInterval: 0,
  // Android would ask for Google Location Accuracy, which GPS does not need, and fail if declined.
  mayShowUserSettingsDialog: false,
};

export function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // A missing speed or course is -1 on iOS and 0 on Android.
  const { speed, heading } = coords;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractional milliseconds.
    timeMs: Math.round(timestamp),
    accuracyM: coords.accuracy ?? undefined,
    speedKt: speed !== null && speed >= 0 ? speed * KNOTS_PER_METER_PER_SECOND : undefined,
    courseDeg: heading !== null && heading > 0 ? heading : undefined,
  };
}

export function createLocationService(clock: Clock, logger: Logger): LocationService {
  function subscribeToFixes(
    listener: (fix: LocationFix) => void,
    onStartFailure?: () => void,
  ): Unsubscribe {
    let isActive = true;
    const isLiveFix = createLiveFixFilter();

    function handleLocation(location: Location.LocationObject) {
      const fix = convertLocationToFix(location);
      const nowMs = clock.getTimeMs();
      const timeMs = correctWeekRollover(fix.timeMs, nowMs);
      if (isActive && isLiveFix(timeMs, nowMs)) listener({ ...fix, timeMs });
    }

    const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, handleLocation).catch(
      (error) => {
        logger.logError('watchPositionAsync', error);
        onStartFailure?.();
        return null;
      },
    );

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
      const unsubscribe = subscribeToFixes(handleFix, finishRequest);

      function handleFix(fix: LocationFix) {
        latestFix = fix;
        if (isAccurateFix(fix)) finishRequest();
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
    async getRestriction() {
      // With the services off, iOS also reports the permission as denied.
      if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
      const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
      if (!granted) return 'permissionDenied';
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
    },
    getCurrentFix,
    watchFixes: (listener) => subscribeToFixes(listener),
  };
}

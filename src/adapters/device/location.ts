import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { METERS_PER_NM } from '@domain/geo';
import { correctWeekRollover, createLiveFixFilter } from '@domain/tracks/fixTimes';
import {
  isAccurateFix,
  type BackgroundLocation,
  type LocationFix,
  type LocationService,
} from '@/services/location';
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

function convertLocationToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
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

// The system stores this name. Changing it stops a recording that spans an app update.
const TASK_NAME = 'saltmark-track-recording';

type LocationTaskData = { locations: Location.LocationObject[] };

export function createBackgroundLocation(logger: Logger): BackgroundLocation {
  return {
    defineTask(handleFixes) {
      TaskManager.defineTask<LocationTaskData>(TASK_NAME, async ({ data, error }) => {
        if (error) logger.logError(TASK_NAME, error);
        else await handleFixes(data.locations.map(convertLocationToFix));
      });
    },

    // The foreground service (Android) and the indicator (iOS) make foreground permission enough.
    startUpdates: (intervalMs) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        timeInterval: intervalMs,
        distanceInterval: 0,
        activityType: Location.ActivityType.OtherNavigation,
        // iOS otherwise pauses updates at anchor and does not resume them in the background.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: 'Recording your trip',
          notificationBody: 'Saltmark saves your track until you end the trip.',
          killServiceOnDestroy: false,
        },
      }),

    async stopUpdates() {
      const isRunning = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
      if (isRunning) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}

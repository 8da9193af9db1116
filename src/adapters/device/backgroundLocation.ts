import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundLocation } from '@/services/location';
import type { Logger } from '@/services/system';
import { convertLocationToFix } from './location';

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

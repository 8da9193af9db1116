import { router } from 'expo-router';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Boat, Trip } from '@domain/records/collections';
import { explainRestriction } from '@/map/explainFixFailure';
import { requestLocationPermission } from '@/map/userLocation';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { endTrip, startTrip } from '../recording/recordingActions';
import { isRecordedByDevice } from '../recording/recordingState';

const hasRequestedNotificationsState = defineLocalState({
  name: 'hasRequestedRecordingNotifications',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

/** Without this permission, Android 13 and later record a trip but hide its notification. */
async function requestNotificationPermissionOnce(store: AppStore): Promise<void> {
  if (Platform.OS !== 'android' || getLocalState(store, hasRequestedNotificationsState)) return;
  try {
    await store.services.notifications.requestPermission();
    await setLocalState(store, hasRequestedNotificationsState, true);
  } catch (error) {
    store.services.logger.logError('Request the notification permission', error);
  }
}

/** Resolves to true if the phone's settings allow GPS fixes. Otherwise it offers to open them. */
export async function requestRecordingPermission(store: AppStore): Promise<boolean> {
  await requestLocationPermission(store);
  const restriction = await store.services.location.getRestriction();
  if (restriction) await explainRestriction(store, restriction, 'record a trip');
  return restriction === null;
}

export function useStartTrip() {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return useAction('Couldn’t start the trip', async (boat: Boat) => {
    if (!(await requestRecordingPermission(store))) return;
    await requestNotificationPermissionOnce(store);
    await startTrip(store, boat);
    playHaptic('success');
  });
}

/** Asks for confirmation, ends the trip, then opens the editor for its hours and fuel. */
export function useEndTrip() {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return useAction('Couldn’t end the trip', async (trip: Trip) => {
    const isConfirmed = await confirmAction(store.services.dialogs, {
      title: 'End this trip?',
      message: isRecordedByDevice(store, trip)
        ? 'Saltmark saves the track and marks the boat’s location here.'
        : 'Another phone is recording it, so end it there if you can. Otherwise that phone adds its track when it next syncs.',
      confirmLabel: 'End Trip',
      cancelLabel: 'Keep Recording',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('warning');
    await endTrip(store, trip.id);
    router.push(`/trips/edit?id=${trip.id}&hasJustEnded=true`);
  });
}

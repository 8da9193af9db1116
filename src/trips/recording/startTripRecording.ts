import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { subscribeToEvent } from '@/store/events';
import { subscribeToRecords } from '@/store/records';
import { addSignOutHandler } from '@/store/session';
import { reconcileRecording } from './reconcileRecording';
import { endTrip } from './recordingActions';
import { enqueueRecordingTask, findRecordedTrip, getRecordingState } from './recordingState';

/** Ends the trip, so that a sign-in days later does not resume it from wherever the phone is. */
async function stopForSignOut(store: AppStore): Promise<void> {
  const trip = findRecordedTrip(store);
  try {
    if (trip) await endTrip(store, trip.id);
  } finally {
    getRecordingState(store).deletedTrips = [];
    await store.services.backgroundLocation.stopUpdates();
  }
}

async function reconcileAfterTripChange(store: AppStore): Promise<void> {
  const { liveTrack, deletedTrips } = getRecordingState(store);
  const hasRecordingChanged = findRecordedTrip(store)?.id !== liveTrack?.tripId;
  if (hasRecordingChanged || deletedTrips.length > 0) await reconcileRecording(store);
}

/** Resumes this device's active trip, and stops recording when any device ends or deletes it. */
export function startTripRecording(store: AppStore): Unsubscribe {
  const requestReconciliation = () =>
    void enqueueRecordingTask(store, () => reconcileRecording(store));
  const subscriptions = [
    subscribeToRecords(store, 'trips', () =>
      enqueueRecordingTask(store, () => reconcileAfterTripChange(store)),
    ),
    // The user may have changed the location permission in the system settings.
    subscribeToEvent(store, 'foreground', requestReconciliation),
    addSignOutHandler(store, () => stopForSignOut(store)),
  ];
  requestReconciliation();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

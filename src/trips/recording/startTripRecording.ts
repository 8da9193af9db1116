import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { subscribeToEvent } from '@/store/events';
import { addLocalDataCheck, addSignOutHandler, addSignOutWarning } from '@/store/session';
import { stopRecording } from './reconcileRecording';
import { endTrip, resumeRecording } from './recordingActions';
import { findRecordedTrip, getRecordingState } from './recordingState';
import { listTripsWithChunks } from './trackChunks';

const SIGN_OUT_WARNING = 'A trip is being recorded. Signing out ends it and saves its track.';

/** Ends the trip, so that a sign-in days later does not resume it from wherever the phone is. */
async function endRecordedTrip(store: AppStore): Promise<void> {
  const trip = findRecordedTrip(store);
  try {
    if (trip) await endTrip(store, trip.id);
  } finally {
    await stopRecording(store);
  }
}

function subscribeToRecordedTrip(store: AppStore, listener: () => void): Unsubscribe {
  return subscribeToEvent(store, 'trips', () => {
    const { liveTrack, deletedTrips } = getRecordingState(store);
    if (findRecordedTrip(store)?.id !== liveTrack?.tripId || deletedTrips.length > 0) listener();
  });
}

/** Resumes this device's active trip, and stops recording when any device ends or deletes it. */
export function startTripRecording(store: AppStore): Unsubscribe {
  const { stopTask } = startTask(store, {
    operation: 'Resume the trip recording',
    // In the background, the user may have changed the location settings.
    triggers: ['foreground', (listener) => subscribeToRecordedTrip(store, listener)],
    runTask: () => resumeRecording(store),
  });
  return combineSubscriptions([
    stopTask,
    addSignOutWarning(store, () => findRecordedTrip(store) && SIGN_OUT_WARNING),
    addLocalDataCheck(store, async () => (await listTripsWithChunks(store)).length > 0),
    addSignOutHandler(store, () => endRecordedTrip(store)),
  ]);
}

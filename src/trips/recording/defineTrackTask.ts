import type { LocationFix } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import { restoreSession } from '@/store/session';
import { appendFixes } from './appendPoints';
import { reconcileRecording } from './reconcileRecording';
import { enqueueRecordingTask, findRecordedTrip } from './recordingState';

async function recordFixes(store: AppStore, fixes: LocationFix[]): Promise<void> {
  // The system can start the task in a new process, with no screen to load the records.
  await restoreSession(store);
  if (store.session.status === 'failed') return;
  const trip = findRecordedTrip(store);
  await (trip ? appendFixes(store, trip, fixes) : reconcileRecording(store));
}

/** Must be called synchronously at startup: the system unregisters a task with no handler. */
export function defineTrackTask(store: AppStore): void {
  const { backgroundLocation, logger } = store.services;
  backgroundLocation.defineTask((fixes) =>
    enqueueRecordingTask(store, () => recordFixes(store, fixes)).catch((error) =>
      logger.logError('Record location fixes', error),
    ),
  );
}

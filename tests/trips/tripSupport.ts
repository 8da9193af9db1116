import { buildBoatFields } from '@tests/support/recordFields';
import { buildTrack } from '@tests/support/syntheticTracks';
import { getRecord, saveRecord } from '@/store/records';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';
import { startTrip } from '@/trips/recording/recordingActions';
import { enqueueRecordingTask } from '@/trips/recording/recordingState';
import { startTripRecording } from '@/trips/recording/startTripRecording';

export function saveBoat(device, overrides = {}, id = 'boat-1') {
  return saveRecord(
    device.store,
    'boats',
    id,
    buildBoatFields({ engineHoursReadAt: 0, ...overrides }),
  );
}

/** Resolves after the recording tasks that are already queued. */
export function waitForRecording(device) {
  return enqueueRecordingTask(device.store, async () => {});
}

/** Starts the recording services as a launch of the app does. */
export function launchRecording(device) {
  defineTrackTask(device.store);
  startTripRecording(device.store);
  return waitForRecording(device);
}

export function startBoatTrip(device, boatId = 'boat-1') {
  return startTrip(device.store, getRecord(device.store, 'boats', boatId));
}

/** Delivers `fixes` one at a time, and leaves the clock and the phone at the last one. */
export async function deliverTrack({ services }, fixes) {
  for (const fix of fixes) await services.backgroundLocation.deliverFixes([fix]);
  const { lat, lon, timeMs } = fixes.at(-1);
  services.clock.setTimeMs(timeMs);
  services.location.setPosition({ lat, lon });
}

/** Builds a track that starts at the present time of `device`. */
export function buildFixes(device, options) {
  return buildTrack({ speedKt: 20, startMs: device.services.clock.getTimeMs(), ...options });
}

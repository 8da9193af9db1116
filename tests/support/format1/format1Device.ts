import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { restartDevice } from '@dev/devices/fakeDevice';
import { createMemoryDevice } from '@dev/devices/memoryDevice';
import account from './account.json';

/*
 * account.json and files.zip are a phone and its server as release 1.0 wrote them. Never edit them;
 * add a fixture for a new format. The phone is offline in the middle of a trip.
 *
 * boat-twin        2 engines, 406.5 h after trip-manual and trip-recorded; photo-boat
 * trip-active      being recorded on boat-twin, 13 points
 * trip-pending     ended on boat-skiff (52.5 h); neither it nor its track is uploaded
 * service-oil      done at 298 h and 395 h; service-impeller is overdue and was reminded
 * catch-redfish    photo-uploaded; the removal of photo-removed is queued
 * catch-snook      an edit is pending
 * catch-pending    not uploaded, nor is photo-queued
 * plan-tarpon      edited by a second phone since this phone's last pull
 * area-egmont      a complete offline area
 */

export const FORMAT_1_UID = 'user-1';
export const FORMAT_1_TIME_MS = account.timeMs;

const FILES = unzipSync(readFileSync(join(__dirname, 'files.zip')));

async function writeFiles({ services, backend }) {
  const fileStores = { documents: services.documentFiles, server: backend.mediaFiles };
  for (const [fullPath, modifiedAt] of Object.entries(account.fileTimes)) {
    const [root, ...segments] = fullPath.replace('photoFiles', 'fake-media').split('/');
    services.clock.setTimeMs(modifiedAt);
    await fileStores[root].writeBytes(segments.join('/'), FILES[fullPath]);
  }
}

function writeServerRecords({ services, backend }) {
  const records = Object.entries(account.serverRecords)
    .map(([path, text]) => ({ path, ...JSON.parse(text) }))
    .sort((first, second) => first.syncedAt - second.syncedAt);
  for (const { path, syncedAt, ...data } of records) {
    const [collection, id] = path.split('/');
    services.clock.setTimeMs(syncedAt);
    backend.remoteRecords.putDocument(FORMAT_1_UID, { collection, document: { ...data, id } });
  }
  backend.remoteRecords.removeMarker(FORMAT_1_UID);
}

/** Returns the phone before the first launch of this release, which `restartDevice` performs. */
export async function createFormat1Device(options = {}) {
  const device = createMemoryDevice({ ...options, timeMs: FORMAT_1_TIME_MS });
  const { services, backend, login } = device;
  await backend.auth.signUp(login.email, login.password);
  await services.storage.multiSet(Object.entries(account.storage));
  await writeFiles(device);
  writeServerRecords(device);
  for (const notification of account.scheduledNotifications) {
    await services.notifications.scheduleNotification(notification);
  }
  services.clock.setTimeMs(FORMAT_1_TIME_MS);
  return device;
}

/** Returns the phone after its first launch of this release. It is online and has not synced. */
export async function openFormat1Device(options = {}) {
  const device = await createFormat1Device(options);
  await restartDevice(device);
  return device;
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { restartDevice } from '@dev/devices/fakeDevice';
import { createMemoryDevice } from '@dev/devices/memoryDevice';

/*
 * format1/ and format2/ hold a phone and its server as releases 1.0 and 2.0 wrote them. Never edit
 * them; add a directory for a new release. In each, the phone is offline in the middle of a trip.
 *
 * boat-twin        2 engines, 406.5 h after trip-manual and trip-recorded; photo-boat
 * trip-active      being recorded on boat-twin, 13 points
 * trip-pending     ended on boat-skiff (52.5 h); neither it nor its track is uploaded
 * service-oil      last done at 395 h; service-impeller is overdue and was reminded
 * catch-redfish    photo-uploaded; the removal of photo-removed is queued
 * catch-snook      an edit is pending
 * catch-pending    not uploaded, nor is photo-queued
 * plan-tarpon      edited by a second phone since this phone's last pull
 * area-egmont      a complete offline area
 *
 * Format 2 also has a record in each of its collections, a second engine that is 1 h ahead, a Go To,
 * and the backup that the phone exported last.
 */

export const RELEASED_UID = 'user-1';

export function readReleasedFile(formatNumber, fileName) {
  return readFileSync(join(__dirname, `format${formatNumber}`, fileName));
}

/** Returns the phone's storage and the server's documents, as those of the account `uid`. */
export function readReleasedAccount(formatNumber, uid = RELEASED_UID) {
  const text = readReleasedFile(formatNumber, 'account.json').toString();
  return JSON.parse(text.replaceAll(RELEASED_UID, uid));
}

async function writeFiles({ services, backend }, fileTimes, bytesByPath) {
  const fileStores = { documents: services.documentFiles, server: backend.mediaFiles };
  for (const [fullPath, modifiedAt] of Object.entries(fileTimes)) {
    const [root, ...segments] = fullPath.replace('photoFiles', 'fake-media').split('/');
    services.clock.setTimeMs(modifiedAt);
    await fileStores[root].writeBytes(segments.join('/'), bytesByPath[fullPath]);
  }
}

function writeServerRecords({ services, backend }, { serverRecords, serverMarker }) {
  const { remoteRecords } = backend;
  for (const [path, text] of Object.entries(serverRecords)) {
    const [collection, id] = path.split('/');
    const { syncedAt, ...data } = JSON.parse(text);
    // With no marker, a document gets exactly the time of the clock.
    remoteRecords.removeMarker(RELEASED_UID);
    services.clock.setTimeMs(syncedAt);
    remoteRecords.putDocument(RELEASED_UID, { collection, document: { ...data, id } });
  }
  if (serverMarker) remoteRecords.putMarker(RELEASED_UID, serverMarker);
  else remoteRecords.removeMarker(RELEASED_UID);
}

/** Returns the phone before the first launch of this release, which `restartDevice` performs. */
export async function createReleasedDevice(formatNumber, options = {}) {
  const account = readReleasedAccount(formatNumber);
  const bytesByPath = unzipSync(readReleasedFile(formatNumber, 'files.zip'));
  const device = createMemoryDevice({ ...options, timeMs: account.timeMs });
  const { services, backend, login } = device;
  await backend.auth.signUp(login.email, login.password);
  await services.storage.multiSet(Object.entries(account.storage));
  await writeFiles(device, account.fileTimes, bytesByPath);
  writeServerRecords(device, account);
  for (const notification of account.scheduledNotifications) {
    await services.notifications.scheduleNotification(notification);
  }
  services.clock.setTimeMs(account.timeMs);
  return device;
}

/** Returns the phone after its first launch of this release. It is online and has not synced. */
export async function openReleasedDevice(formatNumber, options = {}) {
  const device = await createReleasedDevice(formatNumber, options);
  await restartDevice(device);
  return device;
}

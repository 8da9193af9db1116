import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { photoQueueState } from '@/photos/photoQueue';
import { listPhotoIds } from '@/photos/photoActions';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { createAppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import { deleteRecord, getRecord, getRecords } from '@/store/records';
import { restoreSession } from '@/store/session';
import { countPhotoFiles, OWNER, removeCatchPhoto, saveCatchWithPhotos } from './photoDevice';

const WRITE_METHODS = {
  storage: ['setItem', 'multiSet'],
  documentFiles: ['writeBytes', 'removePath'],
  mediaStore: ['put', 'remove'],
};

const runTasks = () => jest.advanceTimersByTimeAsync(1);

/** Returns services on which write number `lastWriteNumber` applies, but it and later ones never settle. */
function createTerminatingServices(services, lastWriteNumber) {
  let writeCount = 0;
  const isTerminated = () => writeCount >= lastWriteNumber;
  const wrapWrite =
    (write) =>
    async (...args) => {
      const writeNumber = ++writeCount;
      const result = writeNumber <= lastWriteNumber && (await write(...args));
      return isTerminated() ? new Promise(() => {}) : result;
    };

  const wrappedServices = { ...services };
  for (const [name, methods] of Object.entries(WRITE_METHODS)) {
    const wrappedMethods = methods.map((method) => [method, wrapWrite(services[name][method])]);
    wrappedServices[name] = { ...services[name], ...Object.fromEntries(wrappedMethods) };
  }
  return { services: wrappedServices, isTerminated };
}

async function runLaunch(store, operation = async () => {}) {
  const stopPhotoSync = startPhotoSync(store);
  void operation({ store });
  await runTasks();
  stopPhotoSync();
}

/** Returns one restarted device for each write after which `operation` and its tasks can be terminated. */
async function interruptAtEachWrite(operation, setUp) {
  const devices = [];
  for (let writeNumber = 1; ; writeNumber++) {
    const device = await signUpInMemory();
    await runLaunch(device.store, setUp);
    const { services, isTerminated } = createTerminatingServices(device.services, writeNumber);
    const store = createAppStore(services);
    await restoreSession(store);
    await runLaunch(store, operation);
    if (!isTerminated()) return devices;
    await restartDevice(device);
    devices.push(device);
  }
}

/** Resolves to the number of visible photos, after checking that every store agrees with it. */
async function resumeAndCountPhotos(device) {
  const { store } = device;
  await runLaunch(store);
  const catchRecord = getRecord(store, 'catches', 'catch-1');
  const photoCount = catchRecord ? listPhotoIds(store, OWNER, catchRecord.photoIds).length : 0;
  expect(countPhotoFiles(device)).toEqual({ local: photoCount, remote: photoCount });
  expect(getRecords(store, 'photos')).toHaveLength(photoCount);
  expect(getLocalState(store, photoQueueState)).toEqual({ uploads: [], removalIds: [] });
  return photoCount;
}

async function listPhotoCounts(devices) {
  const photoCounts = [];
  for (const device of devices) photoCounts.push(await resumeAndCountPhotos(device));
  return photoCounts;
}

const deleteCatch = ({ store }) => deleteRecord(store, 'catches', 'catch-1');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// The first writes of a save are those of the queue, the file and the catch.
const CATCH_WRITE_INDEX = 2;

test('a save that is interrupted before it writes its catch leaves nothing', async () => {
  const devices = await interruptAtEachWrite(saveCatchWithPhotos);
  expect(await listPhotoCounts(devices.slice(0, CATCH_WRITE_INDEX))).toEqual([0, 0]);
});

test('an interrupted upload of a saved catch completes at the next launch', async () => {
  const devices = await interruptAtEachWrite(saveCatchWithPhotos);
  expect(new Set(await listPhotoCounts(devices.slice(CATCH_WRITE_INDEX)))).toEqual(new Set([1]));
});

test('deleting the catch of an interrupted upload leaves no copy', async () => {
  const devices = (await interruptAtEachWrite(saveCatchWithPhotos)).slice(CATCH_WRITE_INDEX);
  await Promise.all(devices.map(deleteCatch));
  expect(new Set(await listPhotoCounts(devices))).toEqual(new Set([0]));
});

test('an interrupted deletion of a catch completes at the next launch', async () => {
  const devices = await interruptAtEachWrite(deleteCatch, saveCatchWithPhotos);
  expect(new Set(await listPhotoCounts(devices))).toEqual(new Set([0]));
});

test('an interrupted removal leaves the photo intact until it is queued, and completes afterwards', async () => {
  const devices = await interruptAtEachWrite(removeCatchPhoto, saveCatchWithPhotos);
  const [firstCount, ...laterCounts] = await listPhotoCounts(devices);
  expect(firstCount).toBe(1);
  expect(new Set(laterCounts)).toEqual(new Set([0]));
});

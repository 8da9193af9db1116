import {
  addEmulatorDevice,
  createEmulatorDevice,
  signUpOnEmulator,
} from '@dev/devices/emulatorDevice';
import { restartDevice, signUpDevice, type FakeDevice } from '@dev/devices/fakeDevice';
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { COLLECTION_NAMES, COLLECTIONS } from '@domain/records/collections';
import { buildContentCases } from '@tests/rules/fieldValues';
import { connectAdminApp } from '@tests/support/adminApp';
import { runWithExpectedRefusals } from '@tests/support/expectedRefusals';
import { buildCatchFields, buildRecord, buildSpotFields } from '@tests/support/recordFields';
import {
  createReleasedDevice,
  readReleasedAccount,
  RELEASED_UID,
} from '@tests/support/releasedDevice';
import { getPageKey } from '@/store/recordPages';
import {
  deleteRecord,
  getRecord,
  getRecords,
  saveRecord,
  saveRecords,
  updateRecord,
  updateRecords,
} from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { closeSession, getUserId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { buildSpotInputs, getRecordIds, saveSpot, syncStores } from '../storeDevice';

const { firestore, disconnect } = connectAdminApp(DEV_PROJECT_ID);

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(disconnect);

/** Stores `[path, data]` entries without the rules, and writes no marker. */
function putServerDocuments(uid: string, entries) {
  const batch = firestore.batch();
  for (const [path, { id, syncedAt = Date.now(), ...data }] of entries) {
    batch.set(firestore.doc(`users/${uid}/${path}`), { ...data, syncedAt: new Date(syncedAt) });
  }
  return batch.commit();
}

function buildSpotDocument(userId: string, id: string, overrides = {}) {
  return { ...buildRecord(id, buildSpotFields(overrides)), userId, deleted: false };
}

async function readServerSpotIds({ store, services }: FakeDevice) {
  const query = { collection: 'spots', maxCount: 100 } as const;
  return (await services.remoteRecords.readPage(getUserId(store), query)).map(({ id }) => id);
}

test('two phones that upload and pull at once miss nothing', async () => {
  const first = await signUpOnEmulator();
  const stores = [first, await addEmulatorDevice(first)].map(({ store }) => store);

  async function saveAndSync(store, storeIndex) {
    for (let round = 0; round < 3; round++) {
      await saveRecords(store, 'spots', buildSpotInputs(20, `spot-${storeIndex}-${round}`));
      await syncNow(store);
    }
  }

  // Both create the profile, and of two concurrent batches one can fail the marker's rule.
  await runWithExpectedRefusals(() => Promise.all(stores.map(saveAndSync)));
  await syncStores(...stores);

  expect(stores.map((store) => getRecords(store, 'spots').length)).toEqual([120, 120]);
});

test('concurrent edits of one catch are merged', async () => {
  const first = await signUpOnEmulator();
  const second = await addEmulatorDevice(first);
  await saveRecord(first.store, 'catches', 'id', buildCatchFields());
  for (const { store } of [first, second]) await syncNow(store);

  await updateRecord(first.store, 'catches', 'id', { weightLb: 8.2, photoIds: ['a'] });
  await updateRecord(second.store, 'catches', 'id', { notes: 'On a crab', photoIds: ['b'] });
  await runWithExpectedRefusals(() => syncStores(first.store, second.store));

  expect(getRecord(first.store, 'catches', 'id')).toMatchObject({
    weightLb: 8.2,
    notes: 'On a crab',
    photoIds: ['a', 'b'],
  });
});

test('a sync measures how far the clock is off', async () => {
  const { store, services } = await signUpOnEmulator();
  services.clock.setTimeMs(Date.now() - DAY_MS);

  await syncNow(store);

  expect(Math.abs(getCorrectedTimeMs(store) - Date.now())).toBeLessThan(MINUTE_MS);
});

test('one rejected write blocks no other', async () => {
  const device = await signUpOnEmulator();
  const uid = getUserId(device.store);
  const document = buildSpotDocument(uid, 'invalid', { lat: 91 });
  const key = getPageKey(uid, 'spots', 0);
  await device.services.storage.setItem(key, JSON.stringify({ state: 'pending', document }));
  await restartDevice(device);
  await saveRecords(device.store, 'spots', buildSpotInputs(25));

  await runWithExpectedRefusals(() => syncNow(device.store));

  expect(await readServerSpotIds(device)).toHaveLength(25);
  expect(device.store.syncStatus).toMatchObject({
    pendingCount: 1,
    rejectedRecords: [{ collection: 'spots', id: 'invalid' }],
  });
});

test("a second account neither reads nor uploads the first account's records", async () => {
  const device = await signUpOnEmulator();
  const otherPhone = await addEmulatorDevice(device);
  await saveSpot(device.store, 'secret');
  await closeSession(device.store);

  await signUpDevice({ ...device, login: createEmulatorDevice().login });
  await syncNow(device.store);

  expect(getRecords(device.store, 'spots')).toEqual([]);
  expect(await readServerSpotIds(device)).toEqual([]);
  expect(await readServerSpotIds(otherPhone)).toEqual([]);
});

test('a sync stops when Firebase is signed in to another account', async () => {
  const { store, services } = await signUpOnEmulator();
  await saveSpot(store, 'reef');
  const { email, password } = createEmulatorDevice().login;
  await services.auth.signUp(email, password);

  await syncNow(store);

  expect(store.syncStatus).toMatchObject({ failure: 'signInExpired', pendingCount: 1 });
});

test('a delete reaches a second phone', async () => {
  const first = await signUpOnEmulator();
  const second = await addEmulatorDevice(first);
  await saveRecords(first.store, 'spots', buildSpotInputs(2));
  await syncNow(first.store);
  await syncNow(second.store);

  await deleteRecord(first.store, 'spots', 'spot-0');
  await syncNow(first.store);
  await syncNow(second.store);

  expect(getRecordIds(second.store, 'spots')).toEqual(['spot-1']);
});

test('a name with half of an emoji is uploaded', async () => {
  const { store } = await signUpOnEmulator();
  await saveSpot(store, 'reef', 'Reef 🐟'.slice(0, -1));

  await syncNow(store);

  expect(store.syncStatus).toMatchObject({ failure: null, pendingCount: 0 });
});

test("a full batch of the records with the most fields stays within the rules' limits", async () => {
  const { store, services } = await signUpOnEmulator();
  await syncNow(store);
  const countFields = (name) => Object.keys(COLLECTIONS[name].schema.shape).length;
  const [name] = [...COLLECTION_NAMES].sort(
    (first, second) => countFields(second) - countFields(first),
  );
  const fields = buildContentCases(name).fullyPopulated[1];
  await saveRecords(
    store,
    name,
    Array.from({ length: 19 }, (_, index) => ({ id: `id-${index}`, fields })),
  );
  const writeRecords = jest.spyOn(services.remoteRecords, 'writeRecords');

  await syncNow(store);

  expect(writeRecords).toHaveBeenCalledTimes(1);
  expect(store.syncStatus.pendingCount).toBe(0);
});

/** Copies a released phone and its server documents to a new account on the emulators. */
async function openReleasedAccount(formatNumber) {
  const device = createEmulatorDevice();
  const { services, login } = device;
  const { uid } = await services.auth.signUp(login.email, login.password);
  const { storage, serverRecords, serverMarker } = readReleasedAccount(formatNumber, uid);
  const documents = Object.entries(serverRecords).map(([path, text]) => [path, JSON.parse(text)]);
  if (serverMarker) {
    const { writeCounts, syncedAtMicros } = serverMarker;
    documents.push(['sync/marker', { ...writeCounts, syncedAt: syncedAtMicros / 1000 }]);
  }
  await putServerDocuments(uid, documents);
  await services.storage.multiSet(Object.entries(storage));
  const { documentFiles } = (await createReleasedDevice(formatNumber)).services;
  for (const [path, { bytes }] of documentFiles.contents) {
    await services.documentFiles.writeBytes(path.replace(RELEASED_UID, uid), bytes);
  }
  await restartDevice(device);
  return device;
}

describe.each([1, 2])('the rules accept from an account of format %i', (formatNumber) => {
  let store;

  beforeAll(async () => {
    ({ store } = await openReleasedAccount(formatNumber));
    // A pending edit of format 1 does not name the version that it was made from.
    await (formatNumber === 1 ? runWithExpectedRefusals(() => syncNow(store)) : syncNow(store));
  });

  test('its pending edits', () => {
    expect(store.syncStatus).toMatchObject({
      failure: null,
      largeRecordFailure: null,
      pendingCount: 0,
    });
    expect(getRecord(store, 'catches', 'catch-snook').weightLb).toBe(6.5);
  });

  test('a new version of each of its records', async () => {
    for (const name of COLLECTION_NAMES.filter((name) => !COLLECTIONS[name].largeField)) {
      await updateRecords(store, name, getRecordIds(store, name), {});
    }
    await syncNow(store);
    expect(store.syncStatus).toMatchObject({
      failure: null,
      largeRecordFailure: null,
      rejectedRecords: [],
    });
  });
});

test('at 20 kbit/s a first sync of 500 catches downloads each once', async () => {
  const bytesPerMs = 20_000 / 8 / SECOND_MS;
  const { store } = await signUpOnEmulator();
  const userId = getUserId(store);
  const document = { ...buildRecord('id', buildCatchFields()), userId, deleted: false };
  await putServerDocuments(
    userId,
    Array.from({ length: 500 }, (_, index) => [`catches/catch-${index}`, document]),
  );
  const fetchFromEmulator = globalThis.fetch;
  const responseTexts = [];
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await fetchFromEmulator(url, init);
    const text = await response.clone().text();
    responseTexts.push(text);
    jest.advanceTimersByTime(Math.ceil((init.body.length + text.length) / bytesPerMs));
    return response;
  });

  await syncNow(store);

  expect(getRecords(store, 'catches')).toHaveLength(500);
  expect(responseTexts.join().match(/\/catches\/catch-/g)).toHaveLength(500);
});

import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { COLLECTIONS } from '@domain/records/collections';
import { getUnknownFields } from '@domain/records/documents';
import { getCommittedUploads } from '@/photos/photoQueue';
import { getProfile } from '@/store/profile';
import { getRecords, isRecordDeleted } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { readChunks } from '@/trips/recording/trackChunks';
import { loadTrack } from '@/trips/trackRecords';
import storedValues from './fixtures/storageFormat1.json';
import { buildUser, createStoreServices, launchStore, UID } from './storeDevice';

const TRACK_POINTS = [
  { lat: 27.7, lon: -82.58, timeMs: Date.parse('2026-06-15T12:00:00Z') },
  { lat: 27.701, lon: -82.582, timeMs: Date.parse('2026-06-15T12:00:30Z') },
];

let server;
let store;

// The fixture is what release 1.0 leaves on a phone. Never edit it; add one for a new format.
beforeEach(async () => {
  server = createMemoryRecordServer();
  const services = createStoreServices(server);
  await services.storage.multiSet(Object.entries(storedValues));
  store = await launchStore(services);
});

test('the session is restored', () => {
  expect(store.session).toEqual({ status: 'signedIn', user: buildUser() });
});

test('the device keeps its id', () => {
  expect(getDeviceId(store)).toBe('device-1');
});

test.each(
  Object.entries(storedValues)
    .filter(([key, text]) => key.includes('/records/') && !JSON.parse(text).document.deleted)
    .map(([key, text]) => ({ collection: key.split('/')[3], document: JSON.parse(text).document }))
    .filter(({ collection }) => collection !== 'profiles'),
)('the record in $collection loads and satisfies its schema', ({ collection, document }) => {
  expect(getRecords(store, collection)).toMatchObject([document]);
  expect(getUnknownFields(collection, document)).toEqual({});
  expect(
    COLLECTIONS[collection].schema.safeParse({ ...document, encodedPoints: '' }).error,
  ).toBeUndefined();
});

test('a deleted record stays deleted', () => {
  expect(isRecordDeleted(store, 'spots', 'spot-2')).toBe(true);
});

test('pending records are uploaded', async () => {
  await syncNow(store);
  expect(server.getDocuments(UID, 'catches')).toMatchObject([{ id: 'catch-1', weightLb: 8.2 }]);
  expect(server.getDocuments(UID, 'spots')).toMatchObject([{ id: 'spot-2', deleted: true }]);
});

test('a setting that was changed before the first pull applies', () => {
  expect(getProfile(store)).toMatchObject({ units: 'metric', maxWindKt: 12 });
});

test("a track's points are decoded", async () => {
  expect(await loadTrack(store, 'trip-1')).toEqual(TRACK_POINTS);
});

test('the points of an unfinished recording are decoded', async () => {
  expect(await readChunks(store, { id: 'trip-2', boatId: 'boat-1' })).toEqual(TRACK_POINTS);
});

test('a photo that was not uploaded stays queued', () => {
  expect(getCommittedUploads(store)).toMatchObject([{ photoId: 'photo-2', ownerId: 'catch-1' }]);
});

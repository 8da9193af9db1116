import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { getProfile, updateProfile } from '@/store/profile';
import { syncNow } from '@/store/sync/syncNow';
import { createStoreServices, launchStore, openDevice, UID } from './storeDevice';

test('the profile has the default settings when signed out', async () => {
  const store = await launchStore(createStoreServices());
  expect(getProfile(store)).toMatchObject({
    units: 'imperial',
    homeName: 'Tampa Bay',
    maxWindKt: 15,
    maxGustKt: 20,
    maxWaveHeightFt: 3,
  });
});

test("the first sync creates the account's profile", async () => {
  const server = createMemoryRecordServer();
  const { store } = await openDevice(server);

  await syncNow(store);

  expect(server.getDocuments(UID, 'profiles')).toMatchObject([{ authId: UID, updatedAt: 0 }]);
});

test('a field cleared before the first pull stays cleared after a restart', async () => {
  const { store, services } = await openDevice();
  await updateProfile(store, { homeLat: 30, homeName: undefined });
  const { homeLat, homeName } = getProfile(await launchStore(services));
  expect([homeLat, homeName]).toEqual([30, undefined]);
});

test("a setting changed before the first pull keeps the account's other settings", async () => {
  const server = createMemoryRecordServer();
  const oldPhone = await openDevice(server, 'a');
  await updateProfile(oldPhone.store, { units: 'metric', homeName: 'Key West' });
  await syncNow(oldPhone.store);
  const newPhone = await openDevice(server, 'b');

  await updateProfile(newPhone.store, { maxWindKt: 12 });
  await syncNow(newPhone.store);
  await syncNow(oldPhone.store);

  const expected = { units: 'metric', homeName: 'Key West', maxWindKt: 12 };
  expect(getProfile(newPhone.store)).toMatchObject(expected);
  expect(getProfile(oldPhone.store)).toMatchObject(expected);
});

import { createFakeNetwork } from '@dev/fakes/fakeNetwork';
import { createFakeClock, createFakeLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { createMemoryFiles } from '@dev/fakes/memoryFiles';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import type { CollectionName } from '@domain/records/collections';
import { buildSpotFields } from '@tests/support/recordFields';
import type { AuthUser } from '@/services/auth';
import type { RemoteRecords } from '@/services/remoteRecords';
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/appStore';
import { getRecords, saveRecord } from '@/store/records';
import { openSession, restoreSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

export const UID = 'user-1';
export const START_MS = Date.UTC(2026, 5, 15);

export function buildUser(uid = UID): AuthUser {
  return { uid, email: `${uid}@example.com`, provider: 'password' };
}

/** Only the services that the store uses. Ids are sequential, so that a seeded run repeats. */
export function createStoreServices(
  remoteRecords: RemoteRecords = createMemoryRecordServer(),
  deviceName = 'a',
) {
  const clock = createFakeClock(START_MS);
  let idCount = 0;
  return {
    clock,
    remoteRecords: { ...remoteRecords },
    storage: createMemoryStorage(),
    documentFiles: createMemoryFiles(clock, 'file:///documents'),
    cacheFiles: createMemoryFiles(clock, 'file:///cache'),
    ids: { createId: () => `${++idCount}-${deviceName}` },
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    logger: createFakeLogger(),
  };
}

type StoreServices = ReturnType<typeof createStoreServices>;

/** Simulates an app launch: only what `services` persisted survives. */
export async function launchStore(services: StoreServices): Promise<AppStore> {
  const store = createAppStore(services as unknown as Services);
  await restoreSession(store);
  return store;
}

export async function openDevice(remoteRecords?: RemoteRecords, deviceName?: string, uid = UID) {
  const services = createStoreServices(remoteRecords, deviceName);
  const store = await launchStore(services);
  await openSession(store, buildUser(uid));
  return { services, store };
}

export function saveSpot(store: AppStore, id: string, name = id): Promise<void> {
  return saveRecord(store, 'spots', id, buildSpotFields({ name }));
}

export function buildSpotInputs(count: number, idPrefix = 'spot') {
  return Array.from({ length: count }, (_, index) => ({
    id: `${idPrefix}-${index}`,
    fields: buildSpotFields(),
  }));
}

export function getRecordIds(store: AppStore, collection: CollectionName): string[] {
  return getRecords(store, collection)
    .map(({ id }) => id)
    .sort();
}

/** Returns two devices of one account, neither of which has synchronized. */
export async function openDevicePair() {
  const serverClock = createFakeClock(START_MS);
  const server = createMemoryRecordServer(serverClock.getTimeMs);
  const first = (await openDevice(server, 'a')).store;
  const second = (await openDevice(server, 'b')).store;
  const clocks = [serverClock, first.services.clock, second.services.clock];
  const advanceTime = (durationMs) => clocks.forEach((clock) => clock.advanceTime(durationMs));
  return { first, second, advanceTime };
}

/** Syncs `stores` in order, twice, so that each has the changes of all. */
export async function syncStores(...stores: AppStore[]) {
  for (const store of [...stores, ...stores]) await syncNow(store);
}

import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { DAY_MS, MINUTE_MS } from '@domain/durations';
import type { RecordDocument } from '@domain/records/documents';
import { buildBoatFields, buildTrackFields, buildTripFields } from '@tests/support/recordFields';
import { RemoteError } from '@/services/RemoteError';
import type { RecordWrite } from '@/services/remoteRecords';
import type { AppStore } from '@/store/appStore';
import { StorageError } from '@/store/errors';
import { deleteRecord, saveRecord, subscribeToRecords } from '@/store/records';
import { getSessionScope } from '@/store/sessionScope';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice, saveSpot, START_MS } from '../storeDevice';

export const SIMULATED_COLLECTIONS = ['spots', 'boats', 'trips', 'tracks'] as const;

const CLOCK_OFFSETS_MS = [-365 * DAY_MS, 0, 365 * DAY_MS];

// A delayed write becomes visible this long after its `syncedAt`.
const VISIBILITY_DELAY_MS = MINUTE_MS;

type Target = { collection: (typeof SIMULATED_COLLECTIONS)[number]; id: string };

/** A `delayed` write times out and reaches the server during a later step. */
type WriteFault = 'none' | 'lostRequest' | 'lostAcknowledgement' | 'delayed' | 'editedInFlight';

export type Operation = { deviceIndex: number } & (
  | { kind: 'edit'; target: Target; value: number }
  | { kind: 'delete'; target: Target }
  | { kind: 'sync' }
);

export type Step = {
  /** These run concurrently. */
  operations: Operation[];
  writeFault: WriteFault;
  /** Kills one device after `keyCount` storage writes, and restarts it after the step. */
  crash: { deviceIndex: number; keyCount: number } | null;
  elapsedMs: number;
};

/** A boat, its trip and that trip's track share one id. */
function saveValue(store: AppStore, { collection, id }: Target, value: number): Promise<void> {
  switch (collection) {
    case 'spots':
      return saveSpot(store, id, `Spot ${value}`);
    case 'boats':
      return saveRecord(store, collection, id, buildBoatFields({ engineHours: value }));
    case 'trips':
      return saveRecord(store, collection, id, buildTripFields({ boatId: id, fuelGal: value }));
    case 'tracks': {
      const fields = buildTrackFields({ tripId: id, pointCount: value, encodedPoints: `${value}` });
      return saveRecord(store, collection, id, fields);
    }
  }
}

async function editRecordInFlight(store: AppStore, writes: RecordWrite[]): Promise<void> {
  const { collection, document } = writes.at(-1)!;
  if (collection === 'profiles') return;
  await saveValue(store, { collection, id: document.id } as Target, 0);
}

async function runOperation(store: AppStore, operation: Operation): Promise<void> {
  try {
    if (operation.kind === 'sync') await syncNow(store);
    else if (operation.kind === 'edit') await saveValue(store, operation.target, operation.value);
    else await deleteRecord(store, operation.target.collection, operation.target.id);
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}

/** Returns the device's documents, including tombstones, by `collection/id`. */
export function getDocumentsByPath(store: AppStore): Record<string, RecordDocument> {
  const { tables } = getSessionScope(store);
  return Object.fromEntries(
    SIMULATED_COLLECTIONS.flatMap((collection) =>
      [...tables[collection].entries].map(([id, entry]) => [`${collection}/${id}`, entry.document]),
    ),
  );
}

/** Runs `steps` on three devices, then syncs them without faults and restarts them. */
export async function runSimulation(steps: Step[]) {
  const serverClock = createFakeClock(START_MS);
  const server = createMemoryRecordServer(serverClock.getTimeMs);
  const delayedWrites: (() => Promise<void>)[] = [];
  const versionsByPath: Record<string, Set<RecordDocument>> = {};
  let writeFault: WriteFault = 'none';

  function observeVersions(store: AppStore): AppStore {
    const collectVersions = () => {
      for (const [path, document] of Object.entries(getDocumentsByPath(store))) {
        (versionsByPath[path] ??= new Set()).add(document);
      }
    };
    for (const name of SIMULATED_COLLECTIONS) subscribeToRecords(store, name, collectVersions);
    return store;
  }

  async function writeWithFault(store: AppStore, uid: string, writes: RecordWrite[]) {
    if (writeFault === 'editedInFlight') await editRecordInFlight(store, writes);
    if (writeFault === 'none' || writeFault === 'editedInFlight')
      return server.writeRecords(uid, writes);
    if (writeFault === 'lostAcknowledgement') await server.writeRecords(uid, writes);
    if (writeFault === 'delayed') delayedWrites.push(() => server.writeRecords(uid, writes));
    throw new RemoteError('unavailable', writeFault);
  }

  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map(async (offsetMs, index) => {
      const device = await openDevice(server, `device${index}`);
      const { clock, remoteRecords } = device.services;
      clock.advanceTime(offsetMs);
      remoteRecords.writeRecords = (uid, writes) => writeWithFault(device.store, uid, writes);
      observeVersions(device.store);
      return device;
    }),
  );

  for (const step of steps) {
    const dueWrites = delayedWrites.splice(0);
    const crashedDevice = step.crash && devices[step.crash.deviceIndex];
    writeFault = step.writeFault;
    crashedDevice?.services.storage.interruptAfter(step.crash!.keyCount);
    await Promise.all(
      step.operations.map((operation) =>
        runOperation(devices[operation.deviceIndex]!.store, operation),
      ),
    );
    serverClock.advanceTime(-VISIBILITY_DELAY_MS);
    await Promise.allSettled(dueWrites.map((sendWrite) => sendWrite()));
    serverClock.advanceTime(VISIBILITY_DELAY_MS);
    if (crashedDevice) {
      crashedDevice.services.storage.resumeWrites();
      crashedDevice.store = observeVersions(await launchStore(crashedDevice.services));
    }
    serverClock.advanceTime(step.elapsedMs);
    for (const { services } of devices) services.clock.advanceTime(step.elapsedMs);
  }

  writeFault = 'none';
  for (const { store } of [...devices, ...devices]) await syncNow(store);
  const stores = await Promise.all(devices.map(({ services }) => launchStore(services)));
  return { stores, versionsByPath };
}

import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { DAY_MS } from '@domain/durations';
import { getDescriptor } from '@domain/records/collections';
import { getFieldGroup } from '@domain/records/mergeDocuments';
import { buildExampleContent } from '@tests/rules/fieldValues';
import { RemoteError } from '@/services/RemoteError';
import { StorageError } from '@/store/errors';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice, START_MS } from '../storeDevice';

export const RECORD_ID = 'record';

const CLOCK_OFFSETS_MS = [-365 * DAY_MS, 0, 365 * DAY_MS];
const MAX_ADDED_ELEMENT_COUNT = 4;

/** `clear` removes an element of a set field, and `edit` adds one. */
type Operation = { deviceIndex: number; kind: 'edit' | 'clear' | 'delete'; fieldIndex: number };

export type Step = {
  operation: Operation;
  /** These devices sync, and the operation starts `microtaskCount` microtasks later. */
  syncingIndexes: number[];
  microtaskCount: number;
  /** A `delayed` write times out and reaches the server after the next step. */
  writeFault: 'none' | 'lostRequest' | 'lostAcknowledgement' | 'delayed';
  /** Kills one device after `keyCount` storage writes, and restarts it after the step. */
  crash: { deviceIndex: number; keyCount: number } | null;
  elapsedMs: number;
};

/** Applies operations to a device, and in true time order to `model.expected`. */
function createModel(collection) {
  const { schema, setFields = [], constraints = [] } = getDescriptor(collection);
  const fieldNames = Object.keys(schema.shape);
  const model = { expected: buildExampleContent(collection, 0), isDeleted: false, runOperation };
  let addedElementCount = 0;

  async function editSet(store, record, name, kind, seed) {
    const isAddition = kind === 'edit' && addedElementCount++ < MAX_ADDED_ELEMENT_COUNT;
    const applyChange = (elements) =>
      isAddition ? [...elements, `id-${seed}`] : elements.filter((id) => id !== record[name][0]);
    await updateRecord(store, collection, RECORD_ID, { [name]: applyChange(record[name]) });
    model.expected[name] = applyChange(model.expected[name]);
  }

  async function editGroup(store, record, names, kind, seed) {
    const example = buildExampleContent(collection, seed);
    const canClear = (name) =>
      record[name] !== undefined && schema.shape[name].safeParse(undefined).success;
    const isCleared = kind === 'clear' && names.every(canClear);
    const patch = Object.fromEntries(
      names.map((name) => [name, isCleared ? undefined : example[name]]),
    );
    if (!constraints.every(({ isSatisfied }) => isSatisfied({ ...record, ...patch }))) return;
    await updateRecord(store, collection, RECORD_ID, patch);
    Object.assign(model.expected, patch);
  }

  async function runOperation(store, { kind, fieldIndex }: Operation, seed) {
    const record = getRecord(store, collection, RECORD_ID);
    if (!record) return;
    const name = fieldNames[fieldIndex % fieldNames.length];
    if (kind === 'delete') {
      await deleteRecord(store, collection, RECORD_ID);
      model.isDeleted = true;
    } else if (setFields.includes(name)) {
      await editSet(store, record, name, kind, seed);
    } else {
      await editGroup(store, record, getFieldGroup(collection, name), kind, seed);
    }
  }

  return model;
}

function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
}

/** Runs `steps` on one record that three devices share, then syncs and restarts them. */
export async function runSimulation(collection, steps: Step[]) {
  const serverClock = createFakeClock(START_MS);
  const server = createMemoryRecordServer(serverClock.getTimeMs);
  const model = createModel(collection);
  const delayedWrites = [];
  let writeFault = 'none';

  async function writeWithFault(uid, writes) {
    if (writeFault === 'none') return server.writeRecords(uid, writes);
    if (writeFault === 'lostAcknowledgement') await server.writeRecords(uid, writes);
    if (writeFault === 'delayed') delayedWrites.push(() => server.writeRecords(uid, writes));
    throw new RemoteError('unavailable', writeFault);
  }

  const devices = [];
  for (const [index, offsetMs] of CLOCK_OFFSETS_MS.entries()) {
    const device = await openDevice({ ...server, writeRecords: writeWithFault }, `device${index}`);
    device.services.clock.setTimeMs(START_MS + offsetMs);
    if (index === 0) await saveRecord(device.store, collection, RECORD_ID, model.expected);
    await syncNow(device.store);
    devices.push(device);
  }

  for (const [stepIndex, step] of steps.entries()) {
    serverClock.advanceTime(step.elapsedMs);
    for (const { services } of devices) services.clock.advanceTime(step.elapsedMs);
    const dueWrites = delayedWrites.splice(0);
    const crashedDevice = step.crash && devices[step.crash.deviceIndex];
    writeFault = step.writeFault;
    crashedDevice?.services.storage.interruptAfter(step.crash.keyCount);

    const syncs = step.syncingIndexes.map((index) => syncNow(devices[index].store));
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve();
    const { store } = devices[step.operation.deviceIndex];
    await model.runOperation(store, step.operation, stepIndex + 1).catch(ignoreStorageError);
    await Promise.all(syncs);
    await Promise.allSettled(dueWrites.map((sendWrite) => sendWrite()));

    if (crashedDevice) {
      crashedDevice.services.storage.resumeWrites();
      crashedDevice.store = await launchStore(crashedDevice.services);
    }
  }

  writeFault = 'none';
  for (const { store } of [...devices, ...devices]) await syncNow(store);
  const stores = await Promise.all(devices.map(({ services }) => launchStore(services)));
  return { stores, expected: model.isDeleted ? undefined : model.expected };
}

import {
  DocumentReference,
  FieldValue,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { createMemoryPushGateway } from '@dev/functions/memoryPushGateway';
import { PROFILE_ID } from '@domain/records/account';
import { createReminderFunctions } from '@functions/reminders/createReminderFunctions';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { connectAdminApp } from './adminApp';
import {
  buildBoatFields,
  buildProfileFields,
  buildPushTokenFields,
  buildServiceItemFields,
} from './recordFields';

const START_TIME_MS = Date.parse('2026-06-15T12:00:00-04:00');

/** The scheduled function with a fake gateway and clock, by default on a new emulator project. */
export function createReminderBackend({ firestore, disconnect } = connectAdminApp()) {
  const pushGateway = createMemoryPushGateway();
  const clock = createFakeClock(START_TIME_MS);

  /** `path` is `userId/collection/id`. */
  function writeRecord(path, fields) {
    const metadata = {
      userId: path.split('/')[0],
      updatedAt: 1,
      writeId: 'write-1',
      deleted: false,
    };
    return firestore
      .doc(`users/${path}`)
      .set({ ...metadata, syncedAt: FieldValue.serverTimestamp(), ...fields });
  }

  /** Adds a phone, a boat at 50 h and a 100 h item, all synchronized long before the first run. */
  function addUser(userId, itemFields = {}) {
    const fieldsByPath = {
      [`profiles/${PROFILE_ID}`]: buildProfileFields(),
      'pushTokens/phone': buildPushTokenFields(),
      'boats/boat-1': buildBoatFields({ engineHours: 50 }),
      'serviceItems/service-item-1': buildServiceItemFields({
        intervalHours: 100,
        lastDoneHours: 0,
        ...itemFields,
      }),
    };
    const syncedAt = Timestamp.fromMillis(1);
    return Promise.all(
      Object.entries(fieldsByPath).map(([path, fields]) =>
        writeRecord(`${userId}/${path}`, { ...fields, syncedAt }),
      ),
    );
  }

  function runReminders(overrides = {}) {
    const dependencies = { firestore, pushGateway, getTimeMs: clock.getTimeMs, ...overrides };
    return createReminderFunctions(dependencies).sendServiceReminders.run({});
  }

  return { firestore, disconnect, pushGateway, clock, writeRecord, addUser, runReminders };
}

/** Counts the reads of `operation` as Firestore bills them: a query with no result costs one. */
export async function countReads(operation) {
  let readCount = 0;
  const restoreFunctions = [DocumentReference, Query, Transaction].map(({ prototype }) => {
    const originalGet = prototype.get;
    prototype.get = async function (...parameters) {
      const snapshot = await originalGet.apply(this, parameters);
      readCount += snapshot.size || 1;
      return snapshot;
    };
    return () => (prototype.get = originalGet);
  });
  try {
    await operation();
    return readCount;
  } finally {
    restoreFunctions.forEach((restoreGet) => restoreGet());
  }
}

import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore/lite';
import { COLLECTION_NAMES, COLLECTIONS } from '@domain/records/collections';
import { buildContentCases } from './fieldValues';
import { setUpRulesProject } from './rulesEnvironment';

const { owner, otherUser, deletedUser, signedOut } = setUpRulesProject();

/** Returns a function that writes one new record, so that concurrent tests share no document. */
function createWriter(collectionName, id = randomUUID()) {
  return (data: object, client = owner, uid = 'user-1') => {
    const metadata = { userId: uid, updatedAt: 100, writeId: 'first', deleted: false };
    const reference = doc(client, 'users', uid, collectionName, id);
    return setDoc(reference, { ...metadata, syncedAt: serverTimestamp(), ...data });
  };
}

const NEXT_VERSION = { writeId: 'second', baseWriteId: 'first' };

const testedConstraints = new Set();

/** Equal constraints generate equal conditions, so only the first field with each needs every case. */
function selectInvalidCases({ name, constraint, contents }, fieldIndex) {
  const key = JSON.stringify(constraint);
  if (testedConstraints.has(key))
    return { name, contents: [contents[fieldIndex % contents.length]] };
  testedConstraints.add(key);
  return { name, contents };
}

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const { schema } = COLLECTIONS[collectionName];
  const path = `users/user-1/${collectionName}`;
  const { minimal, fullyPopulated, incomplete, invalidByField } = buildContentCases(collectionName);
  const createRecord = (...parameters) => createWriter(collectionName)(...parameters);

  test.concurrent('the owner creates, gets and lists a record', async () => {
    await assertSucceeds(createRecord(minimal));
    await assertSucceeds(getDoc(doc(owner, path, 'id')));
    await assertSucceeds(getDocs(query(collection(owner, path), limit(1))));
  });

  // The update is the most expensive write, so it also checks the limit of 1,000 expressions.
  test.concurrent('a fully populated record is accepted at both ends of every range', async () => {
    const writeRecord = createWriter(collectionName);
    const [lowest, highest] = fullyPopulated.map((content) => schema.parse(content));
    const metadata = { ...NEXT_VERSION, editedAt: { name: 100 }, addedAt: 100, actionId: 'a' };
    await assertSucceeds(writeRecord(lowest));
    await assertSucceeds(writeRecord({ ...highest, ...metadata }));
  });

  test.concurrent.each([
    ['another user', otherUser],
    ['a signed-out client', signedOut],
  ])('%s has no access', async (_, client) => {
    await assertFails(createRecord(minimal, client));
    await assertFails(getDoc(doc(client, path, 'id')));
    await assertFails(getDocs(collection(client, path)));
    await assertFails(getDocs(collectionGroup(client, collectionName)));
  });

  test.concurrent('a deleted account has no access', async () => {
    await assertFails(createRecord(minimal, deletedUser, 'user-3'));
    await assertFails(getDocs(collection(deletedUser, 'users/user-3', collectionName)));
  });

  test.concurrent('an unknown field is denied', async () => {
    await assertFails(createRecord({ ...minimal, role: 'admin' }));
  });

  test.concurrent('a record without a required field is denied', async () => {
    await Promise.all(incomplete.map((content) => assertFails(createRecord(content))));
  });

  test.concurrent.each(invalidByField.map(selectInvalidCases))(
    'an invalid $name is denied, as by the schema',
    async ({ contents }) => {
      expect(contents.filter((content) => schema.safeParse(content).success)).toEqual([]);
      await Promise.all(contents.map((content) => assertFails(createRecord(content))));
    },
  );

  test.concurrent('an update that was not made from the stored version is denied', async () => {
    const writeRecord = createWriter(collectionName);
    await writeRecord(minimal);
    await assertFails(writeRecord({ ...minimal, updatedAt: 200, writeId: 'second' }));
    await assertFails(writeRecord({ ...minimal, ...NEXT_VERSION, baseWriteId: 'other' }));
  });

  test.concurrent('only a tombstone without content deletes a record', async () => {
    const id = randomUUID();
    const writeRecord = createWriter(collectionName, id);
    await writeRecord(minimal);
    await assertFails(deleteDoc(doc(owner, path, id)));
    await assertFails(writeRecord({ ...minimal, ...NEXT_VERSION, deleted: true }));
    await assertSucceeds(writeRecord({ ...NEXT_VERSION, deleted: true }));
  });
});

// Every collection calls the same functions for these.
describe('the metadata', () => {
  const { minimal } = buildContentCases('spots');

  test.concurrent.each([
    { userId: 'user-2' },
    { plan: 'pro' },
    { syncedAt: Timestamp.fromMillis(0) },
    { updatedAt: 100.5 },
    { deleted: 'no' },
    { editedAt: 100 },
    { addedAt: -1 },
    { actionId: 'a/b' },
  ])('an update with %j is denied', async (overrides) => {
    const writeRecord = createWriter('spots');
    await writeRecord(minimal);
    await assertFails(writeRecord({ ...minimal, ...NEXT_VERSION, ...overrides }));
  });

  test.concurrent('a write may be repeated only unchanged', async () => {
    const writeRecord = createWriter('spots');
    await writeRecord(minimal);
    await assertSucceeds(writeRecord(minimal));
    await assertFails(writeRecord({ ...minimal, name: 'Changed' }));
  });
});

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
import { COLLECTION_NAMES, FIELD_SCHEMAS } from '@domain/records/collections';
import { buildContentCases } from './fieldValues';
import { setUpRulesProject } from './rulesEnvironment';

const { owner, otherUser, deletedUser, signedOut } = setUpRulesProject();

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const schema = FIELD_SCHEMAS[collectionName];
  const path = `users/user-1/${collectionName}`;
  const { minimal, fullyPopulated, incomplete, invalidByField } = buildContentCases(collectionName);
  let id: string;

  beforeEach(() => {
    id = randomUUID();
  });

  function writeRecord(data: object, client = owner, uid = 'user-1') {
    const metadata = { userId: uid, updatedAt: 100, writeId: 'm', deleted: false };
    const reference = doc(client, 'users', uid, collectionName, id);
    return setDoc(reference, { ...metadata, syncedAt: serverTimestamp(), ...data });
  }

  test('the owner creates, gets and lists a record', async () => {
    await assertSucceeds(writeRecord(minimal));
    await assertSucceeds(getDoc(doc(owner, path, id)));
    await assertSucceeds(getDocs(query(collection(owner, path), limit(1))));
  });

  test('a fully populated record is accepted at both ends of every range', async () => {
    for (const content of fullyPopulated) {
      await assertSucceeds(writeRecord(schema.parse(content)));
    }
  });

  test.each([
    ['another user', otherUser],
    ['a signed-out client', signedOut],
  ])('%s has no access', async (_, client) => {
    await assertFails(writeRecord(minimal, client));
    await assertFails(getDoc(doc(client, path, id)));
    await assertFails(getDocs(collection(client, path)));
    await assertFails(getDocs(collectionGroup(client, collectionName)));
  });

  test('a deleted account has no access', async () => {
    await assertFails(writeRecord(minimal, deletedUser, 'user-3'));
    await assertFails(getDocs(collection(deletedUser, 'users/user-3', collectionName)));
  });

  test.each([
    { userId: 'user-2' },
    { role: 'admin' },
    { plan: 'pro' },
    { syncedAt: Timestamp.fromMillis(0) },
    { updatedAt: 100.5 },
    { deleted: 'no' },
  ])('an update with %j is denied', async (overrides) => {
    await writeRecord(minimal);
    await assertFails(writeRecord({ ...minimal, ...overrides }));
  });

  test('a record without a required field is denied', async () => {
    await Promise.all(incomplete.map((content) => assertFails(writeRecord(content))));
  });

  test.each(invalidByField)(
    'an invalid $name is denied, as by the schema',
    async ({ contents }) => {
      expect(contents.filter((content) => schema.safeParse(content).success)).toEqual([]);
      await Promise.all(contents.map((content) => assertFails(writeRecord(content))));
    },
  );

  test('a stale version is denied', async () => {
    await writeRecord(minimal);
    await assertFails(writeRecord({ ...minimal, updatedAt: 99, writeId: 'z' }));
    await assertFails(writeRecord({ ...minimal, writeId: 'Z' }));
  });

  test('a repeated or later version is accepted', async () => {
    await writeRecord(minimal);
    await assertSucceeds(writeRecord(minimal));
    await assertSucceeds(writeRecord({ ...minimal, writeId: 'n' }));
    await assertSucceeds(writeRecord({ ...minimal, updatedAt: Date.UTC(2200, 0), writeId: 'a' }));
  });

  test('only a tombstone without content deletes a record', async () => {
    await writeRecord(minimal);
    await assertFails(deleteDoc(doc(owner, path, id)));
    await assertFails(writeRecord({ ...minimal, deleted: true, updatedAt: 101 }));
    await assertSucceeds(writeRecord({ deleted: true, updatedAt: 101 }));
  });
});

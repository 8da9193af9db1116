import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import { fieldOverrides } from '../../firestore.indexes.json';

// An override replaces a field's automatic indexes, and the emulator does not enforce indexes.
test.each(fieldOverrides.filter(({ fieldPath }) => fieldPath === 'syncedAt'))(
  'the override of $collectionGroup keeps the index that a pull uses',
  ({ indexes }) => {
    expect(indexes).toContainEqual({ order: 'ASCENDING', queryScope: 'COLLECTION' });
  },
);

test.each([
  ['tracks', 'encodedPoints'],
  ['photoFiles', 'jpeg'],
  ['conditionsCache', 'payload'],
])('%s.%s is exempt from indexing', (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
});

test.each([...REMINDER_COLLECTIONS.map((name) => [name, 'syncedAt']), ['pushTokens', 'token']])(
  '%s.%s has the collection group index that the reminders use',
  (collectionGroup, fieldPath) => {
    const indexes = expect.arrayContaining([
      { order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' },
    ]);
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes });
  },
);

import { createMemoryPushGateway } from '@dev/functions/memoryPushGateway';
import { SECOND_MS } from '@domain/durations';
import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import { createReminderFunctions } from '@functions/reminders/createReminderFunctions';
import { LEASE_DURATION_MS } from '@functions/reminders/reminderQueue';
import { fieldOverrides } from '../../../firestore.indexes.json';

const REQUEST = { auth: { uid: 'user-1' } };

test('push is available with a gateway', async () => {
  const { isPushAvailable } = createReminderFunctions({ pushGateway: createMemoryPushGateway() });
  expect(await isPushAvailable.run(REQUEST)).toBe(true);
});

test('push is unavailable without a gateway', async () => {
  const { isPushAvailable } = createReminderFunctions({ pushGateway: null });
  expect(await isPushAvailable.run(REQUEST)).toBe(false);
});

test('a signed-out caller is refused', async () => {
  const { isPushAvailable } = createReminderFunctions({ pushGateway: null });
  await expect(async () => isPushAvailable.run({})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a lease outlasts the run that holds it', () => {
  const { timeoutSeconds } = createReminderFunctions({}).sendServiceReminders.__endpoint;
  expect(LEASE_DURATION_MS).toBeGreaterThan(timeoutSeconds * SECOND_MS);
});

// The emulator does not enforce indexes.
test.each(REMINDER_COLLECTIONS)(
  '%s has the collection-group index that the scan uses',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'syncedAt',
      indexes: expect.arrayContaining([{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }]),
    });
  },
);

import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/durations';
import {
  acquireLease,
  enqueueUser,
  LEASE_DURATION_MS,
  readDueStates,
} from '@functions/reminders/reminderQueue';
import { connectAdminApp } from '@tests/support/adminApp';
import {
  buildBoatFields,
  buildProfileFields,
  buildPushTokenFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { countReads, createReminderBackend } from '@tests/support/reminderBackend';

jest.mock('firebase-functions/logger');

const ITEM_PATH = 'serviceItems/service-item-1';
const BY_DAYS = { intervalDays: 365, lastDoneAt: '2026-01-01' };

const adminApp = connectAdminApp();
let backend;

const writeRecord = (path, fields) => backend.writeRecord(`user-1/${path}`, fields);
const setEngineHours = (engineHours) =>
  writeRecord('boats/boat-1', buildBoatFields({ engineHours }));
const setProfile = (fields) => writeRecord('profiles/profile', buildProfileFields(fields));
const setWatermark = (watermarkMs) =>
  backend.firestore.doc('reminderRuns/latest').set({ watermarkMs });
const getPushedTokens = () => backend.pushGateway.sentMessages.map(({ token }) => token);

/** Runs the function and resolves to the number of pushes that this run sent. */
async function countPushesOfRun() {
  const previousCount = getPushedTokens().length;
  await backend.runReminders();
  return getPushedTokens().length - previousCount;
}

beforeEach(async () => {
  backend = createReminderBackend(adminApp);
  await Promise.all([backend.addUser('user-1'), setWatermark(Date.now() - MINUTE_MS)]);
});
afterEach(() => adminApp.clearFirestore());
afterAll(() => adminApp.disconnect());

test('a trip that passes the interval pushes the task and the boat', async () => {
  await writeRecord('trips/trip-1', buildTripFields({ startHours: 100, endHours: 104 }));
  await backend.runReminders();
  expect(backend.pushGateway.sentMessages).toEqual([
    { token: 'token-1', title: 'Overdue: Oil change', body: 'Skiff · Due at 100 h' },
  ]);
});

test('a date interval pushes at 9 am in the home region, with no change of any record', async () => {
  await backend.addUser('user-1', BY_DAYS);
  await setProfile({ homeLat: 21.3, homeLon: -157.87, syncedAt: Timestamp.fromMillis(1) });
  await enqueueUser(backend.firestore, 'user-1');

  backend.clock.setTimeMs(Date.parse('2027-01-01T08:59:00-10:00'));
  expect(await countPushesOfRun()).toBe(0);
  backend.clock.advanceTime(MINUTE_MS);
  expect(await countPushesOfRun()).toBe(1);
});

test('a write that commits after a run, with an earlier syncedAt, is found', async () => {
  await backend.runReminders();
  const syncedAt = Timestamp.fromMillis(Date.now() - 2 * MINUTE_MS);
  await writeRecord('boats/boat-1', { ...buildBoatFields({ engineHours: 104 }), syncedAt });
  expect(await countPushesOfRun()).toBe(1);
});

test('a change behind a full page of another user’s changes is found', async () => {
  const batch = backend.firestore.batch();
  const change = { userId: 'user-2', syncedAt: FieldValue.serverTimestamp() };
  for (let index = 0; index < 500; index++) {
    batch.set(backend.firestore.doc(`users/user-2/boats/boat-${index}`), change);
  }
  await batch.commit();
  await setEngineHours(104);
  expect(await countPushesOfRun()).toBe(1);
});

test('a device receives only the reminders of the user who registered its token last', async () => {
  await backend.addUser('previous-user', { task: 'Previous task', intervalHours: 10 });
  await backend.addUser('current-user', { task: 'Current task', intervalHours: 10 });
  await backend.writeRecord('current-user/pushTokens/phone', buildPushTokenFields());
  await backend.runReminders();
  expect(backend.pushGateway.sentMessages).toMatchObject([{ title: 'Overdue: Current task' }]);
});

test('idle users add no reads', async () => {
  const expectedReadCount = await countReads(backend.runReminders);
  for (const userId of ['user-2', 'user-3', 'user-4']) {
    await backend.addUser(userId, BY_DAYS);
    await enqueueUser(backend.firestore, userId);
  }
  await backend.runReminders();
  expect(await countReads(backend.runReminders)).toBe(expectedReadCount);
});

describe('an item that has become overdue', () => {
  beforeEach(() => setEngineHours(104));

  test('two overlapping runs send one push', async () => {
    await Promise.all([backend.runReminders(), backend.runReminders()]);
    expect(getPushedTokens()).toEqual(['token-1']);
  });

  test('a run that starts during a send does not repeat it', async () => {
    const send = jest.spyOn(backend.pushGateway, 'send');
    send.mockImplementationOnce(() => backend.runReminders());
    await backend.runReminders();
    await backend.runReminders();
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('the lease of a crashed run delays the push until it expires', async () => {
    const nowMs = backend.clock.getTimeMs();
    await enqueueUser(backend.firestore, 'user-1');
    const [state] = await readDueStates(backend.firestore, nowMs);
    await acquireLease(state, nowMs);

    expect(await countPushesOfRun()).toBe(0);
    backend.clock.advanceTime(LEASE_DURATION_MS);
    expect(await countPushesOfRun()).toBe(1);
  });

  test('the next run retries only the device whose push failed', async () => {
    await writeRecord('pushTokens/tablet', { token: 'token-2' });
    const send = jest.spyOn(backend.pushGateway, 'send');
    send.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.runReminders();
    const [[failedToken], [deliveredToken]] = send.mock.calls;
    // Ends the overlap, so that the retry cannot come from finding the change again.
    await setWatermark(Date.now());
    await backend.runReminders();
    expect(getPushedTokens()).toEqual([deliveredToken, failedToken]);
  });

  test('a run with no gateway marks nothing as sent', async () => {
    await backend.runReminders({ pushGateway: null });
    expect(await countPushesOfRun()).toBe(1);
  });

  test('the push waits while the setting is off', async () => {
    await setProfile({ areServiceRemindersEnabled: false });
    expect(await countPushesOfRun()).toBe(0);
    await setProfile({ areServiceRemindersEnabled: true });
    expect(await countPushesOfRun()).toBe(1);
  });

  test.each(['boats/boat-1', ITEM_PATH, 'pushTokens/phone'])(
    'a tombstone at %s prevents the push',
    async (path) => {
      await writeRecord(path, { deleted: true });
      expect(await countPushesOfRun()).toBe(0);
    },
  );

  test('an account that is being deleted gets no push and keeps no state', async () => {
    await backend.firestore.doc('deletedUsers/user-1').set({ deletedAt: 1 });
    expect(await countPushesOfRun()).toBe(0);
    expect((await backend.firestore.collection('serviceReminders').get()).size).toBe(0);
  });

  test('a failed check of another user does not prevent the push', async () => {
    await backend.addUser('user-0', { intervalDays: 7300, lastDoneAt: '9999-12-31' });
    await enqueueUser(backend.firestore, 'user-0');
    expect(await countPushesOfRun()).toBe(1);
  });
});

describe('an item that has been pushed', () => {
  beforeEach(async () => {
    await setEngineHours(230);
    await backend.runReminders();
  });

  test('more hours do not push again', async () => {
    await setEngineHours(240);
    expect(await countPushesOfRun()).toBe(0);
  });

  test('after a corrected reading, it pushes again when it is really overdue', async () => {
    await setEngineHours(23);
    await backend.runReminders();
    await setEngineHours(100);
    expect(await countPushesOfRun()).toBe(1);
  });
});

describe('a boat with two engines', () => {
  const setTwinHours = (engineHours) =>
    writeRecord('boats/boat-1', buildBoatFields({ engineHours, engineCount: 2 }));

  test('a push by release 1.0 is repeated for neither engine', async () => {
    const observation = { cycleId: 'service-item-1', engineHours: 104, date: '2026-06-15' };
    const delivery = {
      itemId: 'service-item-1',
      observation,
      remindedTokens: [],
      isComplete: true,
    };
    await backend.firestore
      .doc('serviceReminders/user-1')
      .set({ userId: 'user-1', deliveries: [delivery] });
    await setTwinHours(104);
    expect([await countPushesOfRun(), await countPushesOfRun()]).toEqual([0, 0]);
  });

  test('a reminder that release 1.0 showed on the phone is pushed for neither engine', async () => {
    await writeRecord('pushTokens/phone', { token: 'token-1', remindedCycleIds: 'service-item-1' });
    await setTwinHours(104);
    expect(await countPushesOfRun()).toBe(0);
  });
});

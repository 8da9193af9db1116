import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildBoatFields, buildServiceItemFields } from '@tests/support/recordFields';
import { signOut } from '@/account/signOut';
import { startServiceReminders } from '@/maintenance/startServiceReminders';
import { addServiceItems, logService } from '@/maintenance/serviceActions';
import { updateProfile } from '@/store/profile';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

const NOW_MS = Date.parse('2026-06-15T12:00:00-04:00');
const DUE_SOON_MS = Date.parse('2026-11-26T09:00:00-05:00');
const OVERDUE_MS = Date.parse('2027-01-01T09:00:00-05:00');
const BY_HOURS = { intervalHours: 100, lastDoneHours: 0 };
const BY_DAYS = { intervalDays: 365, lastDoneAt: '2026-01-01' };

let device, stopReminders;

const getDeliveredTitles = () => device.services.notifications.delivered.map(({ title }) => title);
const getScheduledTimes = () =>
  [...device.services.notifications.scheduled.values()].map(({ timeMs }) => timeMs);

/** The fakes use no timers, so the reminders are current after one turn of the event loop. */
async function applyChange(action, ...parameters) {
  await action(device.store, ...parameters);
  await flushPromises();
}

const saveItem = (fields) =>
  applyChange(saveRecord, 'serviceItems', 'oil', buildServiceItemFields(fields));
const setEngineHours = (engineHours) =>
  applyChange(updateRecord, 'boats', 'boat-1', { engineHours });
const setRemindersEnabled = (isEnabled) =>
  applyChange(updateProfile, { areServiceRemindersEnabled: isEnabled });
const savePushToken = () =>
  applyChange(saveRecord, 'pushTokens', getDeviceId(device.store), { token: 'token-1' });
const enterForeground = () => applyChange(device.services.lifecycle.enterForeground);

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS });
  await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields({ engineHours: 0 }));
  stopReminders = startServiceReminders(device.store);
});
afterEach(() => stopReminders());

describe('an interval in hours', () => {
  beforeEach(() => saveItem(BY_HOURS));

  test('the due-soon notification names the task and the boat, and links to the item', async () => {
    await setEngineHours(90);
    expect(device.services.notifications.delivered).toMatchObject([
      { title: 'Due soon: Oil change', body: 'Skiff · Due at 100 h', href: '/service/item?id=oil' },
    ]);
  });

  test('each reminder is delivered once in a cycle', async () => {
    for (const engineHours of [50, 90, 95, 104, 110]) await setEngineHours(engineHours);
    expect(getDeliveredTitles()).toEqual(['Due soon: Oil change', 'Overdue: Oil change']);
  });

  test('an item logged at 230 h is reported overdue again at 330 h', async () => {
    await setEngineHours(230);
    await applyChange(logService, 'oil', { doneAt: '2026-06-15', hours: 230 });
    await setEngineHours(330);
    expect(getDeliveredTitles()).toEqual(['Overdue: Oil change', 'Overdue: Oil change']);
  });

  test('logging old work that leaves the item overdue repeats nothing', async () => {
    await setEngineHours(230);
    await applyChange(logService, 'oil', { doneAt: '2025-06-15', hours: 110 });
    expect(getDeliveredTitles()).toHaveLength(1);
  });

  test('a restart repeats nothing', async () => {
    await setEngineHours(104);
    stopReminders();
    await restartDevice(device);
    stopReminders = startServiceReminders(device.store);
    await enterForeground();
    expect(getDeliveredTitles()).toHaveLength(1);
  });

  test('nothing is delivered while the setting is off', async () => {
    await setRemindersEnabled(false);
    await setEngineHours(104);
    expect(getDeliveredTitles()).toEqual([]);
  });

  test('switching the setting off and on repeats nothing', async () => {
    await setEngineHours(104);
    await setRemindersEnabled(false);
    await setRemindersEnabled(true);
    expect(getDeliveredTitles()).toHaveLength(1);
  });

  test('a reminder waits for the permission', async () => {
    device.services.notifications.setPermission('undetermined');
    await setEngineHours(104);
    expect(getDeliveredTitles()).toEqual([]);

    device.services.notifications.setPermission('granted');
    await enterForeground();
    expect(getDeliveredTitles()).toEqual(['Overdue: Oil change']);
  });

  test('a failed notification is retried', async () => {
    jest
      .spyOn(device.services.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Unavailable'));
    await setEngineHours(104);
    await enterForeground();
    expect(getDeliveredTitles()).toEqual(['Overdue: Oil change']);
  });
});

describe('an interval in days', () => {
  beforeEach(() => saveItem(BY_DAYS));

  test('both reminders are scheduled ahead, for 9 am', () => {
    expect(getScheduledTimes()).toEqual([DUE_SOON_MS, OVERDUE_MS]);
  });

  test('the times follow the zone of the home region', async () => {
    await applyChange(updateProfile, { homeLat: 21.3, homeLon: -157.87 });
    expect(getScheduledTimes()).toContain(Date.parse('2027-01-01T09:00:00-10:00'));
  });

  test('a weekly item has no due-soon reminder', async () => {
    await saveItem({ intervalDays: 7, lastDoneAt: '2026-06-15' });
    expect(getScheduledTimes()).toEqual([Date.parse('2026-06-22T09:00:00-04:00')]);
  });

  test('logging the service moves the reminders to the next cycle', async () => {
    await applyChange(logService, 'oil', { doneAt: '2026-06-15' });
    expect(getScheduledTimes()).toEqual([
      Date.parse('2027-05-10T09:00:00-04:00'),
      Date.parse('2027-06-15T09:00:00-04:00'),
    ]);
  });

  test.each([
    ['deleting the item', () => applyChange(deleteRecord, 'serviceItems', 'oil')],
    ['deleting the boat', () => applyChange(deleteRecord, 'boats', 'boat-1')],
    ['switching the setting off', () => setRemindersEnabled(false)],
    ['signing out', () => applyChange(signOut)],
  ])('%s cancels the reminders', async (_description, applyAction) => {
    await applyAction();
    expect(getScheduledTimes()).toEqual([]);
  });

  test('a reminder that the system delivered is not repeated when the app opens', async () => {
    device.services.clock.setTimeMs(OVERDUE_MS + 1);
    await enterForeground();
    expect(getDeliveredTitles()).toEqual([]);
  });

  test('a reminder missed while signed out is delivered at the next sign-in', async () => {
    await applyChange(signOut);
    device.services.clock.setTimeMs(OVERDUE_MS + 1);
    await applyChange(() => signInDevice(device));
    await applyChange(syncNow);
    expect(getDeliveredTitles()).toEqual(['Overdue: Oil change']);
  });

  test('hours that come first replace the scheduled reminders', async () => {
    await saveItem({ ...BY_DAYS, ...BY_HOURS });
    await setEngineHours(104);
    expect(getDeliveredTitles()).toEqual(['Overdue: Oil change']);
    expect(getScheduledTimes()).toEqual([]);
  });

  test('only the earliest 40 notifications are scheduled', async () => {
    const laterItems = Array(40).fill({ task: 'Wax', intervalDays: 730, lastDoneAt: '2026-01-01' });
    await applyChange(addServiceItems, 'boat-1', laterItems);
    expect(getScheduledTimes()).toHaveLength(40);
    expect(getScheduledTimes()).toEqual(expect.arrayContaining([DUE_SOON_MS, OVERDUE_MS]));
  });
});

describe('a device with a push token', () => {
  beforeEach(() => saveItem({ ...BY_DAYS, ...BY_HOURS }));

  test('schedules only the due-soon reminder', async () => {
    await savePushToken();
    expect(getScheduledTimes()).toEqual([DUE_SOON_MS]);
  });

  test('leaves an overdue item to the server, also after it loses the token', async () => {
    await savePushToken();
    await setEngineHours(104);
    await applyChange(deleteRecord, 'pushTokens', getDeviceId(device.store));
    expect(getDeliveredTitles()).toEqual([]);
  });

  test('reports the overdue reminders that it showed before it had the token', async () => {
    await setEngineHours(104);
    await savePushToken();
    expect(getRecord(device.store, 'pushTokens', getDeviceId(device.store)).remindedCycleIds).toBe(
      'oil',
    );
  });
});

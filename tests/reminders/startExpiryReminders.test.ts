import { setImmediate as flushPromises } from 'node:timers/promises';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildChecklistItemFields } from '@tests/support/recordFields';
import { startExpiryReminders } from '@/reminders/startExpiryReminders';
import { REMINDER_SOURCES } from '@/reminders/updateReminders';
import { deleteRecord, saveRecord } from '@/store/records';

const REMINDER_TIME_MS = Date.parse('2026-12-01T09:00:00-05:00');

let device, stopReminders;

const listScheduled = () => [...device.services.notifications.scheduled.values()];

async function saveLicense(expiresOn) {
  await saveRecord(device.store, 'papers', 'paper-1', {
    kind: 'license',
    name: 'Florida',
    expiresOn,
  });
  await flushPromises();
}

async function enterForeground() {
  device.services.lifecycle.enterForeground();
  await flushPromises();
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.parse('2026-06-15T12:00:00-04:00') });
  stopReminders = startExpiryReminders(device.store);
});
afterEach(() => stopReminders());

test('a paper has a reminder at 9 am, 30 days before it expires', async () => {
  await saveLicense('2026-12-31');
  expect(listScheduled()).toMatchObject([
    {
      title: 'Expires soon: Fishing license',
      body: 'Florida · Expires Dec 31, 2026',
      href: '/papers/detail?id=paper-1',
      timeMs: REMINDER_TIME_MS,
    },
  ]);
});

test('a checklist item has a reminder', async () => {
  const fields = buildChecklistItemFields({ text: 'Flares', expiresOn: '2026-12-31' });
  await saveRecord(device.store, 'checklistItems', 'item-1', fields);
  await enterForeground();
  expect(listScheduled()).toMatchObject([
    { title: 'Expires soon: Flares', timeMs: REMINDER_TIME_MS },
  ]);
});

test('a paper that expires within 30 days is reported once', async () => {
  await saveLicense('2026-06-30');
  await enterForeground();
  expect(device.services.notifications.delivered).toHaveLength(1);
});

test('a paper that has expired is not reported', async () => {
  await saveLicense('2026-06-14');
  expect(device.services.notifications.delivered).toEqual([]);
});

test('a renewal replaces the reminder', async () => {
  await saveLicense('2026-09-30');
  await saveLicense('2026-12-31');
  expect(listScheduled()).toMatchObject([{ timeMs: REMINDER_TIME_MS }]);
});

test('deleting a paper cancels its reminder', async () => {
  await saveLicense('2026-12-31');
  await deleteRecord(device.store, 'papers', 'paper-1');
  await flushPromises();
  expect(listScheduled()).toEqual([]);
});

test('all sources together schedule no more than the 64 notifications that iOS keeps', () => {
  const counts = Object.values(REMINDER_SOURCES).map(({ maxScheduledCount }) => maxScheduledCount);
  expect(counts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(64);
});

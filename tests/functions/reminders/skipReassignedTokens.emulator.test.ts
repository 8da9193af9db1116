import { buildPushTokenFields } from '@tests/support/recordFields';
import { createReminderBackend } from '@tests/support/reminderBackend';

const backend = createReminderBackend();
afterAll(() => backend.disconnect());

test('a phone receives only the reminders of the user who registered its token last', async () => {
  await backend.addUser('previous-user', { task: 'Previous task', intervalHours: 10 });
  await backend.addUser('current-user', { task: 'Current task', intervalHours: 10 });
  await backend.writeRecord('current-user/pushTokens/phone', buildPushTokenFields());

  await backend.runReminders();

  expect(backend.pushGateway.sentMessages).toMatchObject([{ title: 'Overdue: Current task' }]);
});

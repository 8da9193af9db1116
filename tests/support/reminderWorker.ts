// Runs the scheduled function twice for each user id that it receives, and replies with the pushes.
// It is a separate process because the Admin SDK does not load under the phone presets.
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import { connectAdminApp } from './adminApp';
import { createReminderBackend } from './reminderBackend';

const sharedProject = connectAdminApp(DEV_PROJECT_ID);
// On the shared project, the function would also send the pushes of parallel tests.
const backend = createReminderBackend();

async function copyCollection(path) {
  const { docs } = await sharedProject.firestore.collection(path).get();
  for (const document of docs) await backend.firestore.doc(document.ref.path).set(document.data());
}

async function collectPushes(userId) {
  await Promise.all(REMINDER_COLLECTIONS.map((name) => copyCollection(`users/${userId}/${name}`)));
  await backend.runReminders();
  await backend.runReminders();
  return backend.pushGateway.sentMessages.splice(0);
}

process.on('message', async (userId) => process.send(await collectPushes(userId).catch(String)));
process.on('disconnect', () => process.exit());

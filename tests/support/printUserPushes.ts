// Runs the scheduled function twice for the user in `argv[2]` and prints its pushes as JSON.
// It is a separate process because the Admin SDK does not load under the phone presets.
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import { connectAdminApp } from './adminApp';
import { createReminderBackend } from './reminderBackend';

async function printUserPushes(userId) {
  const sharedProject = connectAdminApp(DEV_PROJECT_ID);
  const backend = createReminderBackend();
  // On the shared project, the function would also send the pushes of parallel tests.
  for (const collection of REMINDER_COLLECTIONS) {
    const { docs } = await sharedProject.firestore
      .collection(`users/${userId}/${collection}`)
      .get();
    for (const document of docs)
      await backend.firestore.doc(document.ref.path).set(document.data());
  }
  await backend.runReminders();
  await backend.runReminders();
  process.stdout.write(JSON.stringify(backend.pushGateway.sentMessages));
  await Promise.all([sharedProject.disconnect(), backend.disconnect()]);
}

void printUserPushes(process.argv[2]);

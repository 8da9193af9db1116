import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '@/adapters/firebase/firebaseClient';
import { DEV_PROJECT_ID, getPorts } from './emulatorSettings';

export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const ports = getPorts();
  const options = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };
  const client = createFirebaseClient(options, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

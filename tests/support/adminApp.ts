import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST } from '@dev/emulatorSettings';

/** Connects the Admin SDK to the emulators. The default `projectId` has no other users. */
export function connectAdminApp(projectId = `demo-${randomUUID()}`) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, randomUUID());
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    /** Empties the project, which is much faster than creating another. */
    clearFirestore: () => fetch(documentsUrl, { method: 'DELETE' }),
    disconnect: () => deleteApp(app),
  };
}

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export type FirebaseClient = { auth: Auth; firestore: Firestore; functions: Functions };

/**
 * Uses Firestore Lite because, offline, the full SDK never settles a write and answers a query
 * with an empty result. `appName` separates several clients in one process.
 */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { getPorts, LOOPBACK_HOST } from '@dev/emulatorSettings';
import { RULES_PATH } from '../../scripts/rules/buildRules';

/** Loads firestore.rules into a new project, and returns clients of the SDK that the app uses. */
export function setUpRulesProject() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const port = getPorts().firestore;

  function createClient(mockUserToken?: { sub: string } | 'owner') {
    const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, port, { mockUserToken });
    return firestore;
  }

  beforeAll(async () => {
    // The SDK logs every denied request.
    setLogLevel('silent');
    const firestore = { host: LOOPBACK_HOST, port, rules: readFileSync(RULES_PATH, 'utf8') };
    const environment = await initializeTestEnvironment({ projectId, firestore });
    await environment.cleanup();
    // `owner` is the emulator's administrator token, to which the rules do not apply.
    await setDoc(doc(createClient('owner'), 'deletedUsers/user-3'), {});
  });

  return {
    owner: createClient({ sub: 'user-1' }),
    otherUser: createClient({ sub: 'user-2' }),
    deletedUser: createClient({ sub: 'user-3' }),
    signedOut: createClient(),
    server: createClient('owner'),
  };
}

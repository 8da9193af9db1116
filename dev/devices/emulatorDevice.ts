import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { createBackendServices } from '@/adapters/firebase/createBackendServices';
import type { FirebaseClient } from '@/adapters/firebase/firebaseClient';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { createEmulatorClient } from '../emulatorClient';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { createFakeClock } from '../fakes/fakeSystem';
import { createSampleConditions } from '../fakes/sampleConditions';
import type { Login } from '../testLogin';
import { createFakeDevice, signInDevice, signUpDevice, type FakeDevice } from './fakeDevice';

type EmulatorDeviceOptions = { login?: Login; client?: FirebaseClient };

/** Returns a client that shares no state with the other clients in this process. */
export function createIsolatedClient(): FirebaseClient {
  return createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
}

/** Returns a signed-out device that uses the production Firebase adapters on the emulators. */
export function createEmulatorDevice(options: EmulatorDeviceOptions = {}): FakeDevice {
  const clock = createFakeClock();
  const client = options.client ?? createIsolatedClient();
  const backend = {
    ...createBackendServices(client),
    remoteConditions: createSampleConditions(client),
    createMediaStore: createFirestoreMediaStore.bind(null, client),
  };
  return createFakeDevice(backend, clock, options.login);
}

export function signUpOnEmulator(options?: EmulatorDeviceOptions): Promise<FakeDevice> {
  return signUpDevice(createEmulatorDevice(options));
}

/** Signs a new phone in to the account of `firstDevice`. It has not synchronized yet. */
export function addEmulatorDevice({ login }: FakeDevice): Promise<FakeDevice> {
  return signInDevice(createEmulatorDevice({ login }));
}

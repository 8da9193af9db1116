import { createDirectoryMediaStore } from '../fakes/directoryMediaStore';
import { createFakeClock, type FakeClock } from '../fakes/fakeSystem';
import { createMemoizedProviders } from '../fakes/memoizedProviders';
import { createMemoryAuth } from '../fakes/memoryAuth';
import { createMemoryConditions } from '../fakes/memoryConditions';
import { createMemoryFiles } from '../fakes/memoryFiles';
import { createMemoryRecordServer } from '../fakes/memoryRecordServer';
import type { FakeProviders } from '../functions/providers/createFakeProviders';
import { createFakeDevice, signInDevice, signUpDevice, type FakeDevice } from './fakeDevice';

type MemoryDeviceOptions = {
  /** Stops the clock at this time. By default it follows real time. */
  timeMs?: number;
  timeZone?: string;
  /** Replaces some of the fake conditions providers. */
  providers?: Partial<FakeProviders>;
};

/** Returns a signed-out device with its own in-process server. */
export function createMemoryDevice(options: MemoryDeviceOptions = {}): FakeDevice {
  const clock = createFakeClock(options.timeMs, options.timeZone);
  const providers = { ...createMemoizedProviders(clock.getTimeMs), ...options.providers };
  const mediaFiles = createMemoryFiles(clock, 'file:///server');
  const backend = {
    auth: createMemoryAuth(),
    remoteRecords: createMemoryRecordServer(clock.getTimeMs),
    remoteConditions: createMemoryConditions(providers, clock.getTimeMs),
    mediaFiles,
    createMediaStore: createDirectoryMediaStore.bind(null, mediaFiles),
  };
  return createFakeDevice(backend, clock);
}

export function signUpInMemory(options?: MemoryDeviceOptions): Promise<FakeDevice> {
  return signUpDevice(createMemoryDevice(options));
}

/** Signs a new phone in to the account of `firstDevice`. It has not synchronized yet. */
export function addMemoryDevice(
  firstDevice: FakeDevice,
  clock: FakeClock = firstDevice.services.clock,
): Promise<FakeDevice> {
  return signInDevice(createFakeDevice(firstDevice.backend, clock, firstDevice.login));
}

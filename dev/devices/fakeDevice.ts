import { randomUUID } from 'node:crypto';
import type { MediaStore } from '@/services/media';
import type { BackendServices, Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/appStore';
import { openSession, restoreSession } from '@/store/session';
import { markAccountAsNew } from '@/store/sync/syncProgress';
import { createFakeDialogs } from '../fakes/fakeDialogs';
import { createFakeBackgroundLocation, createFakeLocation } from '../fakes/fakeLocation';
import { createFakeNetwork, routeThroughNetwork } from '../fakes/fakeNetwork';
import { createFakeNotifications, createFakePushGateway } from '../fakes/fakeNotifications';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  createFakePrinter,
  createFakeSharing,
} from '../fakes/fakePickers';
import { createFakeSocialSignIn } from '../fakes/fakeSocialSignIn';
import {
  createFakeBackgroundRefresh,
  createFakeClipboard,
  createFakeLifecycle,
  createFakeLinks,
  createFakeLogger,
  DEV_PRIVACY_POLICY_URL,
  type FakeClock,
} from '../fakes/fakeSystem';
import {
  createFakeViewCapture,
  FakeDateTimePicker,
  fakeMap,
  FakeSignInButton,
} from '../fakes/fakeViews';
import { createMemoryFiles } from '../fakes/memoryFiles';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { TEST_LOGIN, type Login } from '../testLogin';

/** The server interfaces of one device. */
type Backend = BackendServices & {
  createMediaStore(readUri: (uri: string) => Promise<Uint8Array>): MediaStore;
};

function createFakeServices(backend: Backend, clock: FakeClock) {
  const network = createFakeNetwork();
  const documentFiles = createMemoryFiles(clock, `file:///${randomUUID()}/documents`);
  const cacheFiles = createMemoryFiles(clock, `file:///${randomUUID()}/cache`);
  const readUri = (uri: string) =>
    (uri.startsWith(cacheFiles.rootUri) ? cacheFiles : documentFiles).readUri(uri);
  // An upload's argument is only a URI, so its file crosses the link when it is read.
  const mediaStore = backend.createMediaStore(async (uri) => {
    const bytes = await readUri(uri);
    await network.transferPayload(bytes);
    return bytes;
  });

  return {
    auth: routeThroughNetwork(backend.auth, network),
    remoteRecords: routeThroughNetwork(backend.remoteRecords, network),
    remoteConditions: routeThroughNetwork(backend.remoteConditions, network),
    mediaStore: routeThroughNetwork(mediaStore, network),
    socialSignIn: createFakeSocialSignIn(randomUUID()),
    pushGateway: createFakePushGateway(`token-${randomUUID()}`),
    bundledData: { loadWreckFiles: () => [require('@assets/wrecks/notable.json')] },
    privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
    storage: createMemoryStorage(),
    documentFiles,
    cacheFiles,
    clock,
    ids: { createId: randomUUID },
    network,
    lifecycle: createFakeLifecycle(),
    backgroundRefresh: createFakeBackgroundRefresh(),
    logger: createFakeLogger(),
    location: createFakeLocation(clock),
    backgroundLocation: createFakeBackgroundLocation(),
    photoPicker: createFakePhotoPicker(readUri),
    documentPicker: createFakeDocumentPicker(),
    printer: createFakePrinter(),
    sharing: createFakeSharing(cacheFiles.readUri),
    viewCapture: createFakeViewCapture(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    dialogs: createFakeDialogs(),
    DateTimePicker: FakeDateTimePicker,
    SignInButton: FakeSignInButton,
    map: fakeMap,
  } satisfies Services;
}

/** A phone with no screen, for seeding, tests and benchmarks. */
export type FakeDevice = {
  services: ReturnType<typeof createFakeServices>;
  store: AppStore;
  backend: Backend;
  login: Login;
};

export function createFakeDevice(backend: Backend, clock: FakeClock, login?: Login): FakeDevice {
  const services = createFakeServices(backend, clock);
  return {
    services,
    store: createAppStore(services),
    backend,
    login: login ?? { ...TEST_LOGIN, email: `${randomUUID()}@example.com` },
  };
}

export async function signUpDevice(device: FakeDevice): Promise<FakeDevice> {
  const { services, store, login } = device;
  await restoreSession(store);
  await openSession(store, await services.auth.signUp(login.email, login.password));
  await markAccountAsNew(store);
  return device;
}

export async function signInDevice(device: FakeDevice): Promise<FakeDevice> {
  const { services, store, login } = device;
  await restoreSession(store);
  await openSession(store, await services.auth.signIn({ provider: 'password', ...login }));
  return device;
}

/** Replaces `device.store` with one that holds only what was persisted. */
export async function restartDevice(device: FakeDevice): Promise<void> {
  device.store = createAppStore(device.services);
  await restoreSession(device.store);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { bundledData } from '@/adapters/bundledData';
import { createNetwork } from '@/adapters/device/network';
import {
  createClipboard,
  createClock,
  createIdGenerator,
  createLifecycle,
  createLogger,
} from '@/adapters/device/system';
import { createViewCapture } from '@/adapters/device/viewCapture';
import { createBackendServices } from '@/adapters/firebase/createBackendServices';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import type { Services } from '@/services/services';
import { createEmulatorClient } from '../emulatorClient';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { createFakeDialogs } from '../fakes/fakeDialogs';
import { startSimulatedReceiver } from '../fakes/fakeLocation';
import { createFakeNotifications, createFakePushGateway } from '../fakes/fakeNotifications';
import { createFakeSocialSignIn } from '../fakes/fakeSocialSignIn';
import {
  createFakeBackgroundRefresh,
  createFakeLinks,
  DEV_PRIVACY_POLICY_URL,
} from '../fakes/fakeSystem';
import { createSampleConditions } from '../fakes/sampleConditions';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { loadBrowserFiles, readBrowserUri } from './standIns/browserFiles';
import {
  browserDocumentPicker,
  browserPhotoPicker,
  browserSharing,
} from './standIns/browserPickers';
import { browserPrinter } from './standIns/browserPrinter';
import { BrowserSignInButton } from './standIns/BrowserSignInButton';
import { leafletMap } from './standIns/leafletMap';

export async function createPreviewServices() {
  const clock = createClock();
  const logger = createLogger();
  const lifecycle = createLifecycle();
  const documentFiles = await loadBrowserFiles(clock, 'documents');
  const client = createEmulatorClient(LOOPBACK_HOST, browserLocalPersistence);
  return {
    ...createBackendServices(client),
    remoteConditions: createSampleConditions(client),
    bundledData,
    privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
    socialSignIn: createFakeSocialSignIn('angler'),
    mediaStore: createFirestoreMediaStore(client, readBrowserUri),
    pushGateway: createFakePushGateway('preview'),
    storage: AsyncStorage,
    documentFiles,
    cacheFiles: await loadBrowserFiles(clock, 'cache'),
    clock,
    ids: createIdGenerator(),
    network: createNetwork(lifecycle, logger),
    lifecycle,
    backgroundRefresh: createFakeBackgroundRefresh(),
    logger,
    ...startSimulatedReceiver(clock),
    photoPicker: browserPhotoPicker,
    documentPicker: browserDocumentPicker,
    printer: browserPrinter,
    sharing: browserSharing,
    viewCapture: createViewCapture(),
    clipboard: createClipboard(),
    links: {
      ...createFakeLinks(),
      openWebPage: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    notifications: createFakeNotifications(),
    dialogs: createFakeDialogs(),
    DateTimePicker: BrowserDateTimePicker,
    SignInButton: BrowserSignInButton,
    map: leafletMap,
  } satisfies Services;
}

import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { bundledData } from '@/adapters/bundledData';
import { createDeviceServices } from '@/adapters/device/createDeviceServices';
import { readFileUri } from '@/adapters/device/fileStore';
import { createBackendServices } from '@/adapters/firebase/createBackendServices';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { startApp } from '@/startApp';
import { createEmulatorClient } from './emulatorClient';
import { LOOPBACK_HOST } from './emulatorSettings';
import { createFakePushGateway } from './fakes/fakeNotifications';
import { createFakeSocialSignIn } from './fakes/fakeSocialSignIn';
import { DEV_PRIVACY_POLICY_URL } from './fakes/fakeSystem';
import { createSampleConditions } from './fakes/sampleConditions';
import { SampleDataFrame } from './SampleDataFrame';

// The emulators run on the computer that serves this bundle.
const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const device = createDeviceServices();
const client = createEmulatorClient(emulatorHost, getReactNativePersistence(device.storage));

const services = {
  ...device,
  ...createBackendServices(client),
  remoteConditions: createSampleConditions(client),
  bundledData,
  privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
  socialSignIn: createFakeSocialSignIn('angler'),
  mediaStore: createFirestoreMediaStore(client, readFileUri),
  pushGateway: createFakePushGateway('dev-phone'),
};

startApp(services, SampleDataFrame);

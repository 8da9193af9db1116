import '@expo/metro-runtime';
import { getReactNativePersistence } from 'firebase/auth';
import { bundledData } from '@/adapters/bundledData';
import { createDeviceServices } from '@/adapters/device/createDeviceServices';
import { readFileUri } from '@/adapters/device/fileStore';
import { createPushGateway } from '@/adapters/device/pushGateway';
import { createSocialSignIn } from '@/adapters/device/socialSignIn';
import { readEnvironment } from '@/adapters/environment';
import { createBackendServices } from '@/adapters/firebase/createBackendServices';
import { createFirebaseClient } from '@/adapters/firebase/firebaseClient';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { requirePushAvailability } from '@/adapters/firebase/requirePushAvailability';
import { startApp } from '@/startApp';

const environment = readEnvironment();
const device = createDeviceServices();
const client = createFirebaseClient(
  environment.firebase,
  getReactNativePersistence(device.storage),
);

startApp({
  ...device,
  ...createBackendServices(client),
  bundledData,
  privacyPolicyUrl: environment.privacyPolicyUrl,
  socialSignIn: createSocialSignIn(environment),
  mediaStore: createFirestoreMediaStore(client, readFileUri),
  pushGateway: requirePushAvailability(client, createPushGateway()),
});

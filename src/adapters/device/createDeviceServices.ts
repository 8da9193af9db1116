import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import type { Sharing } from '@/services/files';
import type { DeviceServices } from '@/services/services';
import type { Links } from '@/services/system';
import { createBackgroundLocation, createLocationService } from './location';
import { createBackgroundRefresh } from './backgroundRefresh';
import { AndroidDateTimePicker, IosDateTimePicker } from './DateTimePickers';
import { createDialogs } from './dialogs';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { GoogleMapView } from './map/GoogleMapView';
import { GoogleImageOverlay, GoogleMarker, GooglePolyline } from './map/GoogleOverlays';
import { NativeSignInButton } from './NativeSignInButton';
import { createNetwork } from './network';
import { createLocalNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createPrinter } from './printer';
import {
  createClipboard,
  createClock,
  createIdGenerator,
  createLifecycle,
  createLogger,
} from './system';
import { createViewCapture } from './viewCapture';

function createLinks(): Links {
  return {
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}

function createSharing(): Sharing {
  return {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

    async shareText(subject, text) {
      // Android takes an email's subject from `title`, and iOS from `subject`.
      const { action } = await Share.share({ title: subject, message: text }, { subject });
      return action === Share.sharedAction;
    },
  };
}

export function createDeviceServices(): DeviceServices {
  const clock = createClock();
  const logger = createLogger();
  const lifecycle = createLifecycle();

  return {
    storage: AsyncStorage,
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    clock,
    ids: createIdGenerator(),
    network: createNetwork(lifecycle, logger),
    lifecycle,
    backgroundRefresh: createBackgroundRefresh(logger),
    logger,
    location: createLocationService(clock, logger),
    backgroundLocation: createBackgroundLocation(logger),
    photoPicker: createPhotoPicker(),
    documentPicker: createDocumentPicker(),
    printer: createPrinter(),
    sharing: createSharing(),
    viewCapture: createViewCapture(),
    clipboard: createClipboard(),
    links: createLinks(),
    notifications: createLocalNotifications(clock),
    dialogs: createDialogs(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    SignInButton: NativeSignInButton,
    map: {
      MapView: GoogleMapView,
      Marker: GoogleMarker,
      ImageOverlay: GoogleImageOverlay,
      Polyline: GooglePolyline,
    },
  };
}

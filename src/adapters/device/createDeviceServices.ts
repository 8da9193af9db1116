import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DeviceServices } from '@/services/services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createBackgroundLocation } from './backgroundLocation';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createDialogs } from './dialogs';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createIdGenerator } from './ids';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocationService } from './location';
import { createLogger } from './logger';
import { GoogleImageOverlay } from './map/GoogleImageOverlay';
import { GoogleMapView } from './map/GoogleMapView';
import { GoogleMarker } from './map/GoogleMarker';
import { GooglePolyline } from './map/GooglePolyline';
import { NativeSignInButton } from './NativeSignInButton';
import { createNetwork } from './network';
import { createLocalNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createPrinter } from './printer';
import { createSharing } from './sharing';
import { createViewCapture } from './viewCapture';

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

import type { AuthService, SignInButton, SocialSignIn } from './auth';
import type {
  BundledData,
  DocumentPicker,
  FileStore,
  Printer,
  Sharing,
  ViewCapture,
} from './files';
import type { DateTimePicker, Dialogs } from './dialogs';
import type { BackgroundLocation, LocationService } from './location';
import type { MapComponents } from './mapView';
import type { MediaStore } from './media';
import type { LocalNotifications, PushGateway } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { RemoteConditions } from './remoteConditions';
import type { RemoteRecords } from './remoteRecords';
import type { KeyValueStorage } from './storage';
import type {
  AppLifecycle,
  BackgroundRefresh,
  Clipboard,
  Clock,
  IdGenerator,
  Links,
  Logger,
  Network,
} from './system';

/** Services that the phone provides. */
export type DeviceServices = {
  storage: KeyValueStorage;
  /** Never removed by the system. */
  documentFiles: FileStore;
  /** The system can remove these at any time. */
  cacheFiles: FileStore;
  clock: Clock;
  ids: IdGenerator;
  network: Network;
  lifecycle: AppLifecycle;
  backgroundRefresh: BackgroundRefresh;
  logger: Logger;
  location: LocationService;
  backgroundLocation: BackgroundLocation;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  printer: Printer;
  sharing: Sharing;
  viewCapture: ViewCapture;
  clipboard: Clipboard;
  links: Links;
  notifications: LocalNotifications;
  dialogs: Dialogs;
  DateTimePicker: DateTimePicker;
  SignInButton: SignInButton;
  map: MapComponents;
};

/** Services that Firebase provides. */
export type BackendServices = {
  auth: AuthService;
  remoteRecords: RemoteRecords;
  remoteConditions: RemoteConditions;
};

/** Everything that an entry point passes to `startApp`. */
export type Services = DeviceServices &
  BackendServices & {
    bundledData: BundledData;
    privacyPolicyUrl: string;
    socialSignIn: SocialSignIn;
    mediaStore: MediaStore;
    pushGateway: PushGateway;
  };

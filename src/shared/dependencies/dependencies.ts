import type {AxiosAdapter} from 'axios';

import type {
  AppLifecycle,
  Clock,
  Geolocation,
  Locale,
  NetworkState,
  ScreenReader,
  SystemAppearance,
  UrlLauncher,
} from './deviceServices';
import type {
  CameraPermission,
  DocumentPicker,
  FileSharing,
  FileStorage,
  PhotoPicker,
} from './fileServices';
import type {Notifier} from './notifier';
import type {DeviceAuthentication, Encryption, SecureStorage} from './securityServices';
import type {SqliteDriver} from './sqliteDriver';
import type {Views} from './views';

export type HttpOptions = {
  /** The API address, without a trailing slash. */
  baseUrl: string;
  adapter?: AxiosAdapter;
};

/** The details of the legal notice and the privacy contact. */
export type Publisher = {
  name: string;
  address: string;
  email: string;
  phone: string;
  privacyEmail: string;
  representative?: string;
  register?: string;
  vatId?: string;
};

/** Everything that the app needs from the phone. The entry point creates it. */
export type Dependencies = Views & {
  appLifecycle: AppLifecycle;
  cameraPermission: CameraPermission;
  /** Deletes the stored map tiles, which show where the user has looked. */
  clearMapCache: () => Promise<void>;
  clock: Clock;
  deviceAuthentication: DeviceAuthentication;
  documentPicker: DocumentPicker;
  encryption: Encryption;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  geolocation: Geolocation;
  httpOptions: HttpOptions;
  locale: Locale;
  networkState: NetworkState;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  /** Null only in a debug build without these settings. */
  publisher: Publisher | null;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  sqliteDriver: SqliteDriver;
  systemAppearance: SystemAppearance;
  urlLauncher: UrlLauncher;
};

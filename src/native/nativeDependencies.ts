import {API_URL, MAPBOX_ACCESS_TOKEN} from '@env';

import type {Dependencies} from '../shared/dependencies/dependencies';
import {appLifecycle} from './device/appLifecycle';
import {cameraPermission} from './device/cameraPermission';
import {clock} from './device/clock';
import {geolocation} from './device/geolocation';
import {locale} from './device/locale';
import {createNetworkState} from './device/networkState';
import {screenReader} from './device/screenReader';
import {systemAppearance} from './device/systemAppearance';
import {urlLauncher} from './device/urlLauncher';
import {documentPicker} from './files/documentPicker';
import {fileSharing} from './files/fileSharing';
import {fileStorage} from './files/fileStorage';
import {photoPicker} from './files/photoPicker';
import {createHttpOptions} from './httpOptions';
import {createNotifier} from './notifications/notifier';
import {publisher} from './publisher';
import {deviceAuthentication} from './security/deviceAuthentication';
import {createEncryption} from './security/encryption';
import {secureStorage} from './security/secureStorage';
import {sqliteDriver} from './sqliteDriver';
import {createDateTimePicker} from './views/dateTime/dateTimePicker';
import {LinearGradient} from './views/LinearGradient';
import {createMapView} from './views/map/createMapView';
import {clearMapCache} from './views/map/mapbox';
import {BarcodeScanner} from './views/scanner/BarcodeScanner';
import {SheetTextInput} from './views/SheetTextInput';
import {WebContent} from './views/WebContent';

export const createNativeDependencies = (): Dependencies => ({
  appLifecycle,
  cameraPermission,
  clearMapCache: () => clearMapCache(MAPBOX_ACCESS_TOKEN),
  clock,
  deviceAuthentication,
  documentPicker,
  encryption: createEncryption(() => import('react-native-quick-crypto')),
  fileSharing,
  fileStorage,
  geolocation,
  httpOptions: createHttpOptions(API_URL),
  locale,
  networkState: createNetworkState(),
  notifier: createNotifier(),
  photoPicker,
  publisher,
  screenReader,
  secureStorage,
  sqliteDriver,
  systemAppearance,
  urlLauncher,

  BarcodeScanner,
  dateTimePicker: createDateTimePicker(),
  LinearGradient,
  MapView: createMapView(MAPBOX_ACCESS_TOKEN),
  SheetTextInput,
  WebContent,
});

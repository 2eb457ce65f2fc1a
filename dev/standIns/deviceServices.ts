import type {Dependencies} from '../../src/shared/dependencies/dependencies';
import type {PositionResult} from '../../src/shared/dependencies/deviceServices';
import type {Device} from './device';

type DeviceServices = Pick<
  Dependencies,
  | 'appLifecycle'
  | 'cameraPermission'
  | 'clock'
  | 'geolocation'
  | 'locale'
  | 'networkState'
  | 'screenReader'
  | 'systemAppearance'
  | 'urlLauncher'
>;

export const createDeviceServices = ({
  getState,
  updateState,
  subscribeToChanges,
}: Device): DeviceServices => {
  const openUrl = async (url: string): Promise<void> =>
    updateState({openedUrls: [...getState().openedUrls, url]});
  const getCurrentPosition = async (): Promise<PositionResult> => {
    const {isLocationAllowed, position} = getState();
    if (!isLocationAllowed) {
      return {kind: 'denied'};
    }
    return position ? {kind: 'located', coordinates: position} : {kind: 'unavailable'};
  };
  return {
    appLifecycle: {
      getState: () => getState().lifecycleState,
      subscribeToState: listener =>
        subscribeToChanges(({lifecycleState}) => lifecycleState && listener(lifecycleState)),
    },
    cameraPermission: {
      requestPermission: async () => getState().isCameraAllowed,
      isGranted: () => getState().isCameraAllowed,
    },
    clock: {
      getCurrentTime: () => getState().currentTime,
      getMonotonicMs: () => performance.now(),
      getTimeZone: () => getState().timeZone,
      subscribeToTicks: listener =>
        subscribeToChanges(({currentTime, timeZone}) => (currentTime ?? timeZone) && listener()),
    },
    geolocation: {getCurrentPosition, refreshPosition: getCurrentPosition},
    locale: {listLanguageCodes: () => [getState().languageCode]},
    networkState: {
      subscribeToConnection: listener =>
        subscribeToChanges(({isConnected}) => isConnected !== undefined && listener(isConnected)),
    },
    screenReader: {
      announceText: text => updateState({announcements: [...getState().announcements, text]}),
      moveFocus: () => {},
    },
    systemAppearance: {setColorScheme: () => {}},
    urlLauncher: {
      openUrl,
      openDirections: ({lat, lon}) => openUrl(`geo:${lat},${lon}`),
      openAddressDirections: address => openUrl(`geo:0,0?q=${encodeURIComponent(address)}`),
      openAppSettings: () => openUrl('app-settings:'),
    },
  };
};

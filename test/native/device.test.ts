import * as nodeCrypto from 'node:crypto';

import NativeGeolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {getItem, getSupportedSecurityLevels, setItem} from 'react-native-sensitive-info';

import {createDevice} from '../../dev/standIns/device';
import {createSecurityServices} from '../../dev/standIns/securityServices';
import {clock} from '../../src/native/device/clock';
import {geolocation} from '../../src/native/device/geolocation';
import {locale} from '../../src/native/device/locale';
import {createNetworkState} from '../../src/native/device/networkState';
import {screenReader} from '../../src/native/device/screenReader';
import {systemAppearance} from '../../src/native/device/systemAppearance';
import {urlLauncher} from '../../src/native/device/urlLauncher';
import {createHttpOptions} from '../../src/native/httpOptions';
import {deviceAuthentication} from '../../src/native/security/deviceAuthentication';
import {createEncryption} from '../../src/native/security/encryption';
import {secureStorage} from '../../src/native/security/secureStorage';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'tr'}, {languageCode: 'de'}],
}));
jest.mock('react-native-sensitive-info', () => ({
  ...jest.requireActual('../../node_modules/react-native-sensitive-info/src/errors'),
  getItem: jest.fn(),
  setItem: jest.fn(),
  getSupportedSecurityLevels: jest.fn(),
}));
jest.mock('../../src/native/specs/NativeSystemServices', () => ({getUptimeMs: () => 5000}));

const setPlatform = (os: string) => jest.replaceProperty(Platform, 'OS', os);

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T09:00:45Z')}));
  afterEach(() => jest.useRealTimers());

  it('ticks at each full minute until it is unsubscribed', () => {
    const tickTimes: Date[] = [];
    const unsubscribe = clock.subscribeToTicks(() => tickTimes.push(clock.getCurrentTime()));

    jest.advanceTimersByTime(80_000);
    unsubscribe();
    jest.advanceTimersByTime(80_000);

    expect(tickTimes).toEqual([new Date('2027-01-11T09:01:00Z'), new Date('2027-01-11T09:02:00Z')]);
  });

  it('reads monotonic time from the uptime, which includes sleep', () => {
    expect(clock.getMonotonicMs()).toBe(5000);
  });

  it('ticks when the app returns to the foreground', () => {
    const listener = jest.fn();
    clock.subscribeToTicks(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState('background');
    emitState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('geolocation', () => {
  it('does not ask for a refused Android permission on a refresh', async () => {
    setPlatform('android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    const result = await geolocation.refreshPosition();

    expect(result).toEqual({kind: 'denied'});
    expect(NativeGeolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it("uses Android's approximate permission without asking again", async () => {
    setPlatform('android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    NativeGeolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 52.5, longitude: 13.4}}),
    );

    const result = await geolocation.getCurrentPosition();

    expect(result).toEqual({kind: 'located', coordinates: {lat: 52.5, lon: 13.4}});
    expect(NativeGeolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
    expect(NativeGeolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
  });

  it.each([
    {code: 1, kind: 'denied'},
    {code: 3, kind: 'unavailable'},
  ])('reports error code $code as $kind', async ({code, kind}) => {
    NativeGeolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({code}),
    );

    expect(await geolocation.getCurrentPosition()).toEqual({kind});
  });
});

describe('device services', () => {
  it("turns off NetInfo's reachability requests", () => {
    createNetworkState();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it("lists the languages in the user's order", () => {
    expect(locale.listLanguageCodes()).toEqual(['tr', 'de']);
  });

  it.each([
    {theme: 'dark', expectedScheme: 'dark'},
    {theme: 'system', expectedScheme: 'unspecified'},
  ] as const)(
    'sets the native scheme $expectedScheme for the theme $theme',
    ({theme, expectedScheme}) => {
      const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

      systemAppearance.setColorScheme(theme);

      expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
    },
  );

  it('queues an announcement behind the current speech', () => {
    screenReader.announceText('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  it.each([
    {os: 'ios', expectedUrl: 'https://maps.apple.com/?daddr=52.5,13.4'},
    {os: 'android', expectedUrl: 'geo:0,0?q=52.5,13.4(B%C3%A4r%20%26%20Co%20Mitte)'},
  ])('opens directions on $os', async ({os, expectedUrl}) => {
    setPlatform(os);

    await urlLauncher.openDirections({lat: 52.5, lon: 13.4}, 'Bär & Co (Mitte)');

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('httpOptions', () => {
  it('removes the trailing slash of the configured address', () => {
    expect(createHttpOptions('https://api.example.com/').baseUrl).toBe('https://api.example.com');
  });

  it("uses Metro's host when no address is configured", () => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({scriptURL: 'http://10.0.2.2:8081/index.bundle'});

    expect(createHttpOptions('').baseUrl).toBe('http://10.0.2.2:3000');
  });
});

describe('deviceAuthentication', () => {
  const biometrics = ReactNativeBiometrics.prototype;

  it.each([
    {apiLevel: 29, deviceCredential: true, expected: 'unsupportedLock'},
    {apiLevel: 29, deviceCredential: false, expected: 'noLock'},
    {apiLevel: 30, deviceCredential: true, expected: 'noLock'},
  ])(
    'reports $expected on API $apiLevel with no prompt and a cached credential of $deviceCredential',
    async ({apiLevel, deviceCredential, expected}) => {
      setPlatform('android');
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      jest.spyOn(biometrics, 'isSensorAvailable').mockResolvedValue({available: false});
      getSupportedSecurityLevels.mockResolvedValue({deviceCredential});

      expect(await deviceAuthentication.getAvailability()).toBe(expected);
    },
  );

  it.each([
    {expected: 'succeeded', showPrompt: async () => ({success: true})},
    {expected: 'cancelled', showPrompt: async () => ({success: false})},
    {expected: 'failed', showPrompt: () => Promise.reject(new Error('Too many attempts'))},
  ])('reports a prompt as $expected', async ({expected, showPrompt}) => {
    jest.spyOn(biometrics, 'simplePrompt').mockImplementation(showPrompt);
    const labels = {prompt: 'Unlock', cancel: 'Cancel', passcodeFallback: 'Use passcode'};

    expect(await deviceAuthentication.authenticateUser(labels)).toBe(expected);
  });
});

describe('secureStorage', () => {
  it.each(['E_KEY_INVALIDATED', 'E_INTEGRITY_VIOLATION'])(
    'reports a secret as missing after %s',
    async code => {
      getItem.mockRejectedValueOnce(new Error(`[${code}] pin`));

      expect(await secureStorage.readSecret('pin')).toBeNull();
    },
  );

  it('rejects after any other failure', async () => {
    getItem.mockRejectedValueOnce(new Error('Keystore busy'));

    await expect(secureStorage.readSecret('pin')).rejects.toThrow('Keystore busy');
  });

  it('stores a secret that can be read without biometrics', async () => {
    await secureStorage.writeSecret('pin', 'hash');

    expect(setItem.mock.lastCall).toMatchObject(['pin', 'hash', {accessControl: 'none'}]);
  });
});

describe('encryption', () => {
  // react-native-quick-crypto has the API of node:crypto. The stand-in is a second implementation.
  const encryption = createEncryption(async () => ({...nodeCrypto, Buffer}));
  const standIn = createSecurityServices(createDevice()).encryption;
  const INPUT = {
    key: new Uint8Array(32).fill(1),
    nonce: new Uint8Array(12).fill(2),
    associatedData: Uint8Array.of(3),
    data: Uint8Array.of(4, 5, 6),
  };

  it('derives the same key as the stand-in', async () => {
    const parameters = ['Gänseblümchen', INPUT.nonce, {N: 16, r: 8, p: 1}] as const;

    expect(await encryption.deriveKey(...parameters)).toEqual(
      await standIn.deriveKey(...parameters),
    );
  });

  it('derives a key at a cost above the default memory limit', async () => {
    expect(await encryption.deriveKey('a', INPUT.nonce, {N: 2 ** 15, r: 8, p: 1})).toHaveLength(32);
  });

  it('encrypts to the same bytes as the stand-in', async () => {
    expect(await encryption.encryptData(INPUT)).toEqual(await standIn.encryptData(INPUT));
  });

  it('decrypts what the stand-in has encrypted', async () => {
    const data = await standIn.encryptData(INPUT);

    expect(await encryption.decryptData({...INPUT, data})).toEqual(INPUT.data);
  });

  it('rejects changed associated data', async () => {
    const data = await encryption.encryptData(INPUT);

    await expect(
      encryption.decryptData({...INPUT, data, associatedData: Uint8Array.of(9)}),
    ).rejects.toThrow('authenticate');
  });
});

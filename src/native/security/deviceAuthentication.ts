import {Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {getSupportedSecurityLevels} from 'react-native-sensitive-info';

import type {DeviceAuthentication} from '../../shared/dependencies/securityServices';

const ANDROID_11_API_LEVEL = 30;

const biometrics = new ReactNativeBiometrics({allowDeviceCredentials: true});

/** Before Android 11 the prompt accepts only strong biometrics, and no PIN or pattern. */
const hasUnsupportedLock = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  Platform.Version < ANDROID_11_API_LEVEL &&
  (await getSupportedSecurityLevels()).deviceCredential;

export const deviceAuthentication: DeviceAuthentication = {
  getAvailability: async () => {
    if ((await biometrics.isSensorAvailable()).available) {
      return 'available';
    }
    return (await hasUnsupportedLock()) ? 'unsupportedLock' : 'noLock';
  },
  authenticateUser: async ({prompt, cancel, passcodeFallback}) => {
    try {
      const {success} = await biometrics.simplePrompt({
        promptMessage: prompt,
        cancelButtonText: cancel,
        fallbackPromptMessage: passcodeFallback,
      });
      return success ? 'succeeded' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};

import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';

import type {SecureStorage} from '../../shared/dependencies/securityServices';

const service = 'de.apobell.app';

export const secureStorage: SecureStorage = {
  readSecret: async key => {
    try {
      return (await getItem(key, {service}))?.value ?? null;
    } catch (error) {
      // A restore to another phone loses the keys of a secret for good, so it counts as missing.
      if (isKeyInvalidatedError(error) || isIntegrityViolationError(error)) {
        return null;
      }
      throw error;
    }
  },
  writeSecret: async (key, value) => {
    // The default demands biometrics, but the app PIN is for phones that cannot use them.
    await setItem(key, value, {service, accessControl: 'none'});
  },
  deleteSecret: async key => {
    await deleteItem(key, {service});
  },
};

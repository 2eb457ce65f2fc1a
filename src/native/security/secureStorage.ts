import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import type {SecureStorage} from '../../shared/dependencies/securityServices';

const service = 'de.apobell.app';

export const secureStorage: SecureStorage = {
  readSecret: async key => (await getItem(key, {service}))?.value ?? null,
  writeSecret: async (key, value) => {
    // The default demands biometrics, but the app PIN is for phones that cannot use them.
    await setItem(key, value, {service, accessControl: 'none'});
  },
  deleteSecret: async key => {
    await deleteItem(key, {service});
  },
};

import {gcm} from '@noble/ciphers/aes.js';
import {scrypt} from '@noble/hashes/scrypt.js';

import type {Dependencies} from '../../src/shared/dependencies/dependencies';
import type {Device} from './device';

export const createSecurityServices = ({
  getState,
  updateState,
}: Device): Pick<Dependencies, 'deviceAuthentication' | 'secureStorage' | 'encryption'> => ({
  deviceAuthentication: {
    getAvailability: async () => getState().authenticationAvailability,
    authenticateUser: async () => {
      if (getState().authenticationAvailability !== 'available') {
        return 'failed';
      }
      // The system prompt makes the app inactive while it is shown.
      updateState({lifecycleState: 'inactive'});
      updateState({lifecycleState: 'active'});
      return getState().authenticationResult;
    },
  },
  secureStorage: {
    readSecret: async key => getState().secrets[key] ?? null,
    writeSecret: async (key, value) =>
      updateState({secrets: {...getState().secrets, [key]: value}}),
    deleteSecret: async key => {
      const {[key]: deletedSecret, ...secrets} = getState().secrets;
      updateState({secrets});
    },
  },
  encryption: {
    createRandomBytes: async byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    deriveKey: async (password, salt, cost) => scrypt(password, salt, {...cost, dkLen: 32}),
    encryptData: async ({key, nonce, associatedData, data}) =>
      gcm(key, nonce, associatedData).encrypt(data),
    decryptData: async ({key, nonce, associatedData, data}) =>
      gcm(key, nonce, associatedData).decrypt(data),
  },
});

import type * as QuickCrypto from 'react-native-quick-crypto';

import type {Encryption} from '../../shared/dependencies/securityServices';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;

/** `loadLibrary` defers a large module that only backups and the app PIN need. */
export const createEncryption = (loadLibrary: () => Promise<typeof QuickCrypto>): Encryption => ({
  createRandomBytes: async byteCount => {
    const {randomBytes} = await loadLibrary();
    return new Uint8Array(randomBytes(byteCount));
  },
  deriveKey: async (password, salt, {N, r, p}) => {
    const {scrypt} = await loadLibrary();
    // scrypt needs a little over 128 * r * (N + p) bytes, and the default limit is 32 MB.
    const maxmem = 256 * r * (N + p);
    return new Promise((resolve, reject) =>
      scrypt(password, salt, KEY_BYTE_COUNT, {N, r, p, maxmem}, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      ),
    );
  },
  encryptData: async ({key, nonce, associatedData, data}) => {
    const {Buffer, createCipheriv} = await loadLibrary();
    const cipher = createCipheriv(ALGORITHM, key, nonce);
    cipher.setAAD(Buffer.from(associatedData));
    return new Uint8Array(
      Buffer.concat([cipher.update(data), cipher.final(), cipher.getAuthTag()]),
    );
  },
  decryptData: async ({key, nonce, associatedData, data}) => {
    const {Buffer, createDecipheriv} = await loadLibrary();
    const decipher = createDecipheriv(ALGORITHM, key, nonce, {authTagLength: TAG_BYTE_COUNT});
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(data.subarray(-TAG_BYTE_COUNT)));
    return new Uint8Array(
      Buffer.concat([decipher.update(data.subarray(0, -TAG_BYTE_COUNT)), decipher.final()]),
    );
  },
});

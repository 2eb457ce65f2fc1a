import type {Encryption, ScryptCost} from '../../shared/dependencies/securityServices';
import {
  type BackupEnvelope,
  type BackupHeader,
  encodeHeader,
  FORMAT_VERSION,
  NONCE_BYTE_COUNT,
  SALT_BYTE_COUNT,
} from './backupEnvelope';
import {BackupError} from './backupError';

/** Takes 64 MiB, which an old phone can still allocate. */
const SCRYPT_COST: ScryptCost = {N: 2 ** 16, r: 8, p: 2};
const DATA_KEY_BYTE_COUNT = 32;

// Keyboards differ in whether they send "ü" as one code point or two.
const derivePasswordKey = (
  encryption: Encryption,
  password: string,
  {salt, cost}: BackupHeader,
): Promise<Uint8Array> => encryption.deriveKey(password.normalize('NFKC'), salt, cost);

/**
 * The password key encrypts a random data key, and that encrypts `payload`. The two steps let a
 * reader tell a wrong password from a damaged payload. Each key is used once, so one nonce is safe.
 */
export const encryptPayload = async (
  encryption: Encryption,
  {payload, schemaVersion}: {payload: Uint8Array; schemaVersion: number},
  password: string,
): Promise<BackupEnvelope> => {
  const salt = await encryption.createRandomBytes(SALT_BYTE_COUNT);
  const nonce = await encryption.createRandomBytes(NONCE_BYTE_COUNT);
  const dataKey = await encryption.createRandomBytes(DATA_KEY_BYTE_COUNT);
  const header = {formatVersion: FORMAT_VERSION, schemaVersion, cost: SCRYPT_COST, salt, nonce};
  const parameters = {nonce, associatedData: encodeHeader(header)};
  const passwordKey = await derivePasswordKey(encryption, password, header);
  return {
    header,
    wrappedKey: await encryption.encryptData({...parameters, key: passwordKey, data: dataKey}),
    ciphertext: await encryption.encryptData({...parameters, key: dataKey, data: payload}),
  };
};

export const decryptPayload = async (
  encryption: Encryption,
  {header, wrappedKey, ciphertext}: BackupEnvelope,
  password: string,
): Promise<Uint8Array> => {
  const parameters = {nonce: header.nonce, associatedData: encodeHeader(header)};
  const passwordKey = await derivePasswordKey(encryption, password, header);
  const dataKey = await encryption
    .decryptData({...parameters, key: passwordKey, data: wrappedKey})
    .catch(error => {
      throw new BackupError('wrongPassword', `Decrypting wrappedKey failed: ${error}`);
    });
  return encryption.decryptData({...parameters, key: dataKey, data: ciphertext}).catch(error => {
    throw new BackupError('damagedFile', `Decrypting ciphertext failed: ${error}`);
  });
};

import {strFromU8, strToU8} from 'fflate';

import type {ScryptCost} from '../../shared/dependencies/securityServices';
import {MEGABYTE} from '../../shared/numbers/byteCount';
import {PERSONAL_MIGRATIONS} from '../core/storage/personalMigrations';
import {BackupError} from './backupError';

/** Android's file library holds the whole file and two Base64 copies of it in the Java heap. */
export const MAX_BACKUP_MEGABYTES = 40;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * MEGABYTE;

const SIGNATURE = 'APOBELL\0';

/** Version 2 compresses the pages of the payload. The header is that of version 1. */
export const FORMAT_VERSION = 2;

/** Released files have this layout, so another one needs a new `FORMAT_VERSION`. */
const OFFSETS = {
  formatVersion: 8,
  schemaVersion: 10,
  scryptLogN: 12,
  scryptR: 13,
  scryptP: 14,
  salt: 15,
  nonce: 31,
  wrappedKey: 43,
  fileByteCount: 91,
  checksum: 95,
  ciphertext: 97,
};

export const SALT_BYTE_COUNT = OFFSETS.nonce - OFFSETS.salt;
export const NONCE_BYTE_COUNT = OFFSETS.wrappedKey - OFFSETS.nonce;

export type BackupHeader = {
  formatVersion: number;
  schemaVersion: number;
  cost: ScryptCost;
  salt: Uint8Array;
  nonce: Uint8Array;
};

/** The parts of a backup file that can be read without the password. */
export type BackupEnvelope = {header: BackupHeader; wrappedKey: Uint8Array; ciphertext: Uint8Array};

/** Without it, a damaged salt or key would be reported as a wrong password. */
const computeChecksum = (file: Uint8Array): number =>
  file.subarray(0, OFFSETS.checksum).reduce((sum, byte) => sum + byte, 0);

export const assertBackupSize = (byteCount: number): void => {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`,
    );
  }
};

const assertKnownVersion = (name: string, version: number, maxVersion: number): void => {
  if (version < 1 || version > maxVersion) {
    throw new BackupError(
      version < 1 ? 'damagedFile' : 'newerVersion',
      `${name} must be between 1 and ${maxVersion}, received ${version}`,
    );
  }
};

const assertFieldValue = (name: string, value: number, expectedValue: number): void => {
  if (value !== expectedValue) {
    throw new BackupError('damagedFile', `${name} must be ${expectedValue}, received ${value}`);
  }
};

/** Keeps a file from demanding more than 128 MiB, or minutes of key derivation. */
const assertBoundedCost = ({N, r, p}: ScryptCost): void => {
  if (N < 2 ** 14 || N > 2 ** 17 || r !== 8 || p < 1 || p > 4) {
    throw new BackupError(
      'damagedFile',
      `cost must have N of 2^14 to 2^17, r of 8 and p of 1 to 4, received N=${N}, r=${r}, p=${p}`,
    );
  }
};

export const encodeHeader = ({
  formatVersion,
  schemaVersion,
  cost,
  salt,
  nonce,
}: BackupHeader): Uint8Array => {
  const bytes = new Uint8Array(OFFSETS.wrappedKey);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8(SIGNATURE));
  view.setUint16(OFFSETS.formatVersion, formatVersion);
  view.setUint16(OFFSETS.schemaVersion, schemaVersion);
  view.setUint8(OFFSETS.scryptLogN, Math.round(Math.log2(cost.N)));
  view.setUint8(OFFSETS.scryptR, cost.r);
  view.setUint8(OFFSETS.scryptP, cost.p);
  bytes.set(salt, OFFSETS.salt);
  bytes.set(nonce, OFFSETS.nonce);
  return bytes;
};

export const encodeEnvelope = ({header, wrappedKey, ciphertext}: BackupEnvelope): Uint8Array => {
  const byteCount = OFFSETS.ciphertext + ciphertext.length;
  assertBackupSize(byteCount);
  const file = new Uint8Array(byteCount);
  const view = new DataView(file.buffer);
  file.set(encodeHeader(header));
  file.set(wrappedKey, OFFSETS.wrappedKey);
  view.setUint32(OFFSETS.fileByteCount, byteCount);
  view.setUint16(OFFSETS.checksum, computeChecksum(file));
  file.set(ciphertext, OFFSETS.ciphertext);
  return file;
};

export const parseEnvelope = (file: Uint8Array): BackupEnvelope => {
  // A prefix of the signature, such as an empty download, counts as a truncated backup.
  if (!SIGNATURE.startsWith(strFromU8(file.subarray(0, SIGNATURE.length), true))) {
    throw new BackupError('foreignFile', `file must start with ${JSON.stringify(SIGNATURE)}`);
  }
  if (file.length <= OFFSETS.ciphertext) {
    throw new BackupError(
      'damagedFile',
      `file.length must exceed ${OFFSETS.ciphertext}, received ${file.length}`,
    );
  }
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const formatVersion = view.getUint16(OFFSETS.formatVersion);
  assertKnownVersion('formatVersion', formatVersion, FORMAT_VERSION);
  assertFieldValue('checksum', view.getUint16(OFFSETS.checksum), computeChecksum(file));
  assertFieldValue('file.length', file.length, view.getUint32(OFFSETS.fileByteCount));

  const header = {
    formatVersion,
    schemaVersion: view.getUint16(OFFSETS.schemaVersion),
    cost: {N: 2 ** file[OFFSETS.scryptLogN], r: file[OFFSETS.scryptR], p: file[OFFSETS.scryptP]},
    salt: file.slice(OFFSETS.salt, OFFSETS.nonce),
    nonce: file.slice(OFFSETS.nonce, OFFSETS.wrappedKey),
  };
  assertKnownVersion('schemaVersion', header.schemaVersion, PERSONAL_MIGRATIONS.length);
  assertBoundedCost(header.cost);
  return {
    header,
    wrappedKey: file.slice(OFFSETS.wrappedKey, OFFSETS.fileByteCount),
    ciphertext: file.subarray(OFFSETS.ciphertext),
  };
};

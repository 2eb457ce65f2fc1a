import {strFromU8, strToU8} from 'fflate';
import type {z} from 'zod';

import {BackupError} from './backupError';

export const encodeJson = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));

export const parseJson = <Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value => {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw new BackupError('damagedFile', `Parsing ${bytes.length} bytes of JSON failed: ${error}`);
  }
};

import type {z} from 'zod';

import type {SqlReader, Transaction} from '../../../shared/database/database';

/** Each feature declares its own settings. */
export type Setting<Value> = {name: string; schema: z.ZodType<Value>; defaultValue: Value};

/** The stored JSON of each setting, by name. */
export type StoredSettings = Record<string, string | undefined>;

export const readStoredSettings = async (reader: SqlReader): Promise<StoredSettings> => {
  const rows = await reader.selectRows<{name: string; value_json: string}>(
    'SELECT name, value_json FROM settings',
  );
  return Object.fromEntries(rows.map(row => [row.name, row.value_json]));
};

/** A missing or invalid value gives the default. */
export const parseSetting = <Value>(setting: Setting<Value>, json: string | undefined): Value => {
  try {
    return json === undefined ? setting.defaultValue : setting.schema.parse(JSON.parse(json));
  } catch {
    return setting.defaultValue;
  }
};

export const readSetting = async <Value>(
  reader: SqlReader,
  setting: Setting<Value>,
): Promise<Value> => parseSetting(setting, (await readStoredSettings(reader))[setting.name]);

export const writeSetting = async <Value>(
  transaction: Transaction,
  setting: Setting<Value>,
  value: Value,
): Promise<void> => {
  await transaction.executeStatement(
    'INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)',
    [setting.name, JSON.stringify(value)],
  );
};

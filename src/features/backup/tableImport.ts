import {z} from 'zod';

import {executeMigration, type Migration, type Transaction} from '../../shared/database/database';
import {insertRows} from '../../shared/database/rowWriter';
import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import {BackupError} from './backupError';
import type {BackupTable} from './backupPayload';
import {listTableSchemas, type TableSchema} from './databaseSchema';
import {parseJson} from './jsonBytes';
import {IS_PORTABLE_SETTING} from './portableSettings';

const isSqlValue = (value: unknown): boolean =>
  value === null || typeof value === 'string' || Number.isFinite(value);

const parseRows = (page: Uint8Array, columns: string[]): Record<string, SqlValue>[] => {
  // One check per row: a zod union per value allocates an issue for each option that fails.
  const rowSchema = z.custom<SqlValue[]>(
    row => Array.isArray(row) && row.length === columns.length && row.every(isSqlValue),
  );
  return parseJson(page, z.array(rowSchema)).map(values =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]])),
  );
};

/** A name from the file reaches SQL only if the app's own migrations have created it. */
const assertKnownNames = ({name, columns}: BackupTable, schemas: TableSchema[]): void => {
  const schema = schemas.find(candidate => candidate.name === name);
  if (!schema || !columns.every(column => schema.columns.includes(column))) {
    throw new BackupError(
      'damagedFile',
      `table must match the schema, received ${name} (${columns.join(', ')})`,
    );
  }
};

const importRows = async (transaction: Transaction, tables: BackupTable[]): Promise<void> => {
  const schemas = await listTableSchemas(transaction);
  // A migration may insert initial rows, which the backup has too.
  for (const {name} of schemas) {
    await transaction.executeStatement(`DELETE FROM ${name}`);
  }
  for (const table of tables) {
    assertKnownNames(table, schemas);
    for (const page of table.pages) {
      await insertRows(transaction, table.name, parseRows(page, table.columns));
    }
  }
  const [violation] = await transaction.selectRows<{table: string; parent: string}>(
    'PRAGMA foreign_key_check',
  );
  if (violation) {
    throw new BackupError(
      'damagedFile',
      `A row of ${violation.table} references a missing row of ${violation.parent}`,
    );
  }
};

/**
 * Rebuilds the schema as it was at `schemaVersion`, fills it, and applies the later `migrations`.
 * An old backup is thereby upgraded exactly as the database of an updated app is.
 */
export const replaceTables = async (
  transaction: Transaction,
  {schemaVersion, tables}: {schemaVersion: number; tables: BackupTable[]},
  migrations: Migration[],
): Promise<void> => {
  const deviceSettings = await transaction.selectRows<Record<string, SqlValue>>(
    `SELECT * FROM settings WHERE NOT ${IS_PORTABLE_SETTING}`,
  );
  // A table may reference one that was created after it. The pragma ends with the transaction.
  await transaction.executeStatement('PRAGMA defer_foreign_keys = ON');
  for (const {name} of (await listTableSchemas(transaction)).reverse()) {
    await transaction.executeStatement(`DROP TABLE ${name}`);
  }
  await executeMigration(transaction, migrations.slice(0, schemaVersion).flat());
  await importRows(transaction, tables);
  await executeMigration(transaction, migrations.slice(schemaVersion).flat());
  await transaction.executeStatement(`DELETE FROM settings WHERE NOT ${IS_PORTABLE_SETTING}`);
  await insertRows(transaction, 'settings', deviceSettings);
};

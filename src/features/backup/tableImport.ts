import type {Transaction} from '../../shared/database/database';
import {insertRows} from '../../shared/database/rowWriter';
import {executeMigration, type Migration} from '../../shared/database/schema';
import {BackupError} from './backupError';
import type {BackupTable} from './backupPayload';
import {listTableSchemas, type TableSchema} from './databaseSchema';
import {IS_PORTABLE_SETTING} from './portableSettings';
import {parsePage} from './tablePage';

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
      await insertRows(transaction, table.name, parsePage(page, table.columns));
    }
  }
};

/**
 * In an empty database, builds the schema of `schemaVersion`, fills it and applies the later
 * `migrations`. An old backup is thereby upgraded exactly as the database of an updated app is.
 */
export const importTables = async (
  transaction: Transaction,
  {schemaVersion, tables}: {schemaVersion: number; tables: BackupTable[]},
  migrations: Migration[],
): Promise<void> => {
  await executeMigration(transaction, migrations.slice(0, schemaVersion).flat());
  await importRows(transaction, tables);
  await executeMigration(transaction, migrations.slice(schemaVersion).flat());
  await transaction.executeStatement(`DELETE FROM settings WHERE NOT ${IS_PORTABLE_SETTING}`);
};

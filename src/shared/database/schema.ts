import type {SqliteConnection} from '../dependencies/sqliteDriver';
import {createReader, runAtomically, type SqlReader, type Transaction} from './transaction';

/**
 * The steps of one schema version: one statement each, or a function that converts rows. Foreign
 * keys are off meanwhile, so a deletion does not cascade.
 */
export type Migration = (string | ((transaction: Transaction) => Promise<void>))[];

export const readSchemaVersion = async (reader: SqlReader): Promise<number> =>
  (await reader.selectRows<{user_version: number}>('PRAGMA user_version'))[0].user_version;

/** Lists the app's tables in creation order, without those that SQLite and Android add. */
export const listTableNames = async (reader: SqlReader): Promise<string[]> => {
  const tables = await reader.selectRows<{name: string}>(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'android_metadata'
     ORDER BY rowid`,
  );
  return tables.map(table => table.name);
};

/** Runs the steps of `migration`, and leaves `user_version` to the caller. */
export const executeMigration = async (
  transaction: Transaction,
  migration: Migration,
): Promise<void> => {
  for (const step of migration) {
    await (typeof step === 'string' ? transaction.executeStatement(step) : step(transaction));
  }
};

export class ForeignKeyError extends Error {}

const assertForeignKeysHold = async (reader: SqlReader): Promise<void> => {
  const [violation] = await reader.selectRows<{table: string; parent: string}>(
    'PRAGMA foreign_key_check',
  );
  if (violation) {
    throw new ForeignKeyError(
      `A row of ${violation.table} references a missing row of ${violation.parent}`,
    );
  }
};

/** The pragma has no effect inside a transaction, so the value is read back. */
export const setForeignKeys = async (connection: SqliteConnection, value: 0 | 1): Promise<void> => {
  await connection.executeSql(`PRAGMA foreign_keys = ${value}`, []);
  const {rows} = await connection.executeSql('PRAGMA foreign_keys', []);
  if (rows[0]?.foreign_keys !== value) {
    throw new Error(`PRAGMA foreign_keys must be ${value}, received ${rows[0]?.foreign_keys}`);
  }
};

/** Leaves foreign keys off: with them, dropping a table to rebuild it deletes its child rows. */
export const changeSchema = async (
  connection: SqliteConnection,
  schemaVersion: number,
  writeTables: (transaction: Transaction) => Promise<void>,
): Promise<void> => {
  await setForeignKeys(connection, 0);
  await runAtomically(connection, async transaction => {
    await writeTables(transaction);
    await assertForeignKeysHold(transaction);
    await transaction.executeStatement(`PRAGMA user_version = ${schemaVersion}`);
  });
};

/** Applies all pending migrations or none. */
export const applyMigrations = async (
  connection: SqliteConnection,
  migrations: Migration[],
): Promise<void> => {
  const storedVersion = await readSchemaVersion(createReader(connection));
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  if (storedVersion < migrations.length) {
    await changeSchema(connection, migrations.length, transaction =>
      executeMigration(transaction, migrations.slice(storedVersion).flat()),
    );
  }
};

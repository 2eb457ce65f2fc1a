import {createMutex} from '../concurrency/mutex';
import type {Unsubscribe} from '../dependencies/deviceServices';
import type {
  DatabaseName,
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from '../dependencies/sqliteDriver';
import {createEmitter} from '../events/emitter';

export type SqlReader = {
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Transaction = SqlReader & {
  /** Returns the number of changed rows. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
};

export type Database = SqlReader & {
  /** Inside `writeRows`, query through its `transaction` only: the database waits for the commit. */
  runTransaction: <Result>(
    writeRows: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  subscribeToCommits: (listener: () => void) => Unsubscribe;
};

/** The statements of one schema version. The driver prepares one statement per call. */
export type Migration = string[];

// The library's own `transaction()` commits at the first `await`, so transactions are explicit.
const createDatabase = (connection: SqliteConnection): Database => {
  const runExclusive = createMutex();
  const commits = createEmitter();
  const transaction: Transaction = {
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.executeSql(sql, parameters)).rows as Row[],
    executeStatement: async (sql, parameters = []) =>
      (await connection.executeSql(sql, parameters)).changedRowCount,
  };

  const runAtomically: Database['runTransaction'] = async writeRows => {
    await transaction.executeStatement('BEGIN');
    try {
      const result = await writeRows(transaction);
      await transaction.executeStatement('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
      await transaction.executeStatement('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  return {
    selectRows: (sql, parameters) => runExclusive(() => transaction.selectRows(sql, parameters)),
    runTransaction: async writeRows => {
      const result = await runExclusive(() => runAtomically(writeRows));
      commits.emitEvent();
      return result;
    },
    subscribeToCommits: commits.addListener,
  };
};

const enableForeignKeys = async (connection: SqliteConnection): Promise<void> => {
  await connection.executeSql('PRAGMA foreign_keys = ON', []);
  const {rows} = await connection.executeSql('PRAGMA foreign_keys', []);
  if (rows[0]?.foreign_keys !== 1) {
    throw new Error(`PRAGMA foreign_keys must be 1, received ${rows[0]?.foreign_keys}`);
  }
};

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

/** Runs the statements of `migration`, and leaves `user_version` to the caller. */
export const executeMigration = async (
  transaction: Transaction,
  migration: Migration,
): Promise<void> => {
  for (const statement of migration) {
    await transaction.executeStatement(statement);
  }
};

const applyMigrations = async (database: Database, migrations: Migration[]): Promise<void> => {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.runTransaction(async transaction => {
      await executeMigration(transaction, migrations[index]);
      await transaction.executeStatement(`PRAGMA user_version = ${index + 1}`);
    });
  }
};

/** Android's write-ahead log keeps old copies of deleted rows. Call it outside a transaction. */
export const truncateWriteAheadLog = async (database: Database): Promise<void> => {
  await database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
};

/** Opens and migrates a database. On failure it rejects and leaves the stored data as it is. */
export const openDatabase = async (
  driver: SqliteDriver,
  name: DatabaseName,
  migrations: Migration[],
): Promise<Database> => {
  const connection = await driver.openConnection(name);
  await enableForeignKeys(connection);
  // Otherwise deleted rows stay readable in the file's free pages.
  await connection.executeSql('PRAGMA secure_delete = ON', []);
  const database = createDatabase(connection);
  await applyMigrations(database, migrations);
  return database;
};

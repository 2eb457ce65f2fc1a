import {createMutex} from '../concurrency/mutex';
import type {Unsubscribe} from '../dependencies/deviceServices';
import type {DatabaseName, SqliteConnection, SqliteDriver} from '../dependencies/sqliteDriver';
import {createEmitter} from '../events/emitter';
import {applyMigrations, changeSchema, type Migration, setForeignKeys} from './schema';
import {createReader, runAtomically, type SqlReader, type Transaction} from './transaction';

export type {SqlReader, Transaction};

/** `all` when the file was replaced or deleted. */
export type Commit = {writtenTables: string[] | 'all'};

export type Database = SqlReader & {
  /** Inside `writeRows`, query through its `transaction` only: the database waits for the commit. */
  runTransaction: <Result>(
    writeRows: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Swaps in a new file, in which `writeTables` builds the current schema. The old one is not read. */
  replaceFile: (writeTables: (transaction: Transaction) => Promise<void>) => Promise<void>;
  /** The next query creates an empty database. */
  deleteFile: () => Promise<void>;
  subscribeToCommits: (listener: (commit: Commit) => void) => Unsubscribe;
};

/** Discards a draft and moves a replacement into place. It can be repeated after any step. */
const settleFiles = async (driver: SqliteDriver, name: DatabaseName): Promise<void> => {
  await driver.deleteFile(`${name}-draft`);
  if (await driver.hasFile(`${name}-replacement`)) {
    // iOS refuses to move a file onto another.
    await driver.deleteFile(name);
    await driver.renameFile(`${name}-replacement`, name);
  }
};

/** The rename is the commit. The next connection moves the replacement into place. */
const commitDraft = async (driver: SqliteDriver, name: DatabaseName): Promise<void> => {
  try {
    await driver.renameFile(`${name}-draft`, `${name}-replacement`);
  } catch (error) {
    // Android copies a file that it cannot rename, and a failed copy leaves a partial file.
    await driver.deleteFile(`${name}-replacement`);
    throw error;
  }
};

const openMigratedConnection = async (
  driver: SqliteDriver,
  name: DatabaseName,
  migrations: Migration[],
): Promise<SqliteConnection> => {
  await settleFiles(driver, name);
  const connection = await driver.openConnection(name);
  try {
    // Otherwise deleted rows stay readable in the file's free pages.
    await connection.executeSql('PRAGMA secure_delete = ON', []);
    await applyMigrations(connection, migrations);
    await setForeignKeys(connection, 1);
    return connection;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
};

/**
 * The first query opens and migrates the file. When that fails, the query rejects, the file stays
 * as it is, and the next query tries again.
 */
export const createDatabase = (
  driver: SqliteDriver,
  name: DatabaseName,
  migrations: Migration[],
): Database => {
  const runExclusive = createMutex();
  const commits = createEmitter<Commit>();
  let connection: SqliteConnection | undefined;

  const getConnection = async (): Promise<SqliteConnection> =>
    (connection ??= await openMigratedConnection(driver, name, migrations));

  const changeFiles = async (runSteps: () => Promise<void>): Promise<void> => {
    await runExclusive(async () => {
      const openConnection = connection;
      connection = undefined;
      await openConnection?.closeConnection();
      await settleFiles(driver, name);
      await runSteps();
    });
    commits.emitEvent({writtenTables: 'all'});
  };

  return {
    selectRows: (sql, parameters) =>
      runExclusive(async () => createReader(await getConnection()).selectRows(sql, parameters)),
    runTransaction: async writeRows => {
      const {result, writtenTables} = await runExclusive(async () =>
        runAtomically(await getConnection(), writeRows),
      );
      commits.emitEvent({writtenTables});
      return result;
    },
    replaceFile: writeTables =>
      changeFiles(async () => {
        const draft = await driver.openConnection(`${name}-draft`);
        try {
          // Only the main file is renamed. In WAL mode, which iOS sets, committed rows reach it at
          // a checkpoint, and closing does not report one that fails on a full disk.
          await draft.executeSql('PRAGMA journal_mode = DELETE', []);
          await changeSchema(draft, migrations.length, writeTables);
        } finally {
          await draft.closeConnection();
        }
        await commitDraft(driver, name);
      }),
    deleteFile: () => changeFiles(() => driver.deleteFile(name)),
    subscribeToCommits: commits.addListener,
  };
};

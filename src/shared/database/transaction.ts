import type {SqliteConnection, SqlValue} from '../dependencies/sqliteDriver';

export type SqlReader = {
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Transaction = SqlReader & {
  /** Returns the number of changed rows. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
};

const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/;

export const createReader = (connection: SqliteConnection): SqlReader => ({
  selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
    (await connection.executeSql(sql, parameters)).rows as Row[],
});

/** The library's own `transaction()` commits at the first `await`, so transactions are explicit. */
export const runAtomically = async <Result>(
  connection: SqliteConnection,
  writeRows: (transaction: Transaction) => Promise<Result>,
): Promise<{result: Result; writtenTables: string[]}> => {
  const writtenTables = new Set<string>();
  const executeStatement: Transaction['executeStatement'] = async (sql, parameters = []) => {
    const table = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (table) {
      writtenTables.add(table);
    }
    return (await connection.executeSql(sql, parameters)).changedRowCount;
  };

  await executeStatement('BEGIN');
  try {
    const result = await writeRows({...createReader(connection), executeStatement});
    await executeStatement('COMMIT');
    return {result, writtenTables: [...writtenTables]};
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await executeStatement('ROLLBACK').catch(() => {});
    throw error;
  }
};

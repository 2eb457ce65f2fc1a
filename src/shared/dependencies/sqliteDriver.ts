export type SqlValue = string | number | null;

export type SqlResult = {rows: Record<string, SqlValue>[]; changedRowCount: number};

export type SqliteConnection = {
  /** Runs one statement outside any implicit transaction. */
  executeSql: (sql: string, parameters: SqlValue[]) => Promise<SqlResult>;
};

/** `personal` is in the system backup; `cache` is not. */
export type DatabaseName = 'personal' | 'cache';

export type SqliteDriver = {
  openConnection: (name: DatabaseName) => Promise<SqliteConnection>;
};

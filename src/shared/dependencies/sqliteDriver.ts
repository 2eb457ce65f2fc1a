export type SqlValue = string | number | null;

export type SqlResult = {rows: Record<string, SqlValue>[]; changedRowCount: number};

export type SqliteConnection = {
  /** Runs one statement outside any implicit transaction. */
  executeSql: (sql: string, parameters: SqlValue[]) => Promise<SqlResult>;
  closeConnection: () => Promise<void>;
};

/** `personal` is in the system backup; `cache` is not. */
export type DatabaseName = 'personal' | 'cache';

/** A `draft` is being written. A `replacement` is complete and supersedes its database. */
export type DatabaseFileName = DatabaseName | `${DatabaseName}-${'draft' | 'replacement'}`;

export type SqliteDriver = {
  /** Creates the file when it is missing. */
  openConnection: (name: DatabaseFileName) => Promise<SqliteConnection>;
  hasFile: (name: DatabaseFileName) => Promise<boolean>;
  /** Deletes a closed file and its journals. Does nothing when they are missing. */
  deleteFile: (name: DatabaseFileName) => Promise<void>;
  /** Renames a closed file atomically. `newName` must not exist. */
  renameFile: (name: DatabaseFileName, newName: DatabaseFileName) => Promise<void>;
};

import NativeDatabase from 'libsql';

import type {
  SqliteConnection,
  SqliteDriver,
  SqlResult,
} from '../../src/shared/dependencies/sqliteDriver';

/** SQLite is native code on a phone, and `--jitless` has no WebAssembly for sql.js. */
export const openNativeConnection = (path = ':memory:'): SqliteConnection => {
  const database = new NativeDatabase(path);
  return {
    executeSql: async (sql, parameters) => {
      const statement = database.prepare(sql);
      return statement.columns().length > 0
        ? {rows: statement.all(parameters) as SqlResult['rows'], changedRowCount: 0}
        : {rows: [], changedRowCount: statement.run(parameters).changes};
    },
    // The connection holds the in-memory file, so it stays open.
    closeConnection: async () => {},
  };
};

export const createNativeDriver = (): SqliteDriver => {
  const files: Record<string, SqliteConnection> = {};
  return {
    openConnection: async name => (files[name] ??= openNativeConnection()),
    hasFile: async name => name in files,
    deleteFile: async name => {
      delete files[name];
    },
    renameFile: async (name, newName) => {
      files[newName] = files[name];
      delete files[name];
    },
  };
};

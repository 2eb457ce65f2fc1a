import SQLite, {type DatabaseParams, type ResultSet} from 'react-native-sqlite-storage';

import type {DatabaseName, SqliteDriver, SqlValue} from '../shared/dependencies/sqliteDriver';

// iOS backs up `Library` but not `default`. Android's backup rules name the file `personal.db`.
const DATABASE_FILES: Record<DatabaseName, DatabaseParams> = {
  personal: {name: 'personal.db', location: 'Library'},
  cache: {name: 'cache.db', location: 'default'},
};

type Failure = {message: string} | string;

/** The published types give these callbacks a transaction parameter that they do not receive. */
type NativeDatabase = {
  executeSql: (
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onFailure: (failure: Failure) => void,
  ) => void;
};

const toError = (failure: Failure): Error =>
  new Error(typeof failure === 'string' ? failure : failure.message);

// The library's promise mode resolves before the file is open. When opening then fails, it
// reports nothing and each statement waits forever.
const openNativeDatabase = (name: DatabaseName): Promise<NativeDatabase> =>
  new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // `openDatabase` modifies its argument.
      {...DATABASE_FILES[name]},
      database => resolve(database as unknown as NativeDatabase),
      failure => reject(toError(failure)),
    );
  });

export const sqliteDriver: SqliteDriver = {
  openConnection: async name => {
    const database = await openNativeDatabase(name);
    return {
      executeSql: (sql, parameters) =>
        new Promise((resolve, reject) =>
          database.executeSql(
            sql,
            parameters,
            ({rows, rowsAffected}) => resolve({rows: rows.raw(), changedRowCount: rowsAffected}),
            failure => reject(toError(failure)),
          ),
        ),
    };
  },
};

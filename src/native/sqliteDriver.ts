import SQLite, {type DatabaseParams} from 'react-native-sqlite-storage';

import type {DatabaseName, SqliteDriver} from '../shared/dependencies/sqliteDriver';

// iOS backs up `Library` but not `default`. Android's backup rules name the file `personal.db`.
const DATABASE_FILES: Record<DatabaseName, DatabaseParams> = {
  personal: {name: 'personal.db', location: 'Library'},
  cache: {name: 'cache.db', location: 'default'},
};

/** The library rejects with plain objects and strings. */
const throwAsError = (reason: {message: string} | string): never => {
  throw new Error(typeof reason === 'string' ? reason : reason.message);
};

export const sqliteDriver: SqliteDriver = {
  openConnection: async name => {
    SQLite.enablePromise(true);
    // `openDatabase` modifies its argument.
    const database = await SQLite.openDatabase({...DATABASE_FILES[name]}).catch(throwAsError);
    return {
      executeSql: async (sql, parameters) => {
        const [result] = await database.executeSql(sql, parameters).catch(throwAsError);
        return {rows: result.rows.raw(), changedRowCount: result.rowsAffected};
      },
    };
  },
};

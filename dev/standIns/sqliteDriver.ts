import type {Database, SqlJsStatic} from 'sql.js';

import type {
  DatabaseFileName,
  SqliteDriver,
  SqlResult,
  SqlValue,
} from '../../src/shared/dependencies/sqliteDriver';
import type {Device} from './device';

const MAX_PARAMETER_COUNT = 999;

/** Syntax and functions that SQLite 3.9, the version of Android 7, lacks or its driver misroutes. */
export const UNSUPPORTED_SQL =
  /\b(ON CONFLICT\s*\(|DO (UPDATE|NOTHING)\b|RETURNING\b|(RENAME|DROP) COLUMN\b|NULLS (FIRST|LAST)\b|VACUUM INTO\b|ROLLBACK TO\b|TRUE\b|FALSE\b|STRICT\b|(RIGHT|FULL) JOIN\b|(OVER|FILTER|IIF|iif|json_\w+|pragma_\w+|unixepoch|concat)\s*\()/;

const bindLikeAndroid = (sql: string, parameters: SqlValue[]): SqlValue[] => {
  if (UNSUPPORTED_SQL.test(sql) || !/^[A-Z]/.test(sql) || parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`sql does not run on Android 7: ${sql}`);
  }
  const invalidIndex = parameters.findIndex(
    value => value !== null && typeof value !== 'string' && !Number.isFinite(value),
  );
  if (invalidIndex >= 0) {
    throw new Error(
      `parameters[${invalidIndex}] must be a string, a finite number or null, received ${parameters[invalidIndex]}`,
    );
  }
  // Android binds real types only for these statements, and everything else as text.
  return /^(INSERT|UPDATE|DELETE)\s/.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
};

const executeStatement = (database: Database, sql: string, parameters: SqlValue[]): SqlResult => {
  const statement = database.prepare(sql, bindLikeAndroid(sql, parameters));
  try {
    const rows: SqlResult['rows'] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Record<string, SqlValue>);
    }
    return {rows, changedRowCount: database.getRowsModified()};
  } finally {
    statement.free();
  }
};

const getPath = (name: DatabaseFileName): string => `/databases/${name}.db`;

/** Runs the app's SQL on sql.js, and stores the database as a device file at each commit. */
export const createSqliteDriver = (device: Device, sqlJs: SqlJsStatic): SqliteDriver => ({
  openConnection: async name => {
    const path = getPath(name);
    const database = new sqlJs.Database(device.getState().files[path]?.slice());

    const saveFile = (): void => {
      const pragmaStatements = ['foreign_keys', 'secure_delete'].map(name => {
        const [row] = executeStatement(database, `PRAGMA ${name}`, []).rows;
        return `PRAGMA ${name} = ${row[name]}`;
      });
      const content = database.export();
      // `export` reopens the connection, which resets its pragmas.
      pragmaStatements.forEach(statement => database.run(statement));
      device.updateState({files: {...device.getState().files, [path]: content}});
    };

    return {
      executeSql: async (sql, parameters) => {
        const result = executeStatement(database, sql, parameters);
        if (sql === 'COMMIT') {
          saveFile();
        }
        return result;
      },
      closeConnection: async () => database.close(),
    };
  },
  hasFile: async name => getPath(name) in device.getState().files,
  deleteFile: async name => {
    const {[getPath(name)]: deletedFile, ...files} = device.getState().files;
    device.updateState({files});
  },
  renameFile: async (name, newName) => {
    const {[getPath(name)]: content, ...files} = device.getState().files;
    if (!content || getPath(newName) in files) {
      throw new Error(`name must exist and newName must not, received ${name} and ${newName}`);
    }
    device.updateState({files: {...files, [getPath(newName)]: content}});
  },
});

import {DocumentDirectoryPath, exists, LibraryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import SQLite, {type ResultSet} from 'react-native-sqlite-storage';

import type {DatabaseFileName, SqliteDriver, SqlValue} from '../shared/dependencies/sqliteDriver';
import {getParentDirectory} from './files/filePaths';
import {fileStorage} from './files/fileStorage';

const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

// iOS backs up `Library` but not `default`. Android's backup rules name the file `personal.db`.
const getLocation = (name: DatabaseFileName): 'Library' | 'default' =>
  name.startsWith('personal') ? 'Library' : 'default';

/** The library cannot rename a file and does not report its path. */
const getPath = (name: DatabaseFileName): string => {
  if (Platform.OS === 'android') {
    return `${getParentDirectory(DocumentDirectoryPath)}/databases/${name}.db`;
  }
  const subdirectory = getLocation(name) === 'default' ? '/LocalDatabase' : '';
  return `${LibraryDirectoryPath}${subdirectory}/${name}.db`;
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
  /** The library drops the message of a native failure. */
  close: (onSuccess: () => void, onFailure: () => void) => void;
};

const toError = (failure: Failure): Error =>
  new Error(typeof failure === 'string' ? failure : failure.message);

// The library's promise mode resolves before the file is open. When opening then fails, it
// reports nothing and each statement waits forever.
const openNativeDatabase = (name: DatabaseFileName): Promise<NativeDatabase> =>
  new Promise((resolve, reject) => {
    SQLite.openDatabase(
      {name: `${name}.db`, location: getLocation(name)},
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
      closeConnection: () =>
        new Promise((resolve, reject) =>
          database.close(resolve, () => reject(new Error(`Closing ${name}.db failed`))),
        ),
    };
  },
  hasFile: name => exists(getPath(name)),
  deleteFile: async name => {
    for (const suffix of FILE_SUFFIXES) {
      await fileStorage.deleteFile(getPath(name) + suffix);
    }
  },
  renameFile: (name, newName) => fileStorage.moveFile(getPath(name), getPath(newName)),
};

import {randomBytes} from 'node:crypto';
import {basename} from 'node:path';

import type {SqliteConnection, SqlValue} from '../../src/shared/dependencies/sqliteDriver';
import {openNativeConnection} from './nativeSqlite';

/** The open databases by file name. An app restarts with its records when it gets the same object. */
export type DatabaseFiles = Record<string, SqliteConnection>;

type Callback = (result?: unknown) => void;

type SqlBatch = {dbargs: {dbname: string}; executes: {sql: string; params: SqlValue[]}[]};

const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const PERMISSION_DENIED_CODE = 1;

/** A method that `members` lacks does nothing and returns the result of `getResult`. */
export const addNoOpMethods = (members: object, getResult = (): unknown => undefined): object =>
  new Proxy(members, {get: (target, name) => Reflect.get(target, name) ?? getResult});

const createConstantsModule = (constants: object): object => ({
  ...constants,
  getConstants: () => constants,
});

const createSqliteModule = (databaseFiles: DatabaseFiles): object => ({
  open: ({name}: {name: string}, onSuccess: Callback) => {
    databaseFiles[name] ??= openNativeConnection();
    setImmediate(onSuccess);
  },
  close: (_options: object, onSuccess: Callback) => setImmediate(onSuccess),
  backgroundExecuteSqlBatch: async ({dbargs, executes}: SqlBatch, onSuccess: Callback) => {
    const results = executes.map(async ({sql, params}) => {
      const {rows, changedRowCount} = await databaseFiles[dbargs.dbname].executeSql(sql, params);
      return {type: 'success', result: {rows, rowsAffected: changedRowCount}};
    });
    setImmediate(onSuccess, await Promise.all(results));
  },
});

/** The databases are the only files. */
const createFileSystemModule = (databaseFiles: DatabaseFiles): object => ({
  ...createConstantsModule({
    CachesDirectoryPath: '/app/cache',
    DocumentDirectoryPath: '/app/files',
    LibraryDirectoryPath: '/app/Library',
  }),
  exists: async (path: string) => basename(path) in databaseFiles,
  unlink: async (path: string) => {
    delete databaseFiles[basename(path)];
  },
  moveFile: async (sourcePath: string, targetPath: string) => {
    databaseFiles[basename(targetPath)] = databaseFiles[basename(sourcePath)];
    delete databaseFiles[basename(sourcePath)];
  },
});

/** An English phone in Berlin that denies location access and never answers a request. */
export const createFakeNativeModules = (databaseFiles: DatabaseFiles): object => {
  const modules: Record<string | symbol, object> = {
    AppState: createConstantsModule({initialAppState: 'active'}),
    DeviceInfo: createConstantsModule({Dimensions: {window: WINDOW, screen: WINDOW}}),
    NativeMicrotasksCxx: {queueMicrotask},
    NativePerformanceCxx: {now: () => performance.now()},
    NotifeeApiModule: {
      getDisplayedNotifications: async () => [],
      getNotificationSettings: async () => ({authorizationStatus: 1, android: {}, ios: {}}),
      getPowerManagerInfo: async () => ({}),
      getTriggerNotifications: async () => [],
    },
    PlatformConstants: createConstantsModule({
      osVersion: '26.0',
      Version: 36,
      reactNativeVersion: {major: 0, minor: 86, patch: 0},
    }),
    ReactNativeFs: createFileSystemModule(databaseFiles),
    RNCGeolocation: {
      getCurrentPosition: (_options: object, _onSuccess: Callback, onFailure: Callback) =>
        setImmediate(onFailure, {code: PERMISSION_DENIED_CODE}),
    },
    RNCNetInfo: {getCurrentState: async () => ({type: 'wifi', isConnected: true})},
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    RNLocalize: {getLocales: () => [{languageCode: 'en'}], getTimeZone: () => 'Europe/Berlin'},
    SQLite: createSqliteModule(databaseFiles),
    SystemServices: {getUptimeMs: () => performance.now()},
  };
  return new Proxy(modules, {
    get: (_, name) => addNoOpMethods({...createConstantsModule({}), ...modules[name]}),
  });
};

import type {SqlJsStatic} from 'sql.js';

import type {Dependencies, HttpOptions} from '../../src/shared/dependencies/dependencies';
import type {Views} from '../../src/shared/dependencies/views';
import type {Device} from './device';
import {createDeviceServices} from './deviceServices';
import {createFileServices, type FileServiceOptions} from './fileServices';
import {createHttpOptions} from './httpOptions';
import {createNotifier, type StandInNotifier} from './notifier';
import {SAMPLE_PUBLISHER} from './publisher';
import {createSecurityServices} from './securityServices';
import {createSqliteDriver} from './sqliteDriver';

export type StandIns = Dependencies & {notifier: StandInNotifier};

type StandInOptions = FileServiceOptions & {
  sqlJs: SqlJsStatic;
  httpOptions: HttpOptions;
  views: Views;
};

/** Creates the dependencies of one app process on `device`. Calling it again is a cold start. */
export const createStandIns = (device: Device, options: StandInOptions): StandIns => ({
  ...options.views,
  ...createDeviceServices(device),
  ...createFileServices(device, options),
  ...createSecurityServices(device),
  httpOptions: createHttpOptions(device, options.httpOptions),
  notifier: createNotifier(device),
  publisher: SAMPLE_PUBLISHER,
  clearMapCache: async () => {},
  sqliteDriver: createSqliteDriver(device, options.sqlJs),
});

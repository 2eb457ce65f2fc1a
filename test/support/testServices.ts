import {readFileSync} from 'node:fs';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

import {createDevice} from '../../dev/standIns/device';
import {createStandIns} from '../../dev/standIns/standIns';
import {getServices} from '../../src/features/core/services/services';
import {saveProfile} from '../../src/features/profiles/profileRepository';
import {API_URL, createFakeBackend} from './fakeBackend';
import {ANNA} from './profileBuilders';
import {injectSqlFaults} from './sqlFaults';

/** Creates the dependencies of one app process. A second call on the same device is a cold start. */
export const createTestStandIns = async (
  device = createDevice(),
  backend = createFakeBackend(),
  views = {},
) =>
  createStandIns(device, {
    sqlJs: await initSqlJs(),
    httpOptions: {baseUrl: API_URL, adapter: backend.adapter},
    readFont: async fontFamily => new Uint8Array(readFileSync(`assets/fonts/${fontFamily}.ttf`)),
    views,
  });

/** Creates services on a new simulated phone with a migrated database. Needs no React. */
export const createTestServices = async ({
  deviceState = {},
  routes = {},
  profiles = [ANNA],
  views = {},
} = {}) => {
  const device = createDevice(deviceState);
  const backend = createFakeBackend(routes);
  const standIns = await createTestStandIns(device, backend, views);
  const sqlFaults = injectSqlFaults(standIns.sqliteDriver);
  const services = getServices(standIns);
  for (const profile of profiles) {
    await services.database.runTransaction(transaction => saveProfile(transaction, profile));
  }
  return {device, backend, standIns, services, sqlFaults};
};

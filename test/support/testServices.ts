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

const createMigratedFiles = async () => {
  const device = createDevice();
  await getServices(await createTestStandIns(device)).database.selectRows('SELECT 1');
  return device.getState().files;
};

let migratedFiles;

/** Migrating takes longer than most tests, so it runs once and each phone gets a copy. */
const copyMigratedFiles = async () => {
  migratedFiles ??= await createMigratedFiles();
  return Object.fromEntries(
    Object.entries(migratedFiles).map(([path, content]) => [path, content.slice()]),
  );
};

/** Creates services on a new simulated phone with a migrated database. Needs no React. */
export const createTestServices = async ({
  deviceState = {},
  routes = {},
  profiles = [ANNA],
  views = {},
} = {}) => {
  // A phone without a profile is a new installation.
  const files = profiles.length > 0 ? await copyMigratedFiles() : {};
  const device = createDevice({files, ...deviceState});
  const backend = createFakeBackend(routes);
  const standIns = await createTestStandIns(device, backend, views);
  const sqlFaults = injectSqlFaults(standIns.sqliteDriver);
  const services = getServices(standIns);
  for (const profile of profiles) {
    await services.database.runTransaction(transaction => saveProfile(transaction, profile));
  }
  return {device, backend, standIns, services, sqlFaults};
};

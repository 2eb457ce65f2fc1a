import {readFileSync} from 'node:fs';

import {exportTables} from '../../../src/features/backup/tableExport';
import {importTables} from '../../../src/features/backup/tableImport';
import {PERSONAL_MIGRATIONS} from '../../../src/features/core/storage/personalMigrations';
import {createDatabase} from '../../../src/shared/database/database';
import {insertRows} from '../../../src/shared/database/rowWriter';
import {
  createSourcePhone,
  createTargetPhone,
  readPhoneState,
  restoreFile,
} from '../../support/backupPhones';
import {readAllTables} from '../../support/sqlFaults';
import {createTestServices, createTestStandIns} from '../../support/testServices';
import VERSION_1_RECORDS from './fixtures/version1.json';

const LATER_MIGRATIONS = [
  ...PERSONAL_MIGRATIONS,
  [
    'CREATE TABLE households (id TEXT PRIMARY KEY)',
    "INSERT INTO households VALUES ('home')",
    'ALTER TABLE profiles ADD COLUMN household_id TEXT REFERENCES households (id)',
    "UPDATE profiles SET household_id = 'home'",
    'UPDATE medications SET stock_thousandths = stock_thousandths * 10',
    'ALTER TABLE regimen_versions RENAME TO regimens',
  ],
];

const openUpdatedDatabase = ({services}) =>
  createDatabase(services.sqliteDriver, 'personal', LATER_MIGRATIONS);

const restoreInLaterRelease = async snapshot => {
  const database = openUpdatedDatabase(await createTargetPhone());
  await database.replaceFile(transaction => importTables(transaction, snapshot, LATER_MIGRATIONS));
  return readAllTables(database);
};

/** Returns what `tables` become on a phone that is updated from `schemaVersion`. */
const migrateTables = async ({schemaVersion, tables}) => {
  const {sqliteDriver} = await createTestStandIns();
  const database = createDatabase(
    sqliteDriver,
    'personal',
    PERSONAL_MIGRATIONS.slice(0, schemaVersion),
  );
  await database.runTransaction(async transaction => {
    for (const [name, rows] of Object.entries(tables)) {
      await insertRows(transaction, name, rows);
    }
  });
  return readAllTables(createDatabase(sqliteDriver, 'personal', PERSONAL_MIGRATIONS));
};

it('migrates a backup of an older schema as an update migrates the database', async () => {
  const source = await createSourcePhone();
  const tables = await exportTables(source.services.database);

  const restoredTables = await restoreInLaterRelease({
    schemaVersion: PERSONAL_MIGRATIONS.length,
    tables,
  });

  expect(restoredTables).toEqual(await readAllTables(openUpdatedDatabase(source)));
});

it('includes a table that a later migration adds, fills and references', async () => {
  const database = openUpdatedDatabase(await createSourcePhone());
  const tables = await exportTables(database);

  const restoredTables = await restoreInLaterRelease({
    schemaVersion: LATER_MIGRATIONS.length,
    tables,
  });

  expect(restoredTables).toEqual(await readAllTables(database));
});

// Users hold files like this one. If the test fails, fix the reader and never the fixture.
it('restores a file of format version 1 with the real key derivation', async () => {
  const phone = await createTestServices({profiles: []});
  const content = new Uint8Array(readFileSync('test/unit/backup/fixtures/version1.apobell'));

  await restoreFile(phone, content, VERSION_1_RECORDS.password);

  const {tables, photos} = await readPhoneState(phone);
  expect(tables).toEqual(await migrateTables(VERSION_1_RECORDS));
  expect(photos).toEqual(VERSION_1_RECORDS.photos);
});

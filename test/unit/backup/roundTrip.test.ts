import fc from 'fast-check';

import {listTableSchemas} from '../../../src/features/backup/databaseSchema';
import {getPhotoPath} from '../../../src/features/medications/medicationPhotos';
import {
  createFileContent,
  createPhone,
  createTargetPhone,
  readPhoneState,
  restoreFile,
} from '../../support/backupPhones';

const VALUES_BY_TYPE = {
  TEXT: fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('007', '1e3', 'null', "'); DROP TABLE profiles; --", 'Yılmaz\r\n"\\\u2028'),
  ),
  INTEGER: fc.oneof(fc.integer({min: -1, max: 9}), fc.maxSafeNat()),
  REAL: fc.double({min: 1, max: 400, noNaN: true}),
};

const VALUES_BY_COLUMN = {
  'settings.name': fc.constantFrom('activeProfileId', 'language', 'theme'),
  'medication_pauses.kind': fc.constantFrom('paused', 'ended'),
  'medications.photo_uri': fc.uuid().map(id => `${id}.jpg`),
  'intake_logs.state': fc.constantFrom('taken', 'skipped'),
};

/** Derives rows from the table's definition, so that a later table is covered too. */
const buildRowArbitrary = async (reader, table) => {
  const foreignKeys = await reader.selectRows(`PRAGMA foreign_key_list(${table})`);
  const columns = [];
  for (const {name, type, notnull} of await reader.selectRows(`PRAGMA table_info(${table})`)) {
    let values = VALUES_BY_COLUMN[`${table}.${name}`] ?? VALUES_BY_TYPE[type];
    const key = foreignKeys.find(({from}) => from === name);
    if (key) {
      const parents = await reader.selectRows(`SELECT ${key.to} AS id FROM ${key.table}`);
      values =
        parents.length > 0 ? fc.constantFrom(...parents.map(({id}) => id)) : fc.constant(null);
    }
    columns.push(notnull ? values : fc.option(values));
  }
  return fc.tuple(...columns);
};

const storeRandomRecords = async ({database, fileStorage}, generateValue) => {
  await database.runTransaction(async transaction => {
    const schemas = await listTableSchemas(transaction);
    // A rebuilt table follows its child tables, which therefore need a second pass.
    for (const {name, columns} of [...schemas, ...schemas]) {
      const rowArbitrary = await buildRowArbitrary(transaction, name);
      const minLength = name === 'profiles' ? 3 : 0;
      for (const row of generateValue(() => fc.array(rowArbitrary, {minLength}))) {
        // OR IGNORE skips the rows that violate a constraint.
        const sql = `INSERT OR IGNORE INTO ${name} VALUES (${columns.map(() => '?')})`;
        await transaction.executeStatement(sql, row);
      }
    }
  });
  for (const row of await database.selectRows(
    'SELECT * FROM medications WHERE photo_uri NOTNULL',
  )) {
    await fileStorage.writeFile(
      getPhotoPath(fileStorage, row.photo_uri),
      generateValue(fc.uint8Array),
    );
  }
};

it('restores identical rows in every table, and identical photos', async () => {
  const target = await createTargetPhone();
  const uncoveredTables = new Set(Object.keys((await readPhoneState(target)).tables));

  await fc.assert(
    fc.asyncProperty(fc.gen(), async generateValue => {
      const source = await createPhone({profiles: []});
      await storeRandomRecords(source.services, generateValue);
      const expectedState = await readPhoneState(source);

      await restoreFile(target, await createFileContent(source));

      expect(await readPhoneState(target)).toEqual(expectedState);
      Object.entries(expectedState.tables)
        .filter(([, rows]) => rows.length > 0)
        .forEach(([name]) => uncoveredTables.delete(name));
    }),
    {seed: 20270111, numRuns: 20},
  );

  expect([...uncoveredTables]).toEqual([]);
});

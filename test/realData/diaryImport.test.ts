import {readFileSync} from 'node:fs';

import {saveImport} from '../../src/features/diaryImport/importRepository';
import {listEntryContents} from '../support/diaryBuilders';
import {previewImport} from '../support/diaryImports';
import {getRealDataPath} from '../support/realData';
import {createTestServices} from '../support/testServices';

let phone;

beforeEach(async () => {
  phone = await createTestServices();
});

const previewFile = (name, type = 'bloodPressure') =>
  previewImport(phone, type, readFileSync(getRealDataPath(`diaries/${name}`)));

it('imports an export of 9,478 rows', async () => {
  const preview = await previewFile('v1.5.8.csv');
  await saveImport(phone.services, preview);

  expect([preview.accepted.length, preview.duplicate.length, preview.refused.length]).toEqual([
    9478, 0, 0,
  ]);
  expect(await listEntryContents(phone.services, 'bloodPressure')).toHaveLength(
    preview.accepted.length,
  );
});

it.each(['Europe/Berlin', 'America/New_York'])(
  'finds nothing new when the large export is imported again in %s',
  async timeZone => {
    await saveImport(phone.services, await previewFile('v1.5.8.csv'));
    phone.device.updateState({timeZone});

    expect((await previewFile('v1.5.8.csv')).accepted).toEqual([]);
  },
);

it('recognises the large export in another time zone as release 1.0.0 stored it', async () => {
  await saveImport(phone.services, await previewFile('v1.5.8.csv'));
  await phone.services.database.runTransaction(transaction =>
    transaction.executeStatement(
      'UPDATE diary_entries SET unix_minute = NULL, has_unknown_origin = 1',
    ),
  );
  phone.device.updateState({timeZone: 'America/New_York'});

  expect((await previewFile('v1.5.8.csv')).duplicate).toHaveLength(9478);
});

it('refuses only the impossible reading of an export with padded cells', async () => {
  expect(await previewFile('v1.0.csv')).toMatchObject({
    accepted: [
      {
        entry: {
          recordedAt: '2023-12-21T17:20',
          systolic: 123,
          note: expect.not.stringContaining('"'),
        },
      },
    ],
    refused: [{rowNumber: 2, field: 'systolic'}],
  });
});

it('skips the rows that have null in place of a blood pressure', async () => {
  expect(await previewFile('empty_notes.csv')).toMatchObject({
    accepted: [{rowNumber: 3, entry: {note: null}}],
    refused: [],
  });
});

it('refuses the impossible weight of a combined export', async () => {
  const {refused} = await previewFile('empty_notes.csv', 'weight');

  expect(refused[0].message).toMatch(/1 to 400 kg/);
});

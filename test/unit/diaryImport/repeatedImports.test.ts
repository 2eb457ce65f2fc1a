import {readFileSync} from 'node:fs';

import {deleteDiaryEntry, listEntryPage} from '../../../src/features/diaries/diaryRepository';
import {
  deleteImport,
  listImports,
  saveImport,
} from '../../../src/features/diaryImport/importRepository';
import {
  buildWeightEntry,
  listEntryContents,
  seedDiaryEntries,
  submitEntry,
} from '../../support/diaryBuilders';
import {importFile, previewImport} from '../../support/diaryImports';
import {createTestServices} from '../../support/testServices';

const WALL_CLOCK_FILE = 'Date;kg\n5.1.2027 07:30;70';
const INSTANT_FILE = 'timestamp;kg\n2027-01-05T06:30:00Z;70\n2027-01-05T18:30:00Z;70';

let phone;

beforeEach(async () => {
  phone = await createTestServices();
});

const countNewRows = async (type, text) => (await previewImport(phone, type, text)).accepted.length;

const readLatestWeight = async () =>
  (
    await listEntryPage(phone.services.database, {profileId: 'anna', type: 'weight'}, {limit: 1})
  )[0];

const correctLatestWeight = async changes => {
  const storedEntry = await readLatestWeight();
  await submitEntry(phone.services, {...storedEntry, ...changes}, storedEntry);
};

it('adds nothing when one preview is saved again', async () => {
  const preview = await previewImport(phone, 'weight', WALL_CLOCK_FILE);
  await saveImport(phone.services, preview);

  expect(await saveImport(phone.services, preview)).toBeNull();
});

it.each([
  ['value', [{weightKg: 71}]],
  ['date', [{recordedAt: '2026-05-01T07:30'}]],
  ['value twice', [{weightKg: 71}, {weightKg: 72}]],
])('finds nothing new after the user corrects the %s', async (_name, corrections) => {
  await importFile(phone, 'weight', WALL_CLOCK_FILE);
  for (const changes of corrections) {
    await correctLatestWeight(changes);
  }

  expect(await countNewRows('weight', WALL_CLOCK_FILE)).toBe(0);
});

it.each(['America/New_York', 'Pacific/Auckland'])('finds nothing new in %s', async timeZone => {
  await importFile(phone, 'weight', INSTANT_FILE);
  phone.device.updateState({timeZone});

  expect(await countNewRows('weight', INSTANT_FILE)).toBe(0);
});

it('imports an equal reading at another time of the same day', async () => {
  await seedDiaryEntries(phone.services, [buildWeightEntry({recordedAt: '2027-01-05T12:30'})]);

  expect(await countNewRows('weight', INSTANT_FILE)).toBe(2);
});

it('imports a different reading in the minute of a stored one', async () => {
  await importFile(phone, 'bloodSugar', 'Date;mg/dl\n5.1.2027 07:30:10;91');

  expect(await countNewRows('bloodSugar', 'Date;mg/dl\n5.1.2027 07:30:50;92')).toBe(1);
});

it('imports two different readings of one minute', async () => {
  expect(
    await countNewRows('bloodPressure', 'Date;RR\n5.1.2027 07:30;120/80\n5.1.2027 07:30;124/80'),
  ).toBe(2);
});

it('imports a repeated row once', async () => {
  expect(await countNewRows('weight', 'Date;kg\n5.1.2027;70\n5.1.2027;70,0')).toBe(1);
});

it('recognises a stored reading that has another note', async () => {
  await seedDiaryEntries(phone.services, [buildWeightEntry({note: 'Edited'})]);

  expect(await countNewRows('weight', 'Date;kg;Note\n11.01.2027 07:30;70;Original')).toBe(0);
});

describe('a reading that release 1.0.0 imported', () => {
  const seedReleasedWeights = async times => {
    await seedDiaryEntries(
      phone.services,
      times.map(recordedAt => buildWeightEntry({recordedAt})),
    );
    await phone.services.database.runTransaction(transaction =>
      transaction.executeStatement('UPDATE diary_entries SET has_unknown_origin = 1'),
    );
  };

  it.each(['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'])(
    'is recognised in %s',
    async timeZone => {
      await seedReleasedWeights(['2027-01-05T07:30', '2027-01-05T19:30']);
      phone.device.updateState({timeZone});

      expect(await countNewRows('weight', INSTANT_FILE)).toBe(0);
    },
  );

  it('is recognised after a correction', async () => {
    await seedReleasedWeights(['2027-01-05T07:30']);
    await correctLatestWeight({weightKg: 71});

    expect(await countNewRows('weight', WALL_CLOCK_FILE)).toBe(0);
  });

  it('is recognised although it was stored without its time', async () => {
    await seedReleasedWeights(['2026-06-25T00:00']);

    expect(
      await countNewRows('weight', 'MeasurementDate,MeasurementTime,WeightKg\n2026-06-25,19:14,70'),
    ).toBe(0);
  });

  it('is recognised in another time zone in the database of that release', async () => {
    const files = {
      '/databases/personal.db': new Uint8Array(readFileSync('test/fixtures/release1/personal.db')),
    };
    phone = await createTestServices({profiles: [], deviceState: {files, timeZone: 'Asia/Tokyo'}});

    const preview = await previewImport(
      phone,
      'bloodPressure',
      'timestamp;RR\n2026-09-01T05:30:00Z;120/75',
    );

    expect(preview.duplicate).toHaveLength(1);
  });
});

describe('undoing an import', () => {
  const undoImport = ({savedImport}) =>
    phone.services.database.runTransaction(transaction =>
      deleteImport(transaction, savedImport.id),
    );

  it('deletes only the entries that it added', async () => {
    await importFile(phone, 'weight', WALL_CLOCK_FILE);

    await undoImport(await importFile(phone, 'weight', `${WALL_CLOCK_FILE}\n6.1.2027;71`));

    expect(await listEntryContents(phone.services, 'weight')).toMatchObject([{weightKg: 70}]);
  });

  it('lets the file be imported again', async () => {
    await undoImport(await importFile(phone, 'weight', WALL_CLOCK_FILE));

    expect(await countNewRows('weight', WALL_CLOCK_FILE)).toBe(1);
  });

  it('is not offered once its last entry is deleted', async () => {
    const {database} = phone.services;
    await importFile(phone, 'weight', WALL_CLOCK_FILE);
    const {id} = await readLatestWeight();

    await database.runTransaction(transaction => deleteDiaryEntry(transaction, id));

    expect(await listImports(database, 'anna')).toEqual([]);
  });
});

import {
  findDiaryEntry,
  listEntryPage,
  readGlucoseUnit,
  readLatestDiaryEntries,
  saveGlucoseUnit,
} from '../../../src/features/diaries/diaryRepository';
import {
  listMeasurementReminders,
  saveReminderSchedule,
} from '../../../src/features/diaries/measurementReminderRepository';
import {
  buildBloodPressureEntry,
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildWeightEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';

const WEIGHT_DIARY = {profileId: 'anna', type: 'weight'};

let app;
let database;

beforeEach(async () => {
  app = await createTestServices({profiles: [ANNA, BEN]});
  database = app.services.database;
});

const saveReminder = (diary, ...times) =>
  database.runTransaction(transaction =>
    saveReminderSchedule(
      transaction,
      diary,
      {times, endDate: null},
      {date: '2027-01-11', time: '05:00'},
    ),
  );

const saveUnit = (profileId, unit) =>
  database.runTransaction(transaction => saveGlucoseUnit(transaction, profileId, unit));

it.each([
  buildBloodPressureEntry({pulse: 64, note: "After 'coffee'; left arm"}),
  buildBloodSugarEntry(),
  buildWeightEntry({weightKg: 7.4}),
  buildMigraineEntry({durationMinutes: 90, medicationTaken: 'Ibuprofen'}),
  buildMenstrualEntry({symptoms: ['cramps', 'fatigue']}),
])('reads a $type entry back as saved', async entry => {
  await seedDiaryEntries(app.services, [entry]);

  expect(await findDiaryEntry(database, entry, entry.id)).toEqual(entry);
});

it('saves an entry atomically', () =>
  expectAtomicAction(app, () => seedDiaryEntries(app.services, [buildWeightEntry()])));

it('lists each entry once across pages when entries share a minute', async () => {
  const entries = Array.from({length: 5}, () => buildWeightEntry());
  await seedDiaryEntries(app.services, entries);

  const pages = await Promise.all(
    [0, 2, 4].map(offset => listEntryPage(database, WEIGHT_DIARY, {limit: 2, offset})),
  );

  expect(pages.flat()).toEqual(entries.reverse());
});

it("reads the latest entry of each of one profile's diaries, newest first", async () => {
  const weight = buildWeightEntry({recordedAt: '2027-01-10T08:00'});
  const bloodPressure = buildBloodPressureEntry({recordedAt: '2027-01-09T08:00'});
  await seedDiaryEntries(app.services, [
    weight,
    bloodPressure,
    buildWeightEntry({recordedAt: '2027-01-01T08:00'}),
    buildWeightEntry({recordedAt: '2027-01-11T08:00', profileId: 'ben'}),
  ]);

  expect((await readLatestDiaryEntries(database, 'anna')).entries).toEqual([weight, bloodPressure]);
});

it('keeps the blood sugar unit per profile', async () => {
  await saveUnit('ben', 'mmolPerL');

  expect(await readGlucoseUnit(database, 'anna')).toBe('mgPerDl');
  expect(await readGlucoseUnit(database, 'ben')).toBe('mmolPerL');
});

it('lists the current reminders of all profiles by time', async () => {
  await saveReminder(WEIGHT_DIARY, '06:00');
  await saveReminder(WEIGHT_DIARY, '09:00');
  await saveReminder({profileId: 'ben', type: 'bloodSugar'}, '07:00');

  expect(await listMeasurementReminders(database)).toMatchObject([
    {profileId: 'ben', diaryType: 'bloodSugar', time: '07:00'},
    {profileId: 'anna', diaryType: 'weight', time: '09:00'},
  ]);
});

it('removes a reminder that is turned off', async () => {
  await saveReminder(WEIGHT_DIARY, '06:00');
  await saveReminder(WEIGHT_DIARY);

  expect(await listMeasurementReminders(database)).toEqual([]);
});

it('deletes entries, the unit and reminders with their profile', async () => {
  await seedDiaryEntries(app.services, [buildWeightEntry()]);
  await saveUnit('anna', 'mmolPerL');
  await saveReminder(WEIGHT_DIARY, '06:00');

  await database.runTransaction(transaction =>
    transaction.executeStatement("DELETE FROM profiles WHERE id = 'anna'"),
  );

  expect(await readAllTables(database)).toMatchObject({
    diary_entries: [],
    diary_preferences: [],
    measurement_reminders: [],
  });
});

// Users hold data like these files. If a test fails, fix the migration and never the fixtures.
import {readFileSync} from 'node:fs';

import {readStoredSettings} from '../../../src/features/core/settings/settingsRepository';
import {DIARY_TYPES} from '../../../src/features/diaries/diaryDefinitions';
import {listEntriesInPeriod, readGlucoseUnit} from '../../../src/features/diaries/diaryRepository';
import {listMeasurementReminders} from '../../../src/features/diaries/measurementReminderRepository';
import {
  findSavedPlan,
  listSourcedMedications,
} from '../../../src/features/medicationPlans/planRepository';
import {listAsNeededLogs} from '../../../src/features/medications/intakes/asNeededIntakes';
import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {readIntakeHistory} from '../../../src/features/medications/intakes/intakeHistory';
import {listSnoozes} from '../../../src/features/medications/intakes/postponements';
import {listProfiles} from '../../../src/features/profiles/profileRepository';
import {readVaccinationRecords} from '../../../src/features/vaccinations/vaccinationRepository';
import RECORDS from '../../fixtures/release1/records.json';
import {readPhoneState, restoreFile} from '../../support/backupPhones';
import {toRegimenShorthand} from '../../support/medicationBuilders';
import {createTestServices} from '../../support/testServices';

const readFixture = name => new Uint8Array(readFileSync(`test/fixtures/release1/${name}`));

const startPhone = (files = {}) =>
  createTestServices({
    profiles: [],
    deviceState: {files, currentTime: new Date(RECORDS.currentTime)},
  });

const openReleasedDatabase = () =>
  startPhone({
    '/databases/personal.db': readFixture('personal.db'),
    '/documents/photos/pack.jpg': Buffer.from(RECORDS.photos['pack.jpg'], 'hex'),
  });

const restoreReleasedBackup = async () => {
  const phone = await startPhone();
  await restoreFile(phone, readFixture('backup.apobell'), RECORDS.password);
  return phone;
};

const readById = async (records, readValue) =>
  Object.fromEntries(await Promise.all(records.map(async ({id}) => [id, await readValue(id)])));

const describeDose = ({date, time, amount, unit, log, reminderOn}) =>
  `${date} ${time} ${amount} ${unit} ${log?.state ?? (reminderOn ? 'reminded' : 'silent')}`;

/** The release read `status` as the user had set it, whatever the end date. */
const toReleasedMedication = medication => {
  const status = medication.timeline.pauses.at(-1)?.kind ?? 'active';
  const fields = {...medication, ...toRegimenShorthand(medication), status};
  const names = [...Object.keys(RECORDS.medications[0]), 'source'];
  return Object.fromEntries(names.map(name => [name, fields[name]]));
};

/** Beside intake times, which have their own amounts, `doseAmount` affected no dose. */
const omitUnusedDoseAmount = medication =>
  medication.intakeTimes.length > 0 ? {...medication, doseAmount: undefined} : medication;

const toReleasedSnooze = snooze => ({
  ...snooze,
  date: snooze.scheduledDate,
  time: snooze.scheduledTime,
});

describe.each([
  ['database', openReleasedDatabase],
  ['backup file', restoreReleasedBackup],
])('the %s of release 1.0.0', (_name, loadPhone) => {
  const {range, profiles, medications} = RECORDS;
  let phone;
  let database;

  beforeAll(async () => {
    phone = await loadPhone();
    database = phone.services.database;
  });

  it('has the same past and future doses', async () => {
    const doses = await readById(medications, async medicationId =>
      (await listDueDoses(database, {...range, medicationId}, phone.device.getState())).map(
        describeDose,
      ),
    );

    expect(doses).toEqual(RECORDS.doses);
  });

  it('has the same intake history counts', async () => {
    const histories = await readById(medications, medicationId =>
      readIntakeHistory(database, {...range, medicationId}, phone.device.getState()),
    );

    expect(histories).toMatchObject(RECORDS.intakeCounts);
  });

  it('has the same medications, stock and plan rows', async () => {
    const stored = await listSourcedMedications(database, {}, phone.device.getState());

    expect(stored.map(toReleasedMedication)).toEqual(medications.map(omitUnusedDoseAmount));
  });

  it('has the same diary entries', async () => {
    const entries = await Promise.all(
      profiles.flatMap(({id}) =>
        DIARY_TYPES.map(type => listEntriesInPeriod(database, {profileId: id, type}, range)),
      ),
    );

    expect(entries.flat()).toMatchObject(RECORDS.diaryEntries);
  });

  it.each([
    ['profiles', () => listProfiles(database)],
    ['settings', () => readStoredSettings(database)],
    ['asNeededLogs', () => listAsNeededLogs(database, range)],
    ['snoozes', async () => (await listSnoozes(database, new Date(0))).map(toReleasedSnooze)],
    ['plans', () => readById(profiles, id => findSavedPlan(database, id))],
    ['vaccinations', () => readById(profiles, id => readVaccinationRecords(database, id))],
    ['glucoseUnits', () => readById(profiles, id => readGlucoseUnit(database, id))],
    ['measurementReminders', () => listMeasurementReminders(database)],
    ['photos', async () => (await readPhoneState(phone)).photos],
  ])('has the same %s', async (key, readRecords) => {
    expect(await readRecords()).toMatchObject(RECORDS[key]);
  });
});

import {analyseDiary} from '../../src/features/diaries/diaryAnalysis';
import {createPeriod} from '../../src/features/diaries/diaryPeriod';
import {readDiaryRecords} from '../../src/features/diaries/diaryRecords';
import {listEntriesInPeriod, saveDiaryEntry} from '../../src/features/diaries/diaryRepository';
import {createDiaryTextOptions} from '../../src/features/diaries/diaryText';
import {saveDiaryForm} from '../../src/features/diaries/form/saveDiaryForm';
import {createI18n} from '../../src/features/localisation/i18n';
import {createRecordId} from '../../src/shared/identifiers/recordId';
import {createTestServices} from './testServices';

const createEntryBuilder =
  defaults =>
  (overrides = {}) => ({
    id: createRecordId(),
    profileId: 'anna',
    recordedAt: '2027-01-11T07:30',
    note: null,
    ...defaults,
    ...overrides,
  });

export const buildBloodPressureEntry = createEntryBuilder({
  type: 'bloodPressure',
  systolic: 120,
  diastolic: 80,
  pulse: null,
});
export const buildBloodSugarEntry = createEntryBuilder({
  type: 'bloodSugar',
  glucoseMgPerDl: 90,
  context: 'fasting',
});
export const buildWeightEntry = createEntryBuilder({type: 'weight', weightKg: 70});
export const buildTemperatureEntry = createEntryBuilder({
  type: 'temperature',
  temperatureCelsius: 37,
  site: null,
});
export const buildMigraineEntry = createEntryBuilder({
  type: 'migraine',
  intensity: 5,
  durationMinutes: null,
  isOngoing: false,
  intakes: [],
  medicationTaken: null,
  hasAura: false,
  symptoms: [],
  triggers: [],
});
export const buildMenstrualEntry = createEntryBuilder({
  type: 'menstrual',
  flow: 2,
  pain: 3,
  symptoms: [],
});

export const seedDiaryEntries = ({database}, entries) =>
  database.runTransaction(async transaction => {
    for (const entry of entries) {
      await saveDiaryEntry(transaction, entry);
    }
  });

/** Saves `entry` as the entry form does, in place of `storedEntry` if there is one. */
export const submitEntry = ({database, clock}, entry, storedEntry = null) => {
  const {id, profileId, type, recordedAt, note, ...values} = entry;
  const submission = {recordedAt, note, glucoseUnit: 'mgPerDl', readings: [values]};
  return database.runTransaction(transaction =>
    saveDiaryForm(
      transaction,
      {diary: {profileId, type}, storedEntry, submission},
      {clock, overridesLimits: false},
    ),
  );
};

/** Returns the entries without their ids, oldest first. */
export const listEntryContents = async ({database}, type, profileId = 'anna') => {
  const period = {startDate: '1900-01-01', endDate: '2100-01-01'};
  const entries = await listEntriesInPeriod(database, {profileId, type}, period);
  return entries.map(({id, profileId, ...content}) => content);
};

/** Returns the English analysis, with `statistics` as values by label. */
export const readAnalysis = async ({database}, type, period, currentTime = '2027-01-31T23:59') => {
  const records = await readDiaryRecords(database, {profileId: 'anna', type}, period, currentTime);
  const options = createDiaryTextOptions(createI18n('en'), records.glucoseUnit);
  const {statistics, ...analysis} = analyseDiary(records, options);
  return {
    ...analysis,
    options,
    entries: records.entries,
    statistics: Object.fromEntries(statistics.map(({label, value}) => [label, value])),
  };
};

export const analyseEntries = async (
  entries,
  period = createPeriod('2027-01-31', 90),
  currentTime,
) => {
  const {services} = await createTestServices();
  await seedDiaryEntries(services, entries);
  return readAnalysis(services, entries[0].type, period, currentTime);
};

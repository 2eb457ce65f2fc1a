import {saveDiaryEntry} from '../../src/features/diaries/diaryRepository';
import {createRecordId} from '../../src/shared/identifiers/recordId';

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
export const buildMigraineEntry = createEntryBuilder({
  type: 'migraine',
  intensity: 5,
  durationMinutes: null,
  medicationTaken: null,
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

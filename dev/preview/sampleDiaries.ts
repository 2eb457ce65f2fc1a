import type {DiaryEntryContent} from '../../src/features/diaries/diaryEntry';
import {saveDiaryEntry} from '../../src/features/diaries/diaryRepository';
import {saveDiaryTarget} from '../../src/features/diaries/target/targetRepository';
import type {Transaction} from '../../src/shared/database/database';
import {addDays, type LocalDate} from '../../src/shared/datetime/localDate';
import {addMinutes} from '../../src/shared/datetime/wallClockTime';
import {createRecordId} from '../../src/shared/identifiers/recordId';

const DIARY_DAY_COUNT = 90;
const FEVER_TEMPERATURES = [38.2, 39.3, 38.1, 38.8, 39.1, 37.9, 38.4, 37.6];
const FEVER_INTERVAL_MINUTES = 240;

const buildDiaryEntries = (date: LocalDate, ageDays: number): DiaryEntryContent[] => {
  const variation = Math.round(4 * Math.sin(ageDays * 1.7) + ageDays / 8);
  const morning = {recordedAt: `${date}T07:30`, note: null};
  const evening = {recordedAt: `${date}T19:30`, note: null};
  const entries: (DiaryEntryContent | false)[] = [
    {
      ...morning,
      type: 'bloodPressure',
      systolic: 128 + variation,
      diastolic: 81 + (ageDays % 5),
      pulse: 66 + (ageDays % 7),
    },
    {
      ...evening,
      type: 'bloodPressure',
      systolic: 124 + variation,
      diastolic: 79 + (ageDays % 4),
      pulse: null,
    },
    ageDays % 3 === 0 && {
      ...morning,
      type: 'weight',
      weightKg: (712 + Math.round(ageDays / 4) + variation) / 10,
    },
    ageDays % 4 === 0 && {
      ...morning,
      type: 'bloodSugar',
      glucoseMgPerDl: 90 + variation,
      context: 'fasting',
    },
    ageDays % 11 === 5 && {
      ...evening,
      type: 'migraine',
      intensity: 4 + (ageDays % 4),
      durationMinutes: 180,
      isOngoing: false,
      intakes: [],
      medicationTaken: 'Paracetamol',
      hasAura: ageDays % 3 === 0,
      symptoms: ['nausea', 'lightSensitivity'],
      triggers: ageDays % 2 === 0 ? ['stress'] : [],
    },
    ageDays % 28 > 23 && {
      ...morning,
      type: 'menstrual',
      flow: [1, 2, 3, 2][ageDays % 4],
      pain: (ageDays % 28) - 22,
      symptoms: ['cramps'],
    },
  ];
  return entries.filter(entry => entry !== false);
};

export const addSampleDiaries = async (
  transaction: Transaction,
  {parentId, childId}: {parentId: string; childId: string},
  today: LocalDate,
): Promise<void> => {
  const addEntry = (profileId: string, content: DiaryEntryContent): Promise<void> =>
    saveDiaryEntry(transaction, {...content, id: createRecordId(), profileId});

  for (let ageDays = 1; ageDays <= DIARY_DAY_COUNT; ageDays++) {
    for (const content of buildDiaryEntries(addDays(today, -ageDays), ageDays)) {
      await addEntry(parentId, content);
    }
  }
  await saveDiaryTarget(
    transaction,
    {profileId: parentId, type: 'bloodPressure'},
    {systolic: {min: 110, max: 130}, diastolic: {min: 70, max: 85}},
  );
  for (const [index, temperatureCelsius] of FEVER_TEMPERATURES.entries()) {
    const recordedAt = addMinutes(`${addDays(today, -2)}T18:00`, index * FEVER_INTERVAL_MINUTES);
    await addEntry(childId, {
      type: 'temperature',
      recordedAt,
      temperatureCelsius,
      site: 'ear',
      note: null,
    });
  }
};

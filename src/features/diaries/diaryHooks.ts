import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import type {DateRange} from '../../shared/datetime/localDate';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {DiaryAnalysis} from './diaryAnalysis';
import {readDiaryAnalysis} from './diaryAnalysis';
import type {Diary, DiaryEntry} from './diaryEntry';
import {
  findDiaryEntry,
  readGlucoseUnit,
  readLatestDiaryEntries,
  saveGlucoseUnit,
} from './diaryRepository';
import type {GlucoseUnit} from './glucoseUnit';
import {
  readReminderSchedule,
  type ReminderSchedule,
  saveReminderSchedule,
} from './measurementReminderRepository';

export const useLatestDiaryEntries = (
  profileId: string,
): UseQueryResult<{entries: DiaryEntry[]; glucoseUnit: GlucoseUnit}> =>
  usePersonalQuery(['latestDiaryEntries', profileId], reader =>
    readLatestDiaryEntries(reader, profileId),
  );

export const useDiaryEntry = (
  diary: Diary,
  entryId?: string,
): UseQueryResult<{entry: DiaryEntry | null; glucoseUnit: GlucoseUnit}> =>
  usePersonalQuery(['diaryEntry', diary, entryId], async reader => ({
    entry: entryId ? await findDiaryEntry(reader, diary, entryId) : null,
    glucoseUnit: await readGlucoseUnit(reader, diary.profileId),
  }));

export const useDiaryOverview = (
  diary: Diary,
  period: DateRange,
): UseQueryResult<{analysis: DiaryAnalysis; schedule: ReminderSchedule}> =>
  usePersonalQuery(
    ['diaryOverview', diary, period],
    async reader => ({
      analysis: await readDiaryAnalysis(reader, diary, period),
      schedule: await readReminderSchedule(reader, diary),
    }),
    {keepsPreviousData: true},
  );

export const useGlucoseUnit = (profileId: string): UseQueryResult<GlucoseUnit> =>
  usePersonalQuery(['glucoseUnit', profileId], reader => readGlucoseUnit(reader, profileId));

export const useSaveGlucoseUnit = (
  profileId: string,
): UseMutationResult<void, Error, GlucoseUnit> =>
  usePersonalMutation(({database}, unit) =>
    database.runTransaction(transaction => saveGlucoseUnit(transaction, profileId, unit)),
  );

export const useSaveReminderSchedule = (
  diary: Diary,
): UseMutationResult<void, Error, ReminderSchedule> =>
  usePersonalMutation(({database, clock}, schedule) =>
    database.runTransaction(transaction =>
      saveReminderSchedule(transaction, diary, schedule, getCurrentLocalDateTime(clock)),
    ),
  );

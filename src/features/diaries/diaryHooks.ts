import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {useServices} from '../core/services/ServicesContext';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {type AttackMedications, type AttackScope, readAttackMedications} from './attackIntakes';
import type {Diary, DiaryEntry} from './diaryEntry';
import type {DiaryPeriod} from './diaryPeriod';
import {type DiaryRecords, readDiaryRecords} from './diaryRecords';
import {
  findDiaryEntry,
  listOngoingAttacks,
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
import {readSymptomMonth, type SymptomMonth} from './symptomCalendar';
import {type DiaryTarget, readDiaryTarget} from './target/targetRepository';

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
  period: DiaryPeriod,
  currentTime: WallClockTime,
): UseQueryResult<{records: DiaryRecords; schedule: ReminderSchedule}> =>
  usePersonalQuery(
    // Of the current time, only the date affects the result.
    ['diaryOverview', diary, period, getWallDate(currentTime)],
    async reader => ({
      records: await readDiaryRecords(reader, diary, period, currentTime),
      schedule: await readReminderSchedule(reader, diary),
    }),
    {keepsPreviousData: true},
  );

export const useDiaryTarget = (
  diary: Diary,
): UseQueryResult<{target: DiaryTarget; glucoseUnit: GlucoseUnit}> =>
  usePersonalQuery(['diaryTarget', diary], async reader => ({
    target: await readDiaryTarget(reader, diary),
    glucoseUnit: await readGlucoseUnit(reader, diary.profileId),
  }));

export const useSymptomMonth = (
  profileId: string,
  monthStart: LocalDate,
): UseQueryResult<SymptomMonth> =>
  usePersonalQuery(
    ['symptomMonth', profileId, monthStart],
    reader => readSymptomMonth(reader, profileId, monthStart),
    {keepsPreviousData: true},
  );

export const useOngoingAttacks = (profileId: string): UseQueryResult<DiaryEntry<'migraine'>[]> =>
  usePersonalQuery(['ongoingAttacks', profileId], reader => listOngoingAttacks(reader, profileId));

export const useAttackMedications = (attack: AttackScope): UseQueryResult<AttackMedications> => {
  const {clock} = useServices();
  return usePersonalQuery(
    ['attackMedications', attack],
    reader => readAttackMedications(reader, attack, clock),
    {keepsPreviousData: true},
  );
};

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

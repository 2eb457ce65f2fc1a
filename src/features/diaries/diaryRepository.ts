import {z} from 'zod';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {insertRows, saveRow} from '../../shared/database/rowWriter';
import type {DateRange} from '../../shared/datetime/localDate';
import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import {MENSTRUAL_SYMPTOMS} from './diaryEntry';
import {type Diary, DIARY_TYPES, type DiaryEntry, type DiaryType} from './diaryEntry';
import type {GlucoseUnit} from './glucoseUnit';
import {toWallTimestamp} from './wallClockTime';

const VALUE_COLUMNS: Record<DiaryType, string> = {
  bloodPressure: 'systolic, diastolic, pulse',
  bloodSugar: 'glucose_mg_per_dl AS glucoseMgPerDl, context',
  weight: 'weight_kg AS weightKg',
  migraine: 'intensity, duration_minutes AS durationMinutes, medication_taken AS medicationTaken',
  menstrual: 'flow, pain, symptoms_json AS symptoms',
};

const toValueColumns = (entry: DiaryEntry): Record<string, SqlValue> => {
  switch (entry.type) {
    case 'bloodPressure':
      return {systolic: entry.systolic, diastolic: entry.diastolic, pulse: entry.pulse};
    case 'bloodSugar':
      return {glucose_mg_per_dl: entry.glucoseMgPerDl, context: entry.context};
    case 'weight':
      return {weight_kg: entry.weightKg};
    case 'migraine':
      return {
        intensity: entry.intensity,
        duration_minutes: entry.durationMinutes,
        medication_taken: entry.medicationTaken,
      };
    case 'menstrual':
      return {flow: entry.flow, pain: entry.pain, symptoms_json: JSON.stringify(entry.symptoms)};
  }
};

const symptomsSchema = z.array(z.enum(MENSTRUAL_SYMPTOMS));

const selectEntries = async <Type extends DiaryType>(
  reader: SqlReader,
  {profileId, type}: Diary<Type>,
  clauses: string,
  parameters: SqlValue[],
): Promise<DiaryEntry<Type>[]> => {
  const rows = await reader.selectRows<{symptoms?: string}>(
    `SELECT id, profile_id AS profileId, diary_type AS type, recorded_at AS recordedAt, note,
       ${VALUE_COLUMNS[type]}
     FROM diary_entries WHERE profile_id = ? AND diary_type = ? ${clauses}`,
    [profileId, type, ...parameters],
  );
  return rows.map(row =>
    row.symptoms ? {...row, symptoms: symptomsSchema.parse(JSON.parse(row.symptoms))} : row,
  ) as DiaryEntry<Type>[];
};

/** Oldest first. */
export const listEntriesInPeriod = <Type extends DiaryType>(
  reader: SqlReader,
  diary: Diary<Type>,
  {startDate, endDate}: DateRange,
): Promise<DiaryEntry<Type>[]> =>
  selectEntries(reader, diary, 'AND recorded_at BETWEEN ? AND ? ORDER BY recorded_at, rowid', [
    `${startDate}T00:00`,
    `${endDate}T23:59`,
  ]);

/** Newest first, from `endDate` backwards. */
export const listEntryPage = (
  reader: SqlReader,
  diary: Diary,
  {limit, offset = 0, endDate = '9999-12-31'}: {limit: number; offset?: number; endDate?: string},
): Promise<DiaryEntry[]> =>
  selectEntries(
    reader,
    diary,
    'AND recorded_at <= ? ORDER BY recorded_at DESC, rowid DESC LIMIT ? OFFSET ?',
    [`${endDate}T23:59`, limit, offset],
  );

export const findOldestEntry = async (
  reader: SqlReader,
  diary: Diary,
): Promise<DiaryEntry | null> =>
  (await selectEntries(reader, diary, 'ORDER BY recorded_at LIMIT 1', []))[0] ?? null;

export const findDiaryEntry = async (
  reader: SqlReader,
  diary: Diary,
  entryId: string,
): Promise<DiaryEntry | null> =>
  (await selectEntries(reader, diary, 'AND id = ?', [entryId]))[0] ?? null;

const toEntryRow = (entry: DiaryEntry): Record<string, SqlValue> & {id: string} => ({
  id: entry.id,
  profile_id: entry.profileId,
  diary_type: entry.type,
  recorded_at: entry.recordedAt,
  note: entry.note,
  ...toValueColumns(entry),
});

export const saveDiaryEntry = (transaction: Transaction, entry: DiaryEntry): Promise<void> =>
  saveRow(transaction, 'diary_entries', toEntryRow(entry));

/** All `entries` must be new and of one type. */
export const insertDiaryEntries = (
  transaction: Transaction,
  entries: DiaryEntry[],
): Promise<void> => insertRows(transaction, 'diary_entries', entries.map(toEntryRow));

export const deleteDiaryEntry = async (
  transaction: Transaction,
  entryId: string,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM diary_entries WHERE id = ?', [entryId]);
};

export const readGlucoseUnit = async (
  reader: SqlReader,
  profileId: string,
): Promise<GlucoseUnit> => {
  const rows = await reader.selectRows<{unit: GlucoseUnit}>(
    'SELECT glucose_unit AS unit FROM diary_preferences WHERE profile_id = ?',
    [profileId],
  );
  return rows[0]?.unit ?? 'mgPerDl';
};

export const saveGlucoseUnit = async (
  transaction: Transaction,
  profileId: string,
  unit: GlucoseUnit,
): Promise<void> => {
  await transaction.executeStatement(
    'INSERT OR REPLACE INTO diary_preferences (profile_id, glucose_unit) VALUES (?, ?)',
    [profileId, unit],
  );
};

/** Reads the latest entry of each diary that has one, newest first, with the unit to show it in. */
export const readLatestDiaryEntries = async (
  reader: SqlReader,
  profileId: string,
): Promise<{entries: DiaryEntry[]; glucoseUnit: GlucoseUnit}> => {
  const pages = await Promise.all(
    DIARY_TYPES.map(type => listEntryPage(reader, {profileId, type}, {limit: 1})),
  );
  return {
    entries: pages
      .flat()
      .sort(
        (first, second) => toWallTimestamp(second.recordedAt) - toWallTimestamp(first.recordedAt),
      ),
    glucoseUnit: await readGlucoseUnit(reader, profileId),
  };
};

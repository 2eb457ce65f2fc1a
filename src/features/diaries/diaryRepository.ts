import type {SqlReader, Transaction} from '../../shared/database/database';
import {saveRow} from '../../shared/database/rowWriter';
import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate, toWallTimestamp} from '../../shared/datetime/wallClockTime';
import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import {DIARY_TYPES, listFields} from './diaryDefinitions';
import type {Diary, DiaryEntry, DiaryType, ValuesByField} from './diaryEntry';
import {type DiaryPeriod, getPeriodLimits} from './diaryPeriod';
import type {GlucoseUnit} from './glucoseUnit';

/** Returns the SQL that selects each field of `type` under its name. */
export const formatFieldColumns = (type: DiaryType): string =>
  listFields(type)
    .map(({column, name}) => `${column} AS ${name}`)
    .join(', ');

const selectEntries = async <Type extends DiaryType>(
  reader: SqlReader,
  {profileId, type}: Diary<Type>,
  clauses: string,
  parameters: SqlValue[],
): Promise<DiaryEntry<Type>[]> => {
  const rows = await reader.selectRows<DiaryEntry<Type> & ValuesByField>(
    `SELECT id, profile_id AS profileId, diary_type AS type, recorded_at AS recordedAt, note,
       ${formatFieldColumns(type)}
     FROM diary_entries WHERE profile_id = ? AND diary_type = ? ${clauses}`,
    [profileId, type, ...parameters],
  );
  for (const {name, codec} of listFields(type)) {
    if (codec) {
      rows.forEach((row: ValuesByField) => {
        row[name] = codec.decode(row[name]);
      });
    }
  }
  return rows;
};

/** Oldest first. */
export const listEntriesInPeriod = <Type extends DiaryType>(
  reader: SqlReader,
  diary: Diary<Type>,
  period: DiaryPeriod,
): Promise<DiaryEntry<Type>[]> =>
  selectEntries(
    reader,
    diary,
    'AND recorded_at BETWEEN ? AND ? ORDER BY recorded_at, rowid',
    getPeriodLimits(period),
  );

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

export const findFirstDate = async (reader: SqlReader, diary: Diary): Promise<LocalDate | null> => {
  const [entry] = await selectEntries(reader, diary, 'ORDER BY recorded_at LIMIT 1', []);
  return entry ? getWallDate(entry.recordedAt) : null;
};

export const listOngoingAttacks = (
  reader: SqlReader,
  profileId: string,
): Promise<DiaryEntry<'migraine'>[]> =>
  selectEntries(
    reader,
    {profileId, type: 'migraine'},
    'AND is_ongoing = 1 ORDER BY recorded_at',
    [],
  );

export const findDiaryEntry = async <Type extends DiaryType>(
  reader: SqlReader,
  diary: Diary<Type>,
  entryId: string,
): Promise<DiaryEntry<Type> | null> =>
  (await selectEntries(reader, diary, 'AND id = ?', [entryId]))[0] ?? null;

export const toEntryRow = (
  entry: DiaryEntry & ValuesByField,
  fields = listFields(entry.type),
): Record<string, SqlValue> & {id: string} => ({
  id: entry.id,
  profile_id: entry.profileId,
  diary_type: entry.type,
  recorded_at: entry.recordedAt,
  note: entry.note,
  ...Object.fromEntries(
    fields.map(({name, column, codec}) => [
      column,
      codec ? codec.encode(entry[name]) : entry[name],
    ]),
  ),
});

export const saveDiaryEntry = (transaction: Transaction, entry: DiaryEntry): Promise<void> =>
  saveRow(transaction, 'diary_entries', toEntryRow(entry));

export const deleteDiaryEntry = async (
  transaction: Transaction,
  entryId: string,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM diary_entries WHERE id = ?', [entryId]);
  await transaction.executeStatement(
    `DELETE FROM diary_imports
     WHERE NOT EXISTS (SELECT 1 FROM diary_entries WHERE import_id = diary_imports.id)`,
  );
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

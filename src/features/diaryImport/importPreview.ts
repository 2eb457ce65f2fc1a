import {groupItems} from '../../shared/collections/groupItems';
import type {Database, SqlReader} from '../../shared/database/database';
import {createRecordId} from '../../shared/identifiers/recordId';
import type {Diary, DiaryEntryContent, GlucoseContext} from '../diaries/diaryEntry';
import {insertDiaryEntries, listEntriesInPeriod} from '../diaries/diaryRepository';
import {convertFromMgPerDl, type GlucoseUnit} from '../diaries/glucoseUnit';
import {splitWallClockTime} from '../diaries/wallClockTime';
import type {ImportFile} from './importFile';
import {findCoarsestGlucoseUnit, readCell} from './readingCells';
import {type ImportOptions, type RefusedRow, validateRows, type ValidRow} from './rowValidation';

export const ROW_GROUPS = ['accepted', 'duplicate', 'refused'] as const;

type ValidRowGroups = {accepted: ValidRow[]; duplicate: ValidRow[]};

/** Blood sugar is compared in `fileUnit`: an export in mmol/L is coarser than the stored value. */
type ImportTarget = {diary: Diary; fileUnit: GlucoseUnit};

export type ImportPreview = ValidRowGroups &
  ImportTarget & {
    id: string;
    refused: RefusedRow[];
    file: ImportFile;
    needsDefaultContext: boolean;
    defaultContext: GlucoseContext | null;
  };

/** Leaves out the note and the context, which the user may have edited since an earlier import. */
const getReadingKey = (entry: DiaryEntryContent, fileUnit: GlucoseUnit): string => {
  switch (entry.type) {
    case 'bloodPressure':
      return `${entry.recordedAt} ${entry.systolic} ${entry.diastolic} ${entry.pulse}`;
    case 'bloodSugar':
      return `${entry.recordedAt} ${convertFromMgPerDl(entry.glucoseMgPerDl, fileUnit).toFixed(1)}`;
    case 'weight':
      return `${entry.recordedAt} ${entry.weightKg}`;
    case 'menstrual':
    case 'migraine':
      throw new Error(`entry.type must be a measurement type, received ${entry.type}`);
  }
};

/** Each stored entry accounts for one row, so two equal readings with different notes both import. */
const separateDuplicates = async (
  reader: SqlReader,
  {diary, fileUnit}: ImportTarget,
  rows: ValidRow[],
): Promise<ValidRowGroups> => {
  const groups: ValidRowGroups = {accepted: [], duplicate: []};
  if (rows.length === 0) {
    return groups;
  }
  const dates = rows.map(row => splitWallClockTime(row.entry.recordedAt).date).sort();
  const period = {startDate: dates[0], endDate: dates[dates.length - 1]};
  const unmatchedEntries = groupItems(await listEntriesInPeriod(reader, diary, period), entry =>
    getReadingKey(entry, fileUnit),
  );
  const rowKeys = new Set<string>();
  for (const row of rows) {
    const readingKey = getReadingKey(row.entry, fileUnit);
    const rowKey = JSON.stringify(row.entry);
    const isDuplicate =
      rowKeys.has(rowKey) || unmatchedEntries.get(readingKey)?.pop() !== undefined;
    rowKeys.add(rowKey);
    groups[isDuplicate ? 'duplicate' : 'accepted'].push(row);
  }
  return groups;
};

export const createImportPreview = async (
  reader: SqlReader,
  profileId: string,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportPreview> => {
  const {type, defaultContext} = options;
  const target = {diary: {profileId, type}, fileUnit: findCoarsestGlucoseUnit(file.table)};
  const rows = validateRows(file.table, options);
  const validRows = rows.filter(row => 'entry' in row);
  return {
    ...(await separateDuplicates(reader, target, validRows)),
    id: createRecordId(),
    refused: rows.filter(row => 'message' in row),
    file,
    ...target,
    needsDefaultContext:
      type === 'bloodSugar' && file.table.rows.some(row => !readCell(row.values.context)),
    defaultContext,
  };
};

/** Returns the number of added entries. It checks for duplicates again, so a repeat adds nothing. */
export const saveImport = (database: Database, preview: ImportPreview): Promise<number> =>
  database.runTransaction(async transaction => {
    const {diary} = preview;
    const {accepted} = await separateDuplicates(transaction, preview, [
      ...preview.duplicate,
      ...preview.accepted,
    ]);
    await insertDiaryEntries(
      transaction,
      accepted.map(({entry}) => ({...entry, id: createRecordId(), profileId: diary.profileId})),
    );
    return accepted.length;
  });

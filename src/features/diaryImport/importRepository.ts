import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {insertRow, insertRows} from '../../shared/database/rowWriter';
import {toWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import type {Services} from '../core/services/services';
import {listEntryDates} from '../diaries/aggregation';
import {listFields} from '../diaries/diaryDefinitions';
import type {MeasurementType} from '../diaries/diaryEntry';
import {toEntryRow} from '../diaries/diaryRepository';
import type {SavedImport} from '../diaries/diaryRouteParams';
import {separateDuplicates} from './duplicateRows';
import type {ImportPreview} from './importPreview';
import type {ValidRow} from './readingValidation';

/** `type` is the opened diary, or another if that got no entry. */
export type ImportResult = {type: MeasurementType; savedImport: SavedImport};

export type StoredImport = {
  id: string;
  fileName: string;
  importedAt: WallClockTime;
  entryCount: number;
};

const insertEntries = async (
  transaction: Transaction,
  {id, profileId}: Pick<SavedImport, 'id' | 'profileId'>,
  rows: ValidRow[],
): Promise<void> => {
  for (const [type, typeRows] of groupItems(rows, row => row.entry.type)) {
    const fields = listFields(type);
    await insertRows(
      transaction,
      'diary_entries',
      typeRows.map(({entry, unixMinute}) => ({
        ...toEntryRow({...entry, id: createRecordId(), profileId}, fields),
        import_id: id,
        unix_minute: unixMinute,
      })),
    );
  }
};

/** Checks for duplicates again, so a repeat adds nothing and returns null. */
export const saveImport = (
  {database, clock}: Services,
  preview: ImportPreview,
): Promise<ImportResult | null> =>
  database.runTransaction(async transaction => {
    const {diary, file} = preview.request;
    const {profileId} = diary;
    const {accepted} = await separateDuplicates(transaction, profileId, [
      ...preview.duplicate,
      ...preview.accepted,
    ]);
    if (accepted.length === 0) {
      return null;
    }
    const id = createRecordId();
    await insertRow(transaction, 'diary_imports', {
      id,
      profile_id: profileId,
      file_name: file.name,
      imported_at: toWallClockTime(getCurrentLocalDateTime(clock)),
    });
    await insertEntries(transaction, {id, profileId}, accepted);
    const entries = accepted.map(row => row.entry);
    const {type} = entries.find(entry => entry.type === diary.type) ?? entries[0];
    const dates = listEntryDates(entries.filter(entry => entry.type === type));
    const dateRange = {startDate: dates[0], endDate: dates[dates.length - 1]};
    return {type, savedImport: {id, profileId, dates: dateRange}};
  });

/** Newest first. */
export const listImports = (reader: SqlReader, profileId: string): Promise<StoredImport[]> =>
  reader.selectRows<StoredImport>(
    `SELECT id, file_name AS fileName, imported_at AS importedAt,
       (SELECT COUNT(*) FROM diary_entries WHERE import_id = diary_imports.id) AS entryCount
     FROM diary_imports WHERE profile_id = ? ORDER BY rowid DESC`,
    [profileId],
  );

/** Also deletes the entries that the import added, in all diaries. */
export const deleteImport = async (transaction: Transaction, importId: string): Promise<void> => {
  await transaction.executeStatement('DELETE FROM diary_imports WHERE id = ?', [importId]);
};

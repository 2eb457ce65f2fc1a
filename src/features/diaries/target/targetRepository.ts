import type {SqlReader, Transaction} from '../../../shared/database/database';
import {insertRows} from '../../../shared/database/rowWriter';
import type {Diary, FieldName} from '../diaryEntry';

/** Both limits are included. A null limit is open. */
export type TargetLimits = {min: number | null; max: number | null};

/** The limits that the user entered, in the stored unit. A field without any is absent. */
export type DiaryTarget = Partial<Record<FieldName, TargetLimits>>;

export const readDiaryTarget = async (
  reader: SqlReader,
  {profileId, type}: Diary,
): Promise<DiaryTarget> => {
  const rows = await reader.selectRows<TargetLimits & {name: FieldName}>(
    `SELECT field_name AS name, min_value AS min, max_value AS max
     FROM diary_targets WHERE profile_id = ? AND diary_type = ?`,
    [profileId, type],
  );
  return Object.fromEntries(rows.map(({name, ...limits}) => [name, limits]));
};

export const saveDiaryTarget = async (
  transaction: Transaction,
  {profileId, type}: Diary,
  target: DiaryTarget,
): Promise<void> => {
  await transaction.executeStatement(
    'DELETE FROM diary_targets WHERE profile_id = ? AND diary_type = ?',
    [profileId, type],
  );
  const rows = Object.entries(target)
    .filter(([, {min, max}]) => min !== null || max !== null)
    .map(([name, {min, max}]) => ({
      profile_id: profileId,
      diary_type: type,
      field_name: name,
      min_value: min,
      max_value: max,
    }));
  await insertRows(transaction, 'diary_targets', rows);
};

import type {SqlReader, Transaction} from '../../shared/database/database';
import type {LocalTime} from '../../shared/datetime/localDate';
import type {Diary, DiaryType} from './diaryEntry';

/** Due every day at `time`. */
export type MeasurementReminder = {profileId: string; diaryType: DiaryType; time: LocalTime};

/** Lists the reminders of all profiles. */
export const listMeasurementReminders = (reader: SqlReader): Promise<MeasurementReminder[]> =>
  reader.selectRows<MeasurementReminder>(
    `SELECT profile_id AS profileId, diary_type AS diaryType, time
     FROM measurement_reminders ORDER BY time, profile_id, diary_type`,
  );

export const readMeasurementReminderTime = async (
  reader: SqlReader,
  {profileId, type}: Diary,
): Promise<LocalTime | null> => {
  const rows = await reader.selectRows<{time: LocalTime}>(
    'SELECT time FROM measurement_reminders WHERE profile_id = ? AND diary_type = ?',
    [profileId, type],
  );
  return rows[0]?.time ?? null;
};

/** A `time` of null turns the reminder off. */
export const saveMeasurementReminderTime = async (
  transaction: Transaction,
  {profileId, type}: Diary,
  time: LocalTime | null,
): Promise<void> => {
  if (time === null) {
    await transaction.executeStatement(
      'DELETE FROM measurement_reminders WHERE profile_id = ? AND diary_type = ?',
      [profileId, type],
    );
    return;
  }
  await transaction.executeStatement(
    'INSERT OR REPLACE INTO measurement_reminders (profile_id, diary_type, time) VALUES (?, ?, ?)',
    [profileId, type, time],
  );
};

import type {SqlReader, Transaction} from '../../shared/database/database';
import {insertRows} from '../../shared/database/rowWriter';
import type {LocalDate, LocalTime} from '../../shared/datetime/localDate';
import {toWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import type {Diary, DiaryType} from './diaryEntry';

/** One time of a diary's reminder, due every day from `startsAt` to `endDate`. */
export type MeasurementReminder = {
  profileId: string;
  diaryType: DiaryType;
  time: LocalTime;
  /** Null for a reminder of release 1.0.0, which stored no start. */
  startsAt: WallClockTime | null;
  endDate: LocalDate | null;
};

/** The reminder is off when `times` is empty. */
export type ReminderSchedule = {times: LocalTime[]; endDate: LocalDate | null};

/** Lists the reminders of all profiles, one row per time. */
export const listMeasurementReminders = (reader: SqlReader): Promise<MeasurementReminder[]> =>
  reader.selectRows<MeasurementReminder>(
    `SELECT profile_id AS profileId, diary_type AS diaryType, time, starts_at AS startsAt,
       end_date AS endDate
     FROM measurement_reminders ORDER BY time, profile_id, diary_type`,
  );

const listDiaryReminders = async (
  reader: SqlReader,
  {profileId, type}: Diary,
): Promise<MeasurementReminder[]> =>
  (await listMeasurementReminders(reader)).filter(
    reminder => reminder.profileId === profileId && reminder.diaryType === type,
  );

export const hasReminderEnded = (
  {endDate}: {endDate: LocalDate | null},
  date: LocalDate,
): boolean => endDate !== null && endDate < date;

export const readReminderSchedule = async (
  reader: SqlReader,
  diary: Diary,
): Promise<ReminderSchedule> => {
  const reminders = await listDiaryReminders(reader, diary);
  return {times: reminders.map(({time}) => time), endDate: reminders[0]?.endDate ?? null};
};

/** A new time starts at `currentDateTime`, so it is never due in the past. */
export const saveReminderSchedule = async (
  transaction: Transaction,
  diary: Diary,
  {times, endDate}: ReminderSchedule,
  currentDateTime: LocalDateTime,
): Promise<void> => {
  const activeReminders = (await listDiaryReminders(transaction, diary)).filter(
    reminder => !hasReminderEnded(reminder, currentDateTime.date),
  );
  await transaction.executeStatement(
    'DELETE FROM measurement_reminders WHERE profile_id = ? AND diary_type = ?',
    [diary.profileId, diary.type],
  );
  const rows = [...new Set(times)].map(time => {
    const storedReminder = activeReminders.find(reminder => reminder.time === time);
    return {
      profile_id: diary.profileId,
      diary_type: diary.type,
      time,
      starts_at: storedReminder ? storedReminder.startsAt : toWallClockTime(currentDateTime),
      end_date: endDate,
    };
  });
  await insertRows(transaction, 'measurement_reminders', rows);
};

import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import {
  type DateRange,
  getMinuteOfDay,
  listDates,
  type LocalDate,
  type LocalTime,
} from '../../shared/datetime/localDate';
import {
  splitWallClockTime,
  toWallClockTime,
  toWallTimestamp,
} from '../../shared/datetime/wallClockTime';
import {getDiaryDefinition} from './diaryDefinitions';
import type {DiaryEntry, DiaryType} from './diaryEntry';
import {listEntriesInPeriod} from './diaryRepository';
import {
  hasReminderEnded,
  listMeasurementReminders,
  type MeasurementReminder,
} from './measurementReminderRepository';

const MAX_LEAD_MINUTES = 180;

export type DueMeasurement = {
  profileId: string;
  diaryType: DiaryType;
  date: LocalDate;
  time: LocalTime;
  isLogged: boolean;
  /** The first entry that counts for this time. */
  entry: DiaryEntry | null;
};

const isDue = (reminder: MeasurementReminder, date: LocalDate): boolean =>
  !hasReminderEnded(reminder, date) &&
  (reminder.startsAt === null || reminder.startsAt <= toWallClockTime({date, time: reminder.time}));

/**
 * `reminders` are those of one diary in time order, and `entries` are its entries of `date`. Each
 * time has a window that opens shortly before it and closes when the next one opens.
 */
const matchEntries = (
  reminders: MeasurementReminder[],
  date: LocalDate,
  entries: DiaryEntry[],
): DueMeasurement[] => {
  const {countsWholeDay} = getDiaryDefinition(reminders[0].diaryType).reminder;
  const maxLeadMinutes = countsWholeDay ? Infinity : MAX_LEAD_MINUTES;
  const dueMinutes = reminders.map(({time}) => getMinuteOfDay(time));
  const windowStarts = dueMinutes.map((minute, index) =>
    Math.max(minute - maxLeadMinutes, index === 0 ? 0 : (dueMinutes[index - 1] + minute) / 2),
  );
  return reminders.flatMap((reminder, index) => {
    const {profileId, diaryType, time} = reminder;
    const entry =
      entries.find(({recordedAt}) => {
        const minute = getMinuteOfDay(splitWallClockTime(recordedAt).time);
        return minute >= windowStarts[index] && minute < (windowStarts[index + 1] ?? Infinity);
      }) ?? null;
    return isDue(reminder, date)
      ? [{profileId, diaryType, date, time, isLogged: entry !== null, entry}]
      : [];
  });
};

/** Lists the measurements of one profile, or of all without `profileId`, in time order. */
export const listDueMeasurements = async (
  reader: SqlReader,
  {profileId, ...range}: DateRange & {profileId?: string},
): Promise<DueMeasurement[]> => {
  const reminders = (await listMeasurementReminders(reader)).filter(
    reminder =>
      (profileId === undefined || reminder.profileId === profileId) &&
      !hasReminderEnded(reminder, range.startDate),
  );
  const groups = groupItems(reminders, reminder => `${reminder.profileId}:${reminder.diaryType}`);
  const measurements = await Promise.all(
    [...groups.values()].map(async group => {
      const diary = {profileId: group[0].profileId, type: group[0].diaryType};
      const entriesByDate = groupItems(
        await listEntriesInPeriod(reader, diary, range),
        entry => splitWallClockTime(entry.recordedAt).date,
      );
      return listDates(range).flatMap(date =>
        matchEntries(group, date, entriesByDate.get(date) ?? []),
      );
    }),
  );
  const getTimestamp = (measurement: DueMeasurement): number =>
    toWallTimestamp(toWallClockTime(measurement));
  return measurements.flat().sort((first, second) => getTimestamp(first) - getTimestamp(second));
};

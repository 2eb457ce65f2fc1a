import type {LocalDate, LocalTime} from '../../shared/datetime/localDate';
import type {DiaryType} from '../diaries/diaryEntry';
import type {Dose} from '../medications/medication';

/** One occurrence of one record's reminder. Notifications carry these in their data. */
export type ReminderTarget = {
  kind: 'intake' | 'refill' | 'vaccination' | 'measurement';
  profileId: string;
  /** The id of the medication or vaccination reminder, or the diary type. */
  recordId: string;
  date: LocalDate;
  time: LocalTime;
};

export type ReminderItem = ReminderTarget & {snoozedUntil?: string} & (
    | {kind: 'intake'; name: string; dose: Dose}
    | {kind: 'refill' | 'vaccination'; name: string}
    | {kind: 'measurement'; recordId: DiaryType}
  );

/** One notification. `coverageEnd` asks the user to open the app, and has no items, like `test`. */
export type PlannedReminder = {
  id: string;
  kind: ReminderTarget['kind'] | 'coverageEnd' | 'test';
  dueAt: Date;
  items: ReminderItem[];
};

import type {i18n} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import type {LocalDateTime, ZonedTime} from '../../../shared/datetime/zonedTime';
import type {HealthStackParams, RootStackParams} from '../../navigation/routes';

export const PLANNED_DAY_COUNT = 14;

/** What a notification's payload holds about each occurrence that it names. */
export type ReminderTarget = LocalDateTime & {
  /** Null for a record of the whole household. */
  profileId: string | null;
  recordId: string;
  /** Distinguishes the reminders of one record. It stays the same when `date` or `time` moves. */
  occurrenceId: string;
  /** The amount that Taken confirms. Only a target with one offers actions. */
  dose?: {amount: number; unit: string};
};

export type ReminderOccurrence = ReminderTarget & {
  /** Defaults to `date` and `time` in the phone's zone. */
  dueAt?: Date;
  /** The number of records that it stands for. Defaults to 1. */
  recordCount?: number;
  /** The text for notifications that show names. */
  getLabel: (translator: i18n) => string;
};

type StackRoute<Params> = {
  [Name in keyof Params]: {screen: Name; params?: Params[Name]};
}[keyof Params];

export type ReminderRoute =
  | ({stack: 'health'} & StackRoute<HealthStackParams>)
  | ({stack: 'root'} & StackRoute<RootStackParams>);

/** Decides which slots a kind gets, and how long its notifications stay valid. */
export type ReminderCategory = 'recurring' | 'followUp' | 'oneTime';

export type ReminderKindDefinition = {
  category: ReminderCategory;
  /**
   * Returns what is open for all profiles, including past occurrences that may still be displayed.
   * A recurring kind also returns its first occurrence after `PLANNED_DAY_COUNT` days.
   */
  listOccurrences: (reader: SqlReader, now: ZonedTime) => Promise<ReminderOccurrence[]>;
  /** Returns the screen that a tap opens. `targets` is not empty. */
  getRoute: (targets: ReminderTarget[]) => ReminderRoute;
};

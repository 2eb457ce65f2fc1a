import type {LocalDate, LocalTime} from '../../shared/datetime/localDate';
import type {DiaryType} from '../diaries/diaryEntry';
import type {DueDose} from '../medications/intakes/dueDoses';
import {getScheduledAt, type ScheduledTime} from '../medications/timeline/timeline';

/** One occurrence of one record's reminder. Notifications carry these in their data. */
export type ReminderTarget = Partial<ScheduledTime> & {
  kind: 'intake' | 'refill' | 'vaccination' | 'measurement';
  profileId: string;
  /** The id of the medication or vaccination reminder, or the diary type. */
  recordId: string;
  date: LocalDate;
  time: LocalTime;
};

export type ReminderItem = ReminderTarget & {snoozedUntil?: string} & (
    | {kind: 'intake'; name: string; dose: DueDose}
    | {kind: 'refill' | 'vaccination'; name: string}
    | {kind: 'measurement'; recordId: DiaryType}
  );

/**
 * `coverageEnd` asks the user to open the app, and has no items, like `test`. `actionFailure`
 * reports a Taken or Snooze action that could not be saved.
 */
export type ReminderKind = ReminderTarget['kind'] | 'coverageEnd' | 'test' | 'actionFailure';

/** One notification. */
export type PlannedReminder = {id: string; kind: ReminderKind; dueAt: Date; items: ReminderItem[]};

export type ActionFailure = {noticeAt: Date; targets: ReminderTarget[]};

/** The notifier accepts only future dates, so a notification for "now" is scheduled this far ahead. */
export const IMMEDIATE_DELAY_SECONDS = 10;

export const getImmediateDate = (currentTime: Date): Date =>
  new Date(currentTime.getTime() + IMMEDIATE_DELAY_SECONDS * 1000);

/** No later reminder replaces these, so they stay valid for as long as their record is open. */
export const isOneTimeKind = (kind: ReminderKind): boolean =>
  kind === 'refill' || kind === 'vaccination';

/** Only an intake has a scheduled time of its own, and a notification of release 1.0.0 has none. */
export const getTargetKey = (target: ReminderTarget): ScheduledTime => ({
  scheduledDate: target.scheduledDate ?? target.date,
  scheduledTime: target.scheduledTime ?? target.time,
});

/** A medication has one refill reminder, whose date depends on the time zone. */
export const isSameTarget = (first: ReminderTarget, second: ReminderTarget): boolean =>
  first.recordId === second.recordId &&
  (first.kind === 'refill' ||
    getScheduledAt(getTargetKey(first)) === getScheduledAt(getTargetKey(second))) &&
  first.kind === second.kind &&
  first.profileId === second.profileId;

export const filterItemsByTargets = (
  items: ReminderItem[],
  targets: ReminderTarget[],
): ReminderItem[] => items.filter(item => targets.some(target => isSameTarget(item, target)));

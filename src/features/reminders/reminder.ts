import {MINUTE_MS} from '../../shared/datetime/localDate';
import {toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import type {ReminderOccurrence} from './kinds/reminderKind';
import type {ReminderKind} from './kinds/reminderKinds';

export type ReminderItem = ReminderOccurrence & {kind: ReminderKind; dueAt: Date};

/** One notification about records. */
export type Reminder = {id: string; kind: ReminderKind; dueAt: Date; items: ReminderItem[]};

/**
 * `coverageEnd` and `overflow` ask the user to open the app, for recurring and one-time reminders
 * that have no slot. `actionFailure` reports a Taken or Snooze action that was not saved.
 */
export const NOTICE_KINDS = ['coverageEnd', 'overflow', 'test', 'actionFailure'] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** One notification about the reminders themselves. */
export type Notice = {id: string; kind: NoticeKind; dueAt: Date; items: []};

export const SNOOZE_MINUTES = 15;

/** The notifier accepts only future dates, so a notification for "now" is scheduled this far ahead. */
export const IMMEDIATE_DELAY_SECONDS = 10;

export const getImmediateDate = (currentTime: Date): Date =>
  new Date(currentTime.getTime() + IMMEDIATE_DELAY_SECONDS * 1000);

/** The id has the local time, so that a change of zone overwrites a notification by its id. */
export const getNotificationId = (
  kind: ReminderKind | NoticeKind,
  dueAt: Date,
  timeZone: string,
): string => {
  const localTime = toLocalDateTime(dueAt, timeZone);
  const isRepeatedHour = dueAt.getTime() - toInstant(localTime, timeZone).getTime() >= MINUTE_MS;
  return `${kind}-${localTime.date}-${localTime.time}${isRepeatedHour ? '-repeated' : ''}`;
};

export const createNotice = (kind: NoticeKind, dueAt: Date, timeZone: string): Notice => ({
  id: getNotificationId(kind, dueAt, timeZone),
  kind,
  dueAt,
  items: [],
});

export const listIds = (entries: {id: string}[]): string[] => entries.map(({id}) => id);

export const excludeIds = <Entry extends {id: string}>(
  entries: Entry[],
  ids: string[],
): Entry[] => {
  const excludedIds = new Set(ids);
  return entries.filter(({id}) => !excludedIds.has(id));
};

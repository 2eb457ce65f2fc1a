import {addDays, MINUTE_MS} from '../../shared/datetime/localDate';
import {toInstant, toLocalDateTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import {PLANNED_DAY_COUNT, type ReminderCategory} from './kinds/reminderKind';
import {getCategory, REMINDER_KIND_NAMES} from './kinds/reminderKinds';
import {
  createNotice,
  excludeIds,
  getNotificationId,
  listIds,
  type Notice,
  type Reminder,
  type ReminderItem,
} from './reminder';

const MAX_FOLLOW_UP_SHARE = 1 / 4;
const RESERVED_ONE_TIME_SHARE = 1 / 4;

export type ReminderPlan = {
  /** Earliest first. */
  notifications: (Reminder | Notice)[];
  /** The time of the last planned recurring reminder. */
  coveredUntil: Date | null;
};

const sortByDueTime = <Entry extends {dueAt: Date}>(entries: Entry[]): Entry[] =>
  entries.sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());

const filterByCategory = (reminders: Reminder[], category: ReminderCategory): Reminder[] =>
  reminders.filter(reminder => getCategory(reminder) === category);

/** Returns one reminder per kind and future minute, across profiles, earliest first. */
export const groupUpcomingItems = (
  items: ReminderItem[],
  {currentTime, timeZone}: ZonedTime,
): Reminder[] => {
  const reminders = new Map<string, Reminder>();
  for (const item of items.filter(({dueAt}) => dueAt.getTime() > currentTime.getTime())) {
    const {kind, dueAt} = item;
    const key = `${kind} ${dueAt.getTime()}`;
    const reminder = reminders.get(key) ?? {
      id: getNotificationId(kind, dueAt, timeZone),
      kind,
      dueAt,
      items: [],
    };
    reminder.items.push(item);
    reminders.set(key, reminder);
  }
  return sortByDueTime([...reminders.values()]);
};

/** Orders the nearest of each kind first, so that many refills cannot displace a vaccination. */
const interleaveKinds = (reminders: Reminder[]): Reminder[] =>
  REMINDER_KIND_NAMES.flatMap(kind =>
    reminders
      .filter(reminder => reminder.kind === kind)
      .map((reminder, rank) => ({reminder, rank})),
  )
    .sort((first, second) => first.rank - second.rank)
    .map(({reminder}) => reminder);

/** Returns the recurring reminders and follow-ups that may take a slot. */
const listRepeatingCandidates = (
  upcoming: Reminder[],
  capacity: number,
  now: ZonedTime,
): Reminder[] => {
  const {date, time} = toLocalDateTime(now.currentTime, now.timeZone);
  const horizon = toInstant({date: addDays(date, PLANNED_DAY_COUNT), time}, now.timeZone);
  const near = upcoming.filter(({dueAt}) => dueAt <= horizon);
  // A medicine taken every few months must not depend on the app being opened in between.
  const candidates = filterByCategory(near, 'recurring').length > 0 ? near : upcoming;
  return [
    ...filterByCategory(candidates, 'recurring'),
    ...filterByCategory(candidates, 'followUp').slice(
      0,
      Math.floor(capacity * MAX_FOLLOW_UP_SHARE),
    ),
  ];
};

const selectReminders = (upcoming: Reminder[], capacity: number, now: ZonedTime): Reminder[] => {
  const oneTime = interleaveKinds(filterByCategory(upcoming, 'oneTime'));
  const reserved = oneTime.slice(0, Math.floor(capacity * RESERVED_ONE_TIME_SHARE));
  const unreserved = oneTime.slice(reserved.length);
  // One slot stays free for `coverageEnd`, and one for `overflow` if it can be needed.
  const noticeSlotCount = unreserved.length > 0 ? 2 : 1;
  const candidates = sortByDueTime([
    ...listRepeatingCandidates(upcoming, capacity, now),
    ...unreserved,
  ]);
  return [...reserved, ...candidates.slice(0, capacity - reserved.length - noticeSlotCount)];
};

/** Chooses at most `capacity` notifications for `upcoming`, which is sorted by due time. */
export const planReminders = (
  upcoming: Reminder[],
  capacity: number,
  now: ZonedTime,
): ReminderPlan => {
  const selected = selectReminders(upcoming, capacity, now);
  const omitted = excludeIds(upcoming, listIds(selected));
  const coveredUntil = filterByCategory(selected, 'recurring').at(-1)?.dueAt ?? null;

  const notices: Notice[] = [];
  const [omittedRecurring] = filterByCategory(omitted, 'recurring');
  if (omittedRecurring) {
    const dueAt = coveredUntil
      ? new Date(coveredUntil.getTime() + MINUTE_MS)
      : omittedRecurring.dueAt;
    notices.push(createNotice('coverageEnd', dueAt, now.timeZone));
  }
  const [omittedOneTime] = filterByCategory(omitted, 'oneTime');
  if (omittedOneTime) {
    notices.push(createNotice('overflow', omittedOneTime.dueAt, now.timeZone));
  }
  return {notifications: sortByDueTime([...selected, ...notices]), coveredUntil};
};

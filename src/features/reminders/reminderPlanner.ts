import {addDays, DAY_MS, MINUTE_MS} from '../../shared/datetime/localDate';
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

type PlanInput = {
  /** The result of `groupUpcomingItems`. */
  upcoming: Reminder[];
  /** Reminders that are overdue and still occupy a slot. */
  late: Reminder[];
  capacity: number;
  now: ZonedTime;
};

type ReminderPlan = {
  /** Earliest first. */
  notifications: (Reminder | Notice)[];
  /** The time of the last planned recurring reminder. */
  coveredUntil: Date | null;
};

const sortByDueTime = <Entry extends {dueAt: Date}>(entries: Entry[]): Entry[] =>
  entries.sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());

const takeFirst = (reminders: Reminder[], count: number): Reminder[] =>
  reminders.slice(0, Math.max(count, 0));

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

/** A medicine taken every few months extends the horizon over the day of its next dose. */
const getHorizon = (upcoming: Reminder[], {currentTime, timeZone}: ZonedTime): Date => {
  const {date, time} = toLocalDateTime(currentTime, timeZone);
  const horizon = toInstant({date: addDays(date, PLANNED_DAY_COUNT), time}, timeZone);
  const [next] = filterByCategory(upcoming, 'recurring');
  return next && next.dueAt > horizon
    ? new Date(next.dueAt.getTime() + DAY_MS - MINUTE_MS)
    : horizon;
};

const selectReminders = ({upcoming, late, capacity, now}: PlanInput): Reminder[] => {
  const horizon = getHorizon(upcoming, now);
  const near = upcoming.filter(({dueAt}) => dueAt <= horizon);
  const followUpSlotCount =
    Math.floor(capacity * MAX_FOLLOW_UP_SHARE) - filterByCategory(late, 'followUp').length;
  const freeSlotCount = capacity - late.length;
  const oneTime = interleaveKinds(filterByCategory(upcoming, 'oneTime'));
  const reserved = takeFirst(oneTime, Math.floor(freeSlotCount * RESERVED_ONE_TIME_SHARE));
  const unreserved = oneTime.slice(reserved.length);
  const candidates = sortByDueTime([
    ...filterByCategory(near, 'recurring'),
    ...takeFirst(filterByCategory(near, 'followUp'), followUpSlotCount),
    ...unreserved,
  ]);
  // One slot stays free for `coverageEnd`, and one for `overflow` if it can be needed.
  const noticeSlotCount = unreserved.length > 0 ? 2 : 1;
  return [...reserved, ...takeFirst(candidates, freeSlotCount - reserved.length - noticeSlotCount)];
};

/** Chooses the future notifications. A notice precedes the reminders that get no slot. */
export const planReminders = (input: PlanInput): ReminderPlan => {
  const {currentTime, timeZone} = input.now;
  const selected = selectReminders(input);
  const omitted = excludeIds(input.upcoming, listIds(selected));
  const coveredUntil = filterByCategory(selected, 'recurring').at(-1)?.dueAt ?? null;
  const getAdvanceNoticeTime = ({dueAt}: Reminder): Date => {
    const previousDay = new Date(dueAt.getTime() - DAY_MS);
    return previousDay > currentTime ? previousDay : dueAt;
  };

  const notices: Notice[] = [];
  const [omittedRecurring] = filterByCategory(omitted, 'recurring');
  if (omittedRecurring) {
    const dueAt = coveredUntil
      ? new Date(coveredUntil.getTime() + MINUTE_MS)
      : getAdvanceNoticeTime(omittedRecurring);
    notices.push(createNotice('coverageEnd', dueAt, timeZone));
  }
  const [omittedOneTime] = filterByCategory(omitted, 'oneTime');
  if (omittedOneTime) {
    notices.push(createNotice('overflow', getAdvanceNoticeTime(omittedOneTime), timeZone));
  }
  return {notifications: sortByDueTime([...selected, ...notices]), coveredUntil};
};

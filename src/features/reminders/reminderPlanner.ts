import {addDays, MINUTE_MS} from '../../shared/datetime/localDate';
import {toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import {
  type ActionFailure,
  filterItemsByTargets,
  isOneTimeKind,
  type PlannedReminder,
  type ReminderItem,
  type ReminderKind,
} from './reminder';

export const PLANNED_DAY_COUNT = 14;

/** Slots for the nearest refill and vaccination reminders, however distant they are. */
const ONE_TIME_SLOT_COUNT = 6;

type PlanInput = {
  items: ReminderItem[];
  testReminderAt: string | null;
  actionFailure: ActionFailure | null;
  currentTime: Date;
  timeZone: string;
  capacity: number;
};

const isRecurringReminder = ({kind}: PlannedReminder): boolean =>
  kind === 'intake' || kind === 'measurement';

// The id has the local time, so that a change of zone overwrites a notification by its id.
const createReminder = (kind: ReminderKind, dueAt: Date, timeZone: string): PlannedReminder => {
  const {date, time} = toLocalDateTime(dueAt, timeZone);
  return {id: `${kind}-${date}-${time}`, kind, dueAt, items: []};
};

export const getDueTimestamp = (item: ReminderItem, timeZone: string): number => {
  const dueAt = item.kind === 'intake' ? item.dose.dueAt : toInstant(item, timeZone);
  const scheduledTimestamp = dueAt.getTime();
  return item.snoozedUntil
    ? Math.max(scheduledTimestamp, Date.parse(item.snoozedUntil))
    : scheduledTimestamp;
};

const sortByDueTime = (reminders: PlannedReminder[]): PlannedReminder[] =>
  reminders.sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());

/** Returns one reminder per kind and future minute, across profiles, earliest first. */
const groupUpcomingItems = ({items, currentTime, timeZone}: PlanInput): PlannedReminder[] => {
  const reminders = new Map<string, PlannedReminder>();
  for (const item of items) {
    const timestamp = getDueTimestamp(item, timeZone);
    if (timestamp > currentTime.getTime()) {
      const key = `${item.kind} ${timestamp}`;
      const reminder =
        reminders.get(key) ?? createReminder(item.kind, new Date(timestamp), timeZone);
      reminder.items.push(item);
      reminders.set(key, reminder);
    }
  }
  return sortByDueTime([...reminders.values()]);
};

/** Returns the notifications that should be pending, earliest first, and at most `capacity`. */
export const planReminders = (input: PlanInput): PlannedReminder[] => {
  const {items, testReminderAt, actionFailure, currentTime, timeZone, capacity} = input;
  const upcomingReminders = groupUpcomingItems(input);
  const plan = upcomingReminders
    .filter(({kind}) => isOneTimeKind(kind))
    .slice(0, ONE_TIME_SLOT_COUNT);
  if (testReminderAt && new Date(testReminderAt) > currentTime) {
    plan.push(createReminder('test', new Date(testReminderAt), timeZone));
  }
  if (actionFailure && actionFailure.noticeAt > currentTime) {
    const notice = createReminder('actionFailure', actionFailure.noticeAt, timeZone);
    plan.push({...notice, items: filterItemsByTargets(items, actionFailure.targets)});
  }

  const now = toLocalDateTime(currentTime, timeZone);
  const horizon = toInstant({date: addDays(now.date, PLANNED_DAY_COUNT), time: now.time}, timeZone);
  const recurringReminders = upcomingReminders.filter(isRecurringReminder);
  const nearReminders = recurringReminders.filter(reminder => reminder.dueAt <= horizon);
  // A medicine taken every few months must not depend on the app being opened in between.
  const candidates = nearReminders.length > 0 ? nearReminders : recurringReminders;
  // One slot stays free for `coverageEnd`.
  const coveredReminders = candidates.slice(0, capacity - plan.length - 1);
  plan.push(...coveredReminders);

  const lastReminder = coveredReminders.at(-1);
  if (lastReminder && coveredReminders.length < recurringReminders.length) {
    plan.push(
      createReminder('coverageEnd', new Date(lastReminder.dueAt.getTime() + MINUTE_MS), timeZone),
    );
  }
  return sortByDueTime(plan);
};

/** Returns the time of the last planned intake or measurement reminder. */
export const getCoverageEnd = (plan: PlannedReminder[]): Date | null =>
  plan.filter(isRecurringReminder).at(-1)?.dueAt ?? null;

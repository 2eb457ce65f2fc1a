import {DAY_MS, HOUR_MS} from '../../shared/datetime/localDate';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import type {ReminderCategory, ReminderTarget} from './kinds/reminderKind';
import {getCategory} from './kinds/reminderKinds';
import {isReminderKind, isSameOccurrence, parsePayload} from './notificationPayload';
import {getNotificationId, type Reminder, type ReminderItem} from './reminder';

type AgeLimits = Record<ReminderCategory, number>;

/** An inexact alarm can be this late. A later delivery is a replay after a reboot. */
const MAX_DELIVERY_DELAYS_MS: AgeLimits = {
  recurring: 3 * HOUR_MS,
  followUp: 2 * HOUR_MS,
  oneTime: Infinity,
};

/** Android shows about 50 notifications per app. */
const MAX_DISPLAY_AGES_MS: AgeLimits = {
  recurring: DAY_MS,
  followUp: 12 * HOUR_MS,
  oneTime: Infinity,
};

type OpenRecords = ZonedTime & {items: ReminderItem[]; profileIds: string[]};

/** The date also identifies a one-time item, because release 1.0.0 gave a refill no `occurrenceId`. */
const isTargetOf = (target: ReminderTarget, item: ReminderItem): boolean =>
  isSameOccurrence(target, item) ||
  (getCategory(item) === 'oneTime' &&
    target.recordId === item.recordId &&
    target.date === item.date);

/** Rebuilds each notification from those of its targets that are open and due, if any are. */
const rebuildReminders = (
  notifications: NotificationContent[],
  {items, currentTime, timeZone}: OpenRecords,
  maxAgesMs: AgeLimits,
): Reminder[] => {
  const dueItems = items.filter(item => {
    const ageMs = currentTime.getTime() - item.dueAt.getTime();
    return ageMs >= 0 && ageMs <= maxAgesMs[getCategory(item)];
  });
  return notifications.flatMap(notification => {
    const payload = parsePayload(notification);
    if (!payload || !isReminderKind(payload.kind)) {
      return [];
    }
    const {kind, targets} = payload;
    const openItems = targets.flatMap(
      target => dueItems.find(item => item.kind === kind && isTargetOf(target, item)) ?? [],
    );
    if (openItems.length === 0) {
      return [];
    }
    const reminder = {id: notification.id, kind, dueAt: payload.dueAt, items: openItems};
    if (reminder.dueAt <= currentTime) {
      return [reminder];
    }
    // After travel to the east, the local time in the id has passed before the payload's instant.
    const [{dueAt}] = openItems;
    return reminder.id === getNotificationId(kind, dueAt, timeZone) ? [{...reminder, dueAt}] : [];
  });
};

/** Returns what `displayed` should show now. */
export const listDisplayedReminders = (
  displayed: NotificationContent[],
  records: OpenRecords,
): Reminder[] => rebuildReminders(displayed, records, MAX_DISPLAY_AGES_MS);

/**
 * Returns the reminders of `pending` whose time has passed, because an inexact alarm is late, a
 * force stop removed the alarm, or travel moved the clock. Each dose stays only in its earliest,
 * so that a reminder and its follow-ups do not arrive together.
 */
export const listLateReminders = (
  pending: NotificationContent[],
  records: OpenRecords,
): Reminder[] =>
  rebuildReminders(pending, records, MAX_DELIVERY_DELAYS_MS)
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
    .flatMap((reminder, index, reminders) => {
      const earlierItems = reminders.slice(0, index).flatMap(({items}) => items);
      const items = reminder.items.filter(
        item => !earlierItems.some(earlierItem => isSameOccurrence(earlierItem, item)),
      );
      return items.length > 0 ? [{...reminder, items}] : [];
    });

export const isReplayedDelivery = (
  notification: NotificationContent,
  currentTime: Date,
): boolean => {
  const payload = parsePayload(notification);
  if (!payload || !isReminderKind(payload.kind)) {
    return false;
  }
  const {kind, dueAt} = payload;
  return currentTime.getTime() - dueAt.getTime() > MAX_DELIVERY_DELAYS_MS[getCategory({kind})];
};

/**
 * A test reminder or failure report stays while a dose of it is open, or for a day if it has none.
 * The other notices ask for the synchronisation that calls this function.
 */
export const isCurrentNotice = (
  notification: NotificationContent,
  {items, profileIds, currentTime}: OpenRecords,
): boolean => {
  const payload = parsePayload(notification);
  if (payload?.kind !== 'test' && payload?.kind !== 'actionFailure') {
    return false;
  }
  if (payload.targets.length === 0) {
    const ageMs = currentTime.getTime() - payload.dueAt.getTime();
    return ageMs >= 0 && ageMs <= DAY_MS;
  }
  return (
    payload.targets.every(({profileId}) => profileIds.some(id => id === profileId)) &&
    payload.targets.some(target => items.some(item => isSameOccurrence(target, item)))
  );
};

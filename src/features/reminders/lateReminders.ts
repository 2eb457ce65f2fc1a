import type {NotificationContent} from '../../shared/dependencies/notifier';
import {getNotificationKind, listTargets} from './notificationContent';
import {getMaxDeliveryDelayMs} from './obsoleteNotifications';
import {filterItemsByTargets, type PlannedReminder, type ReminderItem} from './reminder';
import {getDueTimestamp} from './reminderPlanner';

/**
 * Rebuilds from the open items each of `notifications` whose time has passed before its delivery,
 * because its inexact alarm is late or because travel moved the clock past it.
 */
export const listLateReminders = (
  notifications: NotificationContent[],
  {items, currentTime, timeZone}: {items: ReminderItem[]; currentTime: Date; timeZone: string},
): PlannedReminder[] =>
  notifications.flatMap(notification => {
    const kind = getNotificationKind(notification);
    const lateItems = filterItemsByTargets(items, listTargets(notification)).filter(item => {
      const delayMs = currentTime.getTime() - getDueTimestamp(item, timeZone);
      return item.kind === kind && delayMs >= 0 && delayMs <= getMaxDeliveryDelayMs(kind);
    });
    if (lateItems.length === 0) {
      return [];
    }
    const dueAt = new Date(getDueTimestamp(lateItems[0], timeZone));
    return [{id: notification.id, kind, dueAt, items: lateItems}];
  });

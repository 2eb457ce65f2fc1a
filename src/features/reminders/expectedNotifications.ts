import {type ZonedTime} from '../../shared/datetime/zonedTime';
import type {NotificationRequest} from '../../shared/dependencies/notifier';
import {isCurrentNotice, listDisplayedReminders, listLateReminders} from './dueNotifications';
import {buildNotificationContent, type ContentOptions} from './notificationContent';
import {type NotifierContents} from './notifierUpdate';
import {
  createNotice,
  excludeIds,
  getImmediateDate,
  listIds,
  type Notice,
  type Reminder,
  type ReminderItem,
} from './reminder';
import {groupUpcomingItems, planReminders} from './reminderPlanner';

export type ReminderInput = {
  items: ReminderItem[];
  testReminderAt: string | null;
  contentOptions: ContentOptions;
};

type ExpectedState = NotifierContents & {
  scheduled: (Reminder | Notice)[];
  coveredUntil: Date | null;
};

/** Derives what the notifier should hold from the records and from what has fallen due in it. */
export const buildExpectedState = (
  {items, testReminderAt, contentOptions}: ReminderInput,
  {pending, displayed}: NotifierContents,
  capacity: number,
  now: ZonedTime,
): ExpectedState => {
  const {currentTime, timeZone} = now;
  const records = {...now, items, profileIds: listIds(contentOptions.profiles)};
  const buildRequest = (notification: Reminder | Notice): NotificationRequest => ({
    ...buildNotificationContent(notification, contentOptions),
    date: notification.dueAt,
  });

  const upcoming = groupUpcomingItems(items, now);
  const undelivered = excludeIds(pending, listIds([...upcoming, ...displayed]));
  const lateReminders = listLateReminders(undelivered, records);
  const lateNotices = undelivered.filter(request => isCurrentNotice(request, records));
  const lateRequests = [...lateReminders.map(buildRequest), ...lateNotices].map(request => ({
    ...request,
    date: getImmediateDate(currentTime),
  }));
  const testNotices =
    testReminderAt && new Date(testReminderAt) > currentTime
      ? [createNotice('test', new Date(testReminderAt), timeZone)]
      : [];
  const plan = planReminders({
    upcoming,
    late: lateReminders,
    capacity: capacity - lateNotices.length - testNotices.length,
    now,
  });

  return {
    pending: [...lateRequests, ...[...testNotices, ...plan.notifications].map(buildRequest)],
    displayed: [
      ...listDisplayedReminders(displayed, records).map(reminder =>
        buildNotificationContent(reminder, contentOptions),
      ),
      ...displayed.filter(content => isCurrentNotice(content, records)),
    ],
    scheduled: [...lateReminders, ...plan.notifications],
    coveredUntil: plan.coveredUntil,
  };
};

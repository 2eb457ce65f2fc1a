import type {NotificationRequest, Notifier} from '../../shared/dependencies/notifier';
import {createI18n, resolveLanguage} from '../localisation/i18n';
import {listProfiles} from '../profiles/profileRepository';
import type {Services} from '../services/services';
import {LANGUAGE_SETTING} from '../settings/appearanceSettings';
import {readSetting} from '../settings/settingsRepository';
import {buildNotificationLabels, buildNotificationRequest} from './notificationContent';
import {listObsoleteIds} from './obsoleteNotifications';
import {listReminderItems} from './reminderItems';
import {getCoverageEnd, planReminders} from './reminderPlanner';
import {MEDICINE_NAMES_SETTING, TEST_REMINDER_SETTING} from './reminderSettings';

export type ReminderStatus = {
  plannedCount: number;
  /** The time of the last scheduled intake or measurement reminder. */
  coveredUntil: Date | null;
};

const serialiseRequest = ({id, title, body, actions, data}: NotificationRequest): string =>
  JSON.stringify([id, title, body, actions, data.dueAt, data.targets]);

/** Attempts every request, earliest first, and returns those that the notifier refused. */
const scheduleRequests = async (
  notifier: Notifier,
  requests: NotificationRequest[],
): Promise<NotificationRequest[]> => {
  const refusedRequests: NotificationRequest[] = [];
  for (const request of requests) {
    await notifier.scheduleNotification(request).catch(() => refusedRequests.push(request));
  }
  return refusedRequests;
};

const reconcileNotifier = async (
  services: Services,
  dismissedIds: string[],
): Promise<ReminderStatus> => {
  const {clock, database, locale, notifier, reminderState} = services;
  const currentTime = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  const items = await listReminderItems(database, currentTime, timeZone);
  const testReminderAt = await readSetting(database, TEST_REMINDER_SETTING);
  const plan = planReminders({
    items,
    testReminderAt,
    currentTime,
    timeZone,
    capacity: notifier.capacity,
  });

  const profiles = await listProfiles(database);
  const language = resolveLanguage(await readSetting(database, LANGUAGE_SETTING), locale);
  const translator = createI18n(language);
  const showsNames = (await readSetting(database, MEDICINE_NAMES_SETTING)) === true;
  const requests = plan.map(reminder =>
    buildNotificationRequest(reminder, {translator, profiles, showsNames}),
  );

  // Android keeps listing triggers whose alarms a force stop or a revoked permission removed, so
  // its list is trusted only after this process has scheduled everything in this environment.
  const {notifications, areExactAlarmsAllowed} = await notifier.getPermissionStatus();
  const environment = JSON.stringify([notifications, areExactAlarmsAllowed, language]);
  const isPendingListTrusted = environment === reminderState.synchronisedEnvironment;
  if (!isPendingListTrusted) {
    await notifier.configureLabels(buildNotificationLabels(translator));
  }

  const pending = await notifier.listPendingNotifications();
  const displayed = await notifier.listDisplayedNotifications();
  const cancelledIds = dismissedIds.concat(
    listObsoleteIds({
      pending,
      displayed,
      plannedIds: plan.map(({id}) => id),
      openTargets: items,
      profileIds: profiles.map(({id}) => id),
      currentTime,
    }),
  );
  if (cancelledIds.length > 0) {
    await notifier.cancelNotifications(cancelledIds);
  }

  const unchangedRequests = new Set(isPendingListTrusted ? pending.map(serialiseRequest) : []);
  const refusedRequests = await scheduleRequests(
    notifier,
    requests.filter(request => !unchangedRequests.has(serialiseRequest(request))),
  );
  // A request that fell due during this run is refused as past, which is not a failure.
  const failedIds = refusedRequests
    .filter(({date}) => date > clock.getCurrentTime())
    .map(({id}) => id);
  if (failedIds.length > 0) {
    throw new Error(`scheduleNotification failed for ids ${failedIds.join(', ')}`);
  }
  reminderState.synchronisedEnvironment = environment;
  return {plannedCount: plan.length, coveredUntil: getCoverageEnd(plan)};
};

/**
 * Makes the notifier match the stored records, and also removes `dismissedIds`. No other function
 * schedules or cancels. Rejects when a reminder could not be scheduled.
 */
export const syncReminders = (
  services: Services,
  dismissedIds: string[] = [],
): Promise<ReminderStatus> =>
  services.reminderState.runExclusive(() => reconcileNotifier(services, dismissedIds));

import type {NotificationRequest} from '../../shared/dependencies/notifier';
import type {Services} from '../core/services/services';
import {LANGUAGE_SETTING} from '../core/settings/appearanceSettings';
import {parseSetting, readStoredSettings, type Setting} from '../core/settings/settingsRepository';
import {createI18n, resolveLanguage} from '../localisation/i18n';
import {listProfiles} from '../profiles/profileRepository';
import {MEDICINE_NAMES_SETTING, TEST_REMINDER_SETTING} from '../reminderSetup/reminderSettings';
import {listLateReminders} from './lateReminders';
import {buildNotificationLabels, buildNotificationRequest} from './notificationContent';
import {listObsoleteIds} from './obsoleteNotifications';
import {getImmediateDate, type PlannedReminder} from './reminder';
import {listReminderItems} from './reminderItems';
import {getCoverageEnd, planReminders} from './reminderPlanner';
import type {ReminderStatus} from './reminderState';
import {getReminderState} from './reminderState';

const serialiseRequest = ({id, title, body, actions, data}: NotificationRequest): string =>
  JSON.stringify([id, title, body, actions, data.dueAt, data.targets]);

const listIds = (entries: {id: string}[]): string[] => entries.map(({id}) => id);

const filterChangedRequests = (
  requests: NotificationRequest[],
  pending: NotificationRequest[],
): NotificationRequest[] => {
  const pendingKeys = new Set(pending.map(serialiseRequest));
  return requests.filter(request => !pendingKeys.has(serialiseRequest(request)));
};

/** Attempts every request in order, and then rejects if the notifier refused any. */
const scheduleRequests = async (
  {clock, notifier}: Services,
  requests: NotificationRequest[],
): Promise<void> => {
  const failedIds: string[] = [];
  for (const request of requests) {
    await notifier.scheduleNotification(request).catch(() => {
      // A request that fell due during this run is refused as past, which is not a failure.
      if (request.date > clock.getCurrentTime()) {
        failedIds.push(request.id);
      }
    });
  }
  if (failedIds.length > 0) {
    throw new Error(`scheduleNotification failed for ids ${failedIds.join(', ')}`);
  }
};

const reconcileNotifier = async (
  services: Services,
  dismissedIds: string[],
): Promise<ReminderStatus> => {
  const {clock, database, locale, notifier} = services;
  const reminderState = getReminderState(services);
  const currentTime = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  const storedSettings = await readStoredSettings(database);
  const getSetting = <Value>(setting: Setting<Value>): Value =>
    parseSetting(setting, storedSettings[setting.name]);
  const items = await listReminderItems(database, currentTime, timeZone);
  const plan = planReminders({
    items,
    testReminderAt: getSetting(TEST_REMINDER_SETTING),
    actionFailure: reminderState.actionFailure,
    currentTime,
    timeZone,
    capacity: notifier.capacity,
  });
  const plannedIds = listIds(plan);

  const profiles = await listProfiles(database);
  const language = resolveLanguage(getSetting(LANGUAGE_SETTING), locale);
  const translator = createI18n(language);
  const showsNames = getSetting(MEDICINE_NAMES_SETTING) === true;
  const buildRequest = (reminder: PlannedReminder): NotificationRequest =>
    buildNotificationRequest(reminder, {translator, profiles, showsNames});

  // Android keeps listing triggers whose alarms a force stop or a revoked permission removed, so
  // its list is trusted only after this process has scheduled everything in this environment.
  const {notifications, areExactAlarmsAllowed} = await notifier.getPermissionStatus();
  const environment = JSON.stringify([notifications, areExactAlarmsAllowed, language]);
  const isPendingListTrusted = environment === reminderState.synchronisedEnvironment;
  if (!isPendingListTrusted) {
    reminderState.synchronisedEnvironment = null;
    await notifier.configureLabels(buildNotificationLabels(translator));
  }

  const pending = await notifier.listPendingNotifications();
  const displayed = await notifier.listDisplayedNotifications();
  const displayedIds = listIds(displayed);
  const lateReminders = listLateReminders(
    pending.filter(({id}) => !plannedIds.includes(id) && !displayedIds.includes(id)),
    {items, currentTime, timeZone},
  );
  const cancelledIds = dismissedIds.concat(
    listObsoleteIds({
      pending,
      displayed,
      plannedIds: [...plannedIds, ...listIds(lateReminders)],
      openTargets: items,
      profileIds: listIds(profiles),
      currentTime,
    }),
  );
  if (cancelledIds.length > 0) {
    await notifier.cancelNotifications(cancelledIds);
  }
  // After travel to the west, Android delivers by the old zone what is still ahead in the new one.
  const prematureIds = displayedIds.filter(id => plannedIds.includes(id));
  if (prematureIds.length > 0) {
    await notifier.dismissNotifications(prematureIds);
  }

  const lateRequests = lateReminders.map(reminder => ({
    ...buildRequest(reminder),
    date: getImmediateDate(clock.getCurrentTime()),
  }));
  await scheduleRequests(services, [
    // Scheduling an unchanged late request again would delay it further.
    ...filterChangedRequests(lateRequests, pending),
    ...filterChangedRequests(plan.map(buildRequest), isPendingListTrusted ? pending : []),
  ]);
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
): Promise<ReminderStatus> => {
  const reminderState = getReminderState(services);
  return reminderState.runExclusive(async () => {
    try {
      const status = await reconcileNotifier(services, dismissedIds);
      reminderState.lastResult = {kind: 'succeeded', ...status};
      return status;
    } catch (error) {
      reminderState.lastResult = {kind: 'failed'};
      throw error;
    } finally {
      reminderState.resultEvents.emitEvent();
    }
  });
};

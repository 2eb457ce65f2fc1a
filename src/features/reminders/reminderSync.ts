import {readZonedTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import type {Services} from '../core/services/services';
import {LANGUAGE_SETTING} from '../core/settings/appearanceSettings';
import {
  parseSetting,
  readStoredSettings,
  type Setting,
  writeSetting,
} from '../core/settings/settingsRepository';
import {createI18n, resolveLanguage} from '../localisation/i18n';
import {listProfiles} from '../profiles/profileRepository';
import {MEDICINE_NAMES_SETTING, TEST_REMINDER_SETTING} from '../reminderSetup/reminderSettings';
import {
  applyDeliveryLog,
  DELIVERY_LOG_SETTING,
  type DeliveryEntry,
  updateDeliveryLog,
} from './deliveryLog';
import {buildExpectedState, type ReminderInput} from './expectedNotifications';
import {buildNotificationLabels} from './notificationContent';
import {updateNotifier} from './notifierUpdate';
import {excludeIds, listIds} from './reminder';
import {listReminderItems} from './reminderItems';
import {getReminderState, type ReminderStatus} from './reminderState';

type StoredInput = ReminderInput & {deliveryLog: DeliveryEntry[]};

const readStoredInput = async (
  {database, locale, notifier}: Services,
  now: ZonedTime,
): Promise<StoredInput> => {
  const storedSettings = await readStoredSettings(database);
  const getSetting = <Value>(setting: Setting<Value>): Value =>
    parseSetting(setting, storedSettings[setting.name]);
  const language = resolveLanguage(getSetting(LANGUAGE_SETTING), locale);
  return {
    items: await listReminderItems(database, now),
    deliveryLog: getSetting(DELIVERY_LOG_SETTING),
    testReminderAt: getSetting(TEST_REMINDER_SETTING),
    contentOptions: {
      language,
      translator: createI18n(language),
      timeZone: now.timeZone,
      profiles: await listProfiles(database),
      showsNames: getSetting(MEDICINE_NAMES_SETTING) === true,
      offersActions: notifier.canIdentifyResponses,
    },
  };
};

const reconcileNotifier = async (
  services: Services,
  dismissedIds: string[],
): Promise<ReminderStatus> => {
  const {clock, database, notifier} = services;
  const reminderState = getReminderState(services);
  const input = await readStoredInput(services, readZonedTime(clock));
  const {language, translator, profiles} = input.contentOptions;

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
  // Read after the lists, so that a notification delivered during this run does not appear early.
  const now = readZonedTime(clock);
  const context = {
    ...now,
    isPermitted: notifications === 'granted',
    pendingIds: listIds(pending),
    displayedIds: listIds(displayed),
  };
  const items = applyDeliveryLog(input.items, input.deliveryLog, context);
  const expected = buildExpectedState(
    {...input, items},
    {pending: excludeIds(pending, dismissedIds), displayed: excludeIds(displayed, dismissedIds)},
    notifier.capacity,
    now,
  );
  const refusedIds = await updateNotifier(services, {
    actual: {pending, displayed},
    expected,
    isPendingListTrusted,
  });

  const scheduledItems = excludeIds(expected.scheduled, refusedIds).flatMap(entry => entry.items);
  const outcome = {items, scheduledItems, profileIds: listIds(profiles)};
  const deliveryLog = updateDeliveryLog(input.deliveryLog, outcome, context);
  if (JSON.stringify(deliveryLog) !== JSON.stringify(input.deliveryLog)) {
    await database.runTransaction(transaction =>
      writeSetting(transaction, DELIVERY_LOG_SETTING, deliveryLog),
    );
  }
  if (refusedIds.length > 0) {
    throw new Error(`The notifier refused the notifications with ids ${refusedIds.join(', ')}`);
  }
  reminderState.synchronisedEnvironment = environment;
  return {plannedCount: expected.pending.length, coveredUntil: expected.coveredUntil};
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

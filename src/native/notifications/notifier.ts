import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import type {
  NotificationLabels,
  NotificationPermissionStatus,
  NotificationRequest,
  NotificationSettingsPage,
  Notifier,
} from '../../shared/dependencies/notifier';
import {createNotificationEvents} from './notificationEvents';
import {
  buildAndroidChannel,
  buildIosCategories,
  buildNotification,
  CHANNEL_ID,
  parseNotification,
} from './notificationFormat';

// iOS drops pending requests past 64 without an error. Android throws at 500 alarms per app.
const IOS_CAPACITY = 64;
const ANDROID_CAPACITY = 400;

const NOTIFICATION_PROMPT_API_LEVEL = 33;

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermissionStatus['notifications']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * Android 13 and later report "never asked" as denied, as on a restored phone. The prompt
 * therefore comes first, and the settings open only when the system no longer shows it.
 */
const openAndroidNotificationSettings = async (): Promise<void> => {
  const {POST_NOTIFICATIONS} = PermissionsAndroid.PERMISSIONS;
  const isPermissionMissing =
    Number(Platform.Version) >= NOTIFICATION_PROMPT_API_LEVEL &&
    !(await PermissionsAndroid.check(POST_NOTIFICATIONS));
  const isPromptAnswered =
    isPermissionMissing &&
    (await PermissionsAndroid.request(POST_NOTIFICATIONS)) !== 'never_ask_again';
  if (!isPromptAnswered) {
    await notifee.openNotificationSettings();
  }
};

const SETTINGS_OPENERS: Record<NotificationSettingsPage, () => Promise<void>> = {
  // `openNotificationSettings` does nothing on iOS.
  notifications: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : openAndroidNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  powerManager: () => notifee.openPowerManagerSettings(),
};

const areExactAlarmsAllowed = (settings: NotificationSettings): boolean =>
  settings.android.alarm !== AndroidNotificationSetting.DISABLED;

/** Without the permission, notifee accepts and lists an exact trigger but sets no alarm. */
const chooseAlarmType = async (): Promise<AlarmType> =>
  areExactAlarmsAllowed(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

const getPermissionStatus = async (): Promise<NotificationPermissionStatus> => {
  const [settings, isChannelBlocked, isBatteryOptimised, powerManager] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_ID),
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  return {
    notifications: isChannelBlocked ? 'denied' : PERMISSIONS[settings.authorizationStatus],
    areExactAlarmsAllowed: areExactAlarmsAllowed(settings),
    isBatteryOptimised,
    hasPowerManager: Boolean(powerManager.activity),
  };
};

const parseEntries = (entries: {notification: Notification}[]): NotificationRequest[] =>
  entries.flatMap(entry => parseNotification(entry.notification) ?? []);

export const createNotifier = (): Notifier => {
  let configuredLabels: NotificationLabels | undefined;

  return {
    ...createNotificationEvents(),
    capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,
    configureLabels: async labels => {
      await notifee.createChannel(buildAndroidChannel(labels));
      await notifee.setNotificationCategories(buildIosCategories(labels));
      configuredLabels = labels;
    },
    scheduleNotification: async request => {
      if (!configuredLabels) {
        throw new Error(`configureLabels must be called before scheduling ${request.id}`);
      }
      await notifee.createTriggerNotification(buildNotification(request, configuredLabels), {
        type: TriggerType.TIMESTAMP,
        timestamp: request.date.getTime(),
        alarmManager: Platform.OS === 'android' ? {type: await chooseAlarmType()} : undefined,
      });
    },
    cancelNotifications: ids => notifee.cancelAllNotifications(ids),
    dismissNotifications: ids => notifee.cancelDisplayedNotifications(ids),
    listPendingNotifications: async () => parseEntries(await notifee.getTriggerNotifications()),
    listDisplayedNotifications: async () => parseEntries(await notifee.getDisplayedNotifications()),
    getPermissionStatus,
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    openSettings: page => SETTINGS_OPENERS[page](),
  };
};

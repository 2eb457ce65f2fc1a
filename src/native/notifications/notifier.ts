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
  NotificationContent,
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
  silenceNotification,
} from './notificationFormat';

// iOS drops pending requests past 64 without an error. Android throws at 500 alarms per app.
const IOS_CAPACITY = 64;
const ANDROID_CAPACITY = 400;

const NOTIFICATION_PROMPT_API_LEVEL = 33;

// Below Android 12, notifee numbers its PendingIntents from 0 in each process, so a later
// notification overwrites the payload of an earlier one (invertase/notifee#1222).
const UNIQUE_INTENT_API_LEVEL = 31;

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

const listPendingNotifications = async (): Promise<NotificationRequest[]> =>
  (await notifee.getTriggerNotifications()).flatMap(({notification}) => {
    const content = parseNotification(notification);
    return content?.date ? [{...content, date: content.date}] : [];
  });

const listDisplayedNotifications = async (): Promise<NotificationContent[]> =>
  (await notifee.getDisplayedNotifications()).flatMap(
    ({notification}) => parseNotification(notification) ?? [],
  );

export const createNotifier = (): Notifier => {
  let configuredLabels: NotificationLabels | undefined;

  const buildLabelledNotification = (content: NotificationContent): Notification => {
    if (!configuredLabels) {
      throw new Error(`configureLabels must be called before creating notification ${content.id}`);
    }
    return buildNotification(content, configuredLabels);
  };

  return {
    ...createNotificationEvents(),
    capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,
    canIdentifyResponses:
      Platform.OS === 'ios' || Number(Platform.Version) >= UNIQUE_INTENT_API_LEVEL,
    configureLabels: async labels => {
      await notifee.createChannel(buildAndroidChannel(labels));
      await notifee.setNotificationCategories(buildIosCategories(labels));
      configuredLabels = labels;
    },
    scheduleNotification: async request => {
      await notifee.createTriggerNotification(buildLabelledNotification(request), {
        type: TriggerType.TIMESTAMP,
        timestamp: request.date.getTime(),
        alarmManager: Platform.OS === 'android' ? {type: await chooseAlarmType()} : undefined,
      });
    },
    displayNotification: async (content, {isSilent}) => {
      const notification = buildLabelledNotification(content);
      await notifee.displayNotification(
        isSilent ? silenceNotification(notification) : notification,
      );
    },
    cancelNotifications: ids => notifee.cancelAllNotifications(ids),
    dismissNotifications: ids => notifee.cancelDisplayedNotifications(ids),
    listPendingNotifications,
    listDisplayedNotifications,
    getPermissionStatus,
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    openSettings: page => SETTINGS_OPENERS[page](),
  };
};

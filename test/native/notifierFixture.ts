import type {NotificationRequest, Notifier} from '../../src/shared/dependencies/notifier';

// notifee's JavaScript runs with its validators. Only its native module is replaced.
const EVENT_NAME = 'app.notifee.notification-event';
export const EVENT_TYPES = {press: 1, actionPress: 2, delivered: 3, triggerCreated: 7};

const LABELS = {
  channelName: 'Reminders',
  takenAction: 'Taken',
  snoozeAction: 'Snooze',
  hiddenPreview: 'Reminder',
};

export const REQUEST: NotificationRequest = {
  id: 'intake-0800',
  title: 'Anna & Ben',
  body: 'Ramipril <5 mg>',
  actions: 'takenAndSnooze',
  data: {date: '2100-01-11'},
  date: new Date('2100-01-11T07:00:00Z'),
};

const {date: _date, ...content} = REQUEST;
export const CONTENT = content;

export const loadNotifier = async (
  os: 'ios' | 'android',
  {alarm = 1, authorizationStatus = 1, apiLevel = 35} = {},
) => {
  const listeners: Record<string, (event: unknown) => void> = {};
  const headlessTasks: Record<string, () => (event: unknown) => Promise<void>> = {};
  const nativeModule = {
    ANDROID_API_LEVEL: apiLevel,
    openNotificationSettings: jest.fn(),
    createChannel: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    cancelAllNotificationsWithIds: jest.fn(),
    getTriggerNotifications: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: async () => ({authorizationStatus, android: {alarm}, ios: {}}),
    isChannelBlocked: jest.fn(async () => false),
    isBatteryOptimizationEnabled: async () => true,
    getPowerManagerInfo: async () => ({activity: 'PowerManagerActivity'}),
  };
  const openAppSettings = jest.fn();
  const permissions = {
    PERMISSIONS: {POST_NOTIFICATIONS: 'android.permission.POST_NOTIFICATIONS'},
    check: jest.fn(async () => false),
    request: jest.fn(),
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: {OS: os, Version: apiLevel},
    PermissionsAndroid: permissions,
    Linking: {openSettings: openAppSettings},
    NativeModules: {NotifeeApiModule: nativeModule},
    AppRegistry: {registerHeadlessTask: (name, getTask) => (headlessTasks[name] = getTask)},
    NativeEventEmitter: class {
      addListener = (name, listener) => (listeners[name] = listener);
    },
  }));
  const notifier: Notifier = require('../../src/native/notifications/notifier').createNotifier();
  const handleEvent = jest.fn();
  notifier.setEventHandler(handleEvent);
  await notifier.configureLabels(LABELS);
  await notifier.scheduleNotification(REQUEST);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
  const buildEvent = (type: number, id?: string, eventNotification = notification) => ({
    type,
    detail: {notification: eventNotification, pressAction: id && {id}},
  });

  return {
    notifier,
    nativeModule,
    notification,
    trigger,
    handleEvent,
    openAppSettings,
    permissions,
    library: require('@notifee/react-native'),
    emitInForeground: (type: number, id?: string) => listeners[EVENT_NAME](buildEvent(type, id)),
    emitInBackground: (type: number, id?: string, eventNotification?: unknown) =>
      headlessTasks[EVENT_NAME]()(buildEvent(type, id, eventNotification)),
  };
};

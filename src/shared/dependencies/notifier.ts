import type {Unsubscribe} from './deviceServices';

export type NotificationContent = {
  id: string;
  title: string;
  body: string;
  actions: 'none' | 'snooze' | 'takenAndSnooze';
  data: Record<string, string>;
};

export type NotificationRequest = NotificationContent & {date: Date};

export type NotificationEvent = {
  type: 'press' | 'taken' | 'snooze' | 'delivered';
  notification: NotificationContent;
};

export type NotificationPermissionStatus = {
  /** Android cannot tell `undetermined` from `denied`, and reports both as `denied`. */
  notifications: 'granted' | 'denied' | 'undetermined';
  areExactAlarmsAllowed: boolean;
  isBatteryOptimised: boolean;
  /** True when the manufacturer adds a power manager that has its own settings screen. */
  hasPowerManager: boolean;
};

export type NotificationLabels = {
  channelName: string;
  takenAction: string;
  snoozeAction: string;
  hiddenPreview: string;
};

export type NotificationSettingsPage = 'notifications' | 'exactAlarms' | 'battery' | 'powerManager';

export type Notifier = {
  /** The number of pending notifications that the system keeps. */
  capacity: number;
  /** False where a tap or action can be reported with another notification's payload. */
  canIdentifyResponses: boolean;
  /** Registers the channel and the action buttons. Call it before scheduling or displaying. */
  configureLabels: (labels: NotificationLabels) => Promise<void>;
  /** Replaces a pending notification with the same id. Rejects a date that is not in the future. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  /** Shows `content` at once, replacing a displayed notification with its id. Raises no event. */
  displayNotification: (
    content: NotificationContent,
    options: {isSilent: boolean},
  ) => Promise<void>;
  /** Removes the pending and the displayed notifications with these ids. */
  cancelNotifications: (ids: string[]) => Promise<void>;
  /** Removes the displayed notifications with these ids, and keeps the pending ones. */
  dismissNotifications: (ids: string[]) => Promise<void>;
  listPendingNotifications: () => Promise<NotificationRequest[]>;
  listDisplayedNotifications: () => Promise<NotificationContent[]>;
  getPermissionStatus: () => Promise<NotificationPermissionStatus>;
  requestPermission: () => Promise<void>;
  /** For `notifications`, Android shows the permission prompt instead while it still can. */
  openSettings: (page: NotificationSettingsPage) => Promise<void>;
  /** Returns the event that launched the app, once. */
  getLaunchEvent: () => Promise<NotificationEvent | null>;
  /** Sets the one handler of foreground and background events. Call it from the entry point. */
  setEventHandler: (handleEvent: (event: NotificationEvent) => Promise<void>) => Unsubscribe;
};

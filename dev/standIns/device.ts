import type {Coordinates, LifecycleState} from '../../src/shared/dependencies/deviceServices';
import type {
  NotificationContent,
  NotificationPermissionStatus,
  NotificationRequest,
} from '../../src/shared/dependencies/notifier';
import type {AuthenticationAvailability} from '../../src/shared/dependencies/securityServices';
import {createEmitter} from '../../src/shared/events/emitter';

export type NamedFile = {name: string; content: Uint8Array};

/** The state of a simulated phone. It outlives the app, as the phone's does. */
export type DeviceState = {
  currentTime: Date;
  timeZone: string;
  languageCode: string;
  lifecycleState: LifecycleState;
  isConnected: boolean;
  /** Null when the phone has no position fix. */
  position: Coordinates | null;
  isLocationAllowed: boolean;
  isCameraAllowed: boolean;
  notificationPermission: NotificationPermissionStatus['notifications'];
  /** What the user answers to the permission prompt. */
  notificationPromptResult: 'granted' | 'denied';
  areExactAlarmsAllowed: boolean;
  isBatteryOptimised: boolean;
  notificationCapacity: number;
  /** False on iOS, which runs no app code on a delivery. */
  reportsDeliveries: boolean;
  /** False on Android 7 to 11, where a response carries the payload of the latest notification. */
  canIdentifyResponses: boolean;
  pendingNotifications: NotificationRequest[];
  /** The pending notifications whose alarms a force stop removed. They stay listed and never fire. */
  lostAlarmIds: string[];
  displayedNotifications: NotificationContent[];
  authenticationAvailability: AuthenticationAvailability;
  authenticationResult: 'succeeded' | 'cancelled' | 'failed';
  secrets: Record<string, string>;
  files: Record<string, Uint8Array>;
  /** What the photo and document pickers return. Null means that the user cancels. */
  pickedFile: NamedFile | null;
  sharedFiles: NamedFile[];
  openedUrls: string[];
  announcements: string[];
};

const DEFAULT_STATE: DeviceState = {
  currentTime: new Date('2027-01-11T10:00:00+01:00'),
  timeZone: 'Europe/Berlin',
  languageCode: 'en',
  lifecycleState: 'active',
  isConnected: true,
  position: {lat: 52.5321, lon: 13.3846},
  isLocationAllowed: true,
  isCameraAllowed: true,
  notificationPermission: 'granted',
  notificationPromptResult: 'granted',
  areExactAlarmsAllowed: true,
  isBatteryOptimised: false,
  notificationCapacity: 64,
  reportsDeliveries: true,
  canIdentifyResponses: true,
  pendingNotifications: [],
  lostAlarmIds: [],
  displayedNotifications: [],
  authenticationAvailability: 'available',
  authenticationResult: 'succeeded',
  secrets: {},
  files: {},
  pickedFile: null,
  sharedFiles: [],
  openedUrls: [],
  announcements: [],
};

export type Device = {
  getState: () => DeviceState;
  updateState: (changes: Partial<DeviceState>) => void;
  subscribeToChanges: (listener: (changes: Partial<DeviceState>) => void) => () => void;
};

export const createDevice = (initialState: Partial<DeviceState> = {}): Device => {
  const changeEvents = createEmitter<Partial<DeviceState>>();
  let state = {...DEFAULT_STATE, ...initialState};
  return {
    getState: () => state,
    updateState: changes => {
      state = {...state, ...changes};
      changeEvents.emitEvent(changes);
    },
    subscribeToChanges: changeEvents.addListener,
  };
};

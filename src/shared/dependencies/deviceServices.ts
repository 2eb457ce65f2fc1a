import type {View} from 'react-native';

import type {ColorScheme} from '../theme/colors';

export type Unsubscribe = () => void;

export type Clock = {
  getCurrentTime: () => Date;
  /** For durations within one process. The user cannot set it, and it runs while the phone sleeps. */
  getMonotonicMs: () => number;
  /** The current IANA zone. Hermes caches the zone of `Date`, so never use local `Date` getters. */
  getTimeZone: () => string;
  /** Calls `listener` at each full minute and when the app returns to the foreground. */
  subscribeToTicks: (listener: () => void) => Unsubscribe;
};

export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  getState: () => LifecycleState;
  subscribeToState: (listener: (state: LifecycleState) => void) => Unsubscribe;
};

export type SystemAppearance = {
  /** Sets the scheme of what the system draws for the app: pickers, dialogs and menus. */
  setColorScheme: (colorScheme: ColorScheme | 'system') => void;
};

export type Locale = {
  /** ISO 639 codes in the user's order of preference. */
  listLanguageCodes: () => string[];
};

export type Coordinates = {lat: number; lon: number};

export type PositionResult =
  {kind: 'located'; coordinates: Coordinates} | {kind: 'denied'} | {kind: 'unavailable'};

export type Geolocation = {
  /** Asks for the permission when it is undetermined. Never rejects. */
  getCurrentPosition: () => Promise<PositionResult>;
  /** Like `getCurrentPosition`, but does not ask again after a refusal. */
  refreshPosition: () => Promise<PositionResult>;
};

export type NetworkState = {
  /** The value is a hint; requests decide whether the backend is reachable. */
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type UrlLauncher = {
  /** Rejects when no installed app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  openDirections: (destination: Coordinates, label: string) => Promise<void>;
  /** For a destination whose exact coordinates are unknown. */
  openAddressDirections: (address: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
};

export type ScreenReader = {
  announceText: (text: string) => void;
  moveFocus: (view: View) => void;
};

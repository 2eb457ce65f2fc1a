import {MINUTE_MS} from '../../shared/datetime/localDate';
import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {Clock, LifecycleState, Unsubscribe} from '../../shared/dependencies/deviceServices';
import type {DeviceAuthentication} from '../../shared/dependencies/securityServices';
import {createEmitter} from '../../shared/events/emitter';
import {type AppPin, createAppPin, deleteAppPin} from './appPin';
import {getPinMethod, getUnlockMethod, isLockPaused, type UnlockMethod} from './unlockMethod';

const BACKGROUND_TIMEOUT_MS = 2 * MINUTE_MS;

type PromptReason = 'unlock' | 'turnOn' | 'turnOff';
type PromptLabels = Parameters<DeviceAuthentication['authenticateUser']>[0];
type Timestamp = {wallClockMs: number; monotonicMs: number};

export type LockState = {
  /** `covered`: in the background, so that the first frame after a long absence shows no content. */
  status: 'unlocked' | 'covered' | 'locked';
  /** Null until it has been determined. */
  method: UnlockMethod | null;
  hasPin: boolean;
  hasPromptFailed: boolean;
};

export type AppLock = {
  getState: () => LockState;
  subscribeToState: (listener: () => void) => Unsubscribe;
  /** Follows the app's life cycle, and shows the first prompt. */
  startMonitoring: () => Unsubscribe;
  /** Reports the stored setting. Turning it on does not lock; turning it off deletes the PIN. */
  applySetting: (isEnabled: boolean) => Promise<void>;
  refreshMethod: () => Promise<UnlockMethod>;
  authenticateWithDevice: (reason: PromptReason) => Promise<boolean>;
  authenticateWithPin: (pin: string) => Promise<boolean>;
  /** Unlocks only while the phone cannot identify its owner. */
  skipPausedLock: () => Promise<void>;
  savePin: AppPin['savePin'];
  getRemainingDelayMs: AppPin['getRemainingDelayMs'];
};

const readTimestamp = (clock: Clock): Timestamp => ({
  wallClockMs: clock.getCurrentTime().getTime(),
  monotonicMs: clock.getMonotonicMs(),
});

// The wall clock can be set, so it can cause a timeout but never prevent one.
const hasTimedOut = (start: Timestamp, end: Timestamp): boolean =>
  end.wallClockMs < start.wallClockMs ||
  end.wallClockMs - start.wallClockMs >= BACKGROUND_TIMEOUT_MS ||
  end.monotonicMs - start.monotonicMs >= BACKGROUND_TIMEOUT_MS;

export const createAppLock = (
  dependencies: Dependencies,
  isEnabledAtStart: boolean,
  getPromptLabels: (reason: PromptReason) => PromptLabels,
): AppLock => {
  const {appLifecycle, clock, deviceAuthentication, secureStorage} = dependencies;
  const appPin = createAppPin(dependencies);
  const stateChanges = createEmitter();
  let state: LockState = {
    status: isEnabledAtStart ? 'locked' : 'unlocked',
    method: null,
    hasPin: false,
    hasPromptFailed: false,
  };
  let isEnabled = isEnabledAtStart;
  let backgroundStart: Timestamp | null = null;
  // The prompt itself causes life cycle events, so it opens unasked only once per locking.
  let isPromptDue = isEnabledAtStart;
  let isPromptOpen = false;

  const updateState = (changes: Partial<LockState>): void => {
    state = {...state, ...changes};
    stateChanges.emitEvent();
  };

  const refreshMethod = async (): Promise<UnlockMethod> => {
    const pinMethod = await getPinMethod(appPin);
    const method = await getUnlockMethod(deviceAuthentication, pinMethod);
    updateState({method, hasPin: pinMethod === 'pin'});
    return method;
  };

  const handleBackground = (): void => {
    if (!isEnabled || (isPromptOpen && state.status === 'locked')) {
      return;
    }
    backgroundStart ??= readTimestamp(clock);
    if (state.status === 'unlocked') {
      updateState({status: 'covered'});
    }
  };

  const unlockApp = (): void => {
    backgroundStart = null;
    isPromptDue = false;
    updateState({status: 'unlocked', hasPromptFailed: false});
    if (appLifecycle.getState() === 'background') {
      handleBackground();
    }
  };

  // It does not wait for an earlier prompt: one that never reports back must not block the button.
  const authenticateWithDevice = async (reason: PromptReason): Promise<boolean> => {
    isPromptOpen = true;
    isPromptDue = false;
    updateState({hasPromptFailed: false});
    const result = await deviceAuthentication.authenticateUser(getPromptLabels(reason));
    isPromptOpen = false;
    if (result === 'succeeded') {
      unlockApp();
    } else {
      updateState({hasPromptFailed: result === 'failed'});
    }
    return result === 'succeeded';
  };

  const handleForeground = async (): Promise<void> => {
    if (isEnabled && backgroundStart && hasTimedOut(backgroundStart, readTimestamp(clock))) {
      isPromptDue = !isPromptOpen;
      updateState({status: 'locked', hasPromptFailed: false});
    } else if (state.status === 'covered') {
      updateState({status: 'unlocked'});
    }
    backgroundStart = null;
    const method = await refreshMethod();
    if (isPromptDue && method === 'device' && appLifecycle.getState() === 'active') {
      await authenticateWithDevice('unlock');
    }
  };

  const handleLifecycleState = (lifecycleState: LifecycleState): void => {
    if (lifecycleState === 'background') {
      handleBackground();
    } else if (lifecycleState === 'active') {
      void handleForeground();
    }
  };

  return {
    getState: () => state,
    subscribeToState: stateChanges.addListener,
    startMonitoring: () => {
      handleLifecycleState(appLifecycle.getState());
      return appLifecycle.subscribeToState(handleLifecycleState);
    },
    applySetting: async isNowEnabled => {
      isEnabled = isNowEnabled;
      if (!isEnabled) {
        await deleteAppPin(secureStorage).catch(error =>
          console.warn('Deleting the app PIN failed', error),
        );
      }
    },
    refreshMethod,
    authenticateWithDevice,
    authenticateWithPin: async pin => {
      const isCorrect = await appPin.verifyPin(pin);
      if (isCorrect) {
        unlockApp();
      }
      return isCorrect;
    },
    skipPausedLock: async () => {
      if (isLockPaused(await refreshMethod())) {
        unlockApp();
      }
    },
    savePin: async pin => {
      await appPin.savePin(pin);
      await refreshMethod();
    },
    getRemainingDelayMs: appPin.getRemainingDelayMs,
  };
};

import type {DeviceAuthentication} from '../../shared/dependencies/securityServices';
import type {AppPin} from './appPin';

/** With `noDeviceLock` and `missingPin`, the phone has no means to identify its owner. */
export type UnlockMethod = 'device' | 'pin' | 'unreadablePin' | 'noDeviceLock' | 'missingPin';

type PinMethod = Extract<UnlockMethod, 'pin' | 'unreadablePin' | 'missingPin'>;

/** A failed read must not count as a missing PIN, which would pause the lock. */
export const getPinMethod = (appPin: AppPin): Promise<PinMethod> =>
  appPin.hasPin().then(
    hasPin => (hasPin ? 'pin' : 'missingPin'),
    () => 'unreadablePin',
  );

export const getUnlockMethod = async (
  deviceAuthentication: DeviceAuthentication,
  pinMethod: PinMethod,
): Promise<UnlockMethod> => {
  // A failed query must not count as a phone without a lock.
  const availability = await deviceAuthentication
    .getAvailability()
    .catch(() => 'available' as const);
  switch (availability) {
    case 'available':
      return 'device';
    case 'unsupportedLock':
      return pinMethod;
    case 'noLock':
      return 'noDeviceLock';
  }
};

export const isLockPaused = (
  method: UnlockMethod | null,
): method is 'noDeviceLock' | 'missingPin' => method === 'noDeviceLock' || method === 'missingPin';

type ToggleRequirement = 'devicePrompt' | 'currentPin' | 'newPin' | 'deviceLock' | 'none';

/** Returns what the user must provide to turn the lock on or off. */
export const getToggleRequirement = (
  method: UnlockMethod,
  isTurningOn: boolean,
): ToggleRequirement => {
  if (method === 'device') {
    return 'devicePrompt';
  }
  if (isTurningOn) {
    return method === 'noDeviceLock' ? 'deviceLock' : 'newPin';
  }
  return isLockPaused(method) ? 'none' : 'currentPin';
};

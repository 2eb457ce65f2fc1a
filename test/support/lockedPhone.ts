import {vi} from 'vitest';

import {createDevice} from '../../dev/standIns/device';
import {createAppLock} from '../../src/features/appLock/appLock';
import {createAppPin} from '../../src/features/appLock/appPin';
import {createTestStandIns} from './testServices';

export const PIN = '482916';
export const WRONG_PIN = '000000';

export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Cold-starts the app lock on `device`, with a monotonic clock that the test advances. */
export const startAppLock = async (device = createDevice(), isEnabled = true) => {
  const standIns = await createTestStandIns(device);
  let monotonicMs = 0;
  vi.spyOn(standIns.clock, 'getMonotonicMs').mockImplementation(() => monotonicMs);
  const prompt = vi.spyOn(standIns.deviceAuthentication, 'authenticateUser');
  const appLock = createAppLock(standIns, isEnabled, reason => ({prompt: reason}));
  await appLock.applySetting(isEnabled);
  appLock.startMonitoring();
  await flushPromises();

  const setLifecycleState = lifecycleState => {
    device.updateState({lifecycleState});
    return flushPromises();
  };
  const advanceTime = (elapsedMs, wallClockChangeMs = elapsedMs) => {
    monotonicMs += elapsedMs;
    device.updateState({
      currentTime: new Date(device.getState().currentTime.getTime() + wallClockChangeMs),
    });
  };
  return {
    appLock,
    device,
    standIns,
    prompt,
    advanceTime,
    setLifecycleState,
    getStatus: () => appLock.getState().status,
    suspendApp: async (elapsedMs, wallClockChangeMs = elapsedMs) => {
      await setLifecycleState('background');
      advanceTime(elapsedMs, wallClockChangeMs);
      await setLifecycleState('active');
    },
  };
};

/** A locked app with `PIN`, on a phone whose screen lock the system prompt cannot use. */
export const startAppLockWithPin = async () => {
  const device = createDevice({authenticationAvailability: 'unsupportedLock'});
  await createAppPin(await createTestStandIns(device)).savePin(PIN);
  return startAppLock(device);
};

import {describe, expect, it, vi} from 'vitest';

import {createDevice} from '../../../dev/standIns/device';
import {createAppLock} from '../../../src/features/appLock/appLock';
import {getToggleRequirement} from '../../../src/features/appLock/unlockMethod';
import {HOUR_MS, MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {flushPromises, startAppLock, startAppLockWithPin} from '../../support/lockedPhone';
import {createTestStandIns} from '../../support/testServices';

const startWithState = deviceState => startAppLock(createDevice(deviceState));

const deferNextPrompt = prompt => {
  let resolvePrompt;
  prompt.mockReturnValueOnce(new Promise(resolve => (resolvePrompt = resolve)));
  return result => {
    resolvePrompt(result);
    return flushPromises();
  };
};

describe('at start', () => {
  it('is locked before any asynchronous step has run', async () => {
    expect(createAppLock(await createTestStandIns(), true).getState().status).toBe('locked');
  });

  it('unlocks after one successful prompt', async () => {
    const {getStatus, prompt} = await startAppLock();

    expect(getStatus()).toBe('unlocked');
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  it.each(['cancelled', 'failed'])('stays locked after a %s prompt', async authenticationResult => {
    const {getStatus} = await startWithState({authenticationResult});

    expect(getStatus()).toBe('locked');
  });

  it('prompts only once the app is active', async () => {
    const {prompt, setLifecycleState} = await startWithState({lifecycleState: 'background'});
    expect(prompt).not.toHaveBeenCalled();

    await setLifecycleState('active');

    expect(prompt).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  it.each([
    ['unlocked', 'after 119 seconds', 119_000, 119_000],
    ['locked', 'after 2 minutes', 120_000, 120_000],
    ['locked', 'when the clock was set forward by an hour', 1000, HOUR_MS],
    ['locked', 'when the clock went backwards', 1000, -1000],
    ['locked', 'when the clock was set back to hide an hour', HOUR_MS, 30_000],
  ])('is %s %s', async (expectedStatus, _description, elapsedMs, wallClockChangeMs) => {
    const {device, getStatus, suspendApp} = await startAppLock();
    device.updateState({authenticationResult: 'cancelled'});

    await suspendApp(elapsedMs, wallClockChangeMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('covers the content at once', async () => {
    const {getStatus, setLifecycleState} = await startAppLock();

    await setLifecycleState('background');

    expect(getStatus()).toBe('covered');
  });

  it('does not add up separate absences', async () => {
    const {prompt, suspendApp} = await startAppLock();

    await suspendApp(90_000);
    await suspendApp(90_000);

    expect(prompt).toHaveBeenCalledTimes(1);
  });

  it('stays locked after a short absence', async () => {
    const {getStatus, suspendApp} = await startWithState({authenticationResult: 'cancelled'});

    await suspendApp(1000);

    expect(getStatus()).toBe('locked');
  });

  it('never locks while the setting is off', async () => {
    const {getStatus, suspendApp} = await startAppLock(
      createDevice({authenticationResult: 'cancelled'}),
      false,
    );

    await suspendApp(HOUR_MS);

    expect(getStatus()).toBe('unlocked');
  });
});

describe('the prompt', () => {
  it.each(['inactive', 'background'])(
    'does not reopen when the app returns from %s after a cancellation',
    async lifecycleState => {
      const {prompt, setLifecycleState} = await startWithState({authenticationResult: 'cancelled'});

      await setLifecycleState(lifecycleState);
      await setLifecycleState('active');

      expect(prompt).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    ['succeeded', 'unlocked'],
    ['cancelled', 'locked'],
  ])(
    'does not reopen after 3 minutes on a credential screen that %s',
    async (result, expectedStatus) => {
      const phone = await startWithState({authenticationResult: 'cancelled'});
      const closePrompt = deferNextPrompt(phone.prompt);
      phone.appLock.authenticateWithDevice('unlock');

      await phone.setLifecycleState('background');
      phone.advanceTime(3 * MINUTE_MS);
      await closePrompt(result);
      await phone.setLifecycleState('active');

      expect(phone.prompt).toHaveBeenCalledTimes(2);
      expect(phone.getStatus()).toBe(expectedStatus);
    },
  );

  it('does not suspend the timeout when it was opened from the settings', async () => {
    const {appLock, getStatus, prompt, suspendApp} = await startAppLock();
    const closePrompt = deferNextPrompt(prompt);
    appLock.authenticateWithDevice('turnOff');

    await suspendApp(HOUR_MS);
    await closePrompt('cancelled');

    expect(getStatus()).toBe('locked');
  });

  it('can be opened again after one that never reported back', async () => {
    const {appLock, device, prompt} = await startWithState({authenticationResult: 'cancelled'});
    deferNextPrompt(prompt);
    appLock.authenticateWithDevice('unlock');
    device.updateState({authenticationResult: 'succeeded'});

    expect(await appLock.authenticateWithDevice('unlock')).toBe(true);
  });
});

describe('after a restore', () => {
  it.each([
    ['noLock', 'noDeviceLock'],
    ['unsupportedLock', 'missingPin'],
  ])(
    'can be skipped after a notice when availability is %s',
    async (authenticationAvailability, method) => {
      const {appLock, getStatus} = await startWithState({authenticationAvailability});
      expect(appLock.getState()).toMatchObject({status: 'locked', method});

      await appLock.skipPausedLock();

      expect(getStatus()).toBe('unlocked');
    },
  );

  it('stays locked when secure storage fails once', async () => {
    const {appLock, standIns} = await startAppLockWithPin();
    vi.spyOn(standIns.secureStorage, 'readSecret').mockRejectedValueOnce(
      new Error('Keystore busy'),
    );

    await appLock.skipPausedLock();

    expect(appLock.getState()).toMatchObject({status: 'locked', method: 'unreadablePin'});
  });

  it('asks for the PIN when secure storage answers the retry', async () => {
    const {appLock, standIns} = await startAppLockWithPin();
    vi.spyOn(standIns.secureStorage, 'readSecret').mockRejectedValueOnce(
      new Error('Keystore busy'),
    );
    await appLock.refreshMethod();

    expect(await appLock.refreshMethod()).toBe('pin');
  });
});

it('cannot be skipped when the availability query fails', async () => {
  const {appLock, getStatus, standIns} = await startWithState({authenticationResult: 'failed'});
  vi.spyOn(standIns.deviceAuthentication, 'getAvailability').mockRejectedValue(new Error('Busy'));

  await appLock.skipPausedLock();

  expect(getStatus()).toBe('locked');
});

it.each([
  ['device', 'on', 'devicePrompt'],
  ['device', 'off', 'devicePrompt'],
  ['missingPin', 'on', 'newPin'],
  ['pin', 'off', 'currentPin'],
  ['missingPin', 'off', 'none'],
  ['noDeviceLock', 'on', 'deviceLock'],
  ['noDeviceLock', 'off', 'none'],
])('with method %s, turning the lock %s requires %s', (method, direction, expected) => {
  expect(getToggleRequirement(method, direction === 'on')).toBe(expected);
});

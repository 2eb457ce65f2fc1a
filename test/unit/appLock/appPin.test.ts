import {expect, it, vi} from 'vitest';

import {DAY_MS, MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {PIN, startAppLock, startAppLockWithPin, WRONG_PIN} from '../../support/lockedPhone';

const startAfterFailures = async failureCount => {
  const phone = await startAppLockWithPin();
  for (let index = 0; index < failureCount; index++) {
    await phone.appLock.authenticateWithPin(WRONG_PIN);
  }
  return phone;
};

it.each([
  [PIN, 'unlocked'],
  [WRONG_PIN, 'locked'],
])('after the entry of %s, the app is %s', async (pin, expectedStatus) => {
  const {appLock, getStatus} = await startAppLockWithPin();

  await appLock.authenticateWithPin(pin);

  expect(getStatus()).toBe(expectedStatus);
});

it('stores a salted hash and not the PIN', async () => {
  const {appLock, device} = await startAppLockWithPin();
  const firstSecret = device.getState().secrets.appPin;

  await appLock.savePin(PIN);

  expect(firstSecret).not.toContain(PIN);
  expect(JSON.parse(device.getState().secrets.appPin).hash).not.toEqual(
    JSON.parse(firstSecret).hash,
  );
});

it('increases the delay from the fifth failure', async () => {
  const {appLock, advanceTime} = await startAppLockWithPin();
  const delayMinutes = [];

  for (let index = 0; index < 9; index++) {
    await appLock.authenticateWithPin(WRONG_PIN);
    const delayMs = await appLock.getRemainingDelayMs();
    delayMinutes.push(delayMs / MINUTE_MS);
    advanceTime(delayMs);
  }

  expect(delayMinutes).toEqual([0, 0, 0, 0, 1, 5, 15, 30, 30]);
});

it('accepts the correct PIN only after the delay', async () => {
  const {appLock, advanceTime} = await startAfterFailures(5);

  advanceTime(59_000);
  expect(await appLock.authenticateWithPin(PIN)).toBe(false);
  advanceTime(1000);
  expect(await appLock.authenticateWithPin(PIN)).toBe(true);
});

it.each([DAY_MS, -DAY_MS])('keeps the delay when the clock changes by %i ms', async changeMs => {
  const {appLock, advanceTime} = await startAfterFailures(5);

  advanceTime(0, changeMs);

  expect(await appLock.getRemainingDelayMs()).toBe(MINUTE_MS);
});

it('keeps the delay after a restart', async () => {
  const {device} = await startAfterFailures(5);

  const {appLock} = await startAppLock(device);

  expect(await appLock.getRemainingDelayMs()).toBe(MINUTE_MS);
});

it('resets the failure count after the correct PIN', async () => {
  const {appLock} = await startAfterFailures(4);

  await appLock.authenticateWithPin(PIN);
  await appLock.authenticateWithPin(WRONG_PIN);

  expect(await appLock.getRemainingDelayMs()).toBe(0);
});

it('checks no PIN when the attempt cannot be counted', async () => {
  const {appLock, getStatus, standIns} = await startAppLockWithPin();
  vi.spyOn(standIns.secureStorage, 'writeSecret').mockRejectedValue(new Error('Disk full'));

  await expect(appLock.authenticateWithPin(PIN)).rejects.toThrow('Disk full');
  expect(getStatus()).toBe('locked');
});

it('cannot be skipped while a PIN exists', async () => {
  const {appLock, getStatus} = await startAppLockWithPin();

  await appLock.skipPausedLock();

  expect(getStatus()).toBe('locked');
});

it('unlocks without a forgotten PIN once a fingerprint is enrolled', async () => {
  const {device, getStatus, suspendApp} = await startAppLockWithPin();

  device.updateState({authenticationAvailability: 'available'});
  await suspendApp(MINUTE_MS);

  expect(getStatus()).toBe('unlocked');
});

it('deletes a PIN that outlived an uninstall', async () => {
  const {device} = await startAppLockWithPin();

  await startAppLock(device, false);

  expect(device.getState().secrets).toEqual({});
});

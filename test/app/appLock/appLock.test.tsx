import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {APP_LOCK_SETTING} from '../../../src/features/appLock/appLockSetting';
import {createAppPin} from '../../../src/features/appLock/appPin';
import {MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {TRANSITION_DURATION_MS} from '../../../src/shared/theme/metrics';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {createReminderPhone, storeSetting} from '../../support/reminderPhone';
import {launchApp, renderApp, restartApp} from '../../support/renderApp';
import {createTestStandIns} from '../../support/testServices';
import {TEST_VIEWS} from '../../support/testViews';
import {
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';

const LOCK_TITLE = 'Apobell is locked';

const enableLock = services => storeSetting(services, APP_LOCK_SETTING, true);

const lockApp = async ({device}) => {
  await updateDevice(device, {lifecycleState: 'background', authenticationResult: 'cancelled'});
  await updateDevice(device, {
    currentTime: new Date(device.getState().currentTime.getTime() + 2 * MINUTE_MS),
    lifecycleState: 'active',
  });
  await screen.findByText(LOCK_TITLE);
};

const unlockApp = async ({device}) => {
  await updateDevice(device, {authenticationResult: 'succeeded'});
  await pressButton('Unlock');
};

const openMoreRow = async (name, options = {seedRecords: enableLock}) => {
  const app = await renderApp(options);
  await pressTab('More');
  await pressButton(name);
  return app;
};

const enterPin = async pin => {
  for (const digit of pin) {
    await pressButton(digit);
  }
};

const findLockSwitch = checked => screen.findByRole('switch', {name: 'Lock Apobell', checked});

afterEach(() => jest.restoreAllMocks());

it('opens the target of a notification only after unlocking', async () => {
  const phone = await createReminderPhone();
  await enableLock(phone.services);
  await phone.advanceClock('2027-01-11T08:05+01:00');
  const [notification] = phone.device.getState().displayedNotifications;
  phone.device.updateState({authenticationResult: 'cancelled'});
  const standIns = await createTestStandIns(phone.device, phone.backend, TEST_VIEWS);
  standIns.notifier.setLaunchEvent({type: 'press', notification});

  launchApp(standIns);

  await screen.findAllByText(/Ramipril/, {includeHiddenElements: true});
  expect(screen.queryAllByText(/Ramipril/)).toEqual([]);
  expect(phone.device.getState().announcements).toEqual([LOCK_TITLE]);
  await unlockApp(phone);
  expect(await screen.findByText('Ramipril')).toBeVisible();
});

it('returns to a half-filled form, whose keyboard it dismissed', async () => {
  const app = await openMoreRow(/^Profiles/);
  await pressButton('Edit profile Anna');
  await typeText('Name', 'Annabel');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await lockApp(app);
  await unlockApp(app);

  expect(await screen.findByDisplayValue('Annabel')).toBeVisible();
  expect(dismissKeyboard).toHaveBeenCalled();
});

it.each([
  ['sheet', /^Language/],
  ['dialog', 'Delete all data'],
])('hides an open %s from screen readers', async (_overlay, rowName) => {
  const app = await openMoreRow(rowName);
  await screen.findByRole('button', {name: /^(Close|Cancel)$/});

  await lockApp(app);

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  expect(findAccessibilityViolations()).toEqual([]);
});

it('hides a toast while locked', async () => {
  const app = await openMoreRow(/^Profiles/);
  await pressButton('Edit profile Anna');
  app.sqlFaults.failWriteAfter(0);
  await pressButton('Save');
  const toast = await screen.findByText(/could not be saved/);

  await lockApp(app);

  expect(toast).toBeOnTheScreen();
  expect(toast).not.toBeVisible();
});

it.each([
  {lockState: 'unlocked', prepareApp: async () => {}, expectedMoveCount: 1},
  {lockState: 'locked', prepareApp: lockApp, expectedMoveCount: 0},
])(
  'moves the focus $expectedMoveCount times when a sheet closes while $lockState',
  async ({prepareApp, expectedMoveCount}) => {
    const app = await openMoreRow(/^Language/);
    await screen.findByRole('button', {name: 'Close'});
    const {onAccessibilityEscape: closeSheet} = screen.UNSAFE_getByProps({role: 'dialog'}).props;
    await prepareApp(app);
    const moveFocus = jest.spyOn(app.standIns.screenReader, 'moveFocus');

    act(closeSheet);
    await act(() => new Promise(resolve => setTimeout(resolve, TRANSITION_DURATION_MS)));

    expect(moveFocus).toHaveBeenCalledTimes(expectedMoveCount);
  },
);

it("does not navigate on Android's Back button while locked", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openMoreRow('Privacy');
  await lockApp(app);

  await act(async () =>
    addListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress()),
  );
  await unlockApp(app);

  expect(await screen.findByRole('heading', {name: 'Privacy'})).toBeVisible();
});

it('stops the camera while locked', async () => {
  const app = await renderApp({seedRecords: enableLock});
  await pressTab('Medicines');
  await pressButton('Scan a pack');
  const scanner = await screen.findByTestId('scanner');
  expect(scanner).toHaveProp('isActive', true);

  await lockApp(app);

  expect(scanner).toHaveProp('isActive', false);
});

it('turns the lock on only after authentication', async () => {
  const {device} = await openMoreRow(/^App lock/, {deviceState: {authenticationResult: 'failed'}});

  await pressControl('switch', 'Lock Apobell');
  await screen.findByText(/could not confirm that it is you/);
  expect(await findLockSwitch(false)).toBeOnTheScreen();

  await updateDevice(device, {authenticationResult: 'succeeded'});
  await pressControl('switch', 'Lock Apobell');
  expect(await findLockSwitch(true)).toBeOnTheScreen();
});

it('explains that the phone needs a screen lock first', async () => {
  await openMoreRow(/^App lock/, {deviceState: {authenticationAvailability: 'noLock'}});

  await pressControl('switch', 'Lock Apobell');

  expect(await screen.findByText('Set up a screen lock first')).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('unlocks after a restart with the PIN that was chosen in the settings', async () => {
  const app = await openMoreRow(/^App lock/, {
    deviceState: {authenticationAvailability: 'unsupportedLock'},
  });
  await pressControl('switch', 'Lock Apobell');
  await enterPin('482916');
  await enterPin('482916');
  await findLockSwitch(true);

  await restartApp(app);
  await screen.findByText('Enter your app PIN.');
  expect(findAccessibilityViolations()).toEqual([]);
  await enterPin('482916');

  expect(await screen.findByRole('tab', {name: 'Pharmacies'})).toBeVisible();
});

it('turns the lock off with the PIN, and deletes the PIN', async () => {
  const {device} = await renderApp({
    deviceState: {authenticationAvailability: 'unsupportedLock'},
    seedRecords: async services => {
      await createAppPin(services).savePin('482916');
      await enableLock(services);
    },
  });
  await enterPin('482916');
  await pressTab('More');
  await pressButton(/^App lock/);

  await pressControl('switch', 'Lock Apobell');
  await enterPin('482916');

  await findLockSwitch(false);
  await waitFor(() => expect(device.getState().secrets).toEqual({}));
});

describe('after a render error', () => {
  const causeRenderError = async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const BarcodeScanner = () => {
      throw new Error('Render failed');
    };
    const app = await renderApp({views: {...TEST_VIEWS, BarcodeScanner}, seedRecords: enableLock});
    await pressTab('Medicines');
    await pressButton('Scan a pack');
    await screen.findByText('Something went wrong');
    return app;
  };

  it('reopens the app with the stored records', async () => {
    await causeRenderError();
    expect(findAccessibilityViolations()).toEqual([]);

    await pressButton('Reopen Apobell');
    await pressTab('My Health');

    expect(await screen.findByRole('button', {name: /currently Anna/})).toBeVisible();
  });

  it('still locks', async () => {
    await lockApp(await causeRenderError());

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });
});

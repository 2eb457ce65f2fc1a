import {act, screen, waitFor} from '@testing-library/react-native';

import {readSetting} from '../../../src/features/core/settings/settingsRepository';
import {ACTIVE_PROFILE_SETTING} from '../../../src/features/profiles/activeProfileSetting';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp, restartApp} from '../../support/renderApp';
import {pressButton, pressControl, pressTab, typeText} from '../../support/userActions';

const listPendingTitles = device => device.getState().pendingNotifications.map(({title}) => title);

const startWithBensMedication = async (overrides = {}, deviceState = {}) => {
  const app = await renderApp({
    profiles: [ANNA, BEN],
    deviceState: {currentTime: new Date('2027-01-11T10:00+01:00'), ...deviceState},
    seedRecords: services =>
      storeMedication(services, {profileId: 'ben', times: ['23:30'], ...overrides}),
  });
  await waitFor(() => expect(listPendingTitles(app.device)).toContain('Please open Apobell'));
  return app;
};

const advanceClock = ({standIns}, time) =>
  act(() => standIns.notifier.advanceClock(new Date(time)));
const tapNotification = ({standIns}, id) =>
  act(() => standIns.notifier.respondToNotification(id, 'press'));

const openNotificationSettings = async (deviceState = {}) => {
  const app = await startWithBensMedication({}, deviceState);
  await pressTab('More');
  await pressButton(/^Notifications/);
  return app;
};

describe('a tap on a notification', () => {
  const expectBensDoseOfMonday = async () => {
    expect(await screen.findByRole('heading', {name: /^Monday,? 11 January/})).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {name: /^Ramipril, 23:30, for Ben/}),
    ).toBeOnTheScreen();
  };

  it("opens Today for the dose's date and person", async () => {
    const app = await startWithBensMedication();
    await advanceClock(app, '2027-01-12T00:20+01:00');

    await tapNotification(app, 'intake-2027-01-11-23:30');

    await expectBensDoseOfMonday();
  });

  it("opens Today for the dose's date and person from a cold start", async () => {
    const app = await startWithBensMedication();
    await advanceClock(app, '2027-01-12T00:20+01:00');
    const [notification] = app.device.getState().displayedNotifications;

    await restartApp(app, ({notifier}) => notifier.setLaunchEvent({type: 'press', notification}));

    await expectBensDoseOfMonday();
  });

  it('opens Today over a half-filled form once the user discards it', async () => {
    const app = await startWithBensMedication();
    await pressTab('More');
    await pressButton(/^Profiles/);
    await pressButton('Edit profile Anna');
    await typeText('Name', 'Oma');
    await advanceClock(app, '2027-01-12T00:20+01:00');

    await tapNotification(app, 'intake-2027-01-11-23:30');
    await pressButton(/^Discard/);

    await expectBensDoseOfMonday();
  });

  it('opens My Health for the active profile where the payload cannot be trusted', async () => {
    const app = await startWithBensMedication({}, {canIdentifyResponses: false});
    await advanceClock(app, '2027-01-12T00:20+01:00');

    await tapNotification(app, 'intake-2027-01-11-23:30');

    expect(await screen.findByRole('tab', {name: 'My Health', selected: true})).toBeOnTheScreen();
    expect(await readSetting(app.services.database, ACTIVE_PROFILE_SETTING)).not.toBe('ben');
  });

  it('opens the restock screen for a refill reminder', async () => {
    const app = await startWithBensMedication({
      stockCount: 8,
      refillThreshold: 8,
      refillReminder: true,
    });
    await advanceClock(app, '2027-01-12T09:00+01:00');

    await tapNotification(app, 'refill-2027-01-12-09:00');

    expect(await screen.findByRole('radio', {name: '100 tablets'})).toBeOnTheScreen();
  });
});

it('cancels the notifications of a profile that the user deletes', async () => {
  const {device} = await startWithBensMedication();
  await pressTab('More');
  await pressButton(/^Profiles/);
  await pressButton('Edit profile Ben');

  await pressButton('Delete profile');
  await pressButton('Delete');

  await waitFor(() => expect(listPendingTitles(device)).toEqual([]));
});

it('warns on My Health when the phone refuses a reminder', async () => {
  const {services} = await startWithBensMedication();
  jest.spyOn(services.notifier, 'scheduleNotification').mockRejectedValue(new Error('Alarm limit'));

  await storeMedication(services, {id: 'metformin'});
  await pressTab('My Health');

  expect(await screen.findByText('Some reminders are not set')).toBeOnTheScreen();
});

describe('allowing notifications', () => {
  it('says that private reminders have no Taken button', async () => {
    await openNotificationSettings({notificationPermission: 'undetermined'});

    await pressButton('Allow notifications');

    expect(await screen.findByText(/private, reminders have no Taken button/)).toBeOnTheScreen();
  });

  it('offers the system settings after the prompt is refused', async () => {
    await openNotificationSettings({
      notificationPermission: 'undetermined',
      notificationPromptResult: 'denied',
    });

    await pressButton('Allow notifications');
    await pressButton('Keep private');

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  it('shows the date until which reminders are set', async () => {
    await openNotificationSettings();

    expect(await screen.findByText(/24 January, 23:30/)).toBeOnTheScreen();
  });

  it('adds medicine names to pending notifications when they are turned on', async () => {
    const {device} = await openNotificationSettings();

    await pressControl('switch', 'Show medicine names');

    await waitFor(() =>
      expect(device.getState().pendingNotifications.map(({body}) => body)).toContain(
        'Ramipril (1 tablet)',
      ),
    );
  });

  it('schedules a test reminder', async () => {
    const {device} = await openNotificationSettings();

    await pressButton('Send a test reminder');

    await waitFor(() => expect(listPendingTitles(device)).toContain('Test reminder'));
  });

  it('gives every control a role and a distinct name', async () => {
    await openNotificationSettings();
    await screen.findByRole('button', {name: 'Send a test reminder'});

    expect(findAccessibilityViolations()).toEqual([]);
  });
});

import {fireEvent, screen} from '@testing-library/react-native';

import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {endMedication} from '../../../src/features/medications/medicationActions';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  findButton,
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {AS_NEEDED, BENS_MEDICATION, openToday} from '../health/healthScreens';

describe('Today', () => {
  it('lists doses by time with amount, advice, state and reminder', async () => {
    await openToday([{times: ['20:00', '08:00'], intakeAdvice: 'With water'}]);

    const rows = await screen.findAllByRole('button', {name: /^Ramipril, /});

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Ramipril, 08:00, for Anna, 1 tablet, With water, Not recorded, reminder on',
      'Ramipril, 20:00, for Anna, 1 tablet, With water, Scheduled, reminder on',
    ]);
  });

  it('returns a taken dose to unmarked on undo', async () => {
    await openToday();

    await pressButton('Mark Ramipril, 08:00, as taken for Anna');
    await pressButton('Change the mark of Ramipril, 08:00, for Anna');
    await pressButton('Undo');

    expect(await findButton(/^Ramipril, .*Not recorded/)).toBeOnTheScreen();
  });

  it('marks a dose as skipped from its sheet', async () => {
    await openToday();

    await pressButton(/^Ramipril, /);
    await pressButton('Skip this dose');

    expect(await findButton(/^Ramipril, .*Skipped/)).toBeOnTheScreen();
  });

  it("turns a dose's reminder off from its sheet", async () => {
    await openToday();

    await pressButton(/^Ramipril, /);
    await pressControl('switch', 'Reminder at 08:00');
    await pressButton('Close');

    expect(await findButton(/reminder off$/)).toBeOnTheScreen();
  });

  it("marks only one person's doses with All taken in the family view", async () => {
    await openToday([{}, {id: 'metformin', name: 'Metformin'}, BENS_MEDICATION]);
    await pressTab('Whole family');

    await pressButton('Mark all doses at 08:00 as taken for Anna');

    expect(await screen.findAllByRole('button', {name: /for Anna, .*Taken/})).toHaveLength(2);
    expect(await findButton(/for Ben, .*Not recorded/)).toBeOnTheScreen();
  });

  it('shows the dose of an ended medication as stopped, and leaves it out of All taken', async () => {
    const {services} = await openToday([{}, {id: 'a', name: 'Drug A'}, {id: 'b', name: 'Drug B'}]);
    await services.database.runTransaction(transaction =>
      endMedication(transaction, 'ramipril', services.clock),
    );
    await screen.findByText('Stopped');

    await pressButton('Mark all doses at 08:00 as taken for Anna');

    expect(await screen.findAllByLabelText(/for Anna, .*Taken/)).toHaveLength(2);
    expect(screen.queryByLabelText(/^Mark Ramipril/)).toBeNull();
  });

  it('postpones a dose to a chosen time, which My Health then shows', async () => {
    await openToday();
    await pressButton(/^Ramipril, /);

    await pickDateTime('Postpone to', '13:15');

    expect(
      await screen.findByText('08:00 · Postponed to 13:15', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('refuses to postpone a dose past the next one', async () => {
    await openToday([{times: ['08:00', '20:00']}]);
    await pressButton(/^Ramipril, 08:00/);

    await pickDateTime('Postpone to', '21:00');

    expect(await screen.findByText(/next dose/)).toBeOnTheScreen();
  });

  it('corrects the time of a taken dose', async () => {
    await openToday();
    await pressButton('Mark Ramipril, 08:00, as taken for Anna');
    await pressButton('Change the mark of Ramipril, 08:00, for Anna');

    await pickDateTime('Taken at', '08:10');

    expect(await screen.findByText('Taken (08:10)')).toBeOnTheScreen();
  });

  it('names the status of each day in the week strip', async () => {
    await openToday();

    await pressButton('Mark Ramipril, 08:00, as taken for Anna');

    expect(await screen.findByRole('radio', {name: /11 January, .*All taken/})).toBeOnTheScreen();
  });

  it("enters another person's due measurement for that person", async () => {
    const {services} = await openToday([]);
    await services.database.runTransaction(transaction =>
      saveReminderSchedule(
        transaction,
        {profileId: 'ben', type: 'weight'},
        {times: ['07:00'], endDate: null},
        {date: '2027-01-10', time: '12:00'},
      ),
    );
    await pressTab('Whole family');

    await pressButton('Enter Weight, 07:00, for Ben');
    await typeText(/^Weight/, '31,5');
    await pressButton('Save');

    expect(await findButton(/^Weight, 07:00, for Ben, 31.5 .*Entered$/)).toBeOnTheScreen();
  });

  it("asks before marking tomorrow's dose", async () => {
    await openToday();
    await pressButton('Next day');
    await findButton(/^Ramipril, .*Scheduled/);

    await pressButton('Mark Ramipril, 08:00, as taken for Anna');

    expect(await screen.findByText('Mark a dose of another day?')).toBeOnTheScreen();
  });

  it("asks before marking today's 23:30 dose at 00:20", async () => {
    await openToday([{times: ['23:30']}], {currentTime: new Date('2027-01-12T00:20+01:00')});

    await pressButton('Mark Ramipril, 23:30, as taken for Anna');

    expect(await screen.findByText("Mark this evening's dose already?")).toBeOnTheScreen();
  });

  it('logs one as-needed dose on a double tap', async () => {
    await openToday([AS_NEEDED]);
    await pressButton('Log a dose of Ibuprofen for Anna');
    const button = await findButton('Log dose');

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findAllByRole('button', {name: /^Undo dose/})).toHaveLength(1);
  });

  it('follows midnight while open', async () => {
    const {device} = await openToday();

    await updateDevice(device, {currentTime: new Date('2027-01-12T00:00+01:00')});

    expect(await screen.findByRole('heading', {name: 'Today, 12 Jan'})).toBeOnTheScreen();
  });

  it('shows an as-needed dose from 22:00 as four hours ago at 02:00', async () => {
    const {device} = await openToday([AS_NEEDED], {
      currentTime: new Date('2027-01-11T22:00+01:00'),
    });
    await pressButton('Log a dose of Ibuprofen for Anna');
    await pressButton('Log dose');
    await findButton(/^Undo dose 1/);

    await updateDevice(device, {currentTime: new Date('2027-01-12T02:00+01:00')});

    expect(await screen.findByText('Last dose 4 h ago 1 dose in 24 h')).toBeOnTheScreen();
  });

  it('shows the bells as blocked when notifications are refused', async () => {
    await openToday([{}], {notificationPermission: 'denied'});

    expect(await findButton(/reminder blocked$/)).toBeOnTheScreen();
  });

  it.each([
    [{notificationPermission: 'denied'}, 'Open settings', 'app-settings:notifications'],
    [{areExactAlarmsAllowed: false}, 'Allow exact alarms', 'app-settings:exactAlarms'],
  ])('links to the system setting with %j', async (deviceState, buttonName, expectedUrl) => {
    const {device} = await openToday([{}], deviceState);

    await pressButton(buttonName);

    expect(device.getState().openedUrls).toEqual([expectedUrl]);
  });

  it('names both zones after the phone moves to New York', async () => {
    const {device} = await openToday();
    await findButton(/^Ramipril, /);

    await updateDevice(device, {timeZone: 'America/New_York'});

    expect(await screen.findByText(/New York instead of Berlin/)).toBeOnTheScreen();
  });

  it('gives every control a role and a distinct name', async () => {
    await openToday([{times: ['08:00', '20:00']}, AS_NEEDED]);
    await findButton(/^Log a dose/);

    expect(findAccessibilityViolations()).toEqual([]);
  });
});

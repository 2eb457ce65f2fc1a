import {screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {ANNA, BEN, buildProfile} from '../../support/profileBuilders';
import {
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {
  openVaccinations,
  OVERDUE_DOSE,
  pickVaccine,
  saveRecord,
  startRecord,
} from '../../support/vaccinationScreens';

describe('Vaccinations', () => {
  it('shows a vaccination only under the profile that it was added to', async () => {
    await openVaccinations([], {profiles: [ANNA, BEN]});
    await pressButton('Switch profile, currently Anna');
    await pressControl('radio', 'Ben');
    await screen.findByLabelText('Switch profile, currently Ben');

    await startRecord('Choose from the list');
    await pickVaccine('Boostrix');
    await saveRecord();
    expect(await screen.findByLabelText(/^Boostrix, 11 Jan 2027/)).toBeOnTheScreen();
    await pressButton('Switch profile, currently Ben');
    await pressControl('radio', 'Anna');

    expect(await screen.findByText('No vaccinations yet')).toBeOnTheScreen();
    expect(screen.queryByText('Boostrix')).toBeNull();
  });

  it('puts overdue reminders above upcoming ones, and both above the records', async () => {
    await openVaccinations([{vaccineCode: 'tetana', dueDate: '2036-03-02'}, OVERDUE_DOSE]);

    const rows = await screen.findAllByLabelText(/Avaxim|Tetana/);

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Hepatitis A, Last dose: Avaxim, Overdue since 3 Aug 2026',
      'Tetanus, Last dose: Tetana, Due 2 Mar 2036',
      'Tetana, 2 Mar 2026, Tetanus',
      'Avaxim, 2 Feb 2026, Dose 1, Hepatitis A',
    ]);
  });

  it('completes a reminder by recording the next dose', async () => {
    await openVaccinations([OVERDUE_DOSE]);

    await pressButton(/Overdue since/);
    await pressButton('Record the next dose');
    await screen.findByText('Completes your reminder for Avaxim, due 3 Aug 2026.');
    await saveRecord();

    expect(await screen.findByLabelText(/^Avaxim, 11 Jan 2027, Dose 2/)).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue since/)).toBeNull();
  });

  it('keeps a new reminder when a past dose is entered afterwards', async () => {
    await openVaccinations([{date: '2019-03-02'}]);
    await pressButton(/^Boostrix, /);
    await pressButton('Use 2 Mar 2029');
    await pressButton('Save');
    await pressButton('Keep private');

    await startRecord('Choose from the list');
    await pickVaccine('Repevax');
    await typeText('Date of vaccination', '2.5.21');
    await pressButton('Save');

    await screen.findByLabelText(/^Repevax, 2 May 2021/);
    expect(screen.getByText('Due 2 Mar 2029')).toBeOnTheScreen();
  });

  it('reopens a reminder that was marked as done by mistake', async () => {
    await openVaccinations([OVERDUE_DOSE]);

    await pressButton(/Overdue since/);
    await pressButton('Mark as done');
    await waitFor(() => expect(screen.queryByText('Next vaccinations')).not.toBeOnTheScreen());
    await pressButton('Undo');

    expect(await screen.findByText(/Overdue since/)).toBeOnTheScreen();
  });
});

describe('Overview', () => {
  const openToddlerOverview = () =>
    openVaccinations([{vaccineCode: 'priorix', date: '2025-11-03'}], {
      profiles: [buildProfile({birthDate: '2024-12-01'})],
    });

  it('records the missing second MMR dose from its row', async () => {
    await openToddlerOverview();

    await pressButton(/^Measles: 1 of 2 entered/);
    await pressButton('Record a dose');
    await saveRecord();

    expect(await screen.findByLabelText(/^Rubella: 2 of 2 entered/)).toBeOnTheScreen();
    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('schedules a reminder from a row for the next 09:00', async () => {
    const {device} = await openToddlerOverview();
    await updateDevice(device, {currentTime: new Date('2027-01-11T11:00:00+01:00')});

    await pressButton(/^Measles: /);
    await pressButton('Set a reminder');
    await pressButton('Save');

    await waitFor(() =>
      expect(device.getState().pendingNotifications).toMatchObject([
        {date: new Date('2027-01-12T09:00:00+01:00')},
      ]),
    );
  });
});

describe('Vaccine list and information', () => {
  it('carries the search text into the form when no vaccine matches', async () => {
    await openVaccinations();
    await startRecord('Choose from the list');

    await typeText('Vaccine or disease', 'Anatoxal');
    await pressButton('Enter it yourself');

    expect(await screen.findByLabelText('Vaccine')).toHaveDisplayValue('Anatoxal');
  });

  it("marks the calendar row for the profile's age, opened from a record", async () => {
    await openVaccinations([{vaccineCode: 'boostrix'}], {
      profiles: [buildProfile({birthDate: '1985-04-02'})],
    });
    await pressTab('By date');
    await pressButton(/^Boostrix, /);

    await pressButton('Vaccine information');
    await pressControl('radio', 'Whooping cough');

    expect(await screen.findAllByText('Anna’s age')).toHaveLength(1);
  });

  it('shows the calendar by age without a birth date on a phone that was never online', async () => {
    await openVaccinations([], {deviceState: {isConnected: false}});

    await pressButton(/^Recommendations/);
    await pressButton(/^From 60 years, Shingles/);

    expect(await screen.findByText(/^Shingles develops when/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Source, as of 10 Sept? 2026, .*STIKO/)).toBeOnTheScreen();
  });
});

it('gives every control of the vaccination screens a role and a distinct name', async () => {
  await openVaccinations([{vaccineCode: 'repevax'}, OVERDUE_DOSE]);
  await pressTab('By disease');
  expect(findAccessibilityViolations()).toEqual([]);

  await pressButton('Polio, 2 Mar 2026, Repevax');
  await screen.findByText('Booster, every 10 years');
  expect(findAccessibilityViolations()).toEqual([]);

  await pressButton('Choose from the list');
  await typeText('Vaccine or disease', '6-in-1');
  await screen.findByText('Hexyon');
  expect(findAccessibilityViolations()).toEqual([]);

  await pressButton('Information on Hexyon');
  await screen.findByText('Official calendar');
  expect(findAccessibilityViolations()).toEqual([]);
});

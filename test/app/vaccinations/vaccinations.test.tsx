import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  listOpenVaccinationReminders,
  listVaccinations,
} from '../../../src/features/vaccinations/vaccinationRepository';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {ANNA, BEN, buildProfile} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {getVaccine, storeVaccinations, VACCINE_ROUTES} from '../../support/vaccinationBuilders';

const ROUTES = {
  ...VACCINE_ROUTES,
  ...createProductRoutes([buildProduct({id: '17000027', name: 'Ibuprofen 400'})]),
  '/vaccines/by-barcode/02042959': [getVaccine('repevax')],
};
const OVERDUE_DOSE = {
  vaccineCode: 'avaxim',
  date: '2026-02-02',
  doseNumber: 1,
  dueDate: '2026-08-03',
};

const navigateToVaccinations = async () => {
  await pressTab('My Health');
  await pressButton(/^Vaccinations/);
};

const openVaccinations = async (entries = [], options = {}) => {
  const app = await renderApp({
    routes: ROUTES,
    seedRecords: services => storeVaccinations(services, entries),
    ...options,
  });
  await navigateToVaccinations();
  return {...app, database: app.services.database};
};

const startRecord = async method => {
  await pressButton('Add vaccination');
  await pressButton(method);
};

const pickVaccine = async name => {
  await typeText('Vaccine or disease', name);
  await pressButton(new RegExp(`^${name}, `));
};

const scanCode = async text => fireEvent(await screen.findByTestId('scanner'), 'scan', text);

const saveRecord = async () => {
  await pressButton('Save');
  await screen.findByText('Vaccination saved');
};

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

describe('Vaccination edit', () => {
  it('adds another dose of a recent vaccine with the next number', async () => {
    const {database} = await openVaccinations();
    await startRecord('Choose from the list');
    await typeText('Vaccine or disease', 'DT');
    await pressButton(/Enter without a product name$/);
    await typeText('Date of vaccination', '120385');

    await pressButton('Save and add another');
    await screen.findByText('Recently entered');
    await pressButton('Tetanus, Diphtheria');
    expect(screen.getByLabelText('Date of vaccination')).toHaveDisplayValue('12.03.1985');
    await pickDateTime('Date of vaccination', '1985-05-02');
    await pressButton('Save');

    await screen.findByLabelText('Tetanus, Diphtheria, 2 May 1985, Dose 2');
    expect(await listVaccinations(database, 'anna')).toMatchObject([
      {date: '1985-05-02', doseNumber: 2},
      {date: '1985-03-12', doseNumber: 1},
    ]);
  });

  it('says at 11:00 that a reminder for today will not notify', async () => {
    const {device} = await openVaccinations([{}]);
    await updateDevice(device, {currentTime: new Date('2027-01-11T11:00:00+01:00')});
    await pressButton(/^Boostrix, /);

    await pickDateTime('Reminder for the next dose', '2027-01-11');

    expect(await screen.findByText(/^There will be no notification/)).toBeOnTheScreen();
  });

  it('does not take a scanned painkiller as the vaccine', async () => {
    await openVaccinations();
    await startRecord('Scan the pack');

    await scanCode('-17000027');

    expect(await screen.findByText(/^Ibuprofen 400 is not a known vaccine/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('');
  });

  it('names the expiry date of an expired pack', async () => {
    await openVaccinations();
    await startRecord('Scan the pack');

    await scanCode('01041500204295991726033110X3B41');

    expect(await screen.findByText(/^This pack expired on 31 Mar 2026/)).toBeOnTheScreen();
  });

  it('keeps the batch of an unknown code when the vaccine is then found by name', async () => {
    await openVaccinations();
    await startRecord('Scan the pack');
    await scanCode('01041501234567821728033110K77');

    await pressButton('Search by name');
    await pickVaccine('Efluelda');

    expect(await screen.findByLabelText('Batch (optional)')).toHaveDisplayValue('K77');
  });

  it('saves a typed vaccine with its diseases while offline', async () => {
    const {database} = await openVaccinations([], {deviceState: {isConnected: false}});

    await startRecord('Enter it yourself');
    await typeText('Vaccine', ' Tetanol ');
    await pressButton(/^Against/);
    await pressControl('checkbox', 'Tetanus');
    await pressButton('Done');
    await typeText('Dose number (optional)', '3');
    await typeText('Practice or pharmacy (optional)', 'Praxis am Markt');
    await typeText('Notes (optional)', 'Left arm');
    await saveRecord();

    expect(await listVaccinations(database, 'anna')).toMatchObject([
      {
        vaccineCode: null,
        vaccineName: 'Tetanol',
        diseaseCodes: ['tetanus'],
        date: '2027-01-11',
        doseNumber: 3,
        vaccinationLocation: 'Praxis am Markt',
        notes: 'Left arm',
      },
    ]);
  });

  it('fills in the vaccine and batch from a scan and keeps the typed notes', async () => {
    const {database} = await openVaccinations();
    await startRecord('Enter it yourself');
    await typeText('Notes (optional)', 'Left arm');

    await pressButton('Scan the pack');
    await scanCode('01041500204295991728033110X3B41');
    await screen.findByLabelText('Vaccine, Repevax');
    await saveRecord();

    expect(await listVaccinations(database, 'anna')).toMatchObject([
      {vaccineCode: 'repevax', batch: 'X3B41', notes: 'Left arm'},
    ]);
  });

  it('schedules the confirmed ten-year booster for 09:00', async () => {
    const {device} = await openVaccinations([{date: '2026-03-02'}], {
      deviceState: {notificationPermission: 'undetermined'},
    });
    await pressButton(/^Boostrix, /);

    await pressButton('Use 2 Mar 2036');
    await pressButton('Save');

    await waitFor(() =>
      expect(device.getState()).toMatchObject({
        notificationPermission: 'granted',
        pendingNotifications: [{date: new Date('2036-03-02T09:00:00+01:00')}],
      }),
    );
  });

  it("moves a new booster's accepted reminder when its date is corrected", async () => {
    await openVaccinations();
    await startRecord('Choose from the list');
    await pickVaccine('Boostrix');
    await pressButton('It was a booster');
    await pressButton('Use 11 Jan 2037');

    await typeText('Date of vaccination', '11.1.19');

    expect(screen.getByLabelText('Reminder for the next dose, 11 Jan 2029')).toBeOnTheScreen();
  });

  it("keeps a booster's diseases when its date is moved", async () => {
    const dueDiseaseCodes = ['tetanus', 'diphtheria'];
    const {database} = await openVaccinations([
      {vaccineCode: 'repevax', dueDate: '2036-03-02', dueDiseaseCodes},
    ]);
    await pressButton(/^Repevax, /);

    await pickDateTime('Reminder for the next dose', '2036-04-01');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await listOpenVaccinationReminders(database)).toMatchObject([
        {dueDate: '2036-04-01', diseaseCodes: dueDiseaseCodes},
      ]),
    );
  });

  it('keeps the input when saving fails', async () => {
    const {sqlFaults} = await openVaccinations();
    await startRecord('Enter it yourself');
    await typeText('Vaccine', 'Tetanol');

    sqlFaults.failWriteAfter(0);
    await pressButton('Save');

    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Tetanol');
  });

  it('asks before discarding a newly picked vaccine', async () => {
    await openVaccinations([{vaccineCode: 'boostrix'}]);
    await pressButton(/^Boostrix, /);
    await pressButton('Choose from the list');
    await pickVaccine('Repevax');
    await screen.findByLabelText('Vaccine, Repevax');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a record with its reminder after confirmation', async () => {
    await openVaccinations([OVERDUE_DOSE]);
    await pressButton(/^Avaxim, /);

    await pressButton('Delete vaccination');
    await pressButton('Delete');

    expect(await screen.findByText('No vaccinations yet')).toBeOnTheScreen();
    expect(screen.queryByText('Next vaccinations')).toBeNull();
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

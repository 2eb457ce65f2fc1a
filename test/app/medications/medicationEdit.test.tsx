import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {listStoredDoses, listStoredMedications, markDose} from '../../support/medicationBuilders';
import {buildProduct} from '../../support/productBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {
  pickDateTime,
  pickOption,
  pressButton,
  pressControl,
  scanCode,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {
  openMedicationDetail,
  openMedicationList,
  openRegimenScreen,
  waitUntilFormCloses,
} from './medicationScreens';

const openNewForm = async (options = {}) => {
  const app = await openMedicationList(options);
  await pressButton('Add medication');
  await pressButton(/^Enter it yourself/);
  await typeText('Name', 'Ramipril');
  return app;
};

const openStoredForm = async (overrides = {}, options = {}) => {
  const app = await openMedicationDetail(overrides, options);
  await pressButton('Edit');
  await screen.findByLabelText('Name');
  return app;
};

const chooseAsNeeded = async () => {
  await openRegimenScreen();
  await pressControl('radio', 'As needed');
  await pressButton('Apply');
};

const saveForm = async ({services}) => {
  await pressButton('Save');
  await waitUntilFormCloses();
  return listStoredMedications(services);
};

it('saves a dose per intake time with stock and a refill reminder for the chosen person', async () => {
  const app = await openNewForm({profiles: [ANNA, BEN]});
  await pressButton('For Anna, change person');
  await pressControl('radio', 'Ben');
  await openRegimenScreen();
  await pressControl('radio', 'Every day');
  await pressButton('Add a time');
  await typeText('Dose 2', '1/2');
  expect(findAccessibilityViolations()).toEqual([]);
  await pressButton('Apply');
  await typeText('Current stock (tablets)', '10');
  await pressControl('tab', 'By amount');
  await typeText('Remind at a stock of (tablets)', '8');

  expect(findAccessibilityViolations()).toEqual([]);
  expect(await saveForm(app)).toMatchObject([
    {
      profileId: 'ben',
      intakeTimes: [
        {time: '08:00', amount: 1, reminderOn: true},
        {time: '20:00', amount: 0.5, reminderOn: true},
      ],
      stockCount: 10,
      refillThreshold: 8,
    },
  ]);
});

it('takes an antibiotic every 8 hours for 7 days from 14:00 in 9 steps, as 21 doses', async () => {
  const app = await openNewForm();
  await openRegimenScreen();
  await pressControl('radio', 'Every 8 hours');
  await pickDateTime('First dose at', '14:00');
  await pressControl('radio', '7 days');
  await pressButton('Apply');
  await saveForm(app);

  expect(await listStoredDoses(app.services, '2027-01-01', '2027-01-31')).toHaveLength(21);
});

it('counts a taper of a running medication from today', async () => {
  const app = await openStoredForm({times: ['20:00']});
  await openRegimenScreen();
  await pickOption('Unit', 'mg');
  await typeText('Dose 1', '20');
  await pressControl('radio', '3 days');
  await pressButton(/^Add a step/);
  fireEvent.changeText(screen.getAllByLabelText('Dose 1')[1], '10');
  await pressButton('Apply');
  await saveForm(app);

  const doses = await listStoredDoses(app.services, '2027-01-10', '2027-01-31');
  expect(doses.map(({amount}) => amount)).toEqual([1, 20, 20, 20, 10, 10, 10]);
});

it('asks for a stock count in the new unit', async () => {
  const app = await openStoredForm({times: ['20:00'], stockCount: 7});
  await openRegimenScreen();
  await pickOption('Unit', 'mg');
  await typeText('Dose 1', '20');
  await pressButton('Apply');

  expect(await screen.findByText(/Please count the stock again, in mg/)).toBeOnTheScreen();
  await typeText('Current stock (mg)', '140');
  expect(await saveForm(app)).toMatchObject([{stockCount: 140, stockUnit: 'mg'}]);
});

it('saves daily methotrexate only after a warning is confirmed', async () => {
  const {services} = await openNewForm();
  await typeText('Name', 'Methotrexat 10 mg');
  await pressControl('radio', '1-0-0');

  await pressButton('Save');
  await screen.findByText('Really more than once a week?');
  expect(await listStoredMedications(services)).toEqual([]);

  await pressButton('It is prescribed this way');
  await waitUntilFormCloses();
  expect(await listStoredMedications(services)).toHaveLength(1);
});

it('asks to check the date before saving with the clock before the creation', async () => {
  const {device} = await openStoredForm();
  await updateDevice(device, {currentTime: new Date('2026-06-01T12:00Z')});

  await pressButton('Save');

  expect(await screen.findByText(/^Your phone says 1 Jun 2026/)).toBeOnTheScreen();
});

it('refuses to save with the clock in 1970', async () => {
  const {device} = await openStoredForm();
  await updateDevice(device, {currentTime: new Date(0)});

  await pressButton('Save');

  expect(await screen.findByText(/^Not saved: your phone says it is 1970/)).toBeOnTheScreen();
});

it('preselects no frequency and refuses to save without one', async () => {
  const {services} = await openNewForm();

  await pressButton('Save');

  expect(await screen.findByText('Choose how often it is taken.')).toBeOnTheScreen();
  expect(screen.getByText('Please check: Schedule')).toBeOnTheScreen();
  expect(await listStoredMedications(services)).toEqual([]);
});

it('restates a weekly schedule before saving', async () => {
  await openNewForm();

  await openRegimenScreen();
  await pressControl('radio', 'Chosen weekdays');
  await pressControl('checkbox', 'Friday');

  expect(
    screen.getByText(
      'Once a week on Friday: 1 tablet at 08:00. From 11 January 2027. Next due on Friday 15 January.',
    ),
  ).toBeOnTheScreen();
});

it('marks a repeated intake time until one of the two is removed', async () => {
  await openStoredForm({times: ['08:00', '20:00']});
  await openRegimenScreen();
  await pickDateTime('Time 2', '08:00');
  await pressButton('Apply');
  await screen.findByText('This time is already listed.');

  await pressButton('Remove time 1');

  await waitFor(() => expect(screen.queryAllByText('This time is already listed.').length).toBe(0));
});

it('asks for the notification permission with the first reminder', async () => {
  const {device} = await openNewForm({
    settings: [],
    deviceState: {notificationPermission: 'undetermined'},
  });
  await pressControl('radio', '1-0-0');

  await pressButton('Save');
  await pressButton('Keep private');
  await waitUntilFormCloses();

  expect(await screen.findByText('Every day: 1 tablet at 08:00')).toBeOnTheScreen();
  expect(device.getState().notificationPermission).toBe('granted');
});

it('keeps the input and the photo after a failed save, and saves on retry', async () => {
  const app = await openNewForm({
    deviceState: {pickedFile: {name: 'pack.jpg', content: Uint8Array.of(1)}},
  });
  await chooseAsNeeded();
  await pressButton('Choose a photo');
  await screen.findByLabelText('Photo of the medication');
  app.sqlFaults.failWriteAfter();
  await pressButton('Save');
  await screen.findByText(/^That could not be saved/);

  expect(await saveForm(app)).toMatchObject([
    {name: 'Ramipril', photoUri: expect.stringMatching(/\.jpg$/)},
  ]);
});

it('links to the settings when the camera is refused', async () => {
  await openNewForm({deviceState: {isCameraAllowed: false}});

  await pressButton('Take a photo');

  expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
});

it('fills the open form from a scanned pack, asks for its missing strength and keeps the typed notes', async () => {
  const product = buildProduct({
    name: 'Dolvara',
    strength: null,
    form: 'Saft',
    packSize: '100 ml',
    intakeAdvice: 'Shake well',
  });
  const app = await openNewForm({routes: {'/products/by-barcode/12345678': [product]}});
  await typeText('Notes', 'In the fridge');
  await chooseAsNeeded();

  await pressButton('Scan the pack');
  await scanCode('-12345678');
  await typeText('Strength on the pack', '20 mg/ml');

  expect(await saveForm(app)).toMatchObject([
    {
      productId: product.id,
      name: 'Dolvara 20 mg/ml',
      doseUnit: 'ml',
      stockCount: 100,
      intakeAdvice: 'Shake well',
      notes: 'In the fridge',
    },
  ]);
});

it("shows today's doses under each start before it adds a second one", async () => {
  const {services} = await openStoredForm();
  await markDose(services);
  await openRegimenScreen();
  await pickDateTime('Time 1', '18:00');
  await pressButton('Apply');
  await pressButton('Save');
  await screen.findByLabelText(
    /^From 12 Jan 2027, Mon 11 Jan, 08:00 · 1 tablet · Taken\sTue 12 Jan, 18:00/,
  );

  await pressButton(/^From now, Mon 11 Jan, 08:00 · 1 tablet · Taken\sMon 11 Jan, 18:00/);
  await waitUntilFormCloses();

  expect(await listStoredDoses(services, '2027-01-11')).toMatchObject([
    {time: '08:00'},
    {time: '18:00'},
  ]);
});

it('turns the reminder off and keeps a deduction made while the form is open', async () => {
  const app = await openStoredForm({stockCount: 10});
  await pressControl('switch', 'Intake reminder');

  await markDose(app.services);

  expect(await saveForm(app)).toMatchObject([{stockCount: 9, intakeTimes: [{reminderOn: false}]}]);
});

it('asks before discarding typed text', async () => {
  await openNewForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the list after a confirmed deletion', async () => {
  await openStoredForm();

  await pressButton('Delete medication');
  await pressButton('Delete');

  expect(await screen.findByText('No medication yet')).toBeOnTheScreen();
});

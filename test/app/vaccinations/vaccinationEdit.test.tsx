import {screen, waitFor} from '@testing-library/react-native';

import {
  listOpenVaccinationReminders,
  listVaccinations,
} from '../../../src/features/vaccinations/vaccinationRepository';
import {
  pickDateTime,
  pressButton,
  pressControl,
  scanCode,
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

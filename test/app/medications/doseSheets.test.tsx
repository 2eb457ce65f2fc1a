import {screen, waitFor} from '@testing-library/react-native';

import {
  listAsNeededLogs,
  logAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {storeMedication} from '../../support/medicationBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressControl, pressTab, updateDevice} from '../../support/userActions';

const openTodayWith = async overrides => {
  const app = await renderApp({seedRecords: services => storeMedication(services, overrides)});
  await pressTab('My Health');
  await pressButton(/^Today/);
  return app;
};

describe('an as-needed dose within the minimum interval', () => {
  const openLogSheet = async () => {
    const {services} = await openTodayWith({
      frequency: {kind: 'asNeeded', minIntervalHours: 6},
      intakeAdvice: 'After a meal',
    });
    const {clock, database} = services;
    const intake = {medicationId: 'ramipril', takenAt: new Date('2027-01-11T07:00+01:00')};
    await database.runTransaction(transaction => logAsNeededDose(transaction, intake, clock));
    await pressButton(/^Log a dose of Ramipril/);
    return services;
  };

  it('shows the last dose and the advice', async () => {
    await openLogSheet();

    expect(await screen.findByText('Last dose: 1 tablet, 11 Jan 2027, 07:00')).toBeOnTheScreen();
    expect(screen.getByText(/at least 6 h apart\sAfter a meal/)).toBeOnTheScreen();
  });

  it('is logged only after a confirmation', async () => {
    const {database} = await openLogSheet();
    const listLogs = () =>
      listAsNeededLogs(database, {startDate: '2027-01-11', endDate: '2027-01-11'});
    await screen.findByText(/^Last dose: 1 tablet, 11 Jan/);

    await pressButton('Log dose');
    await screen.findByText('This passes a limit that you entered');
    expect(await listLogs()).toHaveLength(1);

    await pressButton('Record anyway');
    await waitFor(async () => expect(await listLogs()).toHaveLength(2));
  });
});

it('lets a medication keep home time after the phone moves to New York', async () => {
  const {device} = await openTodayWith({times: ['21:00']});
  await screen.findAllByRole('button', {name: /^Ramipril, /});
  await updateDevice(device, {timeZone: 'America/New_York'});

  await pressButton('Choose per medication');
  await pressControl('switch', /^Ramipril/);

  expect(await screen.findByText('21:00 in Berlin, which is 15:00 here')).toBeOnTheScreen();
});

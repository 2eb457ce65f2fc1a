import {screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {storeMedicationList} from '../../support/longMedicationList';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressControl, pressTab} from '../../support/userActions';

const MEDICATIONS = [
  {name: 'Amoxicillin', endDate: '2027-01-14'},
  {name: 'Ramipril', times: ['08:00', '18:00']},
  {name: 'Tilidin', doseUnit: 'drop'},
];

describe('Pill box', () => {
  const openPillBox = async () => {
    const app = await renderApp({
      seedRecords: services => storeMedicationList(services, MEDICATIONS),
    });
    await pressTab('My Health');
    await pressButton(/^Medication,/);
    await pressButton(/^Pill box/);
    await screen.findByText('3 tablets in total');
    return app;
  };

  it('leaves a course that has ended out of the next week', async () => {
    await openPillBox();
    expect(findAccessibilityViolations()).toEqual([]);

    await pressButton('Next week');

    await screen.findByText('14 tablets in total');
    expect(screen.queryByText('Amoxicillin')).toBeNull();
  });

  it('starts the week on a chosen day', async () => {
    await openPillBox();

    await pressButton(/^Week from/);
    await pressControl('radio', /^Thursday,? 14 January/);

    expect(await screen.findByText('1 tablet in total')).toBeOnTheScreen();
  });

  it('fills one medicine at a time, then gives the count of each compartment', async () => {
    await openPillBox();
    await pressButton('Fill the box');
    await screen.findByRole('heading', {name: 'Amoxicillin'});
    expect(findAccessibilityViolations()).toEqual([]);

    await pressButton('Done, next');
    await screen.findByRole('heading', {name: 'Ramipril'});
    await pressButton('Done, next');

    expect(await screen.findByLabelText('Tuesday: Morning 2, Evening 1')).toBeOnTheScreen();
  });

  it('names the next medicine before a half-filled box is left', async () => {
    await openPillBox();
    await pressButton('Fill the box');
    await pressButton('Done, next');
    await screen.findByRole('heading', {name: 'Ramipril'});

    await pressButton('Back');

    expect(await screen.findByText(/Ramipril is next/)).toBeOnTheScreen();
  });

  it('resumes a half-filled box with the next medicine', async () => {
    await openPillBox();
    await pressButton('Fill the box');
    await pressButton('Done, next');
    await screen.findByRole('heading', {name: 'Ramipril'});
    await pressButton('Back');
    await pressButton('Stop');

    await pressButton('Resume filling');

    expect(await screen.findByText('Medicine 2 of 2')).toBeOnTheScreen();
  });

  it('shares the medication list', async () => {
    const {device} = await openPillBox();

    await pressButton(/^Share the medication list/);

    await waitFor(() =>
      expect(device.getState().sharedFiles).toMatchObject([
        {name: 'Medication-list-Anna-2027-01-11.pdf'},
      ]),
    );
  });
});

import {screen} from '@testing-library/react-native';

import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {FAVOURITE_PHARMACY_SETTING} from '../../../src/features/pharmacies/favouritePharmacySetting';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {markDose} from '../../support/medicationBuilders';
import {buildPharmacy} from '../../support/pharmacyBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {
  pickDateTime,
  pressButton,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {openMedicationDetail, openMedicationList} from './medicationScreens';

it("lists the active profile's current, paused and ended medications in that order", async () => {
  const {services} = await openMedicationList({
    profiles: [ANNA, BEN],
    medications: [
      {id: 'a', name: 'Drug A', endDate: '2027-01-05'},
      {id: 'b', name: 'Drug B'},
      {id: 'c', name: 'Drug C', frequency: null},
      {id: 'd', name: 'Drug D', profileId: 'ben'},
    ],
  });
  await services.database.runTransaction(transaction =>
    pauseMedication(transaction, 'b', services.clock),
  );
  await screen.findByText('Paused');

  expect(screen.getAllByText(/^Drug/).map(text => text.props.children)).toEqual([
    'Drug C',
    'Drug B',
    'Drug A',
  ]);
  expect(screen.getByText('No schedule yet')).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('shows the share of doses taken in the chosen range', async () => {
  const {services} = await openMedicationDetail();
  await markDose(services, {date: '2027-01-02', state: 'skipped'});
  await markDose(services, {date: '2027-01-10'});
  await screen.findByLabelText('Doses taken: 100%');

  await pressTab('30 days');

  expect(await screen.findByLabelText('Doses taken: 50%')).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('pauses and resumes a medication', async () => {
  await openMedicationDetail();

  await pressButton('Pause');
  await screen.findByText('Paused');
  await pressButton('Resume');

  expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
});

it('ends a medication after a confirmation', async () => {
  await openMedicationDetail();

  await pressButton('End');
  await pressButton('End now');

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('shows the new stock and run-out date after a restock', async () => {
  await openMedicationDetail({stockCount: 3, refillThreshold: 5});
  await pressButton('Restock');
  await typeText('Amount bought (tablets)', '20');

  await pressButton('Add to stock');

  expect(await screen.findByLabelText('Left: 23 tablets')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Runs out: 4 Feb')).toBeOnTheScreen();
});

describe('a stock of 20 after five unmarked doses', () => {
  beforeEach(async () => {
    const {device} = await openMedicationDetail({stockCount: 20});
    await updateDevice(device, {currentTime: new Date('2027-01-16T10:00+01:00')});
    await screen.findByLabelText('Probably left: 15 tablets');
  });

  it('shows both figures until it is recounted', async () => {
    expect(screen.getByText(/By the marked doses alone: 20 tablets/)).toBeOnTheScreen();
    await pressButton('Recount');
    await typeText('Counted stock (tablets)', '16');

    await pressButton('Save count');

    expect(await screen.findByLabelText('Left: 16 tablets')).toBeOnTheScreen();
  });

  it('accepts 20 in the form as a new count', async () => {
    await pressButton('Edit');
    await typeText('Current stock (tablets)', '20');

    await pressButton('Save');

    expect(await screen.findByLabelText('Left: 20 tablets')).toBeOnTheScreen();
  });
});

it('calls the favourite pharmacy from the restock screen', async () => {
  const {device} = await openMedicationDetail(
    {stockCount: 3},
    {settings: [[FAVOURITE_PHARMACY_SETTING, buildPharmacy({phone: '+49 30 23125001'})]]},
  );
  await pressButton('Restock');

  await pressButton('Call Stadt-Apotheke');

  expect(device.getState().openedUrls).toEqual(['tel:+493023125001']);
  expect(findAccessibilityViolations()).toEqual([]);
});

it('asks about the end when a finished course is resumed', async () => {
  await openMedicationDetail({endDate: '2027-01-04'});

  await pressButton('Resume');
  expect(await screen.findByText('This course ended on 4 January 2027.')).toBeOnTheScreen();
  await pickDateTime('Or continue until', '2027-01-21');

  expect(await screen.findByLabelText('Course: Day 11 of 21')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next: 1 tablet: Tomorrow, 08:00')).toBeOnTheScreen();
});

import {screen, waitFor, within} from '@testing-library/react-native';

import {toMedicine} from '../../../src/features/medications/comparison/medicineComparison';
import {buildDataMatrix} from '../../support/cabinetBuilders';
import {listStoredMedications} from '../../support/medicationBuilders';
import {RAMIPRIL_10_MG, RAMIPRIL_ABZ, RAMIPRIL_HEXAL} from '../../support/packProducts';
import {createProductRoutes} from '../../support/productBuilders';
import {pressButton, pressControl, scanCode, typeText} from '../../support/userActions';
import {openMedicationList, openRegimenScreen, waitUntilFormCloses} from './medicationScreens';

const openList = (medicine = toMedicine(RAMIPRIL_ABZ)) =>
  openMedicationList({
    medications: [{...medicine, stockCount: 4}],
    routes: createProductRoutes([RAMIPRIL_ABZ, RAMIPRIL_HEXAL, RAMIPRIL_10_MG]),
  });

const scanPack = async fields => await scanCode(buildDataMatrix(fields));

const scanIntoNewForm = async fields => {
  await pressButton('Add medication');
  await pressButton(/^Scan the pack/);
  await scanPack(fields);
};

const scanOnRefillScreen = async fields => {
  await pressButton(/^Ramipril/);
  await pressButton('Restock');
  await pressButton('Scan the new pack');
  await scanPack(fields);
};

const pickOtherStrength = async () => {
  await pressButton(/^Search for a medicine/);
  await typeText('Name, substance, PZN', 'ramipril hexal 10');
  await pressButton(/^Ramipril Hexal 10 mg/);
};

const waitUntilReplaced = services =>
  waitFor(async () =>
    expect(await listStoredMedications(services)).toMatchObject([
      {name: 'Ramipril Hexal 5 mg', stockCount: 104},
    ]),
  );

it("replaces a medication by another maker's pack, with both names in view", async () => {
  const {services} = await openList();
  await scanIntoNewForm({pzn: RAMIPRIL_HEXAL.id});

  await pressButton('This replaces Ramipril AbZ 5 mg');

  const sheet = within((await screen.findAllByLabelText('New pack'))[0]);
  expect(sheet.getAllByText(/^Ramipril (AbZ|Hexal) 5 mg$/)).toHaveLength(2);
  await pressButton('Replace');
  await waitUntilReplaced(services);
});

it('names the shared substance before it saves another strength from the search', async () => {
  const {services} = await openList();
  await pressButton('Add medication');
  await pickOtherStrength();
  await openRegimenScreen();
  await pressControl('radio', 'Every day');
  await pressButton('Apply');

  await pressButton('Save');

  await screen.findByText('Substance already on the list');
  expect(await listStoredMedications(services)).toHaveLength(1);
  await pressButton('Save in addition');
  await waitFor(async () => expect(await listStoredMedications(services)).toHaveLength(2));
  await waitUntilFormCloses();
});

it('shows an expired pack in the form until another product is chosen', async () => {
  await openList();
  await scanIntoNewForm({pzn: RAMIPRIL_HEXAL.id, expiry: '261200'});
  await screen.findByText('This pack expired on 31 Dec 2026.');

  await pickOtherStrength();

  await screen.findByDisplayValue('Ramipril Hexal 10 mg');
  expect(screen.queryAllByText(/^This pack expired/)).toHaveLength(0);
});

it('restocks a typed medication from a scan once its pack is known to be a plain form', async () => {
  const {services} = await openList({name: 'Ramipril 5 mg'});
  await scanOnRefillScreen({pzn: RAMIPRIL_HEXAL.id});

  await pressControl('radio', 'No');
  await pressButton('Replace');

  await waitUntilReplaced(services);
});

it('does not replace a typed medication whose pack says "retard" by a plain form', async () => {
  await openList({name: 'Ramipril 5 mg'});
  await scanOnRefillScreen({pzn: RAMIPRIL_HEXAL.id});

  await pressControl('radio', 'Yes');

  await screen.findByText(/^Then the new pack is another form/);
  expect(screen.queryAllByText('Replace')).toHaveLength(0);
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  buildDataMatrix,
  createPrefixRoutes,
  listStoredPacks,
  storePacks,
} from '../../support/cabinetBuilders';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';

const PRODUCTS = [buildProduct({barcodes: ['07680555000019']})];

const launchWithPacks = (packs, deviceState = {}) =>
  renderApp({
    routes: {...createProductRoutes(PRODUCTS), ...createPrefixRoutes(PRODUCTS)},
    deviceState,
    seedRecords: services => storePacks(services, packs),
  });

const openCabinet = async (packs, deviceState) => {
  const app = await launchWithPacks(packs, deviceState);
  await pressTab('My Health');
  await pressButton(/^Medicine cabinet/);
  return app;
};

it('shows one add button while the cabinet is empty', async () => {
  await openCabinet([]);

  await screen.findByText('What do you have at home?');

  expect(screen.getAllByRole('button', {name: /pack/})).toHaveLength(1);
});

it('adds ten packs of one batch offline, with no tap between scans', async () => {
  const {services} = await openCabinet([], {isConnected: false});
  await pressButton('Add pack');
  await pressButton(/^Scan packs/);
  const scanner = await screen.findByTestId('scanner');

  for (let packIndex = 0; packIndex < 10; packIndex++) {
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      fireEvent(scanner, 'scan', '-17000010');
      fireEvent(scanner, 'scan', buildDataMatrix({serial: `SN${packIndex}`}));
    }
  }

  await screen.findByText('10 packs added');
  expect(await listStoredPacks(services)).toHaveLength(10);
});

it("counts a maker's EAN and a PZN barcode that are in view together as one pack", async () => {
  const {services} = await openCabinet([], {isConnected: false});
  await pressButton('Add pack');
  await pressButton(/^Scan packs/);
  const scanner = await screen.findByTestId('scanner');
  fireEvent(scanner, 'scan', '7680555000019');
  fireEvent(scanner, 'scan', '-17000010');
  await screen.findByText('This code is on the previous pack');

  fireEvent(scanner, 'scan', '7680555000019');

  await screen.findByText('1 pack added');
  expect(await listStoredPacks(services)).toMatchObject([{productCode: '17000010'}]);
});

it('cancels the monthly reminder when it is switched off', async () => {
  const {device} = await openCabinet([{expiryDate: '2027-03-31'}]);
  await waitFor(() => expect(device.getState().pendingNotifications).not.toEqual([]));

  await pressControl('switch', 'Remind me of expiring packs');

  await waitFor(() => expect(device.getState().pendingNotifications).toEqual([]));
});

it('keeps typed input when the name arrives while the form is open', async () => {
  const {device, services} = await openCabinet(
    [{name: null, productCode: '17000010', isLookupPending: true}],
    {isConnected: false},
  );
  await pressButton(/^PZN 17000010/);
  await typeText('Expiry date', '3.28');

  await updateDevice(device, {isConnected: true});
  await screen.findByDisplayValue('Dolorin 400 mg');
  await pressButton('Save');

  await screen.findByText('Until 03/2028');
  expect(await listStoredPacks(services)).toMatchObject([{name: 'Dolorin 400 mg'}]);
});

it('lists typed eye drops as expired four weeks after their opening', async () => {
  await openCabinet([]);
  await pressButton('Add pack');
  await pressButton(/^Enter it yourself/);

  await typeText('Name', 'Eye drops');
  await typeText('Expiry date', '03/2028');
  await pickDateTime('Opened on', '2026-12-01');
  await typeText('Use within', '4');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Eye drops, Expired 29.12.2026/)).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('looks up a code without a PZN when the user asks for it', async () => {
  await openCabinet([{name: null, productCode: '07680555000019'}]);
  await pressButton(/^Code 07680555000019/);

  await pressButton('Look up the name');

  expect(await screen.findByDisplayValue('Dolorin 400 mg')).toBeOnTheScreen();
});

it('shows on the product page how long the packs at home last', async () => {
  await launchWithPacks(
    ['2026-12-31', '2028-03-31'].map(expiryDate => ({productCode: '17000010', expiryDate})),
  );
  await pressTab('Medicines');

  await typeText('Name, substance, PZN', 'dolo');
  await pressButton(/^Dolorin/);

  expect(
    await screen.findByLabelText('At home, until 03/2028, 2 packs · 1 expired'),
  ).toBeOnTheScreen();
});

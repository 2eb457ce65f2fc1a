import {fireEvent, screen} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab, scanCode, typeText, updateDevice} from '../../support/userActions';

const KNOWN_EAN = '4150170000105';
const UNKNOWN_EAN = '4150017000183';
const SHARED_EAN = '7680555000019';
const ROUTES = createProductRoutes([
  buildProduct({id: '17000010', name: 'Dolorin', barcodes: [`0${SHARED_EAN}`]}),
  buildProduct({id: '17000027', name: 'Cardiol', barcodes: [`0${SHARED_EAN}`]}),
]);

const openScanner = async (deviceState = {}) => {
  const app = await renderApp({routes: ROUTES, deviceState});
  await pressTab('Medicines');
  await pressButton('Scan a pack');
  return app;
};

const findHeading = name => screen.findByRole('heading', {name});

it('opens the product detail for a known EAN', async () => {
  await openScanner();

  await scanCode(KNOWN_EAN);

  expect(await findHeading('Dolorin')).toBeOnTheScreen();
});

it('speaks the name of the product', async () => {
  const {device} = await openScanner();

  await scanCode(KNOWN_EAN);

  await findHeading('Dolorin');
  expect(device.getState().announcements).toContain('Found: Dolorin');
});

it.each([
  ['Product not found', UNKNOWN_EAN],
  ['Code not readable', '4150170000106'],
])('shows and speaks "%s" for %s', async (expectedTitle, code) => {
  const {device} = await openScanner();

  await scanCode(code);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(device.getState().announcements.at(-1)).toBe(expectedTitle);
});

it('offers the name search for an unknown code', async () => {
  await openScanner();
  await scanCode(UNKNOWN_EAN);

  await pressButton('Search by name');

  expect(await screen.findByLabelText('Name, substance, PZN')).toBeOnTheScreen();
});

it('retries the scanned code after the connection returns', async () => {
  const {device} = await openScanner({isConnected: false});
  await scanCode(KNOWN_EAN);
  await screen.findByText('No connection');
  await updateDevice(device, {isConnected: true});

  await pressButton('Try again');

  expect(await findHeading('Dolorin')).toBeOnTheScreen();
});

it('opens the first of two packs that failed offline when it is scanned again', async () => {
  const {device} = await openScanner({isConnected: false});
  for (const code of [KNOWN_EAN, UNKNOWN_EAN]) {
    await scanCode(code);
    await screen.findByText('No connection');
  }
  await updateDevice(device, {isConnected: true});

  await scanCode(KNOWN_EAN);

  expect(await findHeading('Dolorin')).toBeOnTheScreen();
});

it('sends one request for a code that stays in view', async () => {
  const {backend} = await openScanner();

  await Promise.all([scanCode(UNKNOWN_EAN), scanCode(UNKNOWN_EAN)]);
  await screen.findByText('Product not found');
  await scanCode(UNKNOWN_EAN);

  await screen.findByText('Product not found');
  expect(backend.requests.filter(({path}) => path.includes('by-barcode'))).toHaveLength(1);
});

it('opens the product that is chosen among several with one code', async () => {
  await openScanner();
  await scanCode(SHARED_EAN);

  await pressButton(/^Cardiol/);

  expect(await findHeading('Cardiol')).toBeOnTheScreen();
});

it.each([
  ['261200', 'This pack expired on 31 Dec 2026.'],
  ['280300', 'Unopened, this pack can be used until 31 Mar 2028.'],
])('shows the expiry date %s on the product page', async (expiryDigits, expectedText) => {
  await openScanner();

  await scanCode(`010${KNOWN_EAN}17${expiryDigits}`);

  await findHeading('Dolorin');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('looks up a typed PZN when the camera is refused', async () => {
  await openScanner({isCameraAllowed: false});

  await typeText('PZN or barcode number', '1700 0010');
  await pressButton('Look up number');

  expect(await findHeading('Dolorin')).toBeOnTheScreen();
});

it('shows an error at the field for a typed PZN with a wrong check digit', async () => {
  await openScanner();

  await typeText('PZN or barcode number', '17000011');
  await pressButton('Look up number');

  expect(await screen.findByText(/^This number is not valid/)).toBeOnTheScreen();
});

it('links to the system settings when the camera is refused', async () => {
  const {device} = await openScanner({isCameraAllowed: false});

  await pressButton('Open settings');

  expect(device.getState().openedUrls).toEqual(['app-settings:']);
});

it('starts the camera on return from granting the permission', async () => {
  const {device} = await openScanner({isCameraAllowed: false});
  await screen.findByText('No access to the camera');

  await updateDevice(device, {lifecycleState: 'background'});
  await updateDevice(device, {lifecycleState: 'active', isCameraAllowed: true});

  expect(screen.getByTestId('scanner')).toHaveProp('isActive', true);
});

it('turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('scanner')).toHaveProp('isTorchOn', true);
});

it('stops the camera in the background', async () => {
  const {device} = await openScanner();

  await updateDevice(device, {lifecycleState: 'background'});

  expect(screen.getByTestId('scanner', {includeHiddenElements: true})).toHaveProp(
    'isActive',
    false,
  );
});

it('reports a camera error', async () => {
  await openScanner();

  fireEvent(await screen.findByTestId('scanner'), 'error');

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

it('has no accessibility violation with the result of a typed code', async () => {
  await openScanner();
  await typeText('PZN or barcode number', UNKNOWN_EAN);
  await pressButton('Look up number');
  await screen.findByText('Product not found');

  expect(findAccessibilityViolations()).toEqual([]);
});

describe('product picker', () => {
  const openPicker = async () => {
    await renderApp({routes: ROUTES});
    await pressTab('My Health');
    for (const name of [/^Medication/, 'Add medication', /^Search for a medicine/]) {
      fireEvent.press((await screen.findAllByRole('button', {name}))[0]);
    }
    await findHeading('Look up a medicine');
  };

  it('fills the medication form with the chosen product', async () => {
    await openPicker();

    await typeText('Name, substance, PZN', 'card');
    await pressButton(/^Cardiol/);

    expect(await screen.findByDisplayValue(/^Cardiol/)).toBeOnTheScreen();
  });

  it('has no accessibility violation', async () => {
    await openPicker();

    expect(findAccessibilityViolations()).toEqual([]);
  });
});

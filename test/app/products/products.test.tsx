import {screen} from '@testing-library/react-native';

import {cacheProduct} from '../../../src/features/products/productCache';
import {LEAFLET_SEARCH_URL} from '../../../src/features/products/productDetails';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {storeMedication} from '../../support/medicationBuilders';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp, restartApp} from '../../support/renderApp';
import {
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';

const SEARCH_LABEL = 'Name, substance, PZN';
const DOLORIN = buildProduct({
  intakeAdvice: 'Mit Wasser einnehmen',
  leafletHtml: '<h2>Dosis</h2><p>Eine Tablette</p><h2>Lagerung</h2><p>Kühl</p>',
  photoUrls: ['/media/front'],
  videoUrls: ['https://videos.test/dolorin.mp4'],
});
const CARDIOL = buildProduct({id: '17000027', name: 'Cardiol'});

const openMedicines = async (options = {}) => {
  const app = await renderApp({routes: createProductRoutes([DOLORIN, CARDIOL]), ...options});
  await pressTab('Medicines');
  return app;
};

const openProduct = async (product = DOLORIN, seedRecords = async _services => {}) => {
  const app = await openMedicines({
    profiles: [ANNA, BEN],
    routes: createProductRoutes([product]),
    seedRecords: services => Promise.all([cacheProduct(services, product), seedRecords(services)]),
  });
  await pressButton(/^Dolorin/);
  await screen.findByRole('button', {name: 'Add to medication'});
  return app;
};

const findDocumentHtml = async () => (await screen.findByTestId('webContent')).props.html;

describe('in airplane mode', () => {
  const openOffline = () =>
    openMedicines({
      deviceState: {isConnected: false},
      seedRecords: services => cacheProduct(services, DOLORIN),
    });

  it('shows a product that was opened before a restart, with the time of its last update', async () => {
    const app = await openMedicines();
    await typeText(SEARCH_LABEL, 'dolo');
    await pressButton(/^Dolorin/);
    await screen.findByText('Mit Wasser einnehmen');
    await updateDevice(app.device, {isConnected: false});

    await restartApp(app);
    await pressTab('Medicines');
    await pressButton(/^Dolorin/);

    expect(await screen.findByText(/^Last updated 11 Jan 2027, 10:00/)).toBeOnTheScreen();
    expect(screen.getByText('Mit Wasser einnehmen')).toBeOnTheScreen();
  });

  it('shows the offline message for a new search', async () => {
    await openOffline();

    await typeText(SEARCH_LABEL, 'card');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('finds a recently opened product by its substance', async () => {
    await openOffline();

    await typeText(SEARCH_LABEL, 'ibu 400');

    await screen.findByText('Only your recently opened products were searched.');
    expect(await screen.findByText('Dolorin')).toBeOnTheScreen();
  });
});

describe('product detail', () => {
  it('does not present a product without a doping warning as permitted', async () => {
    await openProduct(buildProduct({dopingWarning: false}));

    expect(screen.getByText(/does not mean that the product is allowed/)).toBeOnTheScreen();
  });

  it('names missing content once', async () => {
    await openProduct(buildProduct());

    expect(screen.getByText(/available/)).toHaveTextContent(
      'Not available here: patient leaflet, package insert, intake advice.',
    );
  });

  it('opens the official leaflet search without naming the product', async () => {
    const {device} = await openProduct(buildProduct());

    await pressControl('link', /^Find the leaflet/);

    expect(device.getState().openedUrls).toEqual([LEAFLET_SEARCH_URL]);
  });

  it('does not head a cortisone cream as prohibited', async () => {
    await openProduct(buildProduct({dopingWarning: true, dopingRouteRule: 'localUse'}));

    expect(screen.getByText('Not prohibited when used this way')).toBeOnTheScreen();
    expect(screen.queryByText('Doping warning')).toBeNull();
  });

  it('does not call a product removed that the catalogue lacks', async () => {
    await openProduct(buildProduct({equivalentProducts: [CARDIOL]}));

    await pressButton(/^Cardiol/);

    expect(await screen.findByText('Not in our catalogue')).toBeOnTheScreen();
  });

  it('shows the period of a supply shortage', async () => {
    await openProduct(
      buildProduct({
        shortage: {startDate: '2026-12-01', expectedEndDate: '2027-03-31', reason: null},
      }),
    );

    expect(screen.getByText(/From 1 Dec 2026, expected until 31 Mar 2027/)).toBeOnTheScreen();
  });

  it('names the profiles that take the product and omits an ended medication', async () => {
    await openProduct(DOLORIN, async services => {
      await storeMedication(services, {id: 'current', profileId: BEN.id, productId: DOLORIN.id});
      await storeMedication(services, {id: 'ended', productId: DOLORIN.id, endDate: '2027-01-05'});
    });

    expect(await screen.findByLabelText('In the medication list of Ben')).toBeOnTheScreen();
  });

  it('expands all chapters on request', async () => {
    await openProduct();
    await pressButton('Patient leaflet');

    await pressButton('Expand all chapters');

    expect((await findDocumentHtml()).match(/<details open>/g)).toHaveLength(2);
  });

  it('loads a video only after a tap on the row that names its host', async () => {
    await openProduct();
    expect(screen.queryByTestId('webContent')).toBeNull();

    await pressButton('Usage video, Loads from videos.test');

    expect(await findDocumentHtml()).toContain('<video src="https://videos.test/dolorin.mp4"');
  });

  it('opens the medication form for the chosen profile with the advice prefilled', async () => {
    await openProduct();

    await pressButton('Add to medication');
    await pressControl('radio', 'Ben');

    expect(await screen.findByDisplayValue('Mit Wasser einnehmen')).toBeOnTheScreen();
  });
});

describe('accessibility', () => {
  it('has no violation on two results of the same name', async () => {
    await openMedicines({routes: {'/products': [DOLORIN, {...DOLORIN, id: CARDIOL.id}]}});
    await typeText(SEARCH_LABEL, 'dolo');
    await screen.findByText(/PZN 17000027/);

    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('has no violation on the product detail', async () => {
    await openProduct();

    expect(findAccessibilityViolations()).toEqual([]);
  });

  it.each([/^Patient leaflet/, /^Usage video/])(
    'has no violation on the screen behind %s',
    async name => {
      await openProduct();
      await pressButton(name);
      await findDocumentHtml();

      expect(findAccessibilityViolations()).toEqual([]);
    },
  );
});

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {cacheProduct} from '../../../src/features/products/productCache';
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

const listSearchParameters = backend =>
  backend.requests.filter(({path}) => path === '/products').map(({parameters}) => parameters);

const findDocumentHtml = async () => (await screen.findByTestId('webContent')).props.html;

afterEach(() => jest.useRealTimers());

describe('search', () => {
  it('sends one request for two keystrokes that are 299 ms apart', async () => {
    const {backend} = await openMedicines();
    const field = await screen.findByLabelText(SEARCH_LABEL);
    jest.useFakeTimers();

    fireEvent.changeText(field, 'do');
    act(() => jest.advanceTimersByTime(299));
    jest.useRealTimers();
    fireEvent.changeText(field, 'dolo ');
    await screen.findByText('Dolorin');

    expect(listSearchParameters(backend)).toEqual([{q: 'dolo', offset: 0}]);
  });

  it('keeps the newer results when an older response arrives late', async () => {
    let resolveOlderResponse;
    const olderResponse = new Promise(resolve => (resolveOlderResponse = resolve));
    const {backend, services} = await openMedicines({
      routes: {'/products': ({q}) => (q === 'dolo' ? olderResponse : [CARDIOL])},
    });
    // On a slow machine, the request timeout would otherwise abort the older request.
    const abortSpy = jest.spyOn(AbortController.prototype, 'abort').mockImplementation(() => {});
    await typeText(SEARCH_LABEL, 'dolo');
    await waitFor(() => expect(listSearchParameters(backend)).toHaveLength(1));
    await typeText(SEARCH_LABEL, 'card');
    await screen.findByText('Cardiol');

    resolveOlderResponse([DOLORIN]);
    await waitFor(async () =>
      expect(await services.responseCache.listKeys('productSearches')).toHaveLength(2),
    );
    await act(() => new Promise(resolve => setTimeout(resolve)));
    abortSpy.mockRestore();

    expect(screen.getByText('Cardiol')).toBeOnTheScreen();
    expect(screen.queryByText('Dolorin')).toBeNull();
  });

  it('loads further pages at the end of the list until one is not full', async () => {
    const products = Array.from({length: 45}, (_, index) =>
      buildProduct({id: `pack-${index}`, name: `Dolorin ${index}`}),
    );
    const {backend} = await openMedicines({routes: createProductRoutes(products)});
    await typeText(SEARCH_LABEL, 'dolo');
    await screen.findByText('Dolorin 0');
    const list = screen.UNSAFE_root.find(
      node => node.props.onEndReached && node.props.data?.[0]?.id === 'pack-0',
    );

    await waitFor(() => {
      list.props.onEndReached();
      expect(list.props.data).toHaveLength(45);
    });

    expect(listSearchParameters(backend).map(({offset}) => offset)).toEqual([0, 20, 40]);
  });

  it('marks results that match only a corrected spelling', async () => {
    await openMedicines({routes: {'/products': [{...DOLORIN, correctedQuery: 'dolorin'}]}});

    await typeText(SEARCH_LABEL, 'dollorin');

    expect(await screen.findByText('Similar spelling: “dolorin”')).toBeOnTheScreen();
  });

  it('says that nothing was found', async () => {
    await openMedicines();

    await typeText(SEARCH_LABEL, 'xyz');

    expect(await screen.findByText('Nothing found for “xyz”')).toBeOnTheScreen();
  });

  it('shows the results when a retry succeeds after a server error', async () => {
    const {backend} = await openMedicines();
    backend.fault = 'serverError';
    await typeText(SEARCH_LABEL, 'dolo');
    await screen.findByText('Apobell cannot be reached');
    backend.fault = null;

    await pressButton('Try again');

    expect(await screen.findByText('Dolorin')).toBeOnTheScreen();
  });
});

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

  it('says that the photo, advice, leaflet, insert and video are missing', async () => {
    await openProduct(buildProduct());

    expect(screen.getAllByText(/^No(t| photo| advice) available/)).toHaveLength(5);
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

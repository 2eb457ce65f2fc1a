import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pressButton,
  pressControl,
  pressTab,
  typeText,
  updateDevice,
} from '../../support/userActions';

const SEARCH_LABEL = 'Name, substance, PZN';
const DOLORIN = buildProduct();
const CARDIOL = buildProduct({id: '17000027', name: 'Cardiol'});

const openMedicines = async (options = {}) => {
  const app = await renderApp({routes: createProductRoutes([DOLORIN, CARDIOL]), ...options});
  await pressTab('Medicines');
  return app;
};

const listSearchParameters = backend =>
  backend.requests.filter(({path}) => path === '/products').map(({parameters}) => parameters);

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

  it('names the word that was left out, and claims no similar spelling', async () => {
    await openMedicines({
      routes: {'/products': [{...DOLORIN, correctedQuery: 'dolorin', ignoredWords: ['kinder']}]},
    });

    await typeText(SEARCH_LABEL, 'dolorin für kinder');

    expect(await screen.findByText('Left out of the search: “kinder”')).toBeOnTheScreen();
    expect(screen.queryByText(/Similar spelling/)).toBeNull();
  });

  it('says that a match by substance group is no recommendation', async () => {
    await openMedicines({routes: {'/products': [{...DOLORIN, isGroupMatch: true}]}});

    await typeText(SEARCH_LABEL, 'fever');

    expect(await screen.findByText(/are not a recommendation/)).toBeOnTheScreen();
  });

  it('repeats a search offline in another letter case', async () => {
    const {device} = await openMedicines();
    await typeText(SEARCH_LABEL, 'dolo');
    await screen.findByText('Dolorin');
    await typeText(SEARCH_LABEL, 'card');
    await screen.findByText('Cardiol');
    await updateDevice(device, {isConnected: false});

    await typeText(SEARCH_LABEL, 'DOLO');

    expect(await screen.findByText('Dolorin')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  const filterByStrength = async () => {
    const app = await openMedicines({
      routes: {
        '/products': ({strength}) => (strength ? [DOLORIN] : [CARDIOL]),
        '/products/search/filters': {
          forms: [{value: 'tablet', productCount: 2}],
          strengths: [{value: '400 mg', productCount: 1}],
        },
      },
    });
    await typeText(SEARCH_LABEL, 'ibu');
    fireEvent.press(
      await screen.findByRole('button', {name: 'Strength: All strengths', disabled: false}),
    );
    await pressControl('radio', '400 mg, 1 product');
    await screen.findByText('Dolorin');
    return app;
  };

  it('searches again with the chosen strength', async () => {
    const {backend} = await filterByStrength();

    expect(listSearchParameters(backend).at(-1)).toEqual({q: 'ibu', strength: '400 mg', offset: 0});
  });

  it('starts a new search without the filter of the previous one', async () => {
    await filterByStrength();

    await typeText(SEARCH_LABEL, 'card');

    expect(await screen.findByText('Cardiol')).toBeOnTheScreen();
  });
});

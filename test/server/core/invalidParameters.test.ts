import {createApp, createDatabaseApp} from '../../../server/src/app';
import {startTestApi} from '../../support/testApi';

/** For each route, a request per parameter. `*` stands for the parameter's value. */
const REQUESTS_BY_ROUTE = {
  '/pharmacies': {
    lat: '/pharmacies?lat=*&lon=13',
    lon: '/pharmacies?lat=52&lon=*',
    radiusKm: '/pharmacies?lat=52&lon=13&radiusKm=*',
    q: '/pharmacies?q=*',
  },
  '/products': {
    q: '/products?q=*',
    offset: '/products?q=ibu&offset=*',
    form: '/products?q=ibu&form=*',
    strength: '/products?q=ibu&strength=*',
  },
  '/products/search/filters': {q: '/products/search/filters?q=*'},
  '/products/by-barcode/:code': {code: '/products/by-barcode/*'},
  '/products/by-pzn-prefix/:prefix': {prefix: '/products/by-pzn-prefix/*'},
  '/products/:id': {id: '/products/*'},
  '/shortages': {},
  '/vaccines': {language: '/vaccines?language=*'},
  '/vaccines/recommendations': {},
  '/vaccines/by-barcode/:code': {
    code: '/vaccines/by-barcode/*',
    language: '/vaccines/by-barcode/00633923?language=*',
  },
  '/news': {},
  '/news/:id': {id: '/news/*'},
  '/media/:hash': {hash: '/media/*'},
  '/sources': {},
  '/sources/status': {},
  '/health': {},
};

/** No record has any of the texts below, so a search is empty and an id is unknown. */
const FREE_TEXT_STATUSES = {q: 200, strength: 200, id: 404};

const UNPRINTABLE_OR_OVERSIZED_VALUES = [
  ['a NUL byte', '1%002'],
  ['10,000 letters', 'a'.repeat(10_000)],
  ['10,000 digits', '1'.repeat(10_000)],
];
const PRINTABLE_VALUES = ['NaN', '1e999', '-999', '9'.repeat(20), '%', '%25', '%E0%A4', "1'--"];

const PARAMETERS = Object.entries(REQUESTS_BY_ROUTE).flatMap(([route, requests]) =>
  Object.entries(requests).map(([name, request]) => ({route, name, request})),
);

let api;

const sendValue = (request, value) => api.getJson(request.replace('*', value));

const buildRefusal = name => ({
  status: 400,
  body: {error: {code: 'invalid_parameter', message: expect.stringMatching(`^${name} must be`)}},
});

beforeAll(async () => {
  api = await startTestApi();
  return api.stopApi;
});

it('covers every route of the app', () => {
  const routes = [...createApp({}).routes, ...createDatabaseApp({}).routes].filter(
    ({method}) => method !== 'ALL',
  );

  expect(new Set(routes.map(({path}) => path))).toEqual(new Set(Object.keys(REQUESTS_BY_ROUTE)));
});

describe.each(PARAMETERS)('$name of $route', ({name, request}) => {
  it.each(UNPRINTABLE_OR_OVERSIZED_VALUES)('refuses %s by name', async (_description, value) => {
    expect(await sendValue(request, value)).toEqual(buildRefusal(name));
  });
});

describe.each(PARAMETERS.filter(({name}) => !(name in FREE_TEXT_STATUSES)))(
  '$name of $route, which has a fixed format,',
  ({name, request}) => {
    it.each(PRINTABLE_VALUES)('refuses %j by name', async value => {
      expect(await sendValue(request, value)).toEqual(buildRefusal(name));
    });
  },
);

describe.each(PARAMETERS.filter(({name}) => name in FREE_TEXT_STATUSES))(
  '$name of $route, which is free text,',
  ({name, request}) => {
    it.each(PRINTABLE_VALUES)('reads %j as text', async value => {
      expect((await sendValue(request, value)).status).toBe(FREE_TEXT_STATUSES[name]);
    });
  },
);

it.each(['/vaccines/recommendations', '/news', '/sources', '/health'])(
  'ignores a malformed query on %s, which has no parameters',
  async path => {
    expect(await api.getJson(`${path}?q=%00&%=%E0%A4`)).toEqual(await api.getJson(path));
  },
);

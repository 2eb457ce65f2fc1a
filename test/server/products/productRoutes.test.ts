import {productListSchema, productSummaryListSchema} from '@apobell/contract/products';

import {startCatalogueApi} from '../../support/catalogueApi';

let api;

const getIds = async path => (await api.getJson(path)).body.map(({id}) => id);

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.importRows([
    {
      id: '12345678',
      name: 'Bronchomin',
      activeIngredients: 'Salbutamolsulfat',
      barcodes: '2000000000015',
    },
    {id: '1230000000000', name: 'Pollenex 20', barcodes: '2000000000077'},
    {id: 'pollenex-50', name: 'Pollenex 50', barcodes: '2000000000077|20000004'},
  ]);
});

afterAll(() => api.stopApi());

it('returns a product with explicit values for missing content', async () => {
  expect(await api.getProduct('12345678')).toEqual({
    id: '12345678',
    name: 'Bronchomin',
    strength: null,
    form: null,
    packSize: null,
    activeIngredients: ['Salbutamolsulfat'],
    baseSubstances: ['Salbutamol'],
    formCategory: 'other',
    doseUnit: 'unit',
    compositionKey: null,
    registerStrength: null,
    manufacturer: null,
    barcodes: ['2000000000015'],
    leafletHtml: null,
    insertHtml: null,
    intakeAdvice: null,
    dopingWarning: true,
    dopingSubstances: ['Salbutamol'],
    dopingListEdition: expect.stringContaining('2025'),
    dopingRouteRule: null,
    substanceGroups: [
      {substance: 'Salbutamolsulfat', de: expect.any(String), en: expect.any(String)},
    ],
    equivalentProducts: [],
    shortage: null,
    photoUrls: [],
    videoUrls: [],
  });
});

it('answers 404 for an unknown id', async () => {
  expect(await api.getJson('/products/00000017')).toMatchObject({
    status: 404,
    body: {error: {code: 'not_found'}},
  });
});

it.each([
  ['PZN', '12345678', '12345678'],
  ['EAN-13', '2000000000015', '12345678'],
  ['GTIN-14', '02000000000015', '12345678'],
  ['NTIN', '04150123456782', '12345678'],
  ['PPN', '111234567842', '12345678'],
  ['EAN-8', '20000004', 'pollenex-50'],
])('finds a product by its %s', async (_kind, code, expectedId) => {
  expect(await getIds(`/products/by-barcode/${code}`)).toEqual([expectedId]);
});

it('returns every product that shares a barcode, in full', async () => {
  const {body} = await api.getJson('/products/by-barcode/2000000000077');

  expect(productListSchema.parse(body)).toMatchObject([
    {name: 'Pollenex 20'},
    {name: 'Pollenex 50'},
  ]);
});

it.each(['2000000000022', '04150123456783'])('finds no product for the code %s', async code => {
  expect(await getIds(`/products/by-barcode/${code}`)).toEqual([]);
});

it('lists only PZNs for a PZN prefix', async () => {
  const {body} = await api.getJson('/products/by-pzn-prefix/123');

  expect(productSummaryListSchema.parse(body)).toMatchObject([{id: '12345678'}]);
});

it.each([
  ['q', ''],
  ['q', '?q=%20'],
  ['q', '?q=ibu%00'],
  ['q', `?q=${'a'.repeat(10_000)}`],
  ['offset', '?q=ibu&offset=NaN'],
  ['offset', '?q=ibu&offset=-1'],
  ['offset', '?q=ibu&offset=1.5'],
  ['offset', '?q=ibu&offset=99999999999999999999'],
  ['id', '/%00'],
  ['code', '/by-barcode/12ab'],
  ['prefix', '/by-pzn-prefix/12'],
])('answers 400 and names %s (case %#)', async (parameter, path) => {
  const {status, body} = await api.getJson(`/products${path}`);

  expect(status).toBe(400);
  expect(body.error.message).toMatch(new RegExp(`^${parameter} must be`));
});

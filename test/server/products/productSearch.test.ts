import fc from 'fast-check';

import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

const buildRow = (name, activeIngredients, strength, fields) => ({
  id: createPzn(),
  name,
  activeIngredients,
  strength,
  ...fields,
});

const PAGED_ROWS = Array.from({length: 45}, (_, index) =>
  buildRow(`${['Simva', 'Simvalind', 'Lipomin'][index % 3]} ${index}`, 'Simvastatin'),
);

const ROWS = [
  buildRow('Ibuprofen Auwald', 'Ibuprofen', '400 mg', {form: 'Filmtablette'}),
  buildRow('Dolomin', 'Ibuprofen', '40 mg/ml', {id: '01234562', form: 'Saft'}),
  buildRow('Febrex', 'Paracetamol', '500 mg'),
  buildRow('Akutgrippal', 'Paracetamol|Coffein'),
  buildRow('Rheumagel', 'Diclofenac-Natrium'),
  buildRow('Pollenex', 'Cetirizindihydrochlorid'),
  buildRow('Glimepirid 1 A', 'Glimepirid', '3 mg'),
  buildRow('Zuc-o-min', 'Glimepirid', '1 mg'),
  buildRow('Gravifol', 'Folsäure'),
  buildRow('Sonnenvit', 'Colecalciferol', '20.000 I.E.'),
  buildRow('Tensomin mite', 'Ramipril', '2.5 mg'),
  buildRow('Tensomin', 'Ramipril', '5 mg'),
  buildRow('Tensomin forte 5 Stk', 'Ramipril', '10 mg'),
  buildRow('Cortimin', 'Prednison'),
  buildRow('Cortisolin', 'Prednisolon'),
  buildRow('Augenpred', 'Prednisolonpivalat'),
  buildRow('Simeticon Auwald', 'Simeticon'),
  buildRow('Loramin A', 'Loratadin'),
  buildRow('Loramin A', 'Loratadin'),
  buildRow('Allopurinol AbZ', 'Allopurinol'),
  buildRow('Allopurinol 300 AL', 'Allopurinol'),
  buildRow('Loramin B', 'Loratadin'),
  ...PAGED_ROWS,
];

let api;

const searchNames = async query => (await api.searchProducts(query)).map(({name}) => name);

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.importRows(ROWS);
});

afterAll(() => api.stopApi());

it.each([
  ['a trade name', 'FEBREX', 'Febrex'],
  ['a substance', 'diclofenac', 'Rheumagel'],
  ['a prefix', 'cetir', 'Pollenex'],
  ['a PZN', '01234562', 'Dolomin'],
  ['a PZN as a pack prints it', 'PZN -1234562', 'Dolomin'],
  ['a PZN as an invoice prints it', 'PZN-Nr. – 01234562', 'Dolomin'],
  ['a strength that is also in the name of a maker', 'glimepirid 1', 'Zuc-o-min'],
  ['a maker whose name has a digit', 'glimepirid 1a', 'Glimepirid 1 A'],
  ['a hyphenated name typed as one word', 'zucomin', 'Zuc-o-min'],
  ['a strength and a pack size class', 'ibuprofen 400 mg N3', 'Ibuprofen Auwald'],
  ['a strength and a tablet count', 'ibuprofen 400 mg 20 tabletten', 'Ibuprofen Auwald'],
  ['the start of a PZN', '01234', 'Dolomin'],
  ['a substance and strength', 'ibuprofen 400', 'Ibuprofen Auwald'],
  ['a prefix and a strength with its unit', 'ibu 400mg', 'Ibuprofen Auwald'],
  ['a maker and an unfinished strength', 'ibuprofen auwald 40', 'Ibuprofen Auwald'],
  ['a maker that also starts the substance', 'allopurinol al', 'Allopurinol 300 AL'],
  ['a decimal comma', 'ramipril 2,5', 'Tensomin mite'],
  ['a decimal point', '2.50 mg ramipril', 'Tensomin mite'],
  ['a strength that is also a piece count', 'ramipril 5', 'Tensomin'],
  ['a strength without its thousands separator', 'sonnenvit 20000 IE', 'Sonnenvit'],
  ['the plural of a form', 'ibuprofen tabletten', 'Ibuprofen Auwald'],
  ['an umlaut spelled out', 'folsaeure', 'Gravifol'],
  ['a decomposed umlaut', 'folsäure'.normalize('NFD'), 'Gravifol'],
])('finds a product by %s without a correction', async (_description, query, name) => {
  const results = await api.searchProducts(query);

  expect(results).toMatchObject([{name}]);
  expect(results[0]).not.toHaveProperty('correctedQuery');
});

it.each([
  ['parazetamol', 'paracetamol', 'Febrex'],
  ['diklofenak', 'diclofenac', 'Rheumagel'],
  ['zetirizin', 'cetirizin', 'Pollenex'],
  ['paraz', 'paracetamol', 'Febrex'],
  ['folsaure', 'folsäure', 'Gravifol'],
  ['efbrex', 'febrex', 'Febrex'],
  ['paracetmaoll', 'paracetamol', 'Febrex'],
  ['Ibobrofen 400', 'ibuprofen 400', 'Ibuprofen Auwald'],
  ['colecaldiferal', 'colecalciferol', 'Sonnenvit'],
  ['Ibuprfen 400mg', 'ibuprofen 400mg', 'Ibuprofen Auwald'],
])('corrects %s to %s', async (query, correctedQuery, name) => {
  expect((await api.searchProducts(query))[0]).toMatchObject({name, correctedQuery});
});

it('does not mix a similar substance into an exact match', async () => {
  expect(await searchNames('prednison')).toEqual(['Cortimin']);
});

it('does not replace a strength that does not exist', async () => {
  expect(await searchNames('ibuprofen 600')).toEqual([]);
});

it('ranks a whole word before a longer word', async () => {
  expect(await searchNames('prednisolon')).toEqual(['Cortisolin', 'Augenpred']);
});

it('does not mix a longer number into a strength that exists', async () => {
  expect(await searchNames('ibuprofen 40')).toEqual(['Dolomin']);
});

it('completes a single digit when no product has it as a whole number', async () => {
  expect(await searchNames('ramipril 2')).toEqual(['Tensomin mite']);
});

it('ranks a single substance before a combination', async () => {
  expect(await searchNames('paracetamol')).toEqual(['Febrex', 'Akutgrippal']);
});

it('ranks a pack that looks like an earlier result last', async () => {
  expect(await searchNames('loratadin')).toEqual(['Loramin A', 'Loramin B', 'Loramin A']);
});

it('shows a rare completion of a prefix among the first results', async () => {
  expect((await searchNames('sim')).slice(0, 5)).toContain('Simeticon Auwald');
});

it.each([
  ['gzip', 'gzip'],
  ['', null],
])('answers Accept-Encoding "%s" with the encoding %s', async (acceptedEncoding, encoding) => {
  const response = await fetch(`${api.url}/products?q=simva`, {
    headers: {'Accept-Encoding': acceptedEncoding},
  });

  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(await response.json()).toHaveLength(20);
});

it('gives the same results when a word is repeated as its prefix', async () => {
  expect(await api.searchProducts('para paracetamol paracet')).toEqual(
    await api.searchProducts('paracetamol'),
  );
});

it('returns each product once across pages', async () => {
  const pages = await Promise.all(
    [0, 20, 40, 60].map(offset => api.searchProducts('simva', offset)),
  );

  expect(pages.map(page => page.length)).toEqual([20, 20, 5, 0]);
  expect(
    pages
      .flat()
      .map(({id}) => id)
      .sort(),
  ).toEqual(PAGED_ROWS.map(({id}) => id));
});

it.each(['%', '_', '\\', "'; --", 'qqqqqq', '💊', 'ß'.repeat(100)])(
  'finds nothing for %s',
  async query => {
    expect(await api.searchProducts(query)).toEqual([]);
  },
);

it('answers any text with a list', async () => {
  const texts = fc.string({
    unit: fc.oneof(fc.string({maxLength: 2}), fc.string({unit: 'grapheme', maxLength: 1})),
    maxLength: 10,
  });

  await fc.assert(
    fc.asyncProperty(texts, async text => Array.isArray(await api.searchProducts(`ibu ${text}`))),
    {seed: 1, numRuns: 100},
  );
});

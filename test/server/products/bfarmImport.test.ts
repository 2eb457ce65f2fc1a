import {
  buildReferenceArchive,
  buildReferenceTables,
  createPzn,
  startCatalogueApi,
} from '../../support/catalogueApi';

let api;

beforeAll(async () => {
  api = await startCatalogueApi();
});

afterAll(() => api.stopApi());

it('names a product by its substances when the edition has no trade names', async () => {
  const pzn = createPzn();
  const substances = [
    ['Levothyroxin-Natrium  x H<2>O', '.025 mg'],
    ['Kaliumiodid (Ph.Eur.)', '196 µg'],
  ];

  await api.importReference([{pzn, substances}]);

  expect(await api.getProduct(pzn)).toMatchObject({
    name: 'Levothyroxin + Kaliumiodid',
    registerStrength: '0,025 mg + 196 µg',
    form: 'Tablette',
    activeIngredients: ['Levothyroxin-Natrium', 'Kaliumiodid'],
  });
});

it('uses the trade name when the edition has one', async () => {
  const pzn = createPzn();

  await api.importReference([{pzn, name: 'Tensomin "forte"'}]);

  expect((await api.getProduct(pzn)).name).toBe('Tensomin "forte"');
});

it('names a product by its PZN when it has neither a name nor substances', async () => {
  const pzn = createPzn();

  await api.importReference([{pzn, substances: []}, {pzn: createPzn()}]);

  expect((await api.getProduct(pzn)).name).toBe(`PZN ${pzn}`);
});

it('imports repeated lines once', async () => {
  const product = {pzn: createPzn(), substances: [['Ramipril', '5 mg']]};

  await api.importReference([product, product]);

  expect(await api.getProduct(product.pzn)).toMatchObject({name: 'Ramipril', strength: '5 mg'});
});

it('skips and reports a row with a wrong check digit', async () => {
  const report = await api.importReference([{pzn: createPzn()}, {pzn: '12345679'}]);

  expect(report).toEqual({
    importedRowCount: 1,
    skippedRows: [{rowNumber: 3, reason: 'RMP_PZN must be a valid PZN, received 12345679'}],
  });
});

it('records the date of the edition as the source date', async () => {
  await api.importReference([{pzn: createPzn()}]);

  expect((await api.getJson('/sources')).body).toContainEqual(
    expect.objectContaining({kind: 'bfarm', date: '2027-01-01'}),
  );
});

it('keeps the values of a CSV file when a new edition changes the product', async () => {
  const pzn = createPzn();
  await api.importReference([{pzn, substances: [['Ramipril', '5 mg']]}]);
  await api.importRows([{id: pzn, name: 'Ramilind', intakeAdvice: 'Morgens'}]);

  await api.importReference([{pzn, name: 'RAMILIND TAB', substances: [['Ramipril', '10 mg']]}]);

  expect(await api.getProduct(pzn)).toMatchObject({
    name: 'Ramilind',
    intakeAdvice: 'Morgens',
    strength: '10 mg',
  });
});

it('attaches content that was imported before its product', async () => {
  const pzn = createPzn();
  await api.importRows([{id: pzn, intakeAdvice: 'Abends'}]);

  await api.importReference([{pzn, substances: [['Simvastatin', '20 mg']]}]);

  expect(await api.getProduct(pzn)).toMatchObject({name: 'Simvastatin', intakeAdvice: 'Abends'});
});

it('keeps a product that a new edition no longer lists', async () => {
  const pzn = createPzn();
  await api.importReference([{pzn, name: 'Altbestand'}]);

  await api.importReference([{pzn: createPzn()}]);

  expect((await api.getProduct(pzn)).name).toBe('Altbestand');
});

describe('a damaged archive', () => {
  const pzn = createPzn();
  const tables = buildReferenceTables([{pzn}]);
  const replaceSubstances = substanceTable => buildReferenceArchive({...tables, substanceTable});

  it.each([
    ['an empty file', '', /zip archive/],
    ['a CSV file', 'id,name\n1,Name', /zip archive/],
    ['a truncated archive', buildReferenceArchive(tables).slice(0, 200), /zip archive/],
    [
      'a truncated table',
      replaceSubstances(tables.substanceTable.slice(0, -8)),
      /row 2 has 2 cells/,
    ],
    [
      'a table without rows',
      replaceSubstances(tables.substanceTable.split('\n')[0]),
      /has no rows/,
    ],
    ['a table with other columns', replaceSubstances('A|B\n1|2'), /no column RPP_KEY/],
  ])('changes nothing for %s', async (_description, content, expectedMessage) => {
    await expect(api.importArchive(content)).rejects.toThrow(expectedMessage);

    expect((await api.getJson(`/products/${pzn}`)).status).toBe(404);
  });
});

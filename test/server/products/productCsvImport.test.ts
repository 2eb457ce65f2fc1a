import {renderPng} from '../../../dev/demoData/renderPng';
import {productCsvImporter} from '../../../server/src/products/csv/productCsvImporter';
import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

let api;

beforeAll(async () => {
  api = await startCatalogueApi();
});

afterAll(() => api.stopApi());

it('updates only the columns that the file has', async () => {
  const id = createPzn();
  await api.importRows([{id, name: 'Dolomin', packSize: '20 St', manufacturer: 'Auwald'}]);

  await api.importRows([{id, packSize: '50 St'}]);

  expect(await api.getProduct(id)).toMatchObject({
    name: 'Dolomin',
    packSize: '50 St',
    manufacturer: 'Auwald',
  });
});

it('restores the reference value when a cell is empty', async () => {
  const id = createPzn();
  await api.importReference([{pzn: id, name: 'Amtlicher Name'}]);
  await api.importRows([{id, name: 'Eigener Name'}]);

  await api.importRows([{id, name: ''}]);

  expect((await api.getProduct(id)).name).toBe('Amtlicher Name');
});

it('reads a spreadsheet export with a title, German headers and a shortened PZN', async () => {
  const id = createPzn();

  await api.importCsv(
    `\uFEFFSortiment\r\n\r\npzn;NAME;Stärke\r\n;;\r\n${Number(id)}; Dolomin ;2,5 mg\r\n`,
  );

  expect(await api.getProduct(id)).toMatchObject({name: 'Dolomin', strength: '2,5 mg'});
});

it('splits the cells that hold lists', async () => {
  const id = createPzn();
  const videoUrls = ['https://video.example/a?t=1,2', 'https://video.example/b'];

  await api.importRows([
    {id, activeIngredients: 'Efeublätter, TE; Thymian', videoUrls: videoUrls.join(' | ')},
  ]);

  expect(await api.getProduct(id)).toMatchObject({
    activeIngredients: ['Efeublätter, TE', 'Thymian'],
    videoUrls,
  });
});

it.each(['leafletHtml', 'insertHtml'])('sanitises %s', async column => {
  const id = createPzn();

  await api.importRows([
    {id, name: 'Dolomin', [column]: '<h2 onclick="run()">Titel</h2><script>run()</script>'},
  ]);

  expect((await api.getProduct(id))[column]).toBe('<h2>Titel</h2>');
});

it('serves a photo file from the API', async () => {
  const id = createPzn();
  const photo = renderPng('<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2"/>');
  await api.writeInputFile('pack.png', photo);

  await api.importRows([{id, name: 'Dolomin', photoFiles: 'pack.png'}]);

  const response = await fetch(api.url + (await api.getProduct(id)).photoUrls[0]);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(photo);
});

it.each([
  ['id', '12345679'],
  ['id', '7,68069E+12'],
  ['name', 'x'.repeat(501)],
  ['name', 'Dolo\0min'],
  ['strength', '1.000 mg'],
  ['barcodes', '2000000000016'],
  ['videoUrls', 'javascript:run()'],
  ['leafletFile', 'missing.html'],
  ['insertFile', 'products.csv'],
  ['photoFiles', 'missing.png'],
  ['photoFiles', 'products.csv'],
  ['photoFiles', '../outside.png'],
])('skips and reports a row with an invalid %s (case %#)', async (column, value) => {
  const rows = [
    {id: createPzn(), name: 'Gültig'},
    {id: createPzn(), name: 'Ungültig', [column]: value},
  ];

  expect(await api.importRows(rows)).toEqual({
    importedRowCount: 1,
    skippedRows: [{rowNumber: 3, reason: expect.stringContaining(`${column} must be`)}],
  });
});

it('skips a second row with the same id', async () => {
  const id = createPzn();

  const {skippedRows} = await api.importRows([
    {id, name: 'Erste'},
    {id, name: 'Zweite'},
  ]);

  expect(skippedRows).toEqual([
    {rowNumber: 3, reason: `id must be unique, received ${id} as in row 2`},
  ]);
});

it('skips a row that an unquoted comma has shifted', async () => {
  const {skippedRows} = await api.importCsv(
    `id,strength\n${createPzn()},5 mg\n${createPzn()},2,5 mg`,
  );

  expect(skippedRows).toEqual([{rowNumber: 3, reason: 'the row has more cells than the header'}]);
});

it.each([
  ['is empty', '', /No header row/],
  ['has no known content column', 'id,price\n12345678,5', /must have one of: name/],
  ['is truncated', 'id,name,form\n12345678,Dolomin,Gel\n00000017,Dol', /truncated/],
  ['is not UTF-8', Buffer.from('id,name\n12345678,Lösung', 'latin1'), /utf-8/],
  ['has too many rows', `id,name\n${'1,a\n'.repeat(1_000_000)}`, /at most 1000000 rows/],
])('refuses a file that %s', async (_description, content, expectedMessage) => {
  await expect(api.importCsv(content)).rejects.toThrow(expectedMessage);

  expect((await api.getJson('/products/12345678')).status).toBe(404);
});

it('removes the old name of a renamed product from the search', async () => {
  const id = createPzn();
  await api.importRows([{id, name: 'Vorhernol'}]);

  await api.importRows([{id, name: 'Danachin'}]);

  expect(await api.searchProducts('vorhernol')).toEqual([]);
  expect(await api.searchProducts('danachin')).toMatchObject([{id}]);
});

it('answers with the previous data until an import commits', async () => {
  const id = createPzn();
  await api.importRows([{id, name: 'Bestandol'}]);
  let resultsBeforeCommit;
  const importFile = async context => {
    const result = await productCsvImporter.importFile(context);
    resultsBeforeCommit = await api.searchProducts('bestandol');
    return result;
  };

  await api.importContent(
    {...productCsvImporter, importFile},
    'renamed.csv',
    `id,name\n${id},Neuol`,
  );

  expect(resultsBeforeCommit).toMatchObject([{id, name: 'Bestandol'}]);
});

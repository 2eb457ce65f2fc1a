import {symlink} from 'node:fs/promises';
import path from 'node:path';

import {renderPng} from '../../../dev/demoData/renderPng';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

let api;

const listDocuments = () =>
  runWithClient(api.databaseUrl, async client =>
    (await client.query('SELECT html FROM product_documents')).rows.map(({html}) => html),
  );

const buildRows = (rowCount, cells) =>
  Array.from({length: rowCount}, () => ({id: createPzn(), name: 'Dolomin', ...cells}));

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.writeInputFile('leaflet.html', '<p>Dosis</p><script>run()</script>');
  return api.stopApi;
});

beforeEach(() =>
  runWithClient(api.databaseUrl, async client => {
    await client.query('DELETE FROM product_records');
  }),
);

it('stores a document once for all packs that name its file', async () => {
  const rows = buildRows(3, {leafletFile: 'leaflet.html', insertFile: './leaflet.html'});

  await api.importRows(rows);

  expect(await listDocuments()).toEqual(['<p>Dosis</p>']);
  expect(await api.getProduct(rows[2].id)).toMatchObject({
    leafletHtml: '<p>Dosis</p>',
    insertHtml: '<p>Dosis</p>',
  });
});

it('takes each leaflet from the one of its two columns that is filled', async () => {
  await api.importRows([
    ...buildRows(1, {leafletHtml: '<p>Zelle</p>'}),
    ...buildRows(1, {leafletFile: 'leaflet.html'}),
  ]);

  expect((await listDocuments()).sort()).toEqual(['<p>Dosis</p>', '<p>Zelle</p>']);
});

it('replaces the document of a file that changed under the same name', async () => {
  const rows = buildRows(1, {leafletFile: 'changing.html'});
  await api.writeInputFile('changing.html', '<p>Alt</p>');
  await api.importRows(rows);
  await api.writeInputFile('changing.html', '<p>Neu</p>');

  await api.importRows(rows);

  expect(await listDocuments()).toEqual(['<p>Neu</p>']);
});

it('deletes a photo that no product shows any more', async () => {
  const [row] = buildRows(1, {photoFiles: 'pack.png'});
  await api.writeInputFile(
    'pack.png',
    renderPng('<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2"/>'),
  );
  await api.importRows([row]);
  const {photoUrls} = await api.getProduct(row.id);

  await api.importRows([{...row, photoFiles: ''}]);

  expect((await api.getJson(photoUrls[0])).status).toBe(404);
});

it('skips a document that is a link to a file outside the directory', async () => {
  const directory = path.dirname(await api.writeInputFile('products.csv', ''));
  await symlink(path.resolve('package.json'), path.join(directory, 'link.html'));

  const {skippedRows} = await api.importRows([
    ...buildRows(1),
    ...buildRows(1, {leafletFile: 'link.html'}),
  ]);

  expect(skippedRows).toEqual([{rowNumber: 3, reason: expect.stringContaining('outside')}]);
});

it('refuses a file that would remove most leaflets', async () => {
  const rows = buildRows(5, {leafletFile: 'leaflet.html'});
  await api.importRows(rows);

  await expect(api.importRows(rows.map(row => ({...row, leafletFile: ''})))).rejects.toThrow(
    '--allow-deletions',
  );

  expect(await listDocuments()).toEqual(['<p>Dosis</p>']);
});

describe('a file of several megabytes', () => {
  const intakeAdvice = 'Mit "Wasser", nicht mit Milch.\n'.repeat(1000).trim();

  it('keeps cells with quotes and line breaks whole', async () => {
    const rows = buildRows(100, {intakeAdvice});

    expect(await api.importRows(rows)).toMatchObject({importedRowCount: 100, skippedRows: []});
    expect(await api.getProduct(rows[99].id)).toMatchObject({intakeAdvice});
  });

  it('reports the row number within the file', async () => {
    const {skippedRows} = await api.importRows([...buildRows(100, {intakeAdvice}), {id: '?'}]);

    expect(skippedRows).toMatchObject([{rowNumber: 102}]);
  });

  it('is refused when its end is cut off', async () => {
    const lines = buildRows(100).map(({id}) => `${id},${'x'.repeat(30_000)}`);

    await expect(api.importCsv(['id,advice', ...lines, '1234'].join('\n'))).rejects.toThrow(
      'truncated: row 102',
    );
  });
});

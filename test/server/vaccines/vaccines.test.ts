import {recommendationListSchema, vaccineListSchema} from '@apobell/contract/vaccines';

import catalogue from '../../../contract/data/vaccines.json';
import {seedVaccines} from '../../../dev/demoData/vaccines';
import {runWriteTransaction} from '../../../server/src/database/writeTransaction';
import {vaccineImporter} from '../../../server/src/vaccines/vaccineImporter';
import {startTestApi} from '../../support/testApi';
import {CATALOGUE_PATH, getVaccine, RECOMMENDATIONS} from '../../support/vaccinationBuilders';

const BOOSTRIX = getVaccine('boostrix');
const TETANA = getVaccine('tetana');

let api;

const getBody = async path => (await api.getJson(path)).body;
const listNames = async (path = '/vaccines') => (await getBody(path)).map(({name}) => name);
const importText = (text, options = {allowDeletions: true}) =>
  api.importContent(vaccineImporter, 'vaccines.json', text, options);
const buildFile = overrides => JSON.stringify({...catalogue, ...overrides});

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stopApi());

describe('routes', () => {
  beforeAll(() => api.importFile(vaccineImporter, CATALOGUE_PATH));

  it('serves every shipped vaccine in the shape of the contract', async () => {
    const vaccines = vaccineListSchema.parse(await getBody('/vaccines'));

    expect(vaccines).toHaveLength(catalogue.vaccines.length);
    expect(vaccines).toContainEqual({
      ...BOOSTRIX,
      isForChildren: false,
      infoHtml: expect.stringContaining('Wundstarrkrampf'),
    });
  });

  it('serves English information on request', async () => {
    const [vaccine] = await getBody('/vaccines/by-barcode/00633923?language=en');

    expect(vaccine.infoHtml).toMatch(/lockjaw.*Robert Koch Institute \(2026-09-10\)/);
  });

  it('serves each recommendation with its calendar and source', async () => {
    const recommendations = recommendationListSchema.parse(
      await getBody('/vaccines/recommendations'),
    );

    expect(new Set(recommendations)).toEqual(new Set(RECOMMENDATIONS));
  });

  it.each(['02042959', '2042959', '4150020429599', '04150020429599'])(
    'finds Repevax by the code %s',
    async code => {
      expect(await listNames(`/vaccines/by-barcode/${code}`)).toEqual(['Repevax']);
    },
  );

  it.each(['12345678', '02042950', '999999999'])(
    'answers the unknown code %s with an empty list',
    async code => {
      expect(await api.getJson(`/vaccines/by-barcode/${code}`)).toEqual({status: 200, body: []});
    },
  );

  it.each([
    '/by-barcode/abc',
    '/by-barcode/123456',
    '/by-barcode/123456789012345',
    '/by-barcode/%00',
    '/by-barcode/%E0%A4',
    "/by-barcode/1'--",
    '?language=',
    '?language=%00',
  ])('answers /vaccines%s with 400', async suffix => {
    expect(await api.getJson(`/vaccines${suffix}`)).toMatchObject({
      status: 400,
      body: {error: {code: 'invalid_parameter'}},
    });
  });

  it('names an unsupported language', async () => {
    expect((await getBody('/vaccines?language=fr')).error.message).toBe(
      'language must be de or en, received fr',
    );
  });
});

describe('importer', () => {
  beforeEach(() =>
    importText(buildFile({publisher: 'Earlier publisher', vaccines: [TETANA, BOOSTRIX]})),
  );

  it('replaces the stored vaccines', async () => {
    await importText(buildFile({vaccines: [{...TETANA, name: 'Tetana N'}]}));

    expect(await listNames()).toEqual(['Tetana N']);
  });

  it.each([
    ['vaccines', {vaccines: catalogue.vaccines.slice(0, 20)}],
    ['barcodes', {vaccines: catalogue.vaccines.map(vaccine => ({...vaccine, barcodes: []}))}],
    ['calendars', {diseases: catalogue.diseases.map(disease => ({...disease, calendar: []}))}],
  ])('refuses a file that would delete most %s', async (_description, overrides) => {
    const readCatalogue = () =>
      Promise.all(['/vaccines', '/vaccines/recommendations'].map(getBody));
    await importText(buildFile({}));
    const expectedCatalogue = await readCatalogue();

    await expect(importText(buildFile(overrides), {})).rejects.toThrow('--allow-deletions');

    expect(await readCatalogue()).toEqual(expectedCatalogue);
  });

  it('reads a file with a byte order mark', async () => {
    expect(await importText(`\uFEFF${buildFile({vaccines: [TETANA]})}`)).toEqual({
      importedRowCount: 1,
      skippedRows: [],
    });
  });

  it.each(['PZN - 02042959', 2042959, '04150020429599'])(
    'stores the barcode %j as a PZN',
    async barcode => {
      await importText(buildFile({vaccines: [{...TETANA, barcodes: [barcode]}]}));

      expect(await getBody('/vaccines')).toMatchObject([{barcodes: ['02042959']}]);
    },
  );

  it('escapes markup in infoHtml', async () => {
    await importText(
      buildFile({vaccines: [{...TETANA, description: {de: '<b>A & B</b>', en: 'A'}}]}),
    );

    expect((await getBody('/vaccines'))[0].infoHtml).toContain(
      '<p>&lt;b&gt;A &amp; B&lt;/b&gt;</p>',
    );
  });

  it.each([
    [{barcodes: ['02042950']}, 'valid check digit, received 02042950'],
    [{diseaseCodes: ['plague']}, 'must be listed in diseases, received plague'],
    [{diseaseCodes: []}, 'diseaseCodes'],
    [{name: ' '}, 'name must be 1 to 100 printable characters'],
    [{code: 'tetana'}, 'code must be unique, received tetana'],
  ])('reports the row with %j', async (changes, expectedReason) => {
    const report = await importText(buildFile({vaccines: [TETANA, {...BOOSTRIX, ...changes}]}));

    expect(report).toEqual({
      importedRowCount: 1,
      skippedRows: [{rowNumber: 2, reason: expect.stringContaining(expectedReason)}],
    });
  });

  it('keeps the stored version of a vaccine whose row is skipped', async () => {
    await importText(buildFile({vaccines: [TETANA, {...BOOSTRIX, name: ''}]}));

    expect(await listNames()).toEqual(['Boostrix', 'Tetana']);
  });

  it.each([
    ['a truncated file', buildFile({}).slice(0, -20), 'must be complete JSON in UTF-8'],
    ['a Latin-1 file', Buffer.from(buildFile({}), 'latin1'), 'must be complete JSON in UTF-8'],
    ['other JSON', '{"elements": []}', 'is not a vaccine catalogue'],
    [
      'a missing translation',
      buildFile({diseases: [{...catalogue.diseases[0], information: {de: 'Text'}}]}),
      'diseases.0.information.en',
    ],
    [
      'a repeated disease',
      buildFile({diseases: [catalogue.diseases[0], catalogue.diseases[0]]}),
      'each code must be unique',
    ],
    [
      'an age range that ends before it starts',
      buildFile({
        diseases: [
          {
            ...catalogue.diseases[0],
            calendar: [{kind: 'booster', age: {unit: 'years', from: 6, to: 5}}],
          },
        ],
      }),
      'age.to must not be less than age.from (at diseases.0.calendar.0.age)',
    ],
    ['a catalogue without vaccines', buildFile({vaccines: []}), 'has no valid vaccines rows'],
    ['an oversized file', ' '.repeat(2_000_001), 'at most 2000000 bytes, received 2000001'],
  ])('refuses %s and changes nothing', async (_description, content, expectedMessage) => {
    await expect(importText(content)).rejects.toThrow(expectedMessage);

    expect(await listNames()).toEqual(['Boostrix', 'Tetana']);
  });

  it('credits only the shipped catalogue, as real data, after seeding', async () => {
    await runWriteTransaction(api.databaseUrl, seedVaccines);

    expect(await getBody('/sources')).toEqual([
      {
        kind: 'vaccines',
        name: 'STIKO (Robert Koch-Institut), NUVA',
        licence: 'CC BY 4.0',
        date: '2026-09-10',
        isDemo: false,
      },
    ]);
  });
});

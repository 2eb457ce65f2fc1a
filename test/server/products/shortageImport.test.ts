import {shortageImporter} from '../../../server/src/shortages/shortageImporter';
import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

const HEADER =
  'PZN;Bearbeitungsnummer;Referenzierte Erstmeldung;Meldungsart;Beginn;Ende;Datum der letzten Meldung;Grund';
const PZN = createPzn();
const FOLLOW_UP = {number: 'LE2', firstNumber: 'LE1', type: 'Änderungsmeldung', date: '01.03.2020'};

let api;

const formatReport = ({
  pzn = PZN,
  number = 'LE1',
  firstNumber = 'N/A',
  type = 'Erstmeldung',
  start = '01.02.2020',
  end = '31.12.2999',
  date = '01.02.2020',
}) => [pzn, number, firstNumber, type, start, end, date, 'Erhöhte Nachfrage'].join(';');

const importReports = (...reports) =>
  api.importContent(
    shortageImporter,
    'shortages.csv',
    Buffer.from([HEADER, ...reports.map(formatReport)].join('\n'), 'latin1'),
  );

const getShortage = async () => (await api.getProduct(PZN)).shortage;

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.importRows([{id: PZN, name: 'Dolomin'}]);
});

afterAll(() => api.stopApi());

it('shows a current shortage with its period and reason', async () => {
  await importReports({start: '01.02.2020', end: '31.12.2999'});

  expect(await getShortage()).toEqual({
    startDate: '2020-02-01',
    expectedEndDate: '2999-12-31',
    reason: 'Erhöhte Nachfrage',
  });
});

it('shows a shortage without an expected end', async () => {
  await importReports({end: 'N/A'});

  expect(await getShortage()).toMatchObject({expectedEndDate: null});
});

it.each([
  ['has ended', {end: '31.12.2020'}],
  ['has not begun', {start: '01.01.2999'}],
])('hides a shortage that %s', async (_description, report) => {
  await importReports(report);

  expect(await getShortage()).toBeNull();
});

it('prefers a follow-up report to the first report', async () => {
  await importReports({...FOLLOW_UP, end: '30.06.2998'}, {end: '31.12.2999'});

  expect(await getShortage()).toMatchObject({expectedEndDate: '2998-06-30'});
});

it('hides a shortage that a later report closes', async () => {
  await importReports({}, {...FOLLOW_UP, type: 'Abmeldung'});

  expect(await getShortage()).toBeNull();
});

it('removes a shortage that the new list omits', async () => {
  await importReports({pzn: PZN});

  await importReports({pzn: createPzn()});

  expect(await getShortage()).toBeNull();
});

it('keeps the previous list when the new one has no valid row', async () => {
  await importReports({pzn: PZN});

  await expect(importReports({pzn: '99999999'})).rejects.toThrow(/no valid shortages rows/);

  expect(await getShortage()).not.toBeNull();
});

it('refuses a UTF-8 file with a message that names the encoding', async () => {
  const content = [HEADER, formatReport({})].join('\n');

  await expect(api.importContent(shortageImporter, 'shortages.csv', content)).rejects.toThrow(
    /must be Windows-1252.*received UTF-8/,
  );
});

it.each([
  [{pzn: '00000000'}, 'PZN must be a valid PZN, received 00000000'],
  [{end: '01/02/2999'}, 'Ende must be DD.MM.YYYY, received 01/02/2999'],
  [{start: 'N/A'}, 'Beginn must be DD.MM.YYYY, received N/A'],
])('skips and reports the row %o', async (report, reason) => {
  const {skippedRows} = await importReports({}, report);

  expect(skippedRows).toEqual([{rowNumber: 3, reason}]);
});

it('lists each product with a current shortage once, also one that the catalogue lacks', async () => {
  const pzn = createPzn();
  await importReports({pzn, end: '30.06.2998'}, {pzn, number: 'LE2'}, {end: '31.12.2020'});

  expect((await api.getJson('/shortages')).body).toEqual([
    {
      productId: pzn,
      startDate: '2020-02-01',
      expectedEndDate: '2999-12-31',
      reason: 'Erhöhte Nachfrage',
    },
  ]);
});

it('refuses a list that omits most current shortages', async () => {
  const reports = Array.from({length: 5}, () => ({pzn: createPzn()}));
  await importReports(...reports);

  await expect(importReports(reports[0])).rejects.toThrow('--allow-deletions');

  expect((await api.getJson('/shortages')).body).toHaveLength(5);
});

import {readdirSync, readFileSync} from 'node:fs';

import {loadProductSummaries} from '../../benchmarks/server/products/searchQueries';
import {bfarmImporter} from '../../server/src/products/bfarm/bfarmImporter';
import {productCsvImporter} from '../../server/src/products/csv/productCsvImporter';
import {parseMedicationPlan} from '../../src/features/medicationPlans/medicationPlanParser';
import {assemblePlan} from '../../src/features/medicationPlans/planPages';
import {saveMedicationPlan} from '../../src/features/medicationPlans/planSaving';
import {listStoredMedications} from '../support/medicationBuilders';
import {answerQuestions, buildPlanImport, readPlanReview} from '../support/planBuilders';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';
import {startTestBrowser} from '../support/testBrowser';
import {createTestServices} from '../support/testServices';

const listFiles = (directory, extension) =>
  readdirSync(getRealDataPath(directory))
    .filter(name => name.endsWith(extension))
    .map(name => ({name, path: getRealDataPath(`${directory}/${name}`)}));

const SAMPLES = listFiles('medication-plans', '.xml').map(({name, path}) => {
  const bytes = readFileSync(path);
  return {name, text: bytes.toString(bytes.includes('ISO-8859-1') ? 'latin1' : 'utf8')};
});

let api;
let products;

beforeAll(async () => {
  api = await startTestApi();
  await api.importFile(productCsvImporter, getRealDataPath('products/trade-names.csv'));
  await api.importFile(bfarmImporter, listFiles('products', '.zip')[0].path);
  const pzns = SAMPLES.flatMap(({text}) =>
    parseMedicationPlan(text).medications.map(({pzn}) => pzn),
  );
  products = (await loadProductSummaries(api.databaseUrl)).filter(({id}) => pzns.includes(id));
});

afterAll(() => api?.stopApi());

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

describe.each(SAMPLES)('$name', ({name, text}) => {
  it('parses with every row', () => {
    const {medications, rows} = parseMedicationPlan(text);

    expect(medications).toHaveLength(countMatches(text, /<M\s/g));
    expect(rows).toHaveLength(countMatches(text, /<[MRX]\s/g));
  });

  it('has one medication for each medicine and recipe after it is saved twice', async () => {
    const {services} = await createTestServices();
    const page = parseMedicationPlan(text);
    const pages = SAMPLES.map(sample => parseMedicationPlan(sample.text));
    const plan = assemblePlan(
      page.pageCount === 1 ? [page] : pages.filter(({planId}) => planId === page.planId),
    );
    const planImport = buildPlanImport(plan, {products});

    await saveMedicationPlan(services, planImport);
    await saveMedicationPlan(services, planImport);

    const medications = await listStoredMedications(services);
    // Plan 0005 spreads one taper over six rows.
    const laterStepCount = name.includes('0005') ? 5 : 0;
    expect(medications).toHaveLength(
      plan.rows.filter(({kind}) => kind !== 'note').length - laterStepCount,
    );
    expect(medications.filter(({frequency}) => frequency?.kind === 'weekdays')).toHaveLength(
      countMatches(text, /\swo=/g),
    );
  });
});

const readPlan = sampleId =>
  assemblePlan(
    SAMPLES.filter(({name}) => name.includes(sampleId)).map(({text}) => parseMedicationPlan(text)),
  );

const scanPlan = async (services, sampleId) => {
  const plan = readPlan(sampleId);
  return answerQuestions(services, buildPlanImport(plan, {products}));
};

// Model-labelled from each plan's text: the 1-based rows that are taken every day without a condition.
describe.each([
  ['0001', [1, 2, 3, 4, 6], 0],
  ['0002', [1, 2], 1],
  ['0003', [1, 3, 4, 5, 7], 3],
  ['0004', [1, 2, 3], 2],
  ['0005', [1, 2, 3, 4, 5, 6, 7, 8], 6],
  ['0006', [1, 2, 3, 5, 7], 3],
  ['0007', [1, 2, 3, 4, 5], 2],
  ['0008', [1, 2, 3, 4], 1],
  ['0009', [1, 6], 5],
  ['0010', [1, 2, 3, 4, 5, 6], 1],
  ['0011', [], 0],
  ['0012', [], 0],
  ['hl7', [1, 2, 3, 4, 6], 0],
  ['v2.6', [1, 2, 3, 4, 5], 2],
  ['v2.7', [1, 2, 3, 4, 5], 3],
  ['v2.8', [1, 2, 3], 1],
])('sample %s with the catalogue', (sampleId, dailyRowNumbers, expectedQuestionCount) => {
  it('makes no other row daily without a question', async () => {
    const {services} = await createTestServices();

    const {rows} = await readPlanReview(services, buildPlanImport(readPlan(sampleId), {products}));

    const dailyRows = rows.filter(row => row.medication.regimen.phases[0]?.kind === 'daily');
    expect(dailyRowNumbers).toEqual(expect.arrayContaining(dailyRows.map(row => row.rowIndex + 1)));
  });

  it(`asks ${expectedQuestionCount} questions`, async () => {
    const {services} = await createTestServices();

    const {answers} = await scanPlan(services, sampleId);

    expect(Object.keys(answers)).toHaveLength(expectedQuestionCount);
  });

  it('asks none when it is scanned again', async () => {
    const {services} = await createTestServices();
    await saveMedicationPlan(services, await scanPlan(services, sampleId));

    expect((await scanPlan(services, sampleId)).answers).toEqual({});
  });
});

describe('in the browser', () => {
  let browser;
  let preview;

  beforeAll(async () => {
    browser = await startTestBrowser(api.url);
  });

  // The first page load compiles the app, which takes longer than the test itself.
  beforeAll(async () => {
    preview = await browser.openPreview();
    await preview.phone.getByLabel('Name', {exact: true}).waitFor();
  });

  afterAll(async () => {
    await browser?.stopBrowser();
  });

  it('turns the picture of a plan into doses in Today, sending only PZN prefixes', async () => {
    const {page, phone, consoleErrors} = preview;
    const requestUrls = [];
    page.on(
      'request',
      request => request.url().includes('/api/products') && requestUrls.push(request.url()),
    );
    const pressButton = name => phone.getByRole('button', {name}).click();
    await phone.getByLabel('Name', {exact: true}).fill('Jürgen');
    await pressButton('Get started');
    await pressButton(/^Medication/);
    await pressButton('Add medication');
    await pressButton('Scan a medication plan');

    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton('Scan image'),
    ]);
    await fileChooser.setFiles(listFiles('medication-plans', '.png')[0].path);
    await phone.getByText('1 medicine needs a schedule').waitFor();
    await pressButton('Save plan');
    await pressButton('Show names');
    await phone.getByRole('button', {name: 'Add medication'}).waitFor();
    await pressButton('Back');
    await pressButton('Today, 0 of 6 marked');

    await phone.getByRole('button', {name: /^Mark.*Ramipril/}).waitFor();
    expect(await phone.getByRole('button', {name: /^Mark.*Insulin/i}).count()).toBe(2);
    expect(requestUrls.filter(url => !/by-pzn-prefix\/\d{3}$/.test(url))).toEqual([]);
    expect(consoleErrors).toEqual([]);
  });
});

import {readdirSync, readFileSync} from 'node:fs';

import {loadProductSummaries} from '../../benchmarks/server/products/searchQueries';
import {assessDoping} from '../../server/src/doping/dopingAssessment';
import {bfarmImporter} from '../../server/src/products/bfarm/bfarmImporter';
import {productCsvImporter} from '../../server/src/products/csv/productCsvImporter';
import {shortageImporter} from '../../server/src/shortages/shortageImporter';
import {toMedicine} from '../../src/features/medications/comparison/medicineComparison';
import {matchPack} from '../../src/features/medications/packs/packMatches';
import {startCatalogueApi} from '../support/catalogueApi';
import {getRealDataPath} from '../support/realData';

let api;
let products;
let skippedRows;

const findFiles = (directory, pattern) =>
  readdirSync(getRealDataPath(directory))
    .filter(name => pattern.test(name))
    .map(name => getRealDataPath(`${directory}/${name}`));

beforeAll(async () => {
  api = await startCatalogueApi();
  const reports = [];
  for (const filePath of findFiles('products', /^(?!.*lieferengpass).*\.csv$/)) {
    reports.push(await api.importFile(productCsvImporter, filePath));
  }
  reports.push(await api.importFile(bfarmImporter, findFiles('products', /\.zip$/)[0]));
  skippedRows = reports.flatMap(report => report.skippedRows);
  products = await loadProductSummaries(api.databaseUrl);
});

afterAll(() => api.stopApi());

it('imports more than 94,000 products without skipping a row', () => {
  expect(products.length).toBeGreaterThan(94_000);
  expect(skippedRows).toEqual([]);
});

it('has no strength with a bare decimal point or a zero amount', () => {
  expect(products.filter(({strength}) => /(^|\s)([.,]\d|0 )/.test(strength))).toEqual([]);
});

it('has no substance name with registry markup', () => {
  const names = new Set(products.flatMap(({activeIngredients}) => activeIngredients));

  expect([...names].filter(name => /<\w+>|\s\(\(|\s\s|^$/.test(name))).toEqual([]);
});

it('warns of every beta blocker, beta-2 agonist and thiazide by its name stem', () => {
  const names = new Set(products.flatMap(({activeIngredients}) => activeIngredients));
  const classMembers = [...names].filter(name => /[^b]olol|[^s]terol|thiazid/.test(name));

  expect(classMembers.length).toBeGreaterThan(20);
  expect(
    classMembers.filter(name => !assessDoping({name, activeIngredients: [name]}).dopingWarning),
  ).toEqual([]);
});

it.each([
  ['04993736', {strength: null, registerStrength: '4 g'}],
  ['18752172', {strength: null}],
  ['07776465', {strength: null}],
  ['01170187', {strength: null}],
  ['00696289', {strength: null}],
  ['13360355', {strength: null, doseUnit: 'iu'}],
  ['13830039', {strength: null, doseUnit: 'iu'}],
  ['12902535', {strength: null}],
  ['00574994', {strength: null}],
  ['07590223', {strength: '10 mg'}],
  ['18196104', {name: 'Norspan 5 µg/h 7 Tage', strength: '5 µg/h'}],
  ['18723259', {strength: null, registerStrength: '50 mg / ml'}],
  ['01340554', {strength: null, registerStrength: '150 mg'}],
  ['01111061', {strength: null, registerStrength: '25 mg'}],
  ['12427838', {doseUnit: 'unit'}],
  ['00113744', {doseUnit: 'ml'}],
  ['00001353', {doseUnit: 'sachet'}],
  ['00315347', {doseUnit: 'injection'}],
  ['16729016', {dopingSubstances: ['Polygelin']}],
  ['04504306', {dopingSubstances: ['Morphin']}],
  ['00587761', {dopingRouteRule: 'localUse'}],
])('describes PZN %s as %j', async (pzn, expected) => {
  expect(await api.getProduct(pzn)).toMatchObject(expected);
});

it('has no syrup or patch whose strength is a bare amount', () => {
  const strengths = products
    .filter(({form}) => /^(Sirup|Suspension zum Einnehmen|transdermales Pflaster)$/.test(form))
    .flatMap(({strength}) => strength ?? []);

  expect(strengths.length).toBeGreaterThan(500);
  expect(strengths.filter(strength => !/[/%]/.test(strength))).toEqual([]);
});

it.each([
  ['Ramipril 5 mg of AbZ and Hexal', '01755640', '00761271', true],
  ['Metoprolol 100 mg, plain and modified release', '04751513', '03352283', false],
  ['two ibuprofen syrups without a reference quantity', '16205709', '09731739', false],
  ['Salofalk enemas of 2 g and 4 g', '08888692', '08888686', false],
])('decides on a replacement between %s', (_name, formerPzn, scannedPzn, canReplace) => {
  const [former, scanned] = [formerPzn, scannedPzn].map(pzn => products.find(({id}) => id === pzn));

  const match = matchPack(scanned, {...toMedicine(former), stockUnit: former.doseUnit});

  expect(match).toMatchObject({canReplace});
});

it('finds a pack by its EAN-13', async () => {
  const {id} = products.find(product => product.id.length === 13);

  expect((await api.getJson(`/products/by-barcode/${id}`)).body).toMatchObject([{id}]);
});

it('skips only the shortage reports without a valid PZN', async () => {
  const report = await api.importFile(shortageImporter, findFiles('products', /lieferengpass/)[0]);

  expect(report.importedRowCount).toBeGreaterThan(1000);
  expect(report.skippedRows.filter(({reason}) => !reason.startsWith('PZN'))).toEqual([]);
});

it('keeps the text of real leaflets', async () => {
  const rows = findFiles('leaflets/patient', /\.html$/).map((filePath, index) => ({
    id: products[index].id,
    leafletHtml: readFileSync(filePath, 'utf8'),
  }));

  await api.importRows(rows);

  for (const {id} of rows) {
    expect((await api.getProduct(id)).leafletHtml).toMatch(/Nebenwirkungen/i);
  }
});

import {readFile} from 'node:fs/promises';

import {pharmacySchema} from '@apobell/contract/pharmacies';
import OpeningHours from 'opening_hours';

import {runWithClient} from '../../server/src/database/writeTransaction';
import {dutyImporter} from '../../server/src/duties/dutyImporter';
import {estimateDistanceKm} from '../../server/src/geography/position';
import {localityImporter} from '../../server/src/localities/localityImporter';
import {overpassImporter} from '../../server/src/overpass/overpassImporter';
import {findByIds} from '../../server/src/pharmacies/pharmacyRepository';
import {canServe, getPharmacyStatus} from '../../src/features/pharmacies/pharmacyStatus';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';

const MINUTES_PER_WEEK = 7 * 24 * 60;
const SAMPLE_STEP_MINUTES = 841;

let api;
let elements;
let pharmacies;
let tagsById;

const readJson = async relativePath =>
  JSON.parse(await readFile(getRealDataPath(relativePath), 'utf8'));

const searchPharmacies = async q =>
  (await api.getJson(`/pharmacies?${new URLSearchParams({q})}`)).body;

const parseReferenceHours = value => {
  try {
    return new OpeningHours(value, {address: {country_code: 'de', state: 'Berlin'}});
  } catch {
    return null;
  }
};

beforeAll(async () => {
  api = await startTestApi();
  await api.importFile(localityImporter, getRealDataPath('localities/geonames-DE.txt'));
  const {skippedRows} = await api.importFile(
    overpassImporter,
    getRealDataPath('pharmacies/overpass-de.json'),
  );
  elements = (await readJson('pharmacies/overpass-de.json')).elements.filter(
    (_element, index) => !skippedRows.some(row => row.rowNumber === index + 1),
  );
  tagsById = new Map(elements.map(({type, id, tags}) => [`osm-${type}-${id}`, tags]));
  const rows = await runWithClient(api.databaseUrl, client =>
    findByIds(client, {lat: 0, lon: 0}, [...tagsById.keys()]),
  );
  pharmacies = rows.map(row => ({...row, duties: []}));
});

afterAll(() => api.stopApi());

it('stores all but 61 of the 17,083 elements as valid records', () => {
  expect(pharmacySchema.array().parse(pharmacies)).toHaveLength(17_022);
});

it('lists the pharmacies within 20 km of 10115, its own first', async () => {
  const response = await searchPharmacies('10115');

  const expectedElements = elements.filter(
    element => estimateDistanceKm(element.center ?? element, response.localities[0]) <= 20,
  );
  expect(response.pharmacies).toHaveLength(expectedElements.length);
  expect(response.pharmacies[0]).toMatchObject({postcode: '10115', stateCode: 'BE'});
});

it.each([
  ['Berlin', 'Berlin'],
  ['10115 Berlin', 'Berlin'],
  ['Hamburg', 'Hamburg'],
  ['Kiel', 'Kiel'],
  ['Muenchen', 'München'],
  ['münchen', 'München'],
  ['Frankfurt a. M.', 'Frankfurt am Main'],
  ['Rothenburg o. d. T.', 'Rothenburg ob der Tauber'],
  ['St. Wendel', 'Sankt Wendel'],
  ['Aue, Sachsen', 'Aue'],
])('resolves "%s" to the single locality %s', async (query, name) => {
  expect((await searchPharmacies(query)).localities).toMatchObject([{name}]);
});

it('offers both cities for Frankfurt', async () => {
  expect((await searchPharmacies('Frankfurt')).localities).toMatchObject([
    {name: 'Frankfurt am Main'},
    {name: 'Frankfurt (Oder)'},
  ]);
});

it('offers the towns named Neustadt with their district', async () => {
  const {localities} = await searchPharmacies('Neustadt');

  expect(localities.length).toBeGreaterThan(15);
  expect(localities).toContainEqual(
    expect.objectContaining({name: 'Neustadt in Holstein', district: 'Kreis Ostholstein'}),
  );
});

it.each(['Klocksin', '17194'])('gives the single nearest pharmacy for %s', async query => {
  const response = await searchPharmacies(query);

  const getDistanceKm = position => estimateDistanceKm(position, response.localities[0]);
  const [{lat, lon}] = elements
    .map(element => element.center ?? element)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
  expect(response.pharmacies).toMatchObject([{lat, lon, nearest: true}]);
});

it('agrees with opening_hours at 99.9% of the sampled times of an ordinary week', async ({
  annotate,
}) => {
  const values = new Set(elements.map(element => element.tags.opening_hours).filter(Boolean));
  const references = new Map([...values].map(value => [value, parseReferenceHours(value)]));
  let sampleCount = 0;
  let agreementCount = 0;

  for (const [index, pharmacy] of pharmacies.entries()) {
    const reference = references.get(tagsById.get(pharmacy.id).opening_hours);
    // Each pharmacy has its own offset, so that together they cover every minute of the week.
    for (
      let minute = index % SAMPLE_STEP_MINUTES;
      reference && minute < MINUTES_PER_WEEK;
      minute += SAMPLE_STEP_MINUTES
    ) {
      const instant = new Date(Date.parse('2027-01-18T00:00:00+01:00') + minute * 60_000);
      const wallClockTime = new Date(2027, 0, 18, 0, minute);
      const isOpen = canServe(getPharmacyStatus(pharmacy, instant));
      sampleCount++;
      agreementCount += Number(isOpen === reference.getState(wallClockTime));
    }
  }

  await annotate(`${agreementCount} of ${sampleCount} samples agree`);
  expect(agreementCount / sampleCount).toBeGreaterThanOrEqual(0.999);
});

it('opens on Good Friday exactly the pharmacies with explicit holiday hours', () => {
  const times = ['11:30', '15:00'].map(time => new Date(`2027-03-26T${time}:00+01:00`));

  const openPharmacies = pharmacies.filter(pharmacy =>
    times.some(time => canServe(getPharmacyStatus(pharmacy, time))),
  );

  const listHours = list => list.map(({id}) => tagsById.get(id).opening_hours ?? '');
  expect(openPharmacies).not.toEqual([]);
  expect(listHours(openPharmacies)).toEqual(
    listHours(pharmacies).filter(value => /PH(, ?S[au])* \d/.test(value)),
  );
});

it("imports the duty of gematik's example resources", async () => {
  const resources = await Promise.all(
    [
      'HealthcareService-PharmacyHealthCareServiceExample',
      'Location-PharmacyLocationExample',
      'Organization-PharmacyOrganizationExample',
    ].map(name => readJson(`duties/${name}.json`)),
  );
  const bundle = {resourceType: 'Bundle', entry: resources.map(resource => ({resource}))};

  await api.importContent(dutyImporter, 'bundle.json', JSON.stringify(bundle));

  const {rows} = await runWithClient(api.databaseUrl, client =>
    client.query('SELECT ends_at FROM duties'),
  );
  expect(rows).toEqual([{ends_at: new Date('2024-07-21T06:30:00Z')}]);
});

it("refuses the chamber's sample, whose positions and postcodes are placeholders", async () => {
  await expect(
    api.importFile(dutyImporter, getRealDataPath('duties/chamber-sample.xml')),
  ).rejects.toThrow('no valid duties rows');
});

it("imports the chamber's sample once it has a real postcode", async () => {
  const sample = await readFile(getRealDataPath('duties/chamber-sample.xml'), 'utf8');

  const report = await api.importContent(
    dutyImporter,
    'chamber.xml',
    sample.replace(/(?<=<zipCode>)[^<]+/g, '80331'),
  );

  expect(report).toEqual({importedRowCount: 9, skippedRows: []});
});

import {runWithClient} from '../../server/src/database/writeTransaction';
import {gazetteerImporter} from '../../server/src/localities/gazetteerImporter';
import {localityImporter} from '../../server/src/localities/localityImporter';
import {overpassImporter} from '../../server/src/overpass/overpassImporter';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';

let api;

const searchPharmacies = async q =>
  (await api.getJson(`/pharmacies?${new URLSearchParams({q})}`)).body;

beforeAll(async () => {
  api = await startTestApi();
  await api.importFile(localityImporter, getRealDataPath('localities/geonames-DE-2026.txt'));
  await api.importFile(gazetteerImporter, getRealDataPath('localities/geonames-gazetteer-DE.txt'));
  await api.importFile(overpassImporter, getRealDataPath('pharmacies/overpass-de.json'));
});

afterAll(() => api.stopApi());

it.each([
  ['Giesing', {town: 'München'}],
  ['Spandau', {town: 'Berlin'}],
  ['Steglitz', {town: 'Berlin'}],
  ['Porz', {town: 'Köln'}],
  ['Neukölln', {town: 'Berlin'}],
  ['Prenzlauer Berg', {town: 'Berlin'}],
  ['Schwabing', {town: 'München'}],
  ['München Schwabing', {name: 'Schwabing'}],
  ['Köln-Ehrenfeld', {name: 'Ehrenfeld', town: 'Köln'}],
  ['Entringen', {town: 'Ammerbuch'}],
  ['Berlin', {name: 'Berlin'}],
  ['Chemnitz', {name: 'Chemnitz'}],
  ['Halle (Saale)', {district: 'Kreisfreie Stadt Halle'}],
  ['Friedrichstraße 100, Berlin', {name: 'Berlin', correction: 'shortened'}],
  ['Adler Apotheke Dortmund', {name: 'Adler Apotheke', town: 'Dortmund'}],
])('lists pharmacies for "%s" around %j', async (q, expected) => {
  const {localities, pharmacies} = await searchPharmacies(q);

  expect(localities).toMatchObject([expected]);
  expect(pharmacies).not.toEqual([]);
});

it('places no pharmacy in a firm or an office', async () => {
  const {rows} = await runWithClient(api.databaseUrl, client =>
    client.query(`SELECT town FROM pharmacies WHERE town ~ 'GmbH| AG|Finanzamt|kasse\\M|Siemens'`),
  );

  expect(rows).toEqual([]);
});

it('does not list the prescription drop box on Hiddensee', async () => {
  const {pharmacies, alternativePharmacies} = await searchPharmacies('18565');

  const names = [...pharmacies, ...alternativePharmacies].map(pharmacy => pharmacy.name);
  expect(names).not.toEqual([]);
  expect(names.join()).not.toMatch(/Rezept/);
});

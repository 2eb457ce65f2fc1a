import {gazetteerImporter} from '../../../server/src/localities/gazetteerImporter';
import {localityImporter} from '../../../server/src/localities/localityImporter';
import {GAZETTEER_PLACES, importGazetteer} from '../../support/gazetteerFiles';
import {buildGeoNamesFile, buildOsmNode, setUpPharmacyApi} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const importPostalFile = content => api.importContent(localityImporter, 'DE.txt', content);

beforeEach(() => importGazetteer(api));

it('does not give a pharmacy the postcode and name of a firm next to it', async () => {
  const firmRow = buildGeoNamesFile([['13500', 'Kaufhaus AG', 'BE', 'Berlin', 52.59, 13.28]]);
  await importPostalFile(buildGeoNamesFile() + firmRow);

  await api.importPharmacies([buildOsmNode(1, {lat: 52.59, lon: 13.28})]);

  expect(await api.listPharmacies()).toMatchObject([{postcode: '10115', town: 'Berlin'}]);
});

it.each([
  ['Goslar Goslar', 'Goslar'],
  ['Goslar Goslar-Nord', 'Goslar Nord'],
])('does not repeat the town in "%s"', async (name, expectedName) => {
  const row = buildGeoNamesFile([['38640', name, 'NI', 'Goslar', 51.9, 10.43]]);

  await importPostalFile(buildGeoNamesFile() + row);

  expect(await api.findLocalities('38640')).toMatchObject([{name: expectedName}]);
});

it('keeps the boroughs when the postal file is imported again', async () => {
  await api.importLocalities();

  expect(await api.findLocalities('Spandau')).toMatchObject([{town: 'Berlin'}]);
});

it.each(['LK', 'PPLQ'])('ignores a gazetteer row with the feature code %s', async code => {
  await importGazetteer(api, [...GAZETTEER_PLACES, ['Wüstung', code, '13071078', 0, 53.6, 12.5]]);

  expect(await api.findLocalities('Wüstung')).toEqual([]);
});

it('refuses a postal file that lacks a state, and keeps its localities', async () => {
  const partialFile = buildGeoNamesFile([['80331', 'München', 'BY', 'München', 48.14, 11.57]]);

  await expect(importPostalFile(partialFile)).rejects.toThrow('--allow-deletions');
  expect(await api.findLocalities('10115')).toHaveLength(1);
});

it('refuses a gazetteer that lacks a state, and keeps its boroughs', async () => {
  await expect(importGazetteer(api, GAZETTEER_PLACES.slice(0, 4))).rejects.toThrow(
    '--allow-deletions',
  );
  expect(await api.findLocalities('Schwabing')).toHaveLength(1);
});

it('refuses the postal file as a gazetteer', async () => {
  await expect(api.importContent(gazetteerImporter, 'DE.txt', buildGeoNamesFile())).rejects.toThrow(
    'not a GeoNames gazetteer file: row 1 has 12 of 19',
  );
});

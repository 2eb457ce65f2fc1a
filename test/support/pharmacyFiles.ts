import Papa from 'papaparse';

import {runWithClient} from '../../server/src/database/writeTransaction';
import {dutyImporter} from '../../server/src/duties/dutyImporter';
import {localityImporter} from '../../server/src/localities/localityImporter';
import {overpassImporter} from '../../server/src/overpass/overpassImporter';
import {startTestApi} from './testApi';

export const BERLIN = {lat: 52.53, lon: 13.38};
export const KLOCKSIN = {lat: 53.64, lon: 12.54};
export const MUNICH = {lat: 48.14, lon: 11.57};

export const moveNorth = ({lat, lon}, distanceKm) => ({lat: lat + distanceKm / 111.195, lon});

const AREAS = [
  ['10115', 'Berlin', 'BE', 'Berlin', BERLIN.lat, BERLIN.lon],
  ['10117', 'Berlin', 'BE', 'Berlin', 52.52, 13.39],
  ['10961', 'Berlin Kreuzberg', 'BE', 'Berlin', 52.49, 13.4],
  ['16321', 'Bernau bei Berlin', 'BB', 'Barnim', 52.68, 13.59],
  ['17194', 'Klocksin', 'MV', 'Seenplatte', KLOCKSIN.lat, KLOCKSIN.lon],
  ['17194', 'Jabel', 'MV', 'Seenplatte', 53.54, 12.54],
  ['80331', 'München', 'BY', 'München', MUNICH.lat, MUNICH.lon],
  ['60311', 'Frankfurt am Main', 'HE', 'Frankfurt am Main', 50.11, 8.68],
  ['60594', 'Frankfurt am Main', 'HE', 'Frankfurt am Main', 50.1, 8.69],
  ['15230', 'Frankfurt (Oder)', 'BB', 'Frankfurt (Oder)', 52.34, 14.55],
  ['06108', 'Halle', 'ST', 'Halle', 51.48, 11.97],
  ['20095', 'Hamburg', 'HH', 'Hamburg', 53.55, 10],
  ['22145', 'Hamburg', 'SH', 'Stormarn', 53.62, 10.19],
  ['89073', 'Ulm', 'BW', 'Ulm', 48.4, 9.99],
  ['89231', 'Neu-Ulm', 'BY', 'Neu-Ulm', 48.38, 10.02],
];

export const buildGeoNamesFile = (areas = AREAS) =>
  areas
    .map(([postcode, name, stateCode, district, lat, lon]) =>
      ['DE', postcode, name, '', stateCode, '', '', district, '', lat, lon, '4\n'].join('\t'),
    )
    .join('');

export const buildOsmNode = (id, position = BERLIN, tags = {}) => ({
  type: 'node',
  id,
  ...position,
  tags: {amenity: 'pharmacy', name: 'Stadt-Apotheke', ...tags},
});

export const buildOverpassFile = (elements, fields = {}) => JSON.stringify({elements, ...fields});

/** A duty in Berlin from Monday 11 January 2027 to Tuesday. */
const buildRosterRow = (overrides = {}) => ({
  name: 'Stadt-Apotheke',
  street: '',
  postcode: '',
  phone: '',
  ...BERLIN,
  start: '2027-01-11 08:30',
  end: '2027-01-12 08:30',
  kind: '',
  ...overrides,
});

const buildRosterCsv = rows => Papa.unparse(rows.map(row => buildRosterRow(row)));

/**
 * Registers hooks that give each test an API with the localities above and no pharmacies. The
 * server's clock shows noon on Monday 11 January 2027.
 */
export const setUpPharmacyApi = () => {
  const api = {
    importLocalities: areas =>
      api.importContent(localityImporter, 'DE.txt', buildGeoNamesFile(areas), {
        allowDeletions: true,
      }),
    importPharmacies: (elements, fields) =>
      api.importContent(overpassImporter, 'pharmacies.json', buildOverpassFile(elements, fields)),
    importRoster: (rows, options) =>
      api.importContent(dutyImporter, 'roster.csv', buildRosterCsv(rows), options),
    searchPharmacies: async parameters =>
      (await api.getJson(`/pharmacies?${new URLSearchParams(parameters)}`)).body,
    findLocalities: async q => (await api.searchPharmacies({q})).localities,
    listPharmacies: async (parameters = BERLIN) =>
      (await api.searchPharmacies(parameters)).pharmacies,
  };
  beforeAll(async () => {
    Object.assign(api, await startTestApi());
  });
  beforeEach(async () => {
    vi.setSystemTime('2027-01-11T12:00:00+01:00');
    await runWithClient(api.databaseUrl, client =>
      client.query(
        'DELETE FROM duties; DELETE FROM roster_coverage; DELETE FROM pharmacies; DELETE FROM data_sources',
      ),
    );
    await api.importLocalities();
  });
  afterAll(async () => {
    vi.useRealTimers();
    await api.stopApi();
  });
  return api;
};

import {importGazetteer} from '../../support/gazetteerFiles';
import {
  BERLIN,
  buildOsmNode,
  moveNorth,
  MUNICH,
  setUpPharmacyApi,
} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

beforeEach(() => importGazetteer(api));

it.each([
  ['Spandau', {name: 'Spandau', town: 'Berlin', lat: 52.55}],
  ['Schwabing', {name: 'Schwabing', town: 'München', lat: 48.17}],
  ['München Schwabing', {name: 'Schwabing', lat: 48.17}],
  ['Altstadt, München', {name: 'Altstadt', town: 'München'}],
  ['Berlin-Kreuzberg', {name: 'Berlin Kreuzberg', lat: 52.5}],
  ['Berlin-Bernau', {name: 'Bernau bei Berlin'}],
  ['Klocksin Jabel', {name: 'Jabel'}],
  ['Blücherhof', {town: 'Klocksin', district: 'Seenplatte'}],
  ['17194 Klocksin OT Blücherhof', {name: 'Blücherhof', postcode: '17194'}],
])('resolves "%s" to one uncorrected hit', async (q, expected) => {
  const localities = await api.findLocalities(q);

  expect(localities).toMatchObject([expected]);
  expect(localities[0].correction).toBeUndefined();
});

it('offers boroughs of one name with their towns', async () => {
  expect(await api.findLocalities('Altstadt')).toMatchObject([{town: 'Berlin'}, {town: 'München'}]);
});

it('prefers a city to a hamlet of the same name, which it suggests', async () => {
  expect(await api.searchPharmacies({q: 'Berlin'})).toMatchObject({
    localities: [{district: 'Berlin'}],
    suggestions: [{town: 'Klocksin'}],
  });
});

it('corrects a typing error in a city and says so', async () => {
  expect(await api.findLocalities('Brelin')).toMatchObject([
    {name: 'Berlin', correction: 'corrected'},
  ]);
});

it('only suggests a corrected village', async () => {
  expect(await api.searchPharmacies({q: 'Klockzin'})).toMatchObject({
    localities: [],
    suggestions: [{name: 'Klocksin'}],
  });
});

it.each(['Berlin Alexanderplatz', 'Friedrichstraße 100, Berlin', 'Phantasie-Apotheke Berlin'])(
  'marks the city as a shortened hit for "%s"',
  async q => {
    expect(await api.findLocalities(q)).toMatchObject([{name: 'Berlin', correction: 'shortened'}]);
  },
);

describe('a pharmacy by name', () => {
  beforeEach(() =>
    api.importPharmacies([
      buildOsmNode(1, BERLIN, {name: 'Adler-Apotheke', 'addr:postcode': '10115'}),
      buildOsmNode(
        2,
        {lat: 52.55, lon: 13.2},
        {name: 'Adler Apotheke Spandau', 'addr:postcode': '13597'},
      ),
      buildOsmNode(3, moveNorth(MUNICH, 8), {name: 'Adler-Apotheke'}),
      buildOsmNode(4, MUNICH, {name: 'Apotheke am Dom'}),
    ]),
  );

  it.each([
    ['Adler Apotheke München', [3]],
    ['Adler Apotheke München (Isar)', [3]],
    ['München, Adlerapotheke', [3]],
    ['apotheke am dom muenchen', [4]],
    ['Adler-Apotheke 10115 Berlin', [1]],
    ['Adler Apotheke Berlin Spandau', [2]],
    ['Adler Apotheke Berlin', [1, 2]],
  ])('finds for "%s" the pharmacies %j', async (q, nodeIds) => {
    expect(await api.findLocalities(q)).toMatchObject(
      nodeIds.map(id => ({pharmacyId: `osm-node-${id}`})),
    );
  });

  it('does not take the name of a pharmacy for a village', async () => {
    expect(await api.findLocalities('Jabel-Apotheke')).toEqual([]);
  });
});

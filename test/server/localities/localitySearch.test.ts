import {buildOsmNode, moveNorth, MUNICH, setUpPharmacyApi} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

it.each([
  ['10115', 'Berlin'],
  ['10115 Berlin', 'Berlin'],
  ['Berlin, D-10115', 'Berlin'],
  ['99999 Berlin', 'Berlin'],
  ['17194 Jabel', 'Jabel'],
  ['17194 klocksin', 'Klocksin'],
  ['Berlin', 'Berlin'],
  ['Hamburg', 'Hamburg'],
  ['Ulm', 'Ulm'],
  ['Kreuzberg', 'Berlin Kreuzberg'],
  ['Muenchen', 'München'],
  ['münchen', 'München'],
  ['MUNCHEN', 'München'],
  ['Munich', 'München'],
  ['Frankfurt a. M.', 'Frankfurt am Main'],
  ['Frankfurt/Main', 'Frankfurt am Main'],
  ['Frankfurt an der Oder', 'Frankfurt (Oder)'],
  ['Friedrichstraße 100, Berlin', 'Berlin'],
  ['Unter den Linden 3-5 Berlin', 'Berlin'],
  ['Berlin Friedrichstr. 12a', 'Berlin'],
  ['Ulmer Straße, Hamburg', 'Hamburg'],
  ['Hauptstr. 5 17194 Klocksin', 'Klocksin'],
])('resolves "%s" to the single locality %s', async (query, name) => {
  expect(await api.findLocalities(query)).toMatchObject([{name}]);
});

it.each([
  ['Halle (Westfalen)', 'Halle', 'shortened'],
  ['Klock', 'Klocksin', 'corrected'],
  ['Berlim', 'Berlin', 'corrected'],
  ['Hamburrg', 'Hamburg', 'corrected'],
  ['Mnchen', 'München', 'corrected'],
  ['Mzenchen', 'München', 'corrected'],
  ['Frankfurt ma Main', 'Frankfurt am Main', 'corrected'],
])('only suggests for "%s" the locality %s without a gazetteer', async (q, name, correction) => {
  await api.importPharmacies([buildOsmNode(1)]);

  expect(await api.searchPharmacies({q})).toMatchObject({
    localities: [],
    suggestions: [{name, correction}],
    pharmacies: [],
  });
});

it.each(['Atlantis', '99999', '%', '_ _', "' OR 1=1 --", '\\', '💊', 'constructor'])(
  'finds nothing for "%s"',
  async query => {
    expect(await api.findLocalities(query)).toEqual([]);
  },
);

it('offers namesakes with their district, the larger first, and no pharmacies', async () => {
  await api.importPharmacies([buildOsmNode(1)]);

  expect(await api.searchPharmacies({q: 'Frankfurt'})).toMatchObject({
    localities: [
      {name: 'Frankfurt am Main', district: 'Frankfurt am Main', postcode: null},
      {name: 'Frankfurt (Oder)', district: 'Frankfurt (Oder)', postcode: '15230'},
    ],
    pharmacies: [],
  });
});

it('keeps distant namesakes of one district apart', async () => {
  await api.importLocalities([
    ['17001', 'Neudorf', 'MV', 'Seenplatte', 53.3, 12.5],
    ['17002', 'Neudorf', 'MV', 'Seenplatte', 53.8, 13.2],
  ]);

  expect(await api.findLocalities('Neudorf')).toHaveLength(2);
});

it('gives one hit for a postcode that spans several localities', async () => {
  expect(await api.findLocalities('17194')).toMatchObject([{postcode: '17194'}]);
});

it('centres a misplaced postcode on the pharmacies whose address has it', async () => {
  await api.importPharmacies([
    buildOsmNode(1, {lat: 48.22, lon: 11.5}, {'addr:postcode': '80331'}),
  ]);

  expect(await api.findLocalities('80331')).toMatchObject([{lat: 48.22, lon: 11.5}]);
});

it('does not centre a postcode on a pharmacy whose postcode is derived', async () => {
  await api.importPharmacies([buildOsmNode(1, moveNorth(MUNICH, 9))]);

  expect(await api.findLocalities('80331')).toMatchObject([MUNICH]);
});

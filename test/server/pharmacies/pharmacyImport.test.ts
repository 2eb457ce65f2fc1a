import {BERLIN, buildOsmNode, moveNorth, setUpPharmacyApi} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

it('converts a way with its address, contact details and hours', async () => {
  const {tags} = buildOsmNode(7, BERLIN, {
    'addr:street': 'Hauptstraße',
    'addr:housenumber': '1',
    'contact:phone': '030 23125-001',
    email: 'info@stadt.example',
    website: 'www.stadt.example',
    opening_hours: 'Mo 08:00-18:00',
  });

  await api.importPharmacies([{type: 'way', id: 7, center: BERLIN, tags}]);

  expect(await api.listPharmacies()).toMatchObject([
    {
      id: 'osm-way-7',
      ...BERLIN,
      street: 'Hauptstraße 1',
      phone: '+493023125001',
      email: 'info@stadt.example',
      web: 'https://www.stadt.example/',
      openingHours: [{weekday: 1, from: '08:00', to: '18:00'}],
    },
  ]);
});

it('completes a pharmacy that has only a position', async () => {
  await api.importPharmacies([buildOsmNode(1, BERLIN, {name: undefined})]);

  expect(await api.listPharmacies()).toMatchObject([
    {name: 'Apotheke', postcode: '10115', town: 'Berlin', stateCode: 'BE', openingHours: null},
  ]);
});

it('takes the state from the postcode when the nearest locality is across the border', async () => {
  const position = {lat: 48.396, lon: 9.997};
  await api.importPharmacies([buildOsmNode(1, position, {'addr:postcode': '89231'})]);

  expect(await api.listPharmacies(position)).toMatchObject([{town: 'Neu-Ulm', stateCode: 'BY'}]);
});

it.each([
  [{}, true],
  [{'addr:postcode': '10115'}, false],
])(
  'serves a pharmacy with the tags %j with isPostcodeDerived %s',
  async (tags, isPostcodeDerived) => {
    await api.importPharmacies([buildOsmNode(1, BERLIN, tags)]);

    expect(await api.listPharmacies()).toMatchObject([{isPostcodeDerived}]);
  },
);

it('removes control characters, which PostgreSQL refuses', async () => {
  await api.importPharmacies([buildOsmNode(1, BERLIN, {name: 'Adler\0Apotheke\n'})]);

  expect(await api.listPharmacies()).toMatchObject([{name: 'Adler Apotheke'}]);
});

it('reports each skipped element with its row number and reason', async () => {
  const report = await api.importPharmacies([
    buildOsmNode(1),
    buildOsmNode(1),
    buildOsmNode(2, {}),
    buildOsmNode(3, {lat: 0, lon: 0}),
    buildOsmNode(4, BERLIN, {amenity: 'cafe'}),
    buildOsmNode('five'),
  ]);

  expect(report).toEqual({
    importedRowCount: 1,
    skippedRows: [
      {rowNumber: 2, reason: 'osm-node-1 is a duplicate'},
      {rowNumber: 3, reason: expect.stringContaining('has no position')},
      {rowNumber: 4, reason: 'position of osm-node-3 must be in Germany, received 0, 0'},
      {rowNumber: 5, reason: 'osm-node-4 is not tagged as a pharmacy'},
      {rowNumber: 6, reason: expect.stringMatching(/^id: /)},
    ],
  });
});

it('reports a skipped locality with its row number and reason', async () => {
  const {skippedRows} = await api.importLocalities([
    ['10115', 'Berlin', 'BE', 'Berlin', 52.53, 13.38],
    ['101', 'Berlin', 'BE', 'Berlin', 52.53, 13.38],
  ]);

  expect(skippedRows).toEqual([
    {rowNumber: 2, reason: 'postcode must have 5 digits, received "101"'},
  ]);
});

it('publishes the source, the licence and the date of the extract', async () => {
  await api.importPharmacies([buildOsmNode(1)], {
    osm3s: {timestamp_osm_base: '2026-11-02T10:00:00Z'},
  });

  expect((await api.getJson('/sources')).body).toContainEqual({
    kind: 'pharmacies',
    name: 'OpenStreetMap contributors',
    licence: 'ODbL',
    date: '2026-11-02',
    isDemo: false,
  });
});

describe('a second import', () => {
  const otherNode = buildOsmNode(9, moveNorth(BERLIN, 3), {name: 'Adler-Apotheke'});
  const duties = [{kind: 'standby'}];

  it('removes a pharmacy that the file no longer has', async () => {
    await api.importPharmacies([buildOsmNode(1), otherNode]);

    await api.importPharmacies([otherNode]);

    expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-9'}]);
  });

  it('moves the duties of a created pharmacy to its new match', async () => {
    await api.importRoster([BERLIN]);

    await api.importPharmacies([buildOsmNode(1)]);

    expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-1', duties}]);
  });

  describe('after a roster', () => {
    beforeEach(async () => {
      await api.importPharmacies([buildOsmNode(1)]);
      await api.importRoster([{phone: '030 23125001'}]);
    });

    it('keeps the duties of a pharmacy whose position changed', async () => {
      await api.importPharmacies([buildOsmNode(1, moveNorth(BERLIN, 0.5))]);

      expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-1', duties}]);
    });

    it('keeps the duties of a pharmacy whose id changed', async () => {
      await api.importPharmacies([buildOsmNode(2)]);

      expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-2', duties}]);
    });

    it('keeps a removed pharmacy that has duties', async () => {
      await api.importPharmacies([otherNode]);

      expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-1', duties}, {duties: []}]);
    });

    it('drops a removed pharmacy whose duties are past', async () => {
      await api.importPharmacies([buildOsmNode(1), otherNode]);
      await api.importRoster([
        {
          name: 'Adler-Apotheke',
          lat: otherNode.lat,
          start: '2026-11-01 08:30',
          end: '2026-11-02 08:30',
        },
      ]);

      await api.importPharmacies([buildOsmNode(1)]);

      expect(await api.listPharmacies()).toMatchObject([{id: 'osm-node-1'}]);
    });

    it('keeps the phone number that the roster supplied', async () => {
      await api.importPharmacies([buildOsmNode(1)]);

      expect(await api.listPharmacies()).toMatchObject([{phone: '+493023125001'}]);
    });
  });
});

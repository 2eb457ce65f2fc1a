import {
  BERLIN,
  buildOsmNode,
  moveNorth,
  MUNICH,
  setUpPharmacyApi,
} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const NO_POSITION = {lat: -1, lon: -1};

const listNamesOnDuty = async position =>
  (await api.listPharmacies(position)).flatMap(({name, duties}) => duties.map(() => name)).sort();

describe('matching', () => {
  beforeEach(() =>
    api.importPharmacies([
      buildOsmNode(1, BERLIN, {name: 'Adler-Apotheke'}),
      buildOsmNode(2, moveNorth(BERLIN, 0.08), {name: 'Rathaus-Apotheke'}),
    ]),
  );

  it('assigns a duty by position and name', async () => {
    await api.importRoster([{name: 'Rathausapotheke', ...BERLIN}]);

    expect(await listNamesOnDuty()).toEqual(['Rathaus-Apotheke']);
  });

  it('assigns a duty without a position by postcode and name', async () => {
    await api.importRoster([{name: 'ADLER APOTHEKE', postcode: '10115', ...NO_POSITION}]);

    expect(await listNamesOnDuty()).toEqual(['Adler-Apotheke']);
  });

  it('creates a pharmacy that has no match', async () => {
    await api.importRoster([{name: 'Neue Apotheke', ...MUNICH}]);

    expect(await api.listPharmacies(MUNICH)).toMatchObject([
      {name: 'Neue Apotheke', stateCode: 'BY', openingHours: null, duties: [{kind: 'standby'}]},
    ]);
  });

  it('marks the position as approximate when only the postcode is known', async () => {
    await api.importRoster([{postcode: '80331', ...NO_POSITION}]);

    expect(await api.listPharmacies(MUNICH)).toMatchObject([
      {...MUNICH, isPositionApproximate: true},
    ]);
  });
});

it.each([
  [
    {...NO_POSITION, postcode: '99999'},
    'position "-1", "-1" is invalid and postcode "99999" is unknown',
  ],
  [{start: '01/02/2027 08:30'}, 'start must be a date and time'],
  [{end: '12.01.2027'}, 'end must be a date and time'],
  [{end: '2027-01-11 08:30'}, 'end must be after start'],
  [{end: '2072-01-12 08:30'}, 'within 16 days'],
  [{kind: 'holiday'}, 'kind must be standby or onCall, received "holiday"'],
])('skips and reports a row with %o', async (row, reason) => {
  expect(await api.importRoster([BERLIN, row])).toEqual({
    importedRowCount: 1,
    skippedRows: [{rowNumber: 3, reason: expect.stringContaining(reason)}],
  });
});

it('reads local times across the change to summer time', async () => {
  vi.setSystemTime('2027-03-27T12:00:00+01:00');
  await api.importRoster([{start: '27.03.2027 08:30', end: '28.03.2027 08:30'}]);

  expect((await api.searchPharmacies(BERLIN)).dutyRosterValidUntil).toBe(
    '2027-03-28T06:30:00.000Z',
  );
});

describe('a second roster', () => {
  it('changes nothing when it is the same file', async () => {
    await api.importRoster([BERLIN]);
    const expectedResponse = await api.searchPharmacies(BERLIN);

    await api.importRoster([BERLIN]);

    expect(await api.searchPharmacies(BERLIN)).toEqual(expectedResponse);
  });

  it('replaces the duties of its period, and the pharmacies created for them', async () => {
    await api.importRoster([{name: 'Old'}]);

    await api.importRoster([{name: 'New'}]);

    expect(await api.listPharmacies()).toMatchObject([{name: 'New'}]);
  });

  it('keeps the adjacent duties that overlap it at the handover', async () => {
    await api.importRoster([
      {name: 'Day 1', start: '2027-01-11 09:00', end: '2027-01-12 09:00'},
      {name: 'Day 3', start: '2027-01-13 08:00', end: '2027-01-14 08:00'},
    ]);

    await api.importRoster([{name: 'Day 2', start: '2027-01-12 08:30', end: '2027-01-13 08:30'}]);

    expect(await listNamesOnDuty()).toEqual(['Day 1', 'Day 2', 'Day 3']);
  });

  it('keeps the duties of another state when no source is named', async () => {
    await api.importRoster([{name: 'Isar-Apotheke', ...MUNICH}]);

    await api.importRoster([BERLIN]);

    expect(await listNamesOnDuty(MUNICH)).toEqual(['Isar-Apotheke']);
  });

  it('does not repeat a duty that another source also reports', async () => {
    await api.importRoster([BERLIN], {source: 'Chamber A'});

    await api.importRoster([BERLIN], {source: 'Chamber B'});

    expect(await listNamesOnDuty()).toEqual(['Stadt-Apotheke']);
  });
});

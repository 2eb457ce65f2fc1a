import {removeSource} from '../../../server/src/commands/removeSource';
import {buildOsmNode, moveNorth, setUpPharmacyApi} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const TOWNS = {
  Hamburg: {postcode: '20095', stateCode: 'HH', lat: 53.55, lon: 10},
  Kiel: {postcode: '24103', stateCode: 'SH', lat: 54.32, lon: 10.13},
  Essen: {postcode: '45127', stateCode: 'NW', lat: 51.46, lon: 7.01},
  Münster: {postcode: '48143', stateCode: 'NW', lat: 51.96, lon: 7.63},
  München: {postcode: '80331', stateCode: 'BY', lat: 48.14, lon: 11.57},
  Nürnberg: {postcode: '90402', stateCode: 'BY', lat: 49.45, lon: 11.08},
};
const PHARMACIES_PER_TOWN = 30;
const DUTIES_PER_DAY = 5;

const listIndexes = count => Array.from({length: count}, (_, index) => index);
const getDate = dayIndex => new Date(Date.UTC(2027, 0, 11 + dayIndex)).toISOString().slice(0, 10);

/** Day 0 is today, Monday 11 January 2027. */
const buildDuty = (town, pharmacyIndex, dayIndex) => ({
  name: `${town} ${pharmacyIndex}`,
  ...moveNorth(TOWNS[town], pharmacyIndex * 0.15),
  start: `${getDate(dayIndex)} 08:30`,
  end: `${getDate(dayIndex + 1)} 08:30`,
});

/** Pharmacies 0 to 4 serve on the first day, 5 to 9 on the second, and so on. */
const buildRoster = (town, dayCount, firstDayIndex = 0) =>
  listIndexes(dayCount * DUTIES_PER_DAY).map(index =>
    buildDuty(
      town,
      index % PHARMACIES_PER_TOWN,
      firstDayIndex + Math.floor(index / DUTIES_PER_DAY),
    ),
  );

/** Today's roster after pharmacy 0 has passed its duty to pharmacy 29. */
const buildSwappedRoster = town => buildRoster(town, 1).with(0, buildDuty(town, 29, 0));

const searchTown = town => api.searchPharmacies(moveNorth(TOWNS[town], 0));
const listNamesOnDuty = async town =>
  (await searchTown(town)).pharmacies.flatMap(({name, duties}) => duties.map(() => name));
const countDuties = async town => (await listNamesOnDuty(town)).length;
const getValidUntil = async town => (await searchTown(town)).dutyRosterValidUntil;
const listRosterSources = async () =>
  (await api.getJson('/sources')).body.filter(({kind}) => kind === 'duties').map(({name}) => name);

beforeEach(async () => {
  await api.importLocalities(
    Object.entries(TOWNS).map(([name, {postcode, stateCode, lat, lon}]) => [
      postcode,
      name,
      stateCode,
      name,
      lat,
      lon,
    ]),
  );
  await api.importPharmacies(
    Object.keys(TOWNS)
      .flatMap(town => listIndexes(PHARMACIES_PER_TOWN).map(index => buildDuty(town, index, 0)))
      .map(({name, lat, lon}, index) => buildOsmNode(index + 1, {lat, lon}, {name})),
  );
});

describe('a file that lacks stored duties', () => {
  beforeEach(() => api.importRoster(buildRoster('Hamburg', 18)));

  const firstTenth = buildRoster('Hamburg', 18)
    .sort((first, second) => first.name.localeCompare(second.name))
    .slice(0, 9);

  it('is refused when it is the first tenth of the roster, sorted by name', async () => {
    await expect(api.importRoster(firstTenth)).rejects.toThrow(
      'duties in HH on 2027-01-11: 3 of 5',
    );

    expect(await countDuties('Hamburg')).toBe(90);
  });

  const correction = [buildDuty('Hamburg', 29, 0), buildDuty('Hamburg', 29, 14)];

  it('is refused when it is a correction of two rows, 14 days apart', async () => {
    await expect(api.importRoster(correction)).rejects.toThrow('would delete 10 records and add 2');

    expect(await countDuties('Hamburg')).toBe(90);
  });

  it('replaces only its own two days with allowDeletions', async () => {
    await api.importRoster(correction, {allowDeletions: true});

    expect(await countDuties('Hamburg')).toBe(90 - 10 + 2);
  });

  it('is refused when it lists as many duties, but of other pharmacies', async () => {
    const secondPage = listIndexes(DUTIES_PER_DAY).map(index =>
      buildDuty('Hamburg', 20 + index, 0),
    );

    await expect(api.importRoster(secondPage)).rejects.toThrow('lacks 5 of their pharmacies');
  });

  it('is applied when it cancels one duty', async () => {
    await api.importRoster(buildRoster('Hamburg', 18).slice(1));

    expect(await countDuties('Hamburg')).toBe(89);
  });
});

describe('a faulty row', () => {
  const importWeekWithFirstRow = fields =>
    api.importRoster(buildRoster('Hamburg', 7).with(0, {...buildDuty('Hamburg', 0, 0), ...fields}));

  beforeEach(() => api.importRoster(buildRoster('Hamburg', 28)));

  it.each([
    [
      'a mistyped year',
      {start: '2028-01-11 08:30', end: '2028-01-12 08:30'},
      'received 2028-01-11',
    ],
    ['an unreadable date', {start: '11.O1.2027 08:30'}, 'start must be a date'],
    ['an unknown kind', {kind: 'Urlaub'}, 'kind must be'],
  ])('with %s is reported and deletes no duty', async (_description, fields, reason) => {
    const {skippedRows} = await importWeekWithFirstRow(fields);

    expect(skippedRows).toEqual([{rowNumber: 2, reason: expect.stringContaining(reason)}]);
    expect(await countDuties('Hamburg')).toBe(140);
  });

  it('that names no identifiable pharmacy stops an import that would lose a duty', async () => {
    await expect(importWeekWithFirstRow({lat: 'x'})).rejects.toThrow(
      'such as osm-node-1 Hamburg 0',
    );
  });
});

it('reads 03/02/2027 in the order that another row proves', async () => {
  await api.importRoster([
    {...buildDuty('Hamburg', 0, 0), start: '03/02/2027 08:30', end: '04/02/2027 08:30'},
    {...buildDuty('Hamburg', 1, 0), start: '25/01/2027 08:30', end: '26/01/2027 08:30'},
  ]);

  const [{duties}] = (await searchTown('Hamburg')).pharmacies;

  expect(duties).toMatchObject([{start: '2027-02-03T07:30:00.000Z'}]);
});

describe.each([
  ['Hamburg', 'Kiel'],
  ['Essen', 'Münster'],
])("the roster of %s's chamber with a row in %s", (town, neighbour) => {
  const importWithBorderRow = (pharmacyIndex = 0) =>
    api.importRoster([...buildRoster(town, 7), buildDuty(neighbour, pharmacyIndex, 0)]);

  it("keeps the neighbour's duties when no source is named", async () => {
    await api.importRoster(buildRoster(neighbour, 7));

    await importWithBorderRow();

    expect(await countDuties(neighbour)).toBe(35);
  });

  it("does not extend the neighbour's expired roster", async () => {
    await api.importRoster(buildRoster(neighbour, 2, -5));

    await importWithBorderRow();

    expect(await getValidUntil(neighbour)).toBe('2027-01-08T07:30:00.000Z');
  });

  it('loses that duty when the own chamber swaps it', async () => {
    await importWithBorderRow();

    await api.importRoster(buildSwappedRoster(neighbour), {source: 'Own chamber'});

    expect(await listNamesOnDuty(neighbour)).not.toContain(`${neighbour} 0`);
  });

  it('does not restore a duty that the own chamber swapped', async () => {
    await api.importRoster(buildSwappedRoster(neighbour), {source: 'Own chamber'});

    const {skippedRows} = await importWithBorderRow();

    expect(skippedRows).toMatchObject([
      {reason: expect.stringContaining('"Own chamber" does not list')},
    ]);
    expect(await listNamesOnDuty(neighbour)).not.toContain(`${neighbour} 0`);
  });

  it('replaces its earlier row while the neighbour has no roster', async () => {
    await importWithBorderRow(0);

    await importWithBorderRow(1);

    expect(await listNamesOnDuty(neighbour)).toEqual([`${neighbour} 1`]);
  });
});

it("ranks the own chamber above a neighbour that lists all of the chamber's duties", async () => {
  await api.importRoster(buildSwappedRoster('Hamburg'));

  await api.importRoster([...buildRoster('Kiel', 2), ...buildRoster('Hamburg', 1)]);

  expect(await listNamesOnDuty('Hamburg')).toEqual(
    [1, 2, 3, 4, 29].map(index => `Hamburg ${index}`),
  );
});

it("keeps the other area's duties when one area of a joint roster is imported again", async () => {
  await api.importRoster([
    ...buildRoster('Hamburg', 7),
    ...buildRoster('Kiel', 6),
    buildDuty('Kiel', 0, 6),
  ]);

  await api.importRoster(buildRoster('Hamburg', 7));

  expect(await countDuties('Kiel')).toBe(31);
});

it('replaces the duties and the credit of a source that was spelled another way', async () => {
  await api.importRoster(buildRoster('Hamburg', 1), {source: 'AK Hamburg'});

  await api.importRoster(buildSwappedRoster('Hamburg'), {source: 'Apothekerkammer Hamburg'});

  expect(await listNamesOnDuty('Hamburg')).not.toContain('Hamburg 0');
  expect(await listRosterSources()).toEqual(['Apothekerkammer Hamburg']);
});

it('keeps a week-long duty that reaches into the days of the next file', async () => {
  await api.importRoster([{...buildDuty('Kiel', 29, 0), end: `${getDate(7)} 08:30`}]);

  await api.importRoster(buildRoster('Kiel', 5, 2));

  expect(await listNamesOnDuty('Kiel')).toContain('Kiel 29');
});

describe('a roster of one district', () => {
  beforeEach(() => api.importRoster(buildRoster('München', 7)));

  it("survives the roster of the state's other district", async () => {
    await api.importRoster(buildRoster('Nürnberg', 7));

    expect(await countDuties('München')).toBe(35);
  });

  it('is not valid in the other district', async () => {
    expect(await getValidUntil('Nürnberg')).toBeNull();
  });

  it('loses no duty without allowDeletions, since it may be an excerpt', async () => {
    await expect(api.importRoster(buildRoster('München', 1).slice(1))).rejects.toThrow(
      '--allow-deletions',
    );
  });
});

describe('a file of duties from 20:00 to 22:00', () => {
  const eveningDuty = {
    ...buildDuty('Hamburg', 29, 0),
    start: '11.01.2027 20:00',
    end: '11.01.2027 22:00',
  };

  it('adds to the stored roster', async () => {
    await api.importRoster(buildRoster('Hamburg', 1));

    await api.importRoster([eveningDuty]);

    expect(await countDuties('Hamburg')).toBe(6);
  });

  it("replaces its source's earlier evening duty", async () => {
    await api.importRoster([
      {...buildDuty('Hamburg', 28, 0), start: eveningDuty.start, end: eveningDuty.end},
    ]);

    await api.importRoster([eveningDuty]);

    expect(await listNamesOnDuty('Hamburg')).toEqual(['Hamburg 29']);
  });

  it("survives the next import of another source's roster", async () => {
    await api.importRoster([eveningDuty], {source: 'Evening duties'});

    await api.importRoster(buildRoster('Hamburg', 1));

    expect(await listNamesOnDuty('Hamburg')).toContain('Hamburg 29');
  });

  it('is no roster for the night', async () => {
    await api.importRoster([eveningDuty]);

    expect(await getValidUntil('Hamburg')).toBeNull();
  });
});

describe('roster validity', () => {
  it('ends at the first gap', async () => {
    await api.importRoster([...buildRoster('Hamburg', 2), ...buildRoster('Hamburg', 2, 3)]);

    expect(await getValidUntil('Hamburg')).toBe('2027-01-13T07:30:00.000Z');
  });

  it('continues across consecutive files', async () => {
    await api.importRoster(buildRoster('Hamburg', 2));
    await api.importRoster(buildRoster('Hamburg', 2, 2));

    expect(await getValidUntil('Hamburg')).toBe('2027-01-15T07:30:00.000Z');
  });

  it('is not extended by a single row on the following day', async () => {
    await api.importRoster([...buildRoster('Hamburg', 2), buildDuty('Hamburg', 29, 2)]);

    expect(await getValidUntil('Hamburg')).toBe('2027-01-13T07:30:00.000Z');
  });

  it('is null before the first covered day', async () => {
    await api.importRoster(buildRoster('Hamburg', 2, 1));

    expect(await getValidUntil('Hamburg')).toBeNull();
  });
});

describe('30 hours after an import', () => {
  beforeEach(async () => {
    await api.importRoster(buildRoster('Hamburg', 3), {source: 'AK Hamburg', date: '2027-01-10'});
    vi.setSystemTime('2027-01-12T18:00:00+01:00');
  });

  it('a search reports the time of the import', async () => {
    expect((await searchTown('Hamburg')).dutyRosterUpdatedAt).toBe('2027-01-11T11:00:00.000Z');
  });

  it("/sources/status reports the source's age", async () => {
    expect((await api.getJson('/sources/status')).body.sources).toContainEqual(
      expect.objectContaining({name: 'AK Hamburg', dataAgeDays: 2, importAgeHours: 30}),
    );
  });

  it('/sources/status reports the roster end of each chamber area', async () => {
    const {rosters} = (await api.getJson('/sources/status')).body;

    expect(rosters.slice(0, 2)).toMatchObject([
      {chamberArea: 'BY', validUntil: null, remainingHours: 0, coveredDistrictCount: 0},
      {chamberArea: 'HH', validUntil: '2027-01-14T07:30:00.000Z', remainingHours: 38},
    ]);
  });
});

describe('removing a source', () => {
  beforeEach(async () => {
    await api.importRoster(buildRoster('Hamburg', 1), {source: 'AK Hamburg'});
    await api.importRoster(buildRoster('Kiel', 1), {source: 'AK SH'});
  });

  it('deletes its duties, its validity and its credit only', async () => {
    await removeSource(api.databaseUrl, 'duties', 'AK Hamburg');

    expect([await countDuties('Hamburg'), await countDuties('Kiel')]).toEqual([0, 5]);
    expect(await getValidUntil('Hamburg')).toBeNull();
    expect(await listRosterSources()).toEqual(['AK SH']);
  });

  it.each([
    ['duties', 'AK HH', '["AK Hamburg","AK SH"], received "AK HH"'],
    ['pharmacies', 'OpenStreetMap contributors', 'is the only credit'],
  ])('is refused for the %s source "%s"', async (kind, name, message) => {
    await expect(removeSource(api.databaseUrl, kind, name)).rejects.toThrow(message);
  });
});

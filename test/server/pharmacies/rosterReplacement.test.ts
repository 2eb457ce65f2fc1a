import {removeSource} from '../../../server/src/commands/removeSource';
import {
  buildDuty,
  buildRoster,
  buildSwappedRoster,
  DUTIES_PER_DAY,
  getDate,
  listIndexes,
  setUpRosterApi,
} from './rosterFixture';

const {api, searchTown, listNamesOnDuty, countDuties, getValidUntil, listRosterSources} =
  setUpRosterApi();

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

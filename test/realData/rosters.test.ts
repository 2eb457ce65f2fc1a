// No real roster is public, so these tests generate one for the real pharmacies.
import {readFile} from 'node:fs/promises';

import Papa from 'papaparse';

import {runWithClient} from '../../server/src/database/writeTransaction';
import {dutyImporter} from '../../server/src/duties/dutyImporter';
import {localityImporter} from '../../server/src/localities/localityImporter';
import {overpassImporter} from '../../server/src/overpass/overpassImporter';
import {getRealDataPath} from '../support/realData';
import {startTestApi} from '../support/testApi';

const ROTATION_DAY_COUNT = 20;
const ROSTER_DAY_COUNT = 15;

let api;
let roster;
let storedCount;

const queryRows = async (sql, values) =>
  (await runWithClient(api.databaseUrl, client => client.query(sql, values))).rows;
const countDuties = async () => (await queryRows('SELECT count(*)::integer FROM duties'))[0].count;
const hasDuty = async ({id, start}) =>
  (
    await queryRows(
      "SELECT FROM duties WHERE pharmacy_id = $1 AND starts_at AT TIME ZONE 'Europe/Berlin' = $2",
      [id, start],
    )
  ).length > 0;
const importRows = (rows, options) =>
  api.importContent(dutyImporter, 'roster.csv', Papa.unparse(rows), options);

const getHandover = dayIndex =>
  `${new Date(Date.UTC(2027, 0, 25 + dayIndex)).toISOString().slice(0, 10)} 08:30`;
const moveToDay = (row, dayIndex) => ({
  ...row,
  dayIndex,
  start: getHandover(dayIndex),
  end: getHandover(dayIndex + 1),
});
const listRowsOf = stateCode => roster.filter(row => row.stateCode === stateCode);
const swapFirstRows = ([first, second, ...otherRows]) => [
  moveToDay(first, second.dayIndex),
  moveToDay(second, first.dayIndex),
  ...otherRows,
];

beforeAll(async () => {
  vi.setSystemTime('2027-01-25T12:00:00+01:00');
  api = await startTestApi();
  await api.importFile(localityImporter, getRealDataPath('localities/geonames-DE.txt'));
  await api.importFile(overpassImporter, getRealDataPath('pharmacies/overpass-de.json'));
  const pharmacies = await queryRows(
    `SELECT id, name, lat, lon, state_code AS "stateCode" FROM pharmacies
     WHERE name IS NOT NULL ORDER BY md5(id)`,
  );
  roster = pharmacies
    .map((pharmacy, index) => moveToDay(pharmacy, index % ROTATION_DAY_COUNT))
    .filter(row => row.dayIndex < ROSTER_DAY_COUNT);
  await importRows(roster);
  storedCount = await countDuties();
  await queryRows(
    'CREATE TABLE initial_duties AS TABLE duties; CREATE TABLE initial_coverage AS TABLE roster_coverage',
  );
  return async () => {
    vi.useRealTimers();
    await api.stopApi();
  };
}, 240_000);

beforeEach(async () => {
  vi.setSystemTime('2027-01-25T12:00:00+01:00');
  await queryRows(`TRUNCATE duties, roster_coverage; INSERT INTO duties TABLE initial_duties;
    INSERT INTO roster_coverage TABLE initial_coverage`);
});

it("covers every district with the chambers' separate files", async () => {
  await queryRows('TRUNCATE duties, roster_coverage');

  for (const stateCode of new Set(roster.map(row => row.stateCode))) {
    await importRows(listRowsOf(stateCode));
  }

  const {rosters} = (await api.getJson('/sources/status')).body;
  expect(rosters.filter(area => area.coveredDistrictCount === area.districtCount)).toHaveLength(17);
  expect(await countDuties()).toBe(storedCount);
}, 240_000);

it.each([
  [
    'its first tenth, sorted by name',
    () =>
      roster
        .toSorted((first, second) => first.name.localeCompare(second.name))
        .slice(0, roster.length / 10),
  ],
  [
    'two rows, 14 days apart',
    () => [0, 14].map(dayIndex => listRowsOf('BE').find(row => row.dayIndex === dayIndex)),
  ],
])('refuses a roster cut to %s', async (_description, listRows) => {
  await expect(importRows(listRows())).rejects.toThrow('--allow-deletions');

  expect(await countDuties()).toBe(storedCount);
});

it("refuses Bavaria's roster without its southernmost 4%", async () => {
  const rows = listRowsOf('BY').toSorted((first, second) => second.lat - first.lat);

  await expect(importRows(rows.slice(0, rows.length * 0.96))).rejects.toThrow('--allow-deletions');
});

it("does not renew Berlin's expired roster by a correction of two rows", async () => {
  vi.setSystemTime('2027-02-09T12:00:00+01:00');

  await importRows(
    listRowsOf('BE')
      .slice(0, 2)
      .map(row => moveToDay(row, 15)),
  );

  const {body} = await api.getJson('/pharmacies?q=10115');
  expect(body.dutyRosterValidUntil).toBe('2027-02-09T07:30:00.000Z');
});

it.each([
  ['a mistyped year', {start: '2028-01-25 08:30', end: '2028-01-26 08:30'}],
  ['an unreadable date', {start: 'Montag'}],
])("loses no duty to a week's roster with %s", async (_description, fields) => {
  const week = roster.filter(row => row.dayIndex < 7);

  const {skippedRows} = await importRows(week.with(0, {...week[0], ...fields}));

  expect(skippedRows).toMatchObject([{rowNumber: 2}]);
  expect(await countDuties()).toBe(storedCount);
});

it('reads every row of a roster with dates such as 03/02/2027', async () => {
  const content = Papa.unparse(roster).replace(/2027-(\d\d)-(\d\d)/g, '$2/$1/2027');

  expect((await api.importContent(dutyImporter, 'roster.csv', content)).skippedRows).toEqual([]);
  expect(await countDuties()).toBe(storedCount);
});

it.each([
  ['HH', 'SH'],
  ['SH', 'HH'],
  ['NI', 'HB'],
  ['BB', 'BE'],
])("loses no duty to %s's roster with a row in %s", async (stateCode, neighbourCode) => {
  await importRows([...listRowsOf(stateCode), listRowsOf(neighbourCode)[0]]);

  expect(await countDuties()).toBe(storedCount);
});

it("does not renew an expired roster by a row in a neighbour's file", async () => {
  vi.setSystemTime('2027-02-09T12:00:00+01:00');
  const [{lat, lon}] = listRowsOf('SH');

  await importRows(
    [...listRowsOf('HH').slice(0, 20), listRowsOf('SH')[0]].map(row => moveToDay(row, 15)),
  );

  const {body} = await api.getJson(`/pharmacies?lat=${lat}&lon=${lon}`);
  expect(body.dutyRosterValidUntil).toBe('2027-02-09T07:30:00.000Z');
});

it("drops a swapped duty that another source and a neighbour's file still list", async () => {
  const [swappedRow] = listRowsOf('SH');

  await importRows(swapFirstRows(listRowsOf('SH')), {source: 'AK SH'});
  await importRows([...listRowsOf('HH'), swappedRow], {source: 'AK Hamburg'});

  expect(await hasDuty(swappedRow)).toBe(false);
  expect(await countDuties()).toBe(storedCount);
});

it('refuses an Overpass file of northern Germany', async () => {
  const {elements} = JSON.parse(
    await readFile(getRealDataPath('pharmacies/overpass-de.json'), 'utf8'),
  );
  const content = JSON.stringify({
    elements: elements.filter(element => (element.center ?? element).lat > 49),
  });

  await expect(api.importContent(overpassImporter, 'north.json', content)).rejects.toThrow(
    'pharmacies in BY',
  );
}, 240_000);

it('refuses a localities file without Saarland', async () => {
  const text = await readFile(getRealDataPath('localities/geonames-DE.txt'), 'utf8');

  await expect(
    api.importContent(localityImporter, 'DE.txt', text.replace(/^.*\tSaarland\t.*\n/gm, '')),
  ).rejects.toThrow('--allow-deletions');
});

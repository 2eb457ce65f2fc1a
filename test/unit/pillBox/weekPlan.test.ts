import {writeSetting} from '../../../src/features/core/settings/settingsRepository';
import {createI18n} from '../../../src/features/localisation/i18n';
import {PERIOD_TIMES_SETTING} from '../../../src/features/medicationPlans/periodTimes';
import {endMedication, pauseMedication} from '../../../src/features/medications/medicationActions';
import {belongsInBox} from '../../../src/features/pillBox/boxSuitability';
import {
  formatLineDates,
  listDayLines,
  mergeEqualLines,
} from '../../../src/features/pillBox/gridLines';
import {countPieces, readWeekPlan} from '../../../src/features/pillBox/weekPlan';
import {buildWeekdayPhase, storeMedicationList} from '../../support/longMedicationList';
import {buildDailyPhase, markDose, storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const MONDAY = '2027-01-11';
const i18n = createI18n('en');

let services;
let device;

beforeEach(async () => {
  ({services, device} = await createTestServices({
    profiles: [ANNA, BEN],
    deviceState: {currentTime: new Date('2027-01-10T15:00:00+01:00')},
  }));
});

const readPlan = (startDate = MONDAY) =>
  readWeekPlan(services.database, {profileId: ANNA.id, startDate}, device.getState());

/** Returns the first row's lines, such as `Mon–Wed: 1-0-½-0`. */
const readGrid = async (startDate = MONDAY) =>
  mergeEqualLines(listDayLines((await readPlan(startDate)).boxRows[0], i18n)).map(
    ({dates, cells}) =>
      `${formatLineDates(dates, 'shortWeekday', i18n)}: ${cells.map(cell => cell || 0).join('-')}`,
  );

const readTotals = async () =>
  (await readPlan()).boxRows.map(({medication, total}) => [medication.name, total.amount]);

const runAction = action =>
  services.database.runTransaction(transaction => action(transaction, 'ramipril', services.clock));

describe('the grid', () => {
  it('has one line for a daily medication', async () => {
    await storeMedication(services, {phases: [buildDailyPhase({'07:00': 1, '20:00': 0.5})]});

    expect(await readGrid()).toEqual(['Daily: 1-0-½-0']);
  });

  it('follows a taper to its end', async () => {
    const phases = [buildDailyPhase({'08:00': 2}, 3), buildDailyPhase({'08:00': 1}, 2)];
    await storeMedication(services, {startDate: MONDAY, phases});

    expect(await readGrid()).toEqual(['Mon–Wed: 2-0-0-0', 'Thu, Fri: 1-0-0-0']);
  });

  it('follows doses by weekday in a week from Thursday', async () => {
    await storeMedication(services, {phases: [buildWeekdayPhase('18:00', [1, 0.5, 0.5, 1])]});

    expect(await readGrid('2027-01-14')).toEqual(['Thu, Mon: 0-0-1-0', 'Tue, Wed: 0-0-½-0']);
  });

  it('follows a planned change', async () => {
    await storeMedication(services);
    await storeMedication(services, {times: ['08:00', '18:00']}, {earliestDate: '2027-01-14'});

    expect(await readGrid()).toEqual(['Mon–Wed: 1-0-0-0', 'Thu–Sun: 1-0-1-0']);
  });

  it('puts a dose at midnight into the night before', async () => {
    const phases = [buildDailyPhase({'00:00': 1, '08:00': 1, '16:00': 1}, 7)];
    await storeMedication(services, {startDate: MONDAY, startTime: '08:00', phases});

    expect(await readGrid()).toEqual(['Daily: 1-0-1-1']);
  });

  it('keeps two doses of one compartment apart', async () => {
    await storeMedication(services, {times: ['07:00', '10:00', '13:00']});

    expect(await readGrid()).toEqual(['Daily: 1 + 1-1-0-0']);
  });

  it('states the unit of tablets that are dosed in mg', async () => {
    await storeMedication(services, {doseUnit: 'mg', phases: [buildDailyPhase({'08:00': 10})]});

    expect(await readGrid()).toEqual(['Daily: 10 mg-0-0-0']);
  });

  it("uses the user's times of day", async () => {
    const times = {morning: '11:00', noon: '15:00', evening: '21:00', night: '01:00'};
    await services.database.runTransaction(transaction =>
      writeSetting(transaction, PERIOD_TIMES_SETTING, times),
    );
    await storeMedication(services, {times: ['11:00', '21:00']});

    expect(await readGrid()).toEqual(['Daily: 1-0-1-0']);
  });

  it("omits today's passed doses", async () => {
    await storeMedication(services, {times: ['08:00', '18:00']});

    expect(await readGrid('2027-01-10')).toEqual(['Sun: 0-0-1-0', 'Mon–Sat: 1-0-1-0']);
  });

  it('omits a dose that was skipped in advance', async () => {
    await storeMedication(services);
    await markDose(services, {date: MONDAY, state: 'skipped'});

    expect(await readGrid()).toEqual(['Tue–Sun: 1-0-0-0']);
  });
});

describe('the total', () => {
  it('adds half tablets', async () => {
    await storeMedication(services, {phases: [buildDailyPhase({'08:00': 1, '18:00': 0.5})]});

    expect(await readTotals()).toEqual([['Ramipril', 10.5]]);
  });

  it('is exactly 2 for six thirds', async () => {
    await storeMedication(services, {
      startDate: MONDAY,
      phases: [buildDailyPhase({'08:00': 0.333}, 6)],
    });

    expect(await readTotals()).toEqual([['Ramipril', 2]]);
  });

  it('is separate for each strength when that changes during the week', async () => {
    await storeMedication(services, {name: 'Ramipril 5 mg'});
    await storeMedication(services, {name: 'Ramipril 10 mg'}, {earliestDate: '2027-01-14'});

    expect(await readTotals()).toEqual([
      ['Ramipril 5 mg', 3],
      ['Ramipril 10 mg', 4],
    ]);
  });
});

it('lists a patch with its total outside the box', async () => {
  await storeMedication(services, {
    doseUnit: 'patch',
    startDate: MONDAY,
    frequency: {kind: 'interval', intervalDays: 3},
  });

  expect(await readPlan()).toMatchObject({
    boxRows: [],
    otherRows: [{total: {amount: 3, unit: 'patch'}}],
  });
});

it('names a paused medication without giving it doses', async () => {
  await storeMedication(services);
  await runAction(pauseMedication);

  expect(await readPlan()).toMatchObject({
    boxRows: [],
    medicationsWithoutDoses: [{status: 'paused'}],
  });
});

it('omits an ended medication', async () => {
  await storeMedication(services);
  await runAction(endMedication);

  expect(await readPlan()).toMatchObject({boxRows: [], medicationsWithoutDoses: []});
});

it("omits another person's medication", async () => {
  await storeMedication(services, {profileId: BEN.id});

  expect(await readPlan()).toMatchObject({boxRows: [], medicationsWithoutDoses: []});
});

it('counts 1½ and ½ tablets as three pieces, and a dose in mg as none', async () => {
  await storeMedicationList(services, [
    {phases: [buildDailyPhase({'08:00': 1.5})]},
    {phases: [buildDailyPhase({'08:00': 0.5})]},
    {doseUnit: 'mg', phases: [buildDailyPhase({'08:00': 20})]},
  ]);

  expect(countPieces(await readPlan(), 0)).toEqual([3, 0, 0, 0]);
});

it.each([
  ['Ramipril', null, 'tablet', true],
  ['Ramipril', null, 'Stück', true],
  ['Prednisolon', null, 'mg', true],
  ['Dekristol', 'capsule', 'iu', true],
  ['MTX Fertigspritze', null, 'mg', false],
  ['Novaminsulfon', null, 'drop', false],
  ['Spiriva', 'inhaler', 'capsule', false],
  ['Calcium Brausetabletten', 'tablet', 'tablet', false],
])(
  'decides for %s (form %s, unit %s) whether it goes into a box: %s',
  (name, formCategory, unit, expected) => {
    expect(belongsInBox({name, formCategory}, unit)).toBe(expected);
  },
);

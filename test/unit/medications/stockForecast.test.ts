import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {correctIntakeTime} from '../../../src/features/medications/intakes/intakeLogging';
import {
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {countStock, restockMedication} from '../../../src/features/medications/stock/stock';
import {readStockForecast} from '../../../src/features/medications/stock/stockForecast';
import {buildDailyPhase, markDose, storeMedication} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

/** By default, 30 tablets were counted on 1 January and 11 doses of one have been due since. */
const createFixture = async (overrides = {}) => {
  const fixture = await createMedicationFixture({stockCount: 30, ...overrides});
  const {services, device, readMedication} = fixture;
  const readFigures = async () => {
    const medication = await readMedication();
    const forecast = await readStockForecast(services.database, medication, device.getState());
    return {stockCount: medication.stockCount, ...forecast};
  };
  return {...fixture, readFigures};
};

describe('the expected stock', () => {
  it('is 0 a day after 20 unmarked tablets at two a day are used up', async () => {
    const {readFigures} = await createFixture({stockCount: 20, times: ['08:00', '20:00']});

    expect(await readFigures()).toMatchObject({stockCount: 20, expectedCount: 0, isLow: true});
  });

  it.each([
    ['a due dose is taken', {}, 29, 19, '2027-01-31'],
    ['a due dose is skipped', {state: 'skipped'}, 30, 20, '2027-02-01'],
    ['a dose is taken ahead', {date: '2027-01-12'}, 29, 18, '2027-01-31'],
    ['a dose is skipped ahead', {date: '2027-01-12', state: 'skipped'}, 30, 19, '2027-02-01'],
  ])(
    'counts each dose once when %s',
    async (_name, mark, stockCount, expectedCount, runOutDate) => {
      const {services, readFigures} = await createFixture();

      await markDose(services, mark);

      expect(await readFigures()).toMatchObject({stockCount, expectedCount, runOutDate});
    },
  );

  it('is not changed by the undo of a due dose', async () => {
    const {services, readFigures} = await createFixture();
    await markDose(services);

    await markDose(services, {state: null});

    expect(await readFigures()).toMatchObject({stockCount: 30, expectedCount: 19});
  });

  it('deducts each of the 731 unmarked doses of two years once', async () => {
    const {setTime, readFigures} = await createFixture({stockCount: 1000});

    setTime('2028-12-31T10:00');

    expect(await readFigures()).toMatchObject({expectedCount: 269});
  });

  it('does not fall during a pause', async () => {
    const {runAction, setTime, readFigures} = await createFixture();
    await runAction(pauseMedication, 'ramipril');
    setTime('2027-01-21T10:00');
    expect(await readFigures()).toMatchObject({expectedCount: 19, runOutDate: null});

    await runAction(resumeMedication, 'ramipril');

    expect(await readFigures()).toMatchObject({expectedCount: 19, runOutDate: '2027-02-10'});
  });

  it('deducts past doses with their former amount after a change of dose', async () => {
    const {services, readFigures} = await createFixture();

    await storeMedication(services, {phases: [buildDailyPhase({'08:00': 2})]});

    expect(await readFigures()).toMatchObject({expectedCount: 19, runOutDate: '2027-01-21'});
  });

  it('starts from the new count after a change of unit', async () => {
    const {services, setTime, readFigures} = await createFixture();
    const phases = [buildDailyPhase({'08:00': 5})];
    await storeMedication(services, {doseUnit: 'ml', phases, stockCount: 100});

    setTime('2027-01-13T10:00');

    expect(await readFigures()).toMatchObject({stockCount: 100, expectedCount: 90});
  });
});

describe('a count of 15 at 10:00', () => {
  const createCountedFixture = async overrides => {
    const fixture = await createFixture(overrides);
    await markDose(fixture.services, {date: '2027-01-09'});
    await fixture.runAction(countStock, 'ramipril', 15);
    return fixture;
  };

  it.each([
    ['taken', '2027-01-10'],
    ['skipped', '2027-01-10'],
    [null, '2027-01-09'],
  ])('stays when an earlier dose is set to %s', async (state, date) => {
    const {services, readFigures} = await createCountedFixture();

    await markDose(services, {date, state});

    expect(await readFigures()).toMatchObject({stockCount: 15, expectedCount: 15});
  });

  it('is reduced by the 08:00 dose only while its intake time is after the count', async () => {
    const {services, runAction, listDoses, readStock} = await createCountedFixture();
    const [dose] = await listDoses('2027-01-11');

    await markDose(services);
    expect(await readStock()).toBe(14);
    await runAction(correctIntakeTime, dose, dose.dueAt);
    expect(await readStock()).toBe(15);
  });

  it('stays when an as-needed dose is logged for 09:00', async () => {
    const {runAction, readStock} = await createCountedFixture(AS_NEEDED);
    const takenAt = new Date('2027-01-11T09:00+01:00');

    await runAction(logAsNeededDose, {medicationId: 'ramipril', takenAt});

    expect(await readStock()).toBe(15);
  });
});

describe('a restock of 50', () => {
  it.each([
    ['taken', 69],
    ['skipped', 70],
  ])('lets an earlier dose be marked as %s, which leaves %d', async (state, expectedCount) => {
    const {services, runAction, readFigures} = await createFixture();
    await runAction(restockMedication, 'ramipril', 50);

    await markDose(services, {state});

    expect(await readFigures()).toMatchObject({expectedCount});
  });

  it.each([5, null])('gives 50 after 11 unmarked doses from a stock of %s', async stockCount => {
    const {runAction, readFigures} = await createFixture({stockCount});

    await runAction(restockMedication, 'ramipril', 50);

    expect(await readFigures()).toMatchObject({stockCount: 50, expectedCount: 50});
  });

  it('books the first 40 of 70 unmarked daily doses', async () => {
    const {runAction, setTime, readFigures} = await createFixture({stockCount: 100});
    setTime('2027-03-11T10:00');

    await runAction(restockMedication, 'ramipril', 50);

    expect(await readFigures()).toMatchObject({stockCount: 110, expectedCount: 80});
  });
});

it.each([
  [{stockCount: 14}, '2027-01-15'],
  [{stockCount: 23, times: ['08:00', '20:00']}, '2027-01-12'],
  [{stockCount: 3, frequency: {kind: 'weekdays', weekdays: [1]}}, '2027-01-25'],
  [{stockCount: 4, phases: [buildDailyPhase({'08:00': 0.333})]}, '2027-01-13'],
  [{stockCount: 0}, '2027-01-12'],
  [{stockCount: 13, endDate: '2027-01-13'}, null],
  [{stockCount: 99_999}, null],
  [{stockCount: 3, ...AS_NEEDED}, null],
])('gives %j, counted on 1 January, the run-out date %s', async (overrides, runOutDate) => {
  const {readFigures} = await createFixture(overrides);

  expect(await readFigures()).toMatchObject({runOutDate});
});

it.each([
  [20, 1, false],
  [20, 10, true],
  [4, 1, true],
])(
  'rates an as-needed stock of %d after the use of %d as low: %s',
  async (stockCount, amount, isLow) => {
    const {runAction, readFigures} = await createFixture({...AS_NEEDED, stockCount});

    await runAction(logAsNeededDose, {medicationId: 'ramipril', amount});

    expect(await readFigures()).toMatchObject({isLow});
  },
);

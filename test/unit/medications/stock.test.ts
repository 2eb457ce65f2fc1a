import {
  logAsNeededDose,
  readAsNeededSummary,
  undoAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {restockMedication} from '../../../src/features/medications/stock/stock';
import {getRunOutDate} from '../../../src/features/medications/stock/stockForecast';
import {readClock} from '../../../src/shared/datetime/useCurrentTime';
import {
  buildDailyPhase,
  buildIntakeTime,
  markDose,
  storeMedication,
} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

describe('stock', () => {
  it('goes from 30 to 29, 30, 29 and 30 for taken, undo, taken and skipped', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 30});
    const stockCounts = [];

    for (const state of ['taken', null, 'taken', 'skipped']) {
      await markDose(services, {state});
      stockCounts.push(await readStock());
    }

    expect(stockCounts).toEqual([29, 30, 29, 30]);
  });

  it('is reduced once when a dose is confirmed twice', async () => {
    const {services, readStock, describeDay} = await createMedicationFixture({stockCount: 10});

    await Promise.all([markDose(services), markDose(services)]);

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 taken']);
    expect(await readStock()).toBe(9);
  });

  it('ignores a dose that is not scheduled', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});

    await markDose(services, {time: '09:00'});

    expect(await readStock()).toBe(10);
  });

  it('stops at zero, and an undo returns only what was deducted', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 0.5});

    await markDose(services);
    expect(await readStock()).toBe(0);
    await markDose(services, {state: null});
    expect(await readStock()).toBe(0.5);
  });

  it('loses exactly one tablet to three doses of a third', async () => {
    const {runAction, listDoses, readStock} = await createMedicationFixture({
      stockCount: 10,
      phases: [buildDailyPhase({'08:00': 0.333})],
    });

    await runAction(setDoseStates, await listDoses('2027-01-01', '2027-01-03'), 'taken');

    expect(await readStock()).toBe(9);
  });

  it('is discarded by a change of unit that brings no new count', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 7});

    await storeMedication(services, {doseUnit: 'mg'});

    expect(await readStock()).toBeNull();
  });

  it('is kept by an edit that omits it', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});
    await markDose(services);

    await storeMedication(services, {notes: 'White box'});

    expect(await readStock()).toBe(9);
  });

  it('is not changed by doses in a former unit', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});
    await markDose(services);
    await storeMedication(services, {doseUnit: 'ml', stockCount: 100});

    await markDose(services, {state: null});
    expect(await readStock()).toBe(100);
    await markDose(services, {date: '2027-01-10'});
    expect(await readStock()).toBe(100);
  });
});

describe('the threshold instant', () => {
  const REMINDER_AT_8 = {refillThreshold: 8, refillReminder: true};
  const CREATED_AT = '2026-12-31T23:00:00.000Z';
  const CURRENT_TIME = '2027-01-11T09:00:00.000Z';

  it('is set when ten doses of 0.2 reduce 10 to exactly 8', async () => {
    const {services, runAction, listDoses, readMedication} = await createMedicationFixture({
      ...REMINDER_AT_8,
      stockCount: 10,
      intakeTimes: [buildIntakeTime('08:00', {amount: 0.2})],
    });

    await runAction(setDoseStates, await listDoses('2027-01-01', '2027-01-09'), 'taken');
    expect(await readMedication()).toMatchObject({stockCount: 8.2, thresholdReachedAt: null});
    await markDose(services);
    expect(await readMedication()).toMatchObject({stockCount: 8, thresholdReachedAt: CURRENT_TIME});
  });

  it.each([
    ['is kept by a further dose', ({services}) => markDose(services), CREATED_AT],
    ['is kept by an edit', ({services}) => storeMedication(services, REMINDER_AT_8), CREATED_AT],
    [
      'is cleared by a restock',
      ({runAction}) => runAction(restockMedication, 'ramipril', 20),
      null,
    ],
    [
      'is renewed by a restock that stays low',
      ({runAction}) => runAction(restockMedication, 'ramipril', 1),
      CURRENT_TIME,
    ],
    ['is cleared by a pause', ({runAction}) => runAction(pauseMedication, 'ramipril'), null],
    [
      'is cleared with the reminder',
      ({services}) => storeMedication(services, {refillThreshold: 8}),
      null,
    ],
  ])('%s', async (_name, changeMedication, expected) => {
    const fixture = await createMedicationFixture({...REMINDER_AT_8, stockCount: 5});

    await changeMedication(fixture);

    expect((await fixture.readMedication()).thresholdReachedAt).toBe(expected);
  });

  it('is cleared by an undo that lifts the stock above the threshold', async () => {
    const {services, readMedication} = await createMedicationFixture({
      ...REMINDER_AT_8,
      stockCount: 9,
    });
    await markDose(services);

    await markDose(services, {state: null});

    expect((await readMedication()).thresholdReachedAt).toBeNull();
  });
});

describe('an as-needed dose', () => {
  it('logged at 22:00 is the last dose and the only one in 24 hours at 02:00', async () => {
    const {services, runAction, setTime, readStock} = await createMedicationFixture({
      ...AS_NEEDED,
      stockCount: 13,
    });
    for (const time of ['2027-01-11T02:00', '2027-01-11T22:00']) {
      setTime(time);
      await runAction(logAsNeededDose, {medicationId: 'ramipril'});
    }

    const summary = await readAsNeededSummary(
      services.database,
      'ramipril',
      new Date('2027-01-12T02:00:00+01:00'),
    );

    expect(summary).toMatchObject({
      lastLog: {date: '2027-01-11', time: '22:00', takenAt: '2027-01-11T21:00:00.000Z'},
      countIn24Hours: 1,
    });
    expect(await readStock()).toBe(11);
  });

  it('returns its amount once when it is undone twice', async () => {
    const {runAction, readStock} = await createMedicationFixture({...AS_NEEDED, stockCount: 12});
    const logId = await runAction(logAsNeededDose, {medicationId: 'ramipril', amount: 2});

    await runAction(undoAsNeededDose, logId);
    await runAction(undoAsNeededDose, logId);

    expect(await readStock()).toBe(12);
  });
});

describe('the run-out date on 11 January', () => {
  const readRunOutDate = async ({readMedication, services}) =>
    getRunOutDate(await readMedication(), readClock(services.clock));

  it.each([
    [{stockCount: 3}, '2027-01-14'],
    [{stockCount: 3, times: ['08:00', '20:00']}, '2027-01-12'],
    [{stockCount: 2, frequency: {kind: 'weekdays', weekdays: [1]}}, '2027-01-25'],
    [{stockCount: 0}, '2027-01-11'],
    [{stockCount: 3, endDate: '2027-01-13'}, null],
    [{stockCount: 99_999}, null],
    [{stockCount: 3, ...AS_NEEDED}, null],
    [{stockCount: null}, null],
  ])('for %j is %s', async (overrides, expected) => {
    expect(await readRunOutDate(await createMedicationFixture(overrides))).toBe(expected);
  });

  it('does not move when the dose of the day is taken', async () => {
    const fixture = await createMedicationFixture({stockCount: 3});

    await markDose(fixture.services);

    expect(await readRunOutDate(fixture)).toBe('2027-01-14');
  });
});

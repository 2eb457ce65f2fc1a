import fc from 'fast-check';

import {
  listAsNeededLogs,
  logAsNeededDose,
  undoAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {countStock, restockMedication} from '../../../src/features/medications/stock/stock';
import {readStockForecast} from '../../../src/features/medications/stock/stockForecast';
import {addDays, HOUR_MS} from '../../../src/shared/datetime/localDate';
import {getCurrentLocalDateTime} from '../../../src/shared/datetime/zonedTime';
import {storeMedication} from '../../support/medicationBuilders';
import {createMedicationFixture} from './medicationFixture';

const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 20};
const INITIAL_STOCK = 10;
const STOCK_SETTINGS = {refillThreshold: 5, refillReminder: true};

const amountArbitrary = fc.constantFrom(0.2, 0.333, 0.5, 1, 2.5);

const regimenArbitrary = fc.record({
  frequency: fc.constantFrom(
    {kind: 'daily'},
    {kind: 'weekdays', weekdays: [1, 2, 4, 5, 7]},
    {kind: 'interval', intervalDays: 2},
    {kind: 'cycle', intakeDays: 3, breakDays: 1},
    {kind: 'asNeeded'},
  ),
  intakeTimes: fc.uniqueArray(
    fc.record({
      time: fc.constantFrom('00:00', '08:00', '12:00', '18:00', '23:30'),
      amount: amountArbitrary,
      reminderOn: fc.boolean(),
    }),
    {minLength: 1, maxLength: 3, selector: ({time}) => time},
  ),
  startDate: fc.constantFrom('2026-12-01', '2027-01-01', '2027-01-08'),
});

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'mark',
    'mark',
    'mark',
    'pause',
    'end',
    'resume',
    'resume',
    'resume',
    'restock',
    'count',
    'logAsNeeded',
    'undoAsNeeded',
  ),
  elapsedHours: fc.integer({min: 0, max: 14}),
  regimen: regimenArbitrary,
  state: fc.constantFrom('taken', 'taken', 'skipped', null),
  doseIndex: fc.nat(5),
  amount: amountArbitrary,
});

const STEP_ACTIONS = {
  edit: ({services}, step) => storeMedication(services, {...STOCK_SETTINGS, ...step.regimen}),
  mark: async ({listDoses, runAction}, {doseIndex, state}, today) => {
    const doses = await listDoses(addDays(today, -1), addDays(today, 1));
    await runAction(setDoseStates, doses.slice(doseIndex, doseIndex + 2), state);
  },
  pause: ({runAction}) => runAction(pauseMedication, 'ramipril'),
  end: ({runAction}) => runAction(endMedication, 'ramipril'),
  resume: ({runAction}) => runAction(resumeMedication, 'ramipril'),
  restock: ({runAction}, {amount}) => runAction(restockMedication, 'ramipril', amount),
  count: ({runAction}, {amount}) => runAction(countStock, 'ramipril', amount * 10),
  logAsNeeded: ({runAction}, {amount}) =>
    runAction(logAsNeededDose, {medicationId: 'ramipril', amount}),
  undoAsNeeded: async ({services, runAction}, _step, today) => {
    const [log] = await listAsNeededLogs(services.database, {
      startDate: '2027-01-01',
      endDate: today,
    });
    await runAction(undoAsNeededDose, log?.id ?? 'missing');
  },
};

/** Calls `checkStep({...fixture, step, today, runStep})` for each step of random action sequences. */
const assertForEachStep = checkStep =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 15, maxLength: 25}), async steps => {
      const fixture = await createMedicationFixture({...STOCK_SETTINGS, stockCount: INITIAL_STOCK});
      const {clock} = fixture.services;
      for (const step of steps) {
        const currentTime = new Date(
          clock.getCurrentTime().getTime() + step.elapsedHours * HOUR_MS,
        );
        fixture.device.updateState({currentTime});
        const today = getCurrentLocalDateTime(clock).date;
        await checkStep({
          ...fixture,
          step,
          today,
          runStep: () => STEP_ACTIONS[step.kind](fixture, step, today),
        });
      }
    }),
    PROPERTY_OPTIONS,
  );

const readLedger = async ({database}) => {
  const [ledger] = await database.selectRows(
    `SELECT stock_thousandths AS stock,
       (SELECT TOTAL(deducted_thousandths) FROM intake_logs) +
       (SELECT TOTAL(deducted_thousandths) FROM as_needed_logs) AS deducted
     FROM medications`,
  );
  return ledger;
};

const readExpectedCount = async ({readMedication, services, device}) =>
  (await readStockForecast(services.database, await readMedication(), device.getState()))
    .expectedCount;

it('changes the stock only by the deductions of its logs, apart from counts and restocks', () =>
  assertForEachStep(async ({services, step, runStep}) => {
    const before = await readLedger(services);

    await runStep();

    const after = await readLedger(services);
    if (step.kind !== 'restock' && step.kind !== 'count') {
      expect(after.stock + after.deducted).toBe(before.stock + before.deducted);
    }
  }));

it('expects the counted amount after a count, and the added amount more after a restock', () =>
  assertForEachStep(async ({step, runStep, ...fixture}) => {
    const formerCount = await readExpectedCount(fixture);

    await runStep();

    const expected = {count: step.amount * 10, restock: formerCount + step.amount}[step.kind];
    if (expected !== undefined) {
      expect(await readExpectedCount(fixture)).toBeCloseTo(expected, 1);
    }
  }));

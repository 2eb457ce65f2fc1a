import fc from 'fast-check';

import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {saveMedicationPlan} from '../../../src/features/medicationPlans/planSaving';
import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {getLatestRegimen} from '../../../src/features/medications/medicationState';
import {regimenSchema} from '../../../src/features/medications/regimen/regimen';
import {setRegimenTimeZone} from '../../../src/features/medications/timeline/homeTime';
import {getScheduledAt} from '../../../src/features/medications/timeline/timeline';
import {addDays, DAY_MS, MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {MIN_WALL_CLOCK_TIME} from '../../../src/shared/datetime/wallClockTime';
import {getCurrentLocalDateTime} from '../../../src/shared/datetime/zonedTime';
import {buildRegimen, storeMedication} from '../../support/medicationBuilders';
import {
  answerQuestions,
  buildPlanImport,
  buildPlanXml,
  buildRow,
  OTHER_RAMIPRIL,
  RAMIPRIL,
  readPlanReview,
} from '../../support/planBuilders';
import {createMedicationFixture} from './medicationFixture';
import {createTimelineModel, MODEL_RANGE} from './timelineModel';

const SAMPLE_OPTIONS = {seed: 20270111, numRuns: Number(process.env.TIMELINE_SCENARIO_COUNT ?? 30)};

const CLOCK_ERROR_MS = 30 * DAY_MS;

const intakeTimesArbitrary = fc
  .uniqueArray(
    fc.record({
      time: fc.constantFrom('00:00', '08:00', '12:00', '20:00', '23:30'),
      amount: fc.constantFrom(0.5, 1, 2),
    }),
    {minLength: 1, maxLength: 3, selector: ({time}) => time},
  )
  .map(intakeTimes => intakeTimes.sort((first, second) => first.time.localeCompare(second.time)));

const phaseArbitrary = fc
  .record({
    intakeTimes: intakeTimesArbitrary,
    frequency: fc.constantFrom(
      {kind: 'daily'},
      {kind: 'daily'},
      {kind: 'daily'},
      ...[[1], [2], [6], [1, 4]].map(weekdays => ({kind: 'weekdays', weekdays})),
      ...[2, 3, 14].map(intervalDays => ({kind: 'interval', intervalDays})),
      {kind: 'cycle', intakeDays: 3, breakDays: 2},
      {kind: 'monthly', intervalMonths: 1},
      {kind: 'asNeeded'},
    ),
  })
  .map(shorthand => buildRegimen(shorthand).phases[0]);

const regimenArbitrary = fc
  .record({
    phases: fc.oneof(
      {arbitrary: fc.tuple(phaseArbitrary), weight: 3},
      fc.tuple(
        phaseArbitrary.map(phase => ({...phase, dayCount: 5})),
        phaseArbitrary,
      ),
    ),
    doseUnit: fc.constantFrom('tablet', 'tablet', 'tablet', 'mg'),
    startDate: fc.constantFrom('2026-12-13', '2026-12-31', '2027-01-08', '2027-01-12'),
    startTime: fc.constantFrom('00:00', '00:00', '12:00'),
    endDate: fc.constantFrom(null, null, null, '2027-01-15'),
  })
  .map(fields => regimenSchema.parse(buildRegimen(fields)));

const planAmountArbitrary = fc.constantFrom(undefined, '1/2', '1', '2');

/** The medicine from either of two makers, daily or weekly, in tablets or in mg. */
const planRowArbitrary = fc.record({
  p: fc.constantFrom(RAMIPRIL.id, OTHER_RAMIPRIL.id),
  m: planAmountArbitrary,
  v: planAmountArbitrary,
  h: planAmountArbitrary,
  wo: fc.constantFrom(undefined, undefined, 1, 2),
  du: fc.constantFrom('1', '1', '1', 'v'),
});

const createStepArbitrary = actions =>
  fc.record({
    action: fc.constantFrom(...actions),
    elapsedMinutes: fc.constantFrom(0, 10, 120, 230, 480, 840),
    clockError: fc.constantFrom(...Array(10).fill(null), 'ahead', 'beforeCreation'),
    regimen: regimenArbitrary,
    planRow: planRowArbitrary,
    startsNow: fc.constantFrom(false, false, false, true),
    state: fc.constantFrom('taken', 'taken', 'skipped'),
    doseIndex: fc.nat(8),
    timeZone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Tokyo'),
    homeZone: fc.constantFrom('Europe/Berlin', null),
  });

const createPauseRunner =
  (action, isPaused) =>
  async ({runAction, model, device}) => {
    await runAction(action, 'ramipril');
    model?.setPaused(isPaused, device.getState());
  };

/** Follows the plan in every question, and returns the review that the user saw before saving. */
const savePlanRows = async (services, rows) => {
  const plan = parseMedicationPlan(buildPlanXml({rows}));
  const planImport = await answerQuestions(
    services,
    buildPlanImport(plan, {continuations: {ramipril: false}}),
    ({kind}) => kind !== 'storedSchedule',
  );
  const review = await readPlanReview(services, planImport);
  await saveMedicationPlan(services, planImport);
  return review;
};

/** Each runs one action on the app and then, if the app accepted it, on the model. */
const ACTION_RUNNERS = {
  edit: async ({services, model, device, readMedication}, {regimen, startsNow}) => {
    const {timeZone} = getLatestRegimen(await readMedication());
    const confirmedStart = startsNow ? MIN_WALL_CLOCK_TIME : undefined;
    await storeMedication(services, {regimen: {...regimen, timeZone}}, {confirmedStart});
    model?.editRegimen(regimen, startsNow, device.getState());
  },
  saveAgain: async fixture =>
    ACTION_RUNNERS.edit(fixture, {regimen: getLatestRegimen(await fixture.readMedication())}),
  scanPlan: async ({services, model, device}, {planRow}) => {
    const [{medication, change}] = (await savePlanRows(services, [buildRow(planRow)])).rows;
    model?.editRegimen(regimenSchema.parse(medication.regimen), false, device.getState());
    if (change === 'added') {
      model?.setPaused(false, device.getState());
    }
  },
  scanEmptyPlan: async ({services, model, device}) => {
    const {omissions} = await savePlanRows(services, []);
    if (omissions.length > 0) {
      model?.setPaused(true, device.getState());
    }
  },
  pause: createPauseRunner(pauseMedication, true),
  end: createPauseRunner(endMedication, true),
  resume: createPauseRunner(resumeMedication, false),
  mark: async ({services, listDoses, runAction, model}, {doseIndex, state}) => {
    const today = getCurrentLocalDateTime(services.clock).date;
    const doses = await listDoses(addDays(today, -1), addDays(today, 1));
    const dose = doses[doseIndex % doses.length];
    if (dose && !dose.log) {
      await runAction(setDoseStates, [dose], state);
      model?.markDose(getScheduledAt(dose), state);
    }
  },
  travel: async ({device}, {timeZone}) => device.updateState({timeZone}),
  chooseHomeTime: ({runAction}, {homeZone}) => runAction(setRegimenTimeZone, 'ramipril', homeZone),
};

const CLOCK_CHECKED_ACTIONS = [
  'edit',
  'saveAgain',
  'pause',
  'end',
  'resume',
  'scanPlan',
  'scanEmptyPlan',
];

export const MODELLED_ACTIONS = [
  ...CLOCK_CHECKED_ACTIONS,
  'edit',
  'edit',
  'edit',
  'resume',
  'resume',
  'scanPlan',
  'mark',
  'mark',
  'travel',
];

const readState = async ({services, device, readMedication}) => {
  // Under home time, the last scheduled date can fall on the phone's next date.
  const query = {...MODEL_RANGE, endDate: addDays(MODEL_RANGE.endDate, 1), includesHidden: true};
  const doses = await listDueDoses(services.database, query, device.getState());
  return {
    medication: await readMedication(),
    doses: doses.filter(({scheduledDate}) => scheduledDate <= MODEL_RANGE.endDate),
  };
};

/** Both states are read under the correct clock. Only the action sees `step.clockError`. */
const runStep = async (fixture, step) => {
  const {device, model} = fixture;
  const currentTime = new Date(
    device.getState().currentTime.getTime() + step.elapsedMinutes * MINUTE_MS,
  );
  const clockError = CLOCK_CHECKED_ACTIONS.includes(step.action) ? step.clockError : null;
  const wrongTimes = {
    ahead: new Date(currentTime.getTime() + CLOCK_ERROR_MS),
    beforeCreation: new Date(0),
  };
  device.updateState({currentTime});
  const before = await readState(fixture);

  device.updateState({currentTime: wrongTimes[clockError] ?? currentTime});
  const result = ACTION_RUNNERS[step.action](fixture, step);
  await (clockError === 'beforeCreation' ? expect(result).rejects.toThrow('createdAt') : result);
  device.updateState({currentTime});

  const after = await readState(fixture);
  return {...step, clockError, currentTime, before, after, modelDoses: model?.describeDoses()};
};

/** Runs seeded random sequences of `actions`, and returns each step with its `before` and `after`. */
export const runScenarios = async (actions, {hasModel}) => {
  const stepsArbitrary = fc.array(createStepArbitrary(actions), {minLength: 15, maxLength: 20});
  const results = [];
  for (const [regimen, steps] of fc.sample(
    fc.tuple(regimenArbitrary, stepsArbitrary),
    SAMPLE_OPTIONS,
  )) {
    const model = hasModel ? createTimelineModel(regimen) : undefined;
    const fixture = {...(await createMedicationFixture({regimen})), model};
    for (const step of steps) {
      results.push(await runStep(fixture, step));
    }
  }
  return results;
};

import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {writePlanSource} from '../../../src/features/medicationPlans/planRepository';
import {buildDailyPhase} from '../../support/medicationBuilders';
import {buildPlanXml, buildRow, buildSection} from '../../support/planBuilders';
import {setUpPlanFixture} from './planFixture';

const {app, confirmPlan, readMedications, readReview, describeDoses, setTime, storeRamipril} =
  setUpPlanFixture();

const TAPER = {sections: [3, 2, 1].map(m => buildSection([buildRow({m})], {t: `Woche ${4 - m}`}))};
const ALTERNATING_DAYS = {rows: [buildRow({i: 'montags'}), buildRow({i: 'dienstags'})]};

it.each([
  ['a taper under three headings', TAPER],
  ['two rows with their days as advice', ALTERNATING_DAYS],
  ['a row that is printed twice', {rows: [buildRow(), buildRow()]}],
])('saves %s as one medication without a schedule', async (_name, planOptions) => {
  await confirmPlan(planOptions);

  expect(await readMedications()).toMatchObject([{frequency: null}]);
});

it('keeps the wording of every step in the intake advice', async () => {
  await confirmPlan(TAPER);

  const [{intakeAdvice}] = await readMedications();
  expect(intakeAdvice).toMatch(/^• Woche 1: 3 .*\n• Woche 2: 2 .*\n• Woche 3: 1 /);
});

it('prefills one phase for each step, and no duration', async () => {
  const {rows} = await readReview(TAPER);

  expect(rows[0].stepRegimen.phases).toEqual([
    buildDailyPhase({'08:00': 3}, NaN),
    buildDailyPhase({'08:00': 2}, NaN),
    buildDailyPhase({'08:00': 1}),
  ]);
});

it('keeps the entered steps and their end when the plan is scanned again', async () => {
  const [{stepRegimen}] = (await readReview(TAPER)).rows;
  const phases = stepRegimen.phases.map(phase => ({...phase, dayCount: 1}));
  await confirmPlan(TAPER, {edits: {0: {regimen: {...stepRegimen, phases}}}});

  await confirmPlan(TAPER);

  expect(await describeDoses('2027-01-20')).toEqual(['11 08:00 3', '12 08:00 2', '13 08:00 1']);
});

it('schedules a morning row and an evening row of one medicine', async () => {
  await confirmPlan({rows: [buildRow(), buildRow({m: undefined, v: '2'})]});

  expect(await describeDoses()).toEqual(['11 08:00 1', '11 18:00 2']);
});

it("does not repeat today's passed evening dose when a plan moves it to a row of its own", async () => {
  await confirmPlan({rows: [buildRow({v: '1'})]});
  setTime('2027-01-11T19:00');

  await confirmPlan({rows: [buildRow(), buildRow({m: undefined, v: '2'})]});

  expect(await describeDoses()).toEqual(['11 08:00 1', '11 18:00 1']);
});

it('keeps the entries that release 1.0.0 stored for each of the rows', async () => {
  const {rows} = parseMedicationPlan(buildPlanXml(ALTERNATING_DAYS));
  for (const [index, row] of rows.entries()) {
    const id = `row${index}`;
    await storeRamipril({id, frequency: {kind: 'weekdays', weekdays: [index + 1]}});
    await app.services.database.runTransaction(transaction =>
      writePlanSource(transaction, id, {row, dosingKey: '', isListed: true}),
    );
  }

  await confirmPlan(ALTERNATING_DAYS);

  expect(await describeDoses('2027-01-17')).toEqual(['11 08:00 1', '12 08:00 1']);
});

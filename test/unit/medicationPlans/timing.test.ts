import {
  PERIOD_TIMES_SETTING,
  toIntakeTimes,
} from '../../../src/features/medicationPlans/periodTimes';
import {mergeRowEdit} from '../../../src/features/medicationPlans/rowEdit';
import {readDosePreview} from '../../../src/features/medicationPlans/rowStart';
import {buildDailyPhase, listStoredMedications} from '../../support/medicationBuilders';
import {BISOPROLOL, buildRow, buildSection} from '../../support/planBuilders';
import {BEN} from '../../support/profileBuilders';
import {setUpPlanFixture, TODAY} from './planFixture';

const {
  app,
  savePlan,
  saveRow,
  confirmPlan,
  listQuestionKinds,
  readMedications,
  readReview,
  describeDoses,
  storeRamipril,
} = setUpPlanFixture();

const readPlanPreview = async plan => {
  const [row] = (await readReview(plan)).rows;
  return readDosePreview(app.services.database, row, {}, app.device.getState());
};

describe('a plan that stops one medicine and adds one, scanned at 10:00', () => {
  const plan = {rows: [buildRow({p: BISOPROLOL.id, m: 2, v: 2})]};

  beforeEach(() => saveRow({h: 1}));

  it('says that only the evening dose of the new one applies today', async () => {
    expect(await readPlanPreview(plan)).toMatchObject({
      passedDoses: [],
      remainingDoses: [{scheduledTime: '18:00'}],
    });
  });

  it('leaves no upcoming dose of the stopped one', async () => {
    await savePlan(plan);

    expect(await describeDoses()).toEqual(['11 08:00 1', '11 18:00 2']);
  });
});

describe('a passed morning dose that moves to the evening', () => {
  const plan = {rows: [buildRow({m: undefined, v: 1})]};

  beforeEach(() => storeRamipril());

  it('is shown as starting tomorrow', async () => {
    expect(await readPlanPreview(plan)).toMatchObject({
      remainingDoses: [],
      nextDose: {scheduledDate: '2027-01-12', scheduledTime: '18:00'},
    });
  });

  it('starts today when the user confirms that', async () => {
    const [{medication}] = (await readReview(plan)).rows;
    const [{startsAt}] = (await readPlanPreview(plan)).changeReview.alternatives;

    await savePlan(plan, {confirmedStarts: {ramipril: {regimen: medication.regimen, startsAt}}});

    expect(await describeDoses()).toEqual(['11 08:00 1', '11 18:00 1']);
  });
});

describe('clock times', () => {
  it('keeps an evening dose at 21:00 when only its amount changes', async () => {
    await saveRow({m: undefined, v: 10, du: 'p'});
    const [{id}] = await readMedications();
    await storeRamipril({id, doseUnit: 'iu', phases: [buildDailyPhase({'21:00': 10})]});

    await saveRow({m: undefined, v: 12, du: 'p'});

    expect(await describeDoses()).toEqual(['11 21:00 12']);
  });

  it.each([
    [['21:00'], [], ['evening'], ['21:00']],
    [['21:00'], [], ['evening', 'night'], ['18:00', '21:00']],
    [['08:00'], [], ['noon'], ['12:00']],
    [['19:00'], ['evening'], ['night'], ['22:00']],
    [['00:30', '11:00'], ['morning', 'night'], ['morning'], ['11:00']],
    [['22:00'], ['evening'], ['evening', 'night'], ['18:00', '22:00']],
  ])(
    'turns %j, stored for %j, for %j into %j',
    (storedTimes, earlierPeriods, periods, expectedTimes) => {
      const intakeTimes = toIntakeTimes(
        periods.map(period => ({period, amount: 1})),
        PERIOD_TIMES_SETTING.defaultValue,
        storedTimes.map(time => ({time, amount: 1})),
        earlierPeriods,
      );

      expect(intakeTimes.map(({time}) => time)).toEqual(expectedTimes);
    },
  );
});

describe.each(['2027-01-05', '2027-01-12'])('the end date %s and a long-term row', endDate => {
  const plan = {sections: [buildSection([buildRow()], {c: 412})]};

  it('raise a question', async () => {
    await storeRamipril({endDate});

    expect(await listQuestionKinds(plan)).toEqual(['continuation']);
  });

  it('raise a question when the earlier plan had the same row', async () => {
    await storeRamipril();
    await savePlan(plan);
    await storeRamipril({endDate});

    expect(await listQuestionKinds(plan)).toEqual(['continuation']);
  });

  it('continue without an end on yes', async () => {
    await storeRamipril({endDate});

    await confirmPlan(plan);

    expect(await describeDoses('2027-01-13')).toContain('13 08:00 1');
  });

  it('keep the end on no', async () => {
    await storeRamipril({endDate});

    await confirmPlan(plan, {declinedKinds: ['continuation']});

    expect(await readMedications()).toMatchObject([{endDate}]);
  });
});

it("starts an edited row today, without the first person's dates, after the person is switched", async () => {
  await storeRamipril({startDate: '2026-03-01', endDate: '2027-02-01'});
  const [{medication}] = (await readReview()).rows;
  const regimen = {...medication.regimen, phases: [buildDailyPhase({'19:00': 1})]};
  const edit = mergeRowEdit({}, medication, {...medication, regimen});

  await savePlan({}, {profile: BEN, edits: {0: edit}});

  expect(await listStoredMedications(app.services, {profileId: BEN.id})).toMatchObject([
    {startDate: TODAY, endDate: null, intakeTimes: [{time: '19:00'}]},
  ]);
});

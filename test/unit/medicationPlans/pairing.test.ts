import {listStoredDoses, markDose} from '../../support/medicationBuilders';
import {
  buildRow,
  OTHER_RAMIPRIL,
  RAMIPRIL,
  RAMIPRIL_COMBINATION,
  STRONGER_RAMIPRIL,
} from '../../support/planBuilders';
import {setUpPlanFixture, TODAY} from './planFixture';

const {
  app,
  savePlan,
  confirmPlan,
  listQuestionKinds,
  readMedications,
  readReview,
  describeDoses,
  storeRamipril,
} = setUpPlanFixture();

describe.each([
  ['a hand-entered "Ramipril 5 mg"', {name: 'Ramipril 5 mg', productId: null}],
  [
    "another maker's pack",
    {substances: ['Ramipril'], compositionKey: RAMIPRIL.compositionKey, formCategory: 'tablet'},
  ],
  ['a medication with a PZN but no substances', {name: 'Die Rote'}],
])('%s', (_description, details) => {
  const plan = {rows: [buildRow({p: OTHER_RAMIPRIL.id})]};

  beforeEach(async () => {
    await storeRamipril({...details, times: ['07:15'], stockCount: 30});
    await markDose(app.services, {date: '2027-01-11', time: '07:15'});
  });

  it('raises the question whether the row is the same', async () => {
    expect(await listQuestionKinds(plan)).toEqual(['sameMedicine']);
  });

  it('keeps its times, stock and history when it is', async () => {
    const [{stockCount}] = await readMedications();

    await confirmPlan(plan);

    expect(await readMedications()).toMatchObject([
      {id: 'ramipril', productId: OTHER_RAMIPRIL.id, stockCount},
    ]);
    expect(await listStoredDoses(app.services, TODAY, '2027-01-12')).toMatchObject([
      {time: '07:15', log: {state: 'taken'}},
      {time: '07:15', log: null},
    ]);
  });

  it('stays a separate entry when it is not', async () => {
    await confirmPlan(plan, {declinedKinds: ['sameMedicine']});

    expect(await readMedications()).toMatchObject([{status: 'active'}, {status: 'active'}]);
  });

  it('raises no question at the next scan', async () => {
    await confirmPlan(plan);

    expect(await listQuestionKinds(plan)).toEqual([]);
  });
});

it('pairs a PZN with an earlier row that named only the substance', async () => {
  await savePlan({rows: [buildRow({p: undefined, a: 'Delix'}, '<W w="Ramipril" s="5 mg"/>')]});

  expect(await listQuestionKinds()).toEqual(['sameMedicine']);
});

describe('another strength', () => {
  const plan = {rows: [buildRow({p: STRONGER_RAMIPRIL.id, m: undefined, v: 1})]};

  beforeEach(() => storeRamipril({name: 'Ramipril 5 mg', stockCount: 30}));

  it('raises the question whether it is a replacement', async () => {
    expect(await listQuestionKinds(plan)).toEqual(['replacement']);
  });

  it('adds no second dose today', async () => {
    await confirmPlan(plan);

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 18:00 1']);
  });

  it("takes the new name, and not the old strength's stock", async () => {
    await confirmPlan(plan);

    expect(await readMedications()).toMatchObject([{name: 'Ramipril 10 mg', stockCount: null}]);
  });
});

describe('a row that only shares a substance', () => {
  const combinationRow = buildRow({p: RAMIPRIL_COMBINATION.id, m: undefined, v: 1});

  it('names the medication that stays on the list', async () => {
    await storeRamipril({productId: null});

    expect((await readReview({rows: [combinationRow]})).rows).toMatchObject([
      {change: 'added', overlaps: [{name: 'Ramipril', substances: ['Ramipril']}]},
    ]);
  });

  it('names another row of the plan', async () => {
    const {rows} = await readReview({rows: [combinationRow, buildRow()]});

    expect(rows[0].overlaps).toEqual([{name: 'Ramipril 5 mg', substances: ['Ramipril']}]);
  });

  it('names no medication that the plan ends', async () => {
    await savePlan();

    expect((await readReview({rows: [combinationRow]})).rows).toMatchObject([{overlaps: []}]);
  });

  it("starts tomorrow when the ended medication's dose of today has passed", async () => {
    await savePlan();

    await savePlan({rows: [combinationRow]});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 18:00 1']);
  });
});

it('asks about a hand-entered medication whose end date has passed', async () => {
  await storeRamipril({productId: null, endDate: '2027-01-05'});

  expect(await listQuestionKinds()).toEqual(['sameMedicine', 'continuation']);
});

import {resolvePendingLookups} from '../../../src/features/medicationPlans/pendingLookups';
import {endMedication} from '../../../src/features/medications/medicationActions';
import {buildRegimen, markDose, storeMedication} from '../../support/medicationBuilders';
import {buildRow, METHOTREXATE, OTHER_METHOTREXATE} from '../../support/planBuilders';
import {setUpPlanFixture, TODAY} from './planFixture';

const {
  app,
  savePlan,
  saveRow,
  confirmPlan,
  listQuestionKinds,
  readMedications,
  describeDoses,
  setTime,
} = setUpPlanFixture();

const MONDAYS = {kind: 'weekdays', weekdays: [1]};
const MONDAY_DOSES = ['11 08:00 1', '18 08:00 1'];

describe('methotrexate that was taken on Monday at 08:00', () => {
  beforeEach(async () => {
    await saveRow({p: METHOTREXATE.id, wo: 1});
    await markDose(app.services, {medicationId: (await readMedications())[0].id});
  });

  describe.each([
    ['that evening', '2027-01-11T17:00', {wo: 1, m: undefined, v: 1}, '18 18:00 1'],
    ['the next day', '2027-01-12T07:00', {wo: 2}, '19 08:00 1'],
  ])('with another PZN of it scanned %s', (_when, scanTime, attributes, expectedDose) => {
    const plan = {rows: [buildRow({p: OTHER_METHOTREXATE.id, ...attributes})]};

    beforeEach(() => {
      setTime(scanTime);
    });

    it('stays one medication', async () => {
      await confirmPlan(plan);

      expect(await readMedications()).toMatchObject([
        {name: 'Arthrexal 10 mg', productId: OTHER_METHOTREXATE.id},
      ]);
    });

    it.each([
      ['online', {}],
      ['offline', {products: []}],
      ['as a separate entry', {declinedKinds: ['sameMedicine']}],
    ])('starts next week when saved %s', async (_mode, options) => {
      await confirmPlan(plan, options);

      expect(await describeDoses('2027-01-24')).toEqual(['11 08:00 1', expectedDose]);
    });

    it('starts next week after the user ended the first one', async () => {
      const {database, clock} = app.services;
      const [{id}] = await readMedications();
      await database.runTransaction(transaction => endMedication(transaction, id, clock));

      await confirmPlan(plan);

      expect(await describeDoses('2027-01-24')).toEqual(['11 08:00 1', expectedDose]);
    });
  });
});

it.each([
  ['online', {}],
  ['offline', {products: []}],
])('keeps a weekly schedule when a plan scanned %s states no weekday', async (_mode, options) => {
  await storeMedication(app.services, {name: 'MTX', frequency: MONDAYS});
  const plan = {rows: [buildRow({p: METHOTREXATE.id})]};
  expect(await listQuestionKinds(plan, options)).toEqual(['sameMedicine', 'storedSchedule']);

  await confirmPlan(plan, options);

  expect(await describeDoses('2027-01-24')).toEqual(MONDAY_DOSES);
});

describe.each([
  ['every day for methotrexate with no weekday', {p: METHOTREXATE.id}, {kind: 'daily'}],
  [
    'Monday to Saturday for a weekly row',
    {wo: 1},
    {kind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6]},
  ],
])('%s', (_choice, attributes, frequency) => {
  const plan = {rows: [buildRow(attributes)]};
  const edits = {0: {regimen: buildRegimen({frequency, startDate: TODAY})}};

  it('gives no dose until the warning is confirmed', async () => {
    expect(await listQuestionKinds(plan, {edits})).toEqual(['weeklyException']);

    await savePlan(plan, {edits});

    expect(await describeDoses('2027-01-12')).toEqual([]);
  });

  it('is saved once the warning is confirmed', async () => {
    await confirmPlan(plan, {edits});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 1']);
  });
});

describe('a methotrexate PZN with a morning dose, scanned offline', () => {
  const plan = {rows: [buildRow({p: METHOTREXATE.id})]};

  it('gives no dose without a confirmation', async () => {
    await savePlan(plan, {products: []});

    expect(await describeDoses('2027-01-18')).toEqual([]);
  });

  it('is named, and loses a confirmed daily schedule, once online', async () => {
    await confirmPlan(plan, {products: []});

    const findings = await resolvePendingLookups(app.services);

    expect(findings).toMatchObject([{kind: 'weekly'}]);
    expect(await readMedications()).toMatchObject([{name: 'Rheumarex 10 mg'}]);
    expect(await describeDoses('2027-01-18')).toEqual(['11 08:00 1']);
  });

  it('keeps a weekly schedule once online', async () => {
    const edits = {0: {regimen: buildRegimen({frequency: MONDAYS, startDate: TODAY})}};
    await savePlan(plan, {products: [], edits});

    await resolvePendingLookups(app.services);

    expect(await describeDoses('2027-01-24')).toEqual(MONDAY_DOSES);
  });
});

import {endMedication, pauseMedication} from '../../../src/features/medications/medicationActions';
import {buildRegimen, markDose} from '../../support/medicationBuilders';
import {
  BISOPROLOL,
  buildRow,
  buildSection,
  IBUPROFEN,
  METHOTREXATE,
  RAMIPRIL,
} from '../../support/planBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {FREE_TEXT_ROW, setUpPlanFixture, TODAY} from './planFixture';

const {
  app,
  confirmPlan,
  savePlan,
  saveRow,
  readMedications,
  readReview,
  describeDoses,
  storeRamipril,
} = setUpPlanFixture();

describe('a later plan', () => {
  it('reports added, changed, unchanged and removed rows', async () => {
    await savePlan({
      rows: [buildRow({p: RAMIPRIL.id}), buildRow({p: BISOPROLOL.id}), buildRow({p: IBUPROFEN.id})],
    });

    const review = await readReview({
      rows: [
        buildRow({p: METHOTREXATE.id}),
        buildRow({p: BISOPROLOL.id, v: 1}),
        buildRow({p: RAMIPRIL.id}),
      ],
    });

    expect(review.rows.map(({change}) => change)).toEqual(['added', 'changed', 'unchanged']);
    expect(review.omissions).toMatchObject([
      {medication: {productId: IBUPROFEN.id}, isRemoved: true},
    ]);
  });

  it('changes nothing when it is the same plan, scanned offline', async () => {
    const sections = [
      buildSection([buildRow(), buildRow({p: undefined}), '<R t="Zinkpaste"/>']),
      ...['3', '2', '1'].map(m => buildSection([buildRow({p: 9, m})], {t: `Stufe ${m}`})),
    ];
    await savePlan({sections});
    const expectedTables = await readAllTables(app.services.database);

    await savePlan({sections}, {products: []});

    expect(await readAllTables(app.services.database)).toEqual(expectedTables);
  });

  it("removes a daily schedule at once, tonight's dose too, when the row turns weekly", async () => {
    await saveRow({v: 1});

    await saveRow({wo: 5});

    expect(await describeDoses('2027-01-18')).toEqual(['11 08:00 1', '15 08:00 1']);
  });

  it('removes a daily schedule at once when the row turns to free text', async () => {
    await saveRow({v: 1});

    await savePlan({rows: [FREE_TEXT_ROW]});

    expect(await describeDoses('2027-01-18')).toEqual(['11 08:00 1']);
  });

  it('adds no second dose today when a taken dose moves to the evening', async () => {
    await storeRamipril();
    await markDose(app.services);

    await saveRow({m: undefined, v: 1});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 18:00 1']);
  });

  it('adds no passed dose today for a row that may replace an ended one', async () => {
    await saveRow({p: RAMIPRIL.id});

    await saveRow({p: BISOPROLOL.id, m: 2});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 2']);
  });

  it.each([
    ['keeps', 'nach Messwert', {kind: 'asNeeded'}],
    ['stops', 'höchstens 2', null],
  ])('%s a chosen schedule when the free text reads "%s"', async (_result, t, frequency) => {
    const regimen = buildRegimen({frequency: {kind: 'asNeeded'}, startDate: TODAY});
    await savePlan({rows: [FREE_TEXT_ROW]}, {edits: {0: {regimen}}});

    await saveRow({m: undefined, t});

    expect(await readMedications()).toMatchObject([{frequency}]);
  });

  it("replaces the earlier plan's advice", async () => {
    await saveRow({i: 'vor dem Essen'});

    await saveRow({i: 'nach dem Essen'});

    expect(await readMedications()).toMatchObject([{intakeAdvice: 'nach dem Essen'}]);
  });

  it('supplies the name of a row that was saved offline', async () => {
    await savePlan({}, {products: []});

    await savePlan();

    expect(await readMedications()).toMatchObject([{name: 'Ramipril 5 mg'}]);
  });

  it("drops the earlier pack's strength from the name when the new PZN is unresolved", async () => {
    await saveRow({a: 'Ramipril'});

    await saveRow({a: 'Ramipril', p: 9});

    expect(await readMedications()).toMatchObject([{name: 'Ramipril', productId: '00000009'}]);
  });

  it('stops a daily schedule when a row saved offline turns out to be methotrexate', async () => {
    const rows = [buildRow({p: METHOTREXATE.id})];
    await confirmPlan({rows}, {products: []});

    await savePlan({rows}, {products: [METHOTREXATE]});

    expect(await readMedications()).toMatchObject([{frequency: null}]);
  });

  it('continues a removed row that the user keeps, also at the next scan', async () => {
    await savePlan();
    const [{id}] = await readMedications();

    await savePlan({rows: []}, {continuations: {[id]: true}});
    await savePlan({rows: []});

    expect(await readMedications()).toMatchObject([{status: 'active'}]);
  });

  it('restarts a medication that an earlier plan removed', async () => {
    await savePlan();
    await savePlan({rows: []});

    await savePlan();

    expect(await readMedications()).toHaveLength(1);
    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 1']);
  });

  it.each([
    ['paused', pauseMedication],
    ['ended', endMedication],
  ])('does not resume an unchanged medication that the user %s', async (status, stopMedication) => {
    const {database, clock} = app.services;
    await savePlan();
    const [{id}] = await readMedications();
    await database.runTransaction(transaction => stopMedication(transaction, id, clock));

    await savePlan();

    expect(await readMedications()).toMatchObject([{status}]);
  });

  it('is saved completely or not at all', async () => {
    await savePlan({rows: [buildRow({p: RAMIPRIL.id}), buildRow({p: BISOPROLOL.id})]});

    await expectAtomicAction(app, () =>
      savePlan({rows: [buildRow({p: BISOPROLOL.id, v: 1}), buildRow({p: IBUPROFEN.id})]}),
    );
  });
});

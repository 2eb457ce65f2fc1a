import {listDueDoses} from '../../../src/features/intakes/dueDoses';
import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {PERIOD_TIMES_SETTING} from '../../../src/features/medicationPlans/periodTimes';
import {readProfileRecords, reviewPlan} from '../../../src/features/medicationPlans/planReview';
import {saveMedicationPlan} from '../../../src/features/medicationPlans/planSaving';
import {getRowEdit} from '../../../src/features/medicationPlans/rowEdit';
import {endMedication, pauseMedication} from '../../../src/features/medications/medicationActions';
import {listMedications} from '../../../src/features/medications/medicationRepository';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {
  buildPlanImport,
  buildPlanXml,
  buildRow,
  buildSection,
  METHOTREXATE,
  RAMIPRIL,
} from '../../support/planBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';

// The clock is at Monday, 11 January 2027, 10:00.
const TODAY = '2027-01-11';
const FREE_TEXT_ROW = buildRow({m: undefined, t: 'nach Messwert'});

let app;

beforeEach(async () => {
  app = await createTestServices({profiles: [ANNA, BEN]});
});

const buildImport = (planOptions = {}, overrides = {}) =>
  buildPlanImport(parseMedicationPlan(buildPlanXml(planOptions)), overrides);

const savePlan = (...options) => saveMedicationPlan(app.services, buildImport(...options));
const saveRow = attributes => savePlan({rows: [buildRow(attributes)]});
const readMedications = () => listMedications(app.services.database, ANNA.id);
const readReview = async (...options) =>
  reviewPlan(
    buildImport(...options),
    await readProfileRecords(app.services.database, ANNA.id),
    TODAY,
  );
const describeDoses = async (endDate = TODAY) =>
  (await listDueDoses(app.services.database, {startDate: TODAY, endDate})).map(
    ({date, time, amount}) => `${date.slice(8)} ${time} ${amount}`,
  );
const storeRamipril = (overrides = {}) =>
  storeMedication(app.services, {productId: RAMIPRIL.id, ...overrides});

describe('a first plan', () => {
  it('creates doses at the chosen clock times', async () => {
    const times = {...PERIOD_TIMES_SETTING.defaultValue, morning: '06:30'};

    await savePlan({rows: [buildRow({h: '1/2'})]}, {times});

    expect(await describeDoses()).toEqual(['11 06:30 1', '11 22:00 0.5']);
  });

  it('creates one dose a week for a weekly row', async () => {
    await saveRow({wo: 3});

    expect(await describeDoses('2027-01-24')).toEqual(['13 08:00 1', '20 08:00 1']);
  });

  it('saves free-text and recipe rows without a schedule', async () => {
    await savePlan({rows: [FREE_TEXT_ROW, '<R t="Zinkpaste" x="dünn auftragen"/>']});

    expect(await readMedications()).toMatchObject([
      {name: 'Ramipril 5 mg', frequency: null, intakeAdvice: 'nach Messwert (Stück)'},
      {name: 'Zinkpaste', frequency: null, intakeAdvice: 'dünn auftragen'},
    ]);
  });

  it.each([
    ['below', [buildRow(), buildRow(), '<X t="Nur am Sonntag einnehmen"/>']],
    ['two rows below', [buildRow(), buildRow(), '<X t="Mit Wasser"/><X t="Nur bei Bedarf"/>']],
    ['above', [buildRow(), buildRow(), '<X t="Nur bei Bedarf:"/>', buildRow()]],
  ])('gives the last row no schedule with a restricting note %s it', async (_position, rows) => {
    const frequencies = (await readReview({rows})).rows.map(row => row.medication.frequency);

    expect([frequencies[0], frequencies.at(-1)]).toEqual([{kind: 'daily'}, null]);
  });

  it('lists the steps of a tapering course in printed order', async () => {
    const amounts = [6, 5, 4, 3, 2, 1];

    await savePlan({sections: amounts.map(m => buildSection([buildRow({m})], {t: `Stufe ${m}`}))});

    expect((await readMedications()).map(({doseAmount}) => doseAmount)).toEqual(amounts);
  });

  it('keeps a free-text heading in the intake advice', async () => {
    await savePlan({sections: [buildSection([buildRow()], {t: 'Nur am 14.1.'})]});

    expect(await readMedications()).toMatchObject([{intakeAdvice: 'Nur am 14.1.'}]);
  });

  it('keeps a reminder off that was switched off in the review', async () => {
    const [{medication}] = (await readReview()).rows;
    const intakeTimes = [{time: '08:00', amount: 1, reminderOn: false}];

    await savePlan({}, {edits: {0: getRowEdit(medication, {...medication, intakeTimes})}});

    expect(await readMedications()).toMatchObject([{intakeTimes}]);
  });

  it("leaves another profile's medication with the same PZN alone", async () => {
    await storeRamipril({profileId: BEN.id});

    expect(await readReview()).toMatchObject({rows: [{change: 'added'}], omissions: []});
  });
});

describe('a medication entered by hand', () => {
  it("is updated by its PZN, and keeps the user's own values", async () => {
    const userValues = {name: 'Die Rote', notes: 'Im Bad', photoUri: 'box.jpg', stockCount: 30};
    await storeRamipril({...userValues, times: ['07:15'], intakeAdvice: 'mit Tee'});

    await saveRow({m: '2', i: 'nüchtern'});

    expect(await readMedications()).toMatchObject([
      {...userValues, intakeTimes: [{time: '07:15', amount: 2}], intakeAdvice: 'nüchtern\nmit Tee'},
    ]);
  });

  it('is matched by name and strength', async () => {
    await storeMedication(app.services, {name: 'ramipril 5mg'});

    await savePlan();

    expect(await readMedications()).toMatchObject([{id: 'ramipril', productId: RAMIPRIL.id}]);
  });

  it('stays active when the plan omits it', async () => {
    await storeRamipril();

    await savePlan({rows: []});

    expect(await readMedications()).toMatchObject([{status: 'active'}]);
  });

  it('does not turn from weekly to daily', async () => {
    await storeRamipril({frequency: {kind: 'weekdays', weekdays: [5]}});

    await savePlan();
    await savePlan();

    expect(await readMedications()).toMatchObject([{frequency: null}]);
  });

  it('loses a stock that was counted in another unit, with a notice', async () => {
    await storeRamipril({doseUnit: 'ml', stockCount: 50});

    const {rows} = await readReview({rows: [buildRow({du: '6'})]});

    expect(rows).toMatchObject([
      {medication: {doseUnit: 'drop', stockCount: null}, notices: ['stockCleared']},
    ]);
  });
});

describe('a later plan', () => {
  it('reports added, changed, unchanged and removed rows', async () => {
    await savePlan({rows: [buildRow({p: 1}), buildRow({p: 2}), buildRow({p: 3})]});

    const review = await readReview({
      rows: [buildRow({p: 4}), buildRow({p: 2, v: 1}), buildRow({p: 1})],
    });

    expect(review.rows.map(({change}) => change)).toEqual(['added', 'changed', 'unchanged']);
    expect(review.omissions).toMatchObject([
      {medication: {productId: '00000003'}, isRemoved: true},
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

  it("removes a daily schedule at once, today's too, when the row turns weekly", async () => {
    await saveRow({v: 1});

    await saveRow({wo: 5});

    expect(await describeDoses('2027-01-18')).toEqual(['15 08:00 1']);
  });

  it('removes a daily schedule at once when the row turns to free text', async () => {
    await saveRow({v: 1});

    await savePlan({rows: [FREE_TEXT_ROW]});

    expect(await describeDoses('2027-01-18')).toEqual([]);
  });

  it('adds no second dose today when a taken dose moves to the evening', async () => {
    await storeRamipril();
    await markDose(app.services);

    await saveRow({m: undefined, v: 1});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 18:00 1']);
  });

  it('adds no passed dose today for a row that may replace an ended one', async () => {
    await saveRow({p: 1});

    await saveRow({p: 2, m: 2});

    expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 2']);
  });

  it.each([
    ['keeps', 'nach Messwert', {kind: 'asNeeded'}],
    ['stops', 'höchstens 2', null],
  ])('%s a chosen schedule when the free text reads "%s"', async (_result, t, frequency) => {
    const schedule = {
      frequency: {kind: 'asNeeded'},
      doseAmount: 1,
      doseUnit: 'tablet',
      intakeTimes: [],
      startDate: TODAY,
      endDate: null,
    };
    await savePlan({rows: [FREE_TEXT_ROW]}, {edits: {0: {schedule}}});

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
    await savePlan({rows}, {products: []});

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
    await savePlan({rows: [buildRow({p: 1}), buildRow({p: 2})]});

    await expectAtomicAction(app, () =>
      savePlan({rows: [buildRow({p: 2, v: 1}), buildRow({p: 3})]}),
    );
  });
});

describe('warnings', () => {
  it.each([
    [{name: 'anna koehler', birthDate: '1952-03-17'}, []],
    [{name: 'Köhler'}, ['name']],
    [{name: 'Anna Schmidt'}, ['name']],
    [{birthDate: '1982-03-17'}, ['birthDate']],
  ])('for the profile %j are %j', async (details, expectedWarnings) => {
    const {warnings} = await readReview({}, {profile: {...ANNA, ...details}});

    expect(warnings).toEqual(expectedWarnings);
  });

  it('include a plan that is older than the saved one', async () => {
    await savePlan({issuedAt: '2027-01-04T09:30:00'});

    expect((await readReview({issuedAt: '2026-11-02'})).warnings).toEqual(['olderPlan']);
  });
});

import {PERIOD_TIMES_SETTING} from '../../../src/features/medicationPlans/periodTimes';
import {mergeRowEdit} from '../../../src/features/medicationPlans/rowEdit';
import {buildRow, buildSection} from '../../support/planBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {FREE_TEXT_ROW, setUpPlanFixture} from './planFixture';

const {savePlan, saveRow, readMedications, readReview, describeDoses, storeRamipril} =
  setUpPlanFixture();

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

  it("stores the product's substances, composition and form, and the plan's reason", async () => {
    await saveRow({r: 'Blutdruck'});

    expect(await readMedications()).toMatchObject([
      {
        substances: ['Ramipril'],
        compositionKey: 'ramipril-5',
        formCategory: 'tablet',
        reason: 'Blutdruck',
      },
    ]);
  });

  it('stores the substances and form of a row without a PZN', async () => {
    const substances = '<W w="Amlodipin (Besilat)/Metforminhydrochlorid"/>';

    await savePlan({rows: [buildRow({p: undefined, f: 'HKP'}, substances)]});

    expect(await readMedications()).toMatchObject([
      {substances: ['Amlodipin', 'Metformin'], formCategory: 'capsule', doseUnit: 'capsule'},
    ]);
  });

  it('keeps a free-text heading in the intake advice', async () => {
    await savePlan({sections: [buildSection([buildRow()], {t: 'Nur am 14.1.'})]});

    expect(await readMedications()).toMatchObject([{intakeAdvice: 'Nur am 14.1.'}]);
  });

  it('keeps a reminder off that was switched off in the review', async () => {
    const [{medication}] = (await readReview()).rows;

    await savePlan(
      {},
      {edits: {0: mergeRowEdit({}, medication, {...medication, hasIntakeReminders: false})}},
    );

    expect(await readMedications()).toMatchObject([{hasIntakeReminders: false}]);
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
      {medication: {regimen: {doseUnit: 'drop'}, stockCount: null}, notices: ['stockCleared']},
    ]);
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

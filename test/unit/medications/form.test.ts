import {createI18n} from '../../../src/features/localisation/i18n';
import {DOSE_LIMITS, parseAmountInput} from '../../../src/features/medications/amountInput';
import {formatDose} from '../../../src/features/medications/doseFormat';
import {saveMedicationDraft} from '../../../src/features/medications/form/medicationEditing';
import {createMedicationSchema} from '../../../src/features/medications/form/medicationFormSchema';
import {
  applyProduct,
  applyRegimen,
  getPrefilledValues,
  toFormValues,
  toStoredFormValues,
} from '../../../src/features/medications/form/medicationFormValues';
import {formatRegimen} from '../../../src/features/medications/regimen/regimenFormat';
import {formatVaryingDose} from '../../../src/features/medications/timeline/upcomingSteps';
import {
  buildDailyPhase,
  buildIntakeTime,
  buildMedication,
  buildRegimen,
  markDose,
} from '../../support/medicationBuilders';
import {buildProduct} from '../../support/productBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

const english = createI18n('en').getFixedT('en', 'medications');
const german = createI18n('de').getFixedT('de', 'medications');

const buildValues = (overrides = {}) => ({...toFormValues(buildMedication(), 'en'), ...overrides});

const parseValues = (values, storedValues = null) =>
  createMedicationSchema(storedValues, createI18n('en')).safeParse(values);

const listErrorPaths = ({error}) => error.issues.map(issue => issue.path.join('.'));

describe('the form', () => {
  it.each(['0,5', '.5', '1/2', '½'])('leaves 19.5 of 20 after a dose typed %s', async text => {
    const phases = [buildDailyPhase({'08:00': parseAmountInput(text, DOSE_LIMITS)})];
    const {services, readStock} = await createMedicationFixture({phases, stockCount: 20});

    await markDose(services);

    expect(await readStock()).toBe(19.5);
  });

  it.each([
    ['name', {name: '  '}],
    ['notes', {notes: 'x'.repeat(5001)}],
    ['regimen', {regimen: buildRegimen({frequency: null})}],
    ['stockCount', {stockCount: '-1'}],
    ['refillLeadDays', {stockCount: '5', refillLeadDays: '0'}],
    ['refillThreshold', {thresholdKind: 'amount', stockCount: '5'}],
  ])('reports an invalid %s (%#)', (path, overrides) => {
    expect(listErrorPaths(parseValues(buildValues(overrides)))).toEqual([path]);
  });

  it('ignores invalid text in a field that is hidden', () => {
    expect(parseValues(buildValues({refillThreshold: 'x'})).success).toBe(true);
  });

  it('requires a new count when the unit of a stock of 7 changes', () => {
    const storedValues = buildValues({stockCount: '7'});

    const values = applyRegimen(storedValues, buildRegimen({doseUnit: 'mg'}), null);

    expect(values).toMatchObject({stockCount: '', needsRecount: true});
    expect(listErrorPaths(parseValues(values, storedValues))).toEqual(['stockCount']);
  });

  describe('a stock of 80 after a change from 5 mg to 10 mg', () => {
    const storedValues = buildValues({name: 'Ramipril 5 mg', stockCount: '80'});
    const values = {...storedValues, name: 'Ramipril 10 mg'};

    it('is refused while it is neither edited nor confirmed', () => {
      expect(listErrorPaths(parseValues(values, storedValues))).toEqual(['stockCount']);
    });

    it('is a new count once it is confirmed', () => {
      expect(parseValues({...values, needsRecount: true}, storedValues).data.stockCount).toBe(80);
    });
  });

  it('appends the strength that the user read off the pack to the name', () => {
    expect(parseValues(buildValues({strength: ' 5 mg '})).data.name).toBe('Ramipril 5 mg');
  });

  it.each([
    {frequency: {kind: 'cycle', intakeDays: 21, breakDays: 7}},
    {frequency: {kind: 'interval', intervalDays: 3}, endDate: '2027-03-01'},
    {intakeTimes: [buildIntakeTime('08:00', {amount: 1.125, reminderOn: false})]},
    {frequency: null, times: [], doseUnit: 'Messlöffel'},
    {...AS_NEEDED, doseAmount: 1000, stockCount: 2.125, refillThreshold: 5, refillReminder: true},
  ])('saves %j unchanged when nothing was edited', async overrides => {
    const {services, readMedication} = await createMedicationFixture(overrides);
    const medication = await readMedication();
    const values = toStoredFormValues(medication, 'de', services.clock.getCurrentTime());

    const question = await saveMedicationDraft(services, {draft: parseValues(values, values).data});

    expect(question).toBeNull();
    expect(await readMedication()).toEqual(medication);
  });
});

describe('a product', () => {
  const PRODUCT = buildProduct({
    name: 'Dolvara',
    strength: '400 mg',
    form: 'Filmtablette',
    packSize: '20 St',
    intakeAdvice: 'With water',
  });

  it('keeps the advice and stock that the user typed', () => {
    const values = buildValues({intakeAdvice: 'At breakfast', stockCount: '7'});

    expect(applyProduct(values, PRODUCT, getPrefilledValues(undefined, 'en'), 'en')).toMatchObject({
      name: 'Dolvara 400 mg',
      intakeAdvice: 'At breakfast',
      stockCount: '7',
    });
  });

  it('replaces what an earlier product prefilled', () => {
    const formerPrefill = getPrefilledValues(PRODUCT, 'en');
    const drops = buildProduct({form: 'Tropfen', intakeAdvice: null});

    expect(applyProduct(buildValues(formerPrefill), drops, formerPrefill, 'en')).toMatchObject({
      regimen: {doseUnit: 'drop'},
      intakeAdvice: '',
      stockCount: '',
    });
  });

  it('changes neither the unit of a stored medication nor its stock in that unit', () => {
    const values = buildValues({regimen: buildRegimen({doseUnit: 'mg'})});

    expect(applyProduct(values, PRODUCT, null, 'en')).toMatchObject({
      regimen: {doseUnit: 'mg'},
      stockCount: '',
    });
  });
});

describe('wording', () => {
  it("states today's amount of a dose that differs by weekday", async () => {
    const intakeTimes = [0.75, 1].map((amount, index) => ({
      weekday: index + 1,
      time: '18:00',
      amount,
    }));
    const {readMedication} = await createMedicationFixture({
      phases: [{kind: 'weekdays', dayCount: null, intakeTimes}],
    });

    expect(formatVaryingDose(await readMedication(), english)).toBe('Today: ¾ tablet');
  });

  it.each([
    [0.5, 'tablet', '½ tablet', '½ Tablette'],
    [0.333, 'tablet', '⅓ tablet', '⅓ Tablette'],
    [1.5, 'tablet', '1½ tablets', '1½ Tabletten'],
    [2, 'puff', '2 puffs', '2 Hübe'],
    [2.5, 'ml', '2.5 ml', '2,5 ml'],
    [2, 'Messlöffel', '2 Messlöffel', '2 Messlöffel'],
  ])('writes %s %s as %s and %s', (amount, unit, expectedEnglish, expectedGerman) => {
    expect(formatDose({amount, unit}, english)).toBe(expectedEnglish);
    expect(formatDose({amount, unit}, german)).toBe(expectedGerman);
  });

  it.each([
    ['Every day: 1 tablet at 08:00, 12:00 and 20:00', {times: ['08:00', '12:00', '20:00']}],
    [
      'Every day: 1 tablet at 08:00 and ½ tablet at 20:00',
      {intakeTimes: [buildIntakeTime('08:00'), buildIntakeTime('20:00', {amount: 0.5})]},
    ],
    ['Once a week on Monday: 1 tablet at 08:00', {frequency: {kind: 'weekdays', weekdays: [1]}}],
    [
      'Every Monday and Friday: 1 tablet at 08:00',
      {frequency: {kind: 'weekdays', weekdays: [5, 1]}},
    ],
    ['Every 3 days: 1 tablet at 08:00', {frequency: {kind: 'interval', intervalDays: 3}}],
    [
      '21 days on, then 1 day off: 1 tablet at 08:00',
      {frequency: {kind: 'cycle', intakeDays: 21, breakDays: 1}},
    ],
    [
      'Every 2 weeks on Friday: 1 tablet at 08:00',
      {frequency: {kind: 'interval', intervalDays: 14}},
    ],
    [
      'Every 6 months on day 1: 1 tablet at 08:00',
      {frequency: {kind: 'monthly', intervalMonths: 6}},
    ],
    ['As needed: 1 tablet', AS_NEEDED],
    ['No schedule yet', {frequency: null}],
  ])('writes "%s"', (expected, overrides) => {
    expect(formatRegimen(buildRegimen(overrides), english)).toBe(expected);
  });
});

import {createI18n} from '../../../src/features/localisation/i18n';
import {formatDose} from '../../../src/features/medications/doseFormat';
import {saveMedicationDraft} from '../../../src/features/medications/form/medicationEditing';
import {createMedicationSchema} from '../../../src/features/medications/form/medicationFormSchema';
import {
  getPrefilledValues,
  mergePrefilledValues,
  toFormValues,
} from '../../../src/features/medications/form/medicationFormValues';
import {getProductPrefill} from '../../../src/features/medications/productPrefill';
import {formatScheduleSummary} from '../../../src/features/medications/scheduleFormat';
import {buildIntakeTime, buildMedication, markDose} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

const english = createI18n('en').getFixedT('en', 'medications');
const german = createI18n('de').getFixedT('de', 'medications');

const buildValues = (overrides = {}) => ({
  ...toFormValues(buildMedication({stockCount: null}), 'en'),
  ...overrides,
});

const parseValues = overrides =>
  createMedicationSchema(null, english).safeParse(buildValues(overrides));

describe('the form', () => {
  it.each(['0,5', '.5', '1/2', '½'])(
    'leaves 19.5 of 20 after a dose typed %s',
    async doseAmount => {
      const {data} = parseValues({doseAmount, stockCount: '20'});
      const {services, readStock} = await createMedicationFixture(data);

      await markDose(services);

      expect(await readStock()).toBe(19.5);
    },
  );

  it.each(
    [
      [{name: '  '}, 'name'],
      [{notes: 'x'.repeat(5001)}, 'notes'],
      [{doseAmount: '0'}, 'doseAmount'],
      [{doseAmount: '0.0001'}, 'doseAmount'],
      [{doseAmount: '1.000'}, 'doseAmount'],
      [{frequencyKind: null}, 'frequencyKind'],
      [{frequencyKind: 'weekdays'}, 'weekdays'],
      [{frequencyKind: 'interval', intervalDays: '1,5'}, 'intervalDays'],
      [{frequencyKind: 'cycle', intakeDays: '21', breakDays: '0'}, 'breakDays'],
      [{intakeTimes: Array(2).fill({time: '08:00', amount: ''})}, 'intakeTimes.1.time'],
      [{intakeTimes: [{time: '08:00', amount: 'one'}]}, 'intakeTimes.0.amount'],
      [{endDate: '2026-12-31'}, 'endDate'],
      [{stockCount: '-1'}, 'stockCount'],
      [{refillReminder: true, refillThreshold: '5'}, 'stockCount'],
      [{refillReminder: true, stockCount: '5'}, 'refillThreshold'],
    ].map(([overrides, path]) => ({overrides, path})),
  )('reports invalid input %# at $path', ({overrides, path}) => {
    expect(parseValues(overrides).error.issues.map(issue => issue.path.join('.'))).toEqual([path]);
  });

  it('ignores invalid text in fields that are hidden', () => {
    expect(parseValues({intervalDays: 'x', refillThreshold: 'x'}).success).toBe(true);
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
    const values = toFormValues(medication, 'de');

    const result = await saveMedicationDraft(services, {
      draft: createMedicationSchema(values, german).parse(values),
    });

    expect(result).toEqual({kind: 'saved'});
    expect(await readMedication()).toEqual(medication);
  });
});

describe('a product', () => {
  const PRODUCT = {
    id: '1',
    name: 'Dolvara',
    strength: '400 mg',
    form: 'Filmtablette',
    packSize: '20 St',
    activeIngredients: ['Ibuprofen'],
    intakeAdvice: 'With water',
  };

  it.each([
    ['Tabl magenfest', '3 x 100 Stk', 'tablet', 300],
    ['Saft', '100 ml', 'ml', 100],
    ['Creme', '2,5 g', 'g', 2.5],
    ['Augentropfen', '10 ml', 'drop', null],
    ['Dosierspray', '1 St', 'puff', null],
    ['Injektionslösung', '5 x 3 ml', 'unit', null],
    [null, null, 'unit', null],
  ])(
    'of form %s in a pack of %s gives the unit %s and the stock %s',
    (form, packSize, doseUnit, packAmount) => {
      expect(getProductPrefill({...PRODUCT, form, packSize})).toMatchObject({doseUnit, packAmount});
    },
  );

  it.each([
    ['Dolvara', 'Dolvara 400 mg'],
    ['Dolvara 400 akut', 'Dolvara 400 akut'],
    ['Dolvara Lysin 684 mg', 'Dolvara Lysin 684 mg'],
  ])('named %s is entered as %s', (name, expected) => {
    expect(getProductPrefill({...PRODUCT, name}).name).toBe(expected);
  });

  it('keeps the advice and stock that the user typed', () => {
    const values = buildValues({intakeAdvice: 'At breakfast', stockCount: '7'});

    expect(
      mergePrefilledValues(
        values,
        getPrefilledValues(PRODUCT, 'en'),
        getPrefilledValues(undefined, 'en'),
      ),
    ).toMatchObject({name: 'Dolvara 400 mg', intakeAdvice: 'At breakfast', stockCount: '7'});
  });

  it('replaces what an earlier product prefilled', () => {
    const formerPrefill = getPrefilledValues(PRODUCT, 'en');
    const prefill = getPrefilledValues({...PRODUCT, form: 'Tropfen', intakeAdvice: null}, 'en');

    expect(mergePrefilledValues(buildValues(formerPrefill), prefill, formerPrefill)).toMatchObject({
      doseUnit: 'drop',
      intakeAdvice: '',
      stockCount: '',
    });
  });

  it('changes neither the unit of a stored medication nor its stock in that unit', () => {
    expect(
      mergePrefilledValues(buildValues({doseUnit: 'mg'}), getPrefilledValues(PRODUCT, 'en'), null),
    ).toMatchObject({doseUnit: 'mg', stockCount: ''});
  });
});

describe('wording', () => {
  it.each([
    [0.5, 'tablet', '½ tablet', '½ Tablette'],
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
    ['As needed: 1 tablet', AS_NEEDED],
    ['No schedule yet', {frequency: null}],
  ])('writes "%s"', (expected, overrides) => {
    expect(formatScheduleSummary(buildMedication(overrides), english)).toBe(expected);
  });
});

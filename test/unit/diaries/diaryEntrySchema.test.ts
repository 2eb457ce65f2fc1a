import {createDiaryEntrySchema} from '../../../src/features/diaries/diaryEntrySchema';
import {
  createEmptyFormValues,
  getElapsedDuration,
  keepUneditedGlucose,
  toFormValues,
} from '../../../src/features/diaries/diaryFormValues';
import {describeDiaryEntry} from '../../../src/features/diaries/diaryText';
import {createI18n} from '../../../src/features/localisation/i18n';

const CURRENT_TIME = '2027-01-11T10:00';
const MG_OPTIONS = {
  t: createI18n('en').getFixedT('en', 'diaries'),
  language: 'en',
  glucoseUnit: 'mgPerDl',
};
const MMOL_OPTIONS = {...MG_OPTIONS, glucoseUnit: 'mmolPerL'};
const VALID_VALUES = {
  bloodPressure: {systolic: '200', diastolic: '40'},
  bloodSugar: {glucose: '25', context: 'fasting'},
  weight: {weightKg: '70'},
  migraine: {intensity: '5'},
  menstrual: {flow: '1', pain: '2'},
};

const SCHEMAS = {
  mgPerDl: createDiaryEntrySchema(MG_OPTIONS, CURRENT_TIME),
  mmolPerL: createDiaryEntrySchema(MMOL_OPTIONS, CURRENT_TIME),
};

const parseValues = (type, values, options = MG_OPTIONS) =>
  SCHEMAS[options.glucoseUnit].safeParse({
    ...createEmptyFormValues(type, CURRENT_TIME),
    ...VALID_VALUES[type],
    ...values,
  });

const getErrors = (...parameters) =>
  Object.fromEntries(
    (parseValues(...parameters).error?.issues ?? []).map(issue => [issue.path[0], issue.message]),
  );

describe.each([
  [
    'bloodPressure',
    'systolic',
    ['60', '260'],
    ['59', '261', '120,5', '', 'high'],
    '60 to 260 mmHg',
    MG_OPTIONS,
  ],
  ['bloodPressure', 'diastolic', ['30', '160'], ['29', '161', ''], '30 to 160 mmHg', MG_OPTIONS],
  ['bloodPressure', 'pulse', ['20', '250', ''], ['19', '251'], '20 to 250', MG_OPTIONS],
  [
    'bloodSugar',
    'glucose',
    ['20', '600'],
    ['19', '601', '25,5', ''],
    '20 to 600 mg/dl',
    MG_OPTIONS,
  ],
  [
    'bloodSugar',
    'glucose',
    ['1,1', '33.3'],
    ['1,0', '33.4', '5.55'],
    '1.1 to 33.3 mmol/L',
    MMOL_OPTIONS,
  ],
  [
    'weight',
    'weightKg',
    ['1', '400', ' 72,50 '],
    ['0,9', '400,1', '72,35', '1.000', '-70', ''],
    '1 to 400 kg',
    MG_OPTIONS,
  ],
  ['migraine', 'intensity', ['0', '10'], ['-1', '11', ''], '0 to 10', MG_OPTIONS],
  ['migraine', 'hours', ['0', '336', ''], ['-1', '337'], '0 to 336', MG_OPTIONS],
  ['migraine', 'minutes', ['0', '59', ''], ['-1', '60'], '0 to 59', MG_OPTIONS],
  ['menstrual', 'flow', ['0', '3'], ['-1', '4', ''], 'how heavy', MG_OPTIONS],
  ['menstrual', 'pain', ['0', '10'], ['-1', '11', ''], '0 to 10', MG_OPTIONS],
])('%s %s', (type, field, validTexts, invalidTexts, expectedMessage, options) => {
  it.each(validTexts)('accepts "%s"', text => {
    expect(getErrors(type, {[field]: text}, options)).toEqual({});
  });

  it.each(invalidTexts)('refuses "%s" with a message at the field', text => {
    expect(getErrors(type, {[field]: text}, options)).toEqual({
      [field]: expect.stringContaining(expectedMessage),
    });
  });
});

it.each(['120', '130'])('refuses systolic 120 with diastolic %s', diastolic => {
  expect(getErrors('bloodPressure', {systolic: '120', diastolic})).toEqual({
    systolic: 'Must be greater than the diastolic value (60 to 260 mmHg).',
  });
});

it('reports reversed pressures together with an invalid pulse', () => {
  const errors = getErrors('bloodPressure', {systolic: '120', diastolic: '130', pulse: '7'});

  expect(Object.keys(errors).sort()).toEqual(['pulse', 'systolic']);
});

it('accepts systolic 120 with diastolic 119', () => {
  expect(getErrors('bloodPressure', {systolic: '120', diastolic: '119'})).toEqual({});
});

it('requires the context of a blood sugar reading', () => {
  expect(getErrors('bloodSugar', {context: ''})).toEqual({context: 'Choose when you measured.'});
});

it('refuses a time one minute in the future', () => {
  expect(getErrors('weight', {recordedAt: '2027-01-11T10:01'})).toEqual({
    recordedAt: 'Must not be in the future.',
  });
});

it.each([
  ['note', 1000],
  ['medicationTaken', 200],
])('limits %s to %i characters', (field, maxLength) => {
  expect(getErrors('migraine', {[field]: 'x'.repeat(maxLength)})).toEqual({});
  expect(getErrors('migraine', {[field]: 'x'.repeat(maxLength + 1)})).toEqual({
    [field]: `Enter at most ${maxLength} characters.`,
  });
});

it('reads the weight "7,4" as 7.4 kg', () => {
  expect(parseValues('weight', {weightKg: '7,4'}).data.weightKg).toBe(7.4);
});

it('stores 25 mmol/L as 450 mg/dl and reads it back as 25.0 mmol/L', () => {
  const entry = parseValues('bloodSugar', {glucose: '25'}, MMOL_OPTIONS).data;

  expect(entry.glucoseMgPerDl).toBe(450);
  expect(describeDiaryEntry(entry, MMOL_OPTIONS)).toMatchObject({
    value: '25.0 mmol/L',
    spokenValue: '25.0 millimoles per litre',
  });
});

it.each([
  ['5.6', 100],
  ['5.7', 103],
])('saves a stored 100 mg/dl that is submitted as %s mmol/L as %i mg/dl', (glucose, expected) => {
  const storedEntry = {type: 'bloodSugar', glucoseMgPerDl: 100};
  const content = parseValues('bloodSugar', {glucose}, MMOL_OPTIONS).data;

  expect(keepUneditedGlucose(content, storedEntry, MMOL_OPTIONS).glucoseMgPerDl).toBe(expected);
});

it('reads every accepted mmol/L value back as typed', () => {
  const texts = Array.from({length: 323}, (_, index) => ((index + 11) / 10).toFixed(1));

  const entries = texts.map(glucose => parseValues('bloodSugar', {glucose}, MMOL_OPTIONS).data);

  expect(entries.map(entry => toFormValues(entry, MMOL_OPTIONS).glucose)).toEqual(texts);
});

it.each([
  ['', '', null],
  ['2', '', 120],
  ['', '45', 45],
  ['30', '15', 1815],
])('reads "%s" hours and "%s" minutes as the duration %s', (hours, minutes, expected) => {
  expect(parseValues('migraine', {hours, minutes}).data.durationMinutes).toBe(expected);
});

it('leaves the hour skipped by a clock change out of an elapsed duration', () => {
  const currentTime = new Date('2027-03-28T06:15:00+02:00');

  expect(getElapsedDuration('2027-03-27T22:00', currentTime, 'Europe/Berlin')).toEqual({
    hours: '7',
    minutes: '15',
  });
});

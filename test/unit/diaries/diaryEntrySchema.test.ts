import {describeDiaryEntry} from '../../../src/features/diaries/diaryText';
import {createDiaryFormSchema} from '../../../src/features/diaries/form/diaryEntrySchema';
import {
  createEmptyInputs,
  pickUneditedValues,
  toInputs,
} from '../../../src/features/diaries/form/diaryFormValues';
import {getElapsedMinutes} from '../../../src/features/diaries/migraineAttacks';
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
  bloodSugar: {glucoseMgPerDl: '25', context: 'fasting'},
  weight: {weightKg: '70'},
  migraine: {intensity: '5'},
  menstrual: {flow: '1', pain: '2'},
};

const parseValues = (
  type,
  {recordedAt = CURRENT_TIME, note = '', hours = '', minutes = '', ...inputs},
  options = MG_OPTIONS,
  fixedValues = {},
) =>
  createDiaryFormSchema(type, {...options, latestTime: CURRENT_TIME}, fixedValues).safeParse({
    recordedAt,
    note,
    glucoseUnit: options.glucoseUnit,
    readings: [
      {
        ...createEmptyInputs(type),
        ...VALID_VALUES[type],
        durationMinutes: {hours, minutes},
        ...inputs,
      },
    ],
  });

const parseReading = (type, ...parameters) => ({
  type,
  ...parseValues(type, ...parameters).data.readings[0],
});

const getErrors = (...parameters) =>
  Object.fromEntries(
    (parseValues(...parameters).error?.issues ?? []).map(issue => [
      issue.path.at(-1),
      issue.message,
    ]),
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
    'glucoseMgPerDl',
    ['20', '600'],
    ['19', '601', '25,5', ''],
    '20 to 600 mg/dl',
    MG_OPTIONS,
  ],
  [
    'bloodSugar',
    'glucoseMgPerDl',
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
  [
    'temperature',
    'temperatureCelsius',
    ['30', '38,5', '45'],
    ['29,9', '385', '38,55', ''],
    '30 to 45 °C',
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
  expect(parseReading('weight', {weightKg: '7,4'}).weightKg).toBe(7.4);
});

it('stores 25 mmol/L as 450 mg/dl and reads it back as 25.0 mmol/L', () => {
  const entry = parseReading('bloodSugar', {glucoseMgPerDl: '25'}, MMOL_OPTIONS);

  expect(entry.glucoseMgPerDl).toBe(450);
  expect(describeDiaryEntry(entry, MMOL_OPTIONS)).toMatchObject({
    value: '25.0 mmol/L',
    spokenValue: '25.0 millimoles per litre',
  });
});

it.each([
  ['5.6', 100],
  ['5.7', 103],
])(
  'saves a stored 100 mg/dl that is submitted as %s mmol/L as %i mg/dl',
  (glucoseMgPerDl, expected) => {
    const inputs = {glucoseMgPerDl, context: ''};
    const storedEntry = {type: 'bloodSugar', glucoseMgPerDl: 100, context: null};
    const fixedValues = pickUneditedValues(storedEntry, inputs, MMOL_OPTIONS);

    expect(parseReading('bloodSugar', inputs, MMOL_OPTIONS, fixedValues)).toEqual({
      ...storedEntry,
      glucoseMgPerDl: expected,
    });
  },
);

it('reads every accepted mmol/L value back as typed', () => {
  const texts = Array.from({length: 323}, (_, index) => ((index + 11) / 10).toFixed(1));

  const entries = texts.map(glucoseMgPerDl =>
    parseReading('bloodSugar', {glucoseMgPerDl}, MMOL_OPTIONS),
  );

  expect(entries.map(entry => toInputs(entry, MMOL_OPTIONS).glucoseMgPerDl)).toEqual(texts);
});

it.each([
  ['', '', null],
  ['2', '', 120],
  ['', '45', 45],
  ['30', '15', 1815],
])('reads "%s" hours and "%s" minutes as the duration %s', (hours, minutes, expected) => {
  expect(parseReading('migraine', {hours, minutes}).durationMinutes).toBe(expected);
});

it('leaves the hour skipped by a clock change out of an elapsed duration', () => {
  const currentTime = new Date('2027-03-28T06:15:00+02:00');

  expect(getElapsedMinutes('2027-03-27T22:00', currentTime, 'Europe/Berlin')).toBe(7 * 60 + 15);
});

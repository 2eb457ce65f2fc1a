import {splitWallClockTime} from '../../../shared/datetime/wallClockTime';
import {summariseColumns} from '../aggregation';
import {DEFAULT_CHART_RANGES} from '../diaryPeriod';
import {appendUnit, describeMean, type DiaryTextOptions, type ValueText} from '../valueText';
import type {MeasurementDefinition} from './diaryDefinition';
import {createNumberField, createOptionalNumberField} from './diaryField';
import {listSpellings} from './importFormat';

export type BloodPressureValues = {systolic: number; diastolic: number; pulse: number | null};

const SYSTOLIC_RANGE = {min: 60, max: 260, fractionDigits: 0, unit: 'mmHg'} as const;
const DIASTOLIC_RANGE = {min: 30, max: 160, fractionDigits: 0, unit: 'mmHg'} as const;
const PULSE_RANGE = {min: 20, max: 250, fractionDigits: 0, unit: '/min'} as const;

const DAY_PARTS = [
  {name: 'morningMean', startTime: '04:00', endTime: '11:59'},
  {name: 'eveningMean', startTime: '17:00', endTime: '23:59'},
] as const;

const listPressureSpellings = (prefix: 'sys' | 'dias', abbreviation: string): string[] =>
  listSpellings(
    `${abbreviation}|RR ${abbreviation}|Blutdruck ${abbreviation}|blood pressure ${abbreviation}|
     ${prefix}tole|${prefix}tolisch|${prefix}tolischer Blutdruck|Blutdruck ${prefix}tolisch|
     ${prefix}tolic|${prefix}tolic pressure|${prefix}tolic blood pressure|
     blood pressure ${prefix}tolic`,
    ['mmHg'],
  );

const formatValues = (values: number[], {t}: DiaryTextOptions): ValueText => {
  const [systolic, diastolic] = values.map(Math.round);
  return {
    value: `${systolic}/${diastolic} ${SYSTOLIC_RANGE.unit}`,
    spokenValue: t('values.spokenBloodPressure', {systolic, diastolic}),
  };
};

export const BLOOD_PRESSURE_DIARY: MeasurementDefinition<'bloodPressure'> = {
  kind: 'measurement',
  fields: {
    systolic: createNumberField(
      {column: 'systolic', hintKey: 'form.systolicHint'},
      () => SYSTOLIC_RANGE,
    ),
    diastolic: createNumberField(
      {column: 'diastolic', hintKey: 'form.diastolicHint'},
      () => DIASTOLIC_RANGE,
    ),
    pulse: createOptionalNumberField({column: 'pulse'}, () => PULSE_RANGE),
  },
  formCards: [['systolic', 'diastolic', 'pulse']],
  constraint: {
    fieldNames: ['systolic', 'diastolic'],
    isSatisfied: ({systolic, diastolic}) => systolic > diastolic,
    formatMessage: ({t}) => t('errors.systolicNotGreater', SYSTOLIC_RANGE),
  },
  maxReadingCount: 3,
  csvColumns: ['systolic', 'diastolic', 'pulse', 'note'],
  importFormat: {
    headers: {
      systolic: listPressureSpellings('sys', 'sys'),
      diastolic: listPressureSpellings('dias', 'dia'),
      pulse: listSpellings(
        `Puls|Pulsschlag|Ruhepuls|Herzfrequenz|Ruheherzfrequenz|pulse|pul|heart rate|
         resting heart rate`,
        ['/min', '1/min', 'Schläge/min', 'bpm'],
      ),
    },
    units: [{name: 'mmHg', pattern: /mm ?hg/i, isDefault: true}],
  },
  seriesNames: ['systolic', 'diastolic'],
  minAxisSpan: 60,
  chartRanges: DEFAULT_CHART_RANGES,
  reminder: {defaultTime: '08:00', countsWholeDay: false},
  formatValues,
  describeEntry: ({systolic, diastolic, pulse}, options) => ({
    ...formatValues([systolic, diastolic], options),
    details: pulse === null ? [] : [options.t('values.pulse', {pulse})],
  }),
  describeStatistics: ({entries}, options) => {
    const {t} = options;
    const dayPartMeans = DAY_PARTS.flatMap(({name, startTime, endTime}) => {
      const rows = entries
        .filter(entry => {
          const {time} = splitWallClockTime(entry.recordedAt);
          return time >= startTime && time <= endTime;
        })
        .map(entry => [entry.systolic, entry.diastolic]);
      return rows.length > 0
        ? [{label: t(`statistics.${name}`), ...formatValues(summariseColumns(rows).mean, options)}]
        : [];
    });
    const pulses = entries.map(entry => entry.pulse);
    return [
      ...dayPartMeans,
      ...describeMean(t('statistics.meanPulse'), pulses, mean =>
        appendUnit(mean.toFixed(0), PULSE_RANGE.unit, t('spokenUnits.pulse')),
      ),
    ];
  },
};

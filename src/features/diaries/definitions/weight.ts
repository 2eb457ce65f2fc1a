import {DEFAULT_CHART_RANGES} from '../diaryPeriod';
import {formatMeasurement} from '../measurementRange';
import {appendUnit, type DiaryTextOptions, type ValueText} from '../valueText';
import type {MeasurementDefinition} from './diaryDefinition';
import {createNumberField} from './diaryField';
import {listSpellings} from './importFormat';

export type WeightValues = {weightKg: number};

const RANGE = {min: 1, max: 400, fractionDigits: 1, unit: 'kg'} as const;

const formatWeight = (weightKg: number, {t, language}: DiaryTextOptions, sign = ''): ValueText =>
  appendUnit(
    sign + formatMeasurement(weightKg, RANGE, language),
    RANGE.unit,
    t('spokenUnits.weightKg'),
  );

export const WEIGHT_DIARY: MeasurementDefinition<'weight'> = {
  kind: 'measurement',
  fields: {weightKg: createNumberField({column: 'weight_kg'}, () => RANGE)},
  formCards: [['weightKg']],
  csvColumns: ['weightKg', 'note'],
  importFormat: {
    headers: {
      weightKg: listSpellings('Gewicht|Körpergewicht|weight|body weight|kg|lb|lbs', [
        'kg',
        'lb',
        'lbs',
      ]),
    },
    units: [
      {name: 'kg', pattern: /kg\b/i},
      {name: 'lb', pattern: /(\b|_|weight)lbs?\b/i, convertValue: pounds => pounds * 0.45359237},
    ],
  },
  seriesNames: ['weightKg'],
  minAxisSpan: 4,
  chartRanges: DEFAULT_CHART_RANGES,
  reminder: {defaultTime: '08:00', countsWholeDay: true},
  formatValues: ([weightKg], options) => formatWeight(weightKg, options),
  describeEntry: ({weightKg}, options) => ({...formatWeight(weightKg, options), details: []}),
  describeStatistics: ({entries}, options) => {
    const changeKg = entries[entries.length - 1].weightKg - entries[0].weightKg;
    const sign = changeKg < 0 ? '−' : '+';
    const text = formatWeight(Math.abs(changeKg), options, changeKg === 0 ? '' : sign);
    return [{label: options.t('statistics.change'), ...text}];
  },
};

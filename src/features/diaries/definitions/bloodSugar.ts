import {DEFAULT_CHART_RANGES} from '../diaryPeriod';
import {GLUCOSE_RANGES} from '../glucoseUnit';
import {formatMeasurement} from '../measurementRange';
import {appendUnit, describeMean, type DiaryTextOptions, type ValueText} from '../valueText';
import type {MeasurementDefinition} from './diaryDefinition';
import {createNumberField, createPickerField} from './diaryField';
import {listSpellings} from './importFormat';

export const GLUCOSE_CONTEXTS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime'] as const;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];

/** `context` is null for an imported reading that names none, such as a sensor's. */
export type BloodSugarValues = {glucoseMgPerDl: number; context: GlucoseContext | null};

const formatValues = (
  [glucoseMgPerDl]: number[],
  {t, language, glucoseUnit}: DiaryTextOptions,
): ValueText => {
  const range = GLUCOSE_RANGES[glucoseUnit];
  const number = formatMeasurement(glucoseMgPerDl, range, language);
  return appendUnit(number, range.unit, t(`spokenUnits.${glucoseUnit}`));
};

export const BLOOD_SUGAR_DIARY: MeasurementDefinition<'bloodSugar'> = {
  kind: 'measurement',
  fields: {
    glucoseMgPerDl: createNumberField({column: 'glucose_mg_per_dl'}, unit => GLUCOSE_RANGES[unit]),
    context: createPickerField({
      column: 'context',
      choices: GLUCOSE_CONTEXTS,
      formatChoice: (context, t) => t(`contexts.${context}`),
      requiredKey: 'errors.context',
    }),
  },
  formCards: [['glucoseMgPerDl', 'context']],
  csvColumns: ['glucoseMgPerDl', 'context', 'note'],
  importFormat: {
    headers: {
      glucoseMgPerDl: listSpellings(
        `Blutzucker|Blutzuckerwert|Blutzuckermessung|BZ|Glukose|Glukosewert|Glukosewert-Verlauf|
         Glukose-Scan|Glukose-Teststreifen|blood sugar|blood sugar measurement|blood glucose|
         glucose|glucose value|historic glucose|scan glucose|strip glucose|mg/dl|mmol/L`,
        ['mg/dl', 'mmol/L'],
      ),
    },
    units: [
      {name: 'mg/dl', pattern: /mg[\W_]*dl/i, glucoseUnit: 'mgPerDl'},
      {name: 'mmol/L', pattern: /mmol[\W_]*l/i, glucoseUnit: 'mmolPerL'},
    ],
  },
  seriesNames: ['glucoseMgPerDl'],
  minAxisSpan: 60,
  chartRanges: DEFAULT_CHART_RANGES,
  reminder: {defaultTime: '08:00', countsWholeDay: false},
  formatValues,
  describeEntry: ({glucoseMgPerDl, context}, options) => ({
    ...formatValues([glucoseMgPerDl], options),
    details: context === null ? [] : [options.t(`contexts.${context}`)],
  }),
  describeStatistics: ({entries}, options) =>
    GLUCOSE_CONTEXTS.flatMap(context =>
      describeMean(
        options.t(`statistics.contextMeans.${context}`),
        entries.filter(entry => entry.context === context).map(entry => entry.glucoseMgPerDl),
        mean => formatValues([mean], options),
      ),
    ),
};

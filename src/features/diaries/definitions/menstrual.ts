import {groupItems} from '@apobell/contract/groupItems';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {getWallDate} from '../../../shared/datetime/wallClockTime';
import {computeMeanPain, listEntryDates} from '../aggregation';
import {type ChartData, createBarChart, createPainChart, type DayValue} from '../chart/chartSeries';
import type {DiaryEntry} from '../diaryEntry';
import {DEFAULT_CHART_RANGES} from '../diaryPeriod';
import type {DiaryRecords} from '../diaryRecords';
import {createNumberSchema} from '../form/inputSchemas';
import {listCompletedCycles} from '../menstrualCycles';
import {describeCount, describePainLevels, type DiaryTextOptions, toValueText} from '../valueText';
import type {SymptomDefinition} from './diaryDefinition';
import {createCheckboxField, createPainField, type DiaryField} from './diaryField';

const MAX_CYCLE_COUNT = 12;

/** The index is the stored `flow`. */
const FLOW_LEVELS = ['none', 'light', 'medium', 'heavy'] as const;
const FLOW_RANGE = {min: 0, max: FLOW_LEVELS.length - 1, fractionDigits: 0} as const;

const SYMPTOMS = [
  'cramps',
  'headache',
  'backPain',
  'nausea',
  'breastTenderness',
  'bloating',
  'fatigue',
  'poorSleep',
  'moodSwings',
] as const;

export type MenstrualValues = {flow: number; pain: number; symptoms: (typeof SYMPTOMS)[number][]};

type MenstrualEntry = DiaryEntry<'menstrual'>;

const FLOW_FIELD: DiaryField<number> = {
  column: 'flow',
  control: {
    kind: 'radio',
    listOptions: t =>
      FLOW_LEVELS.map((level, index) => ({value: String(index), title: t(`flowLevels.${level}`)})),
  },
  emptyInput: '',
  formatInput: flow => String(flow),
  createSchema: options => createNumberSchema(FLOW_RANGE, options, options.t('errors.flow')),
  formatCell: (flow, {t}) => t(`flowLevels.${FLOW_LEVELS[flow]}`),
};

export const hasBleeding = (entry: MenstrualEntry): boolean => entry.flow > 0;

export const hasSymptoms = (entry: MenstrualEntry): boolean =>
  hasBleeding(entry) || entry.pain > 0 || entry.symptoms.length > 0;

const summariseDays = (
  entries: MenstrualEntry[],
  computeValue: (dayEntries: MenstrualEntry[]) => number,
): DayValue[] =>
  [...groupItems(entries, entry => getWallDate(entry.recordedAt))].map(([date, dayEntries]) => ({
    date,
    value: computeValue(dayEntries),
  }));

const createFlowChart = (
  {entries, period}: DiaryRecords<'menstrual'>,
  options: DiaryTextOptions,
): ChartData => {
  const {t} = options;
  return createBarChart(
    {
      name: t('chart.flow'),
      color: 'danger',
      days: summariseDays(entries.filter(hasBleeding), day =>
        Math.max(...day.map(({flow}) => flow)),
      ),
      ticks: FLOW_LEVELS.map((level, value) => ({value, label: t(`flowLevels.${level}`)})),
      formatValue: flow => t(`flowDescriptions.${FLOW_LEVELS[flow]}`),
    },
    period,
    options,
  );
};

export const MENSTRUAL_DIARY: SymptomDefinition<'menstrual'> = {
  kind: 'symptom',
  fields: {
    flow: FLOW_FIELD,
    pain: createPainField('pain'),
    symptoms: createCheckboxField({
      column: 'symptoms_json',
      choices: SYMPTOMS,
      formatChoice: (symptom, t) => t(`symptoms.${symptom}`),
    }),
  },
  formCards: [['flow'], ['pain'], ['symptoms']],
  csvColumns: ['flow', 'pain', 'symptoms', 'note'],
  chartRanges: DEFAULT_CHART_RANGES,
  reminder: {defaultTime: '20:00', countsWholeDay: true},
  // A completed cycle is listed even if it began before the period.
  extendPeriod: ({endDate}) => ({startDate: '0001-01-01', endDate}),
  describeEntry: ({flow, pain, symptoms}, {t}) => ({
    ...toValueText(t(`flowDescriptions.${FLOW_LEVELS[flow]}`)),
    details: [
      pain > 0 ? t('values.pain', {pain}) : t('values.noPain'),
      ...symptoms.map(symptom => t(`symptoms.${symptom}`)),
    ],
  }),
  createCharts: (records, options) => {
    const painDays = summariseDays(records.entries.filter(hasSymptoms), day =>
      computeMeanPain(day.map(({pain}) => pain)),
    );
    return [
      createFlowChart(records, options),
      createPainChart(options.t('chart.pain'), painDays, records.period, options),
    ];
  },
  describeStatistics: ({entries}, options) => {
    const {t} = options;
    const countDays = (isCounted: (entry: MenstrualEntry) => boolean): number =>
      listEntryDates(entries.filter(isCounted)).length;
    const painLevels = entries.map(entry => entry.pain);
    return [
      describeCount(t('statistics.symptomDays'), countDays(hasSymptoms)),
      describeCount(t('statistics.bleedingDays'), countDays(hasBleeding)),
      describeCount(
        t('statistics.painDays'),
        countDays(entry => entry.pain > 0),
      ),
      ...describePainLevels(t('statistics.meanPain'), painLevels, options),
      describeCount(t('statistics.entryCount'), entries.length),
    ];
  },
  describeTable: ({surroundingEntries}, {t, language}) => ({
    title: t('cycles.title'),
    columns: [t('cycles.start'), t('cycles.length')],
    rows: listCompletedCycles(surroundingEntries)
      .slice(0, MAX_CYCLE_COUNT)
      .map(cycle => [
        formatDate(cycle.startDate, 'long', language),
        t('values.days', {count: cycle.dayCount}),
      ]),
  }),
};

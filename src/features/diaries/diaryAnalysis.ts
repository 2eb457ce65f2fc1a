import {summariseColumns} from './aggregation';
import type {ChartData} from './chart/chartSeries';
import {createLineChart} from './chart/lineChart';
import type {MeasurementDefinition} from './definitions/diaryDefinition';
import {getDiaryDefinition} from './diaryDefinitions';
import type {DiaryRecords} from './diaryRecords';
import {describeTargetShare} from './target/targetText';
import {
  describeCount,
  type DiaryTextOptions,
  type StatisticText,
  type TableText,
} from './valueText';

export const MIN_CHART_ENTRY_COUNT = 2;

/** Both lists are empty when the period has too few entries. */
type DiaryTrend = {charts: ChartData[]; statistics: StatisticText[]};

export type DiaryAnalysis = DiaryTrend & {table: TableText | null};

const createMeasurementTrend = (
  records: DiaryRecords,
  definition: MeasurementDefinition,
  options: DiaryTextOptions,
): DiaryTrend => {
  const {t} = options;
  const chart = createLineChart(records, definition, options);
  const summary = summariseColumns(chart.buckets.flat().map(sample => sample.values));
  const describeSummary = (name: keyof typeof summary): StatisticText => ({
    label: t(`statistics.${name}`),
    ...definition.formatValues(summary[name], options),
  });
  return {
    charts: [chart],
    statistics: [
      describeSummary('mean'),
      describeSummary('min'),
      describeSummary('max'),
      ...(definition.describeStatistics?.(records, options) ?? []),
      describeCount(t('statistics.entryCount'), records.entries.length),
      ...describeTargetShare(records, options),
    ],
  };
};

const createTrend = (records: DiaryRecords, options: DiaryTextOptions): DiaryTrend => {
  if (records.entries.length < MIN_CHART_ENTRY_COUNT) {
    return {charts: [], statistics: []};
  }
  const definition = getDiaryDefinition(records.type);
  return definition.kind === 'measurement'
    ? createMeasurementTrend(records, definition, options)
    : {
        charts: definition.createCharts(records, options),
        statistics: definition.describeStatistics?.(records, options) ?? [],
      };
};

/** Derives what the chart screen and the report show. The first statistic is the main one. */
export const analyseDiary = (records: DiaryRecords, options: DiaryTextOptions): DiaryAnalysis => {
  const table = getDiaryDefinition(records.type).describeTable?.(records, options);
  return {...createTrend(records, options), table: table?.rows.length ? table : null};
};

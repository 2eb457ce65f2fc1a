import {formatDate} from '../../shared/datetime/dateFormat';
import type {ChartData} from './chartSeries';
import type {DiaryAnalysis} from './diaryAnalysis';
import type {DiaryType} from './diaryEntry';
import {
  type DiaryTextOptions,
  formatBloodPressure,
  formatDuration,
  formatGlucose,
  formatIntensity,
  formatPulse,
  formatWeight,
  formatWeightChange,
  toValueText,
  type ValueText,
} from './diaryText';
import {MEASUREMENT_RANGES} from './measurementRanges';

export type StatisticText = ValueText & {label: string};

type FormatValue<Value> = (value: Value, options: DiaryTextOptions) => ValueText;

export type TableText = {title: string; columns: string[]; rows: string[][]};

const formatCount = (count: number): ValueText => toValueText(String(count));

/** Formats each statistic that has a value, the most important first. */
export const describeStatistics = (
  {trend, entries}: DiaryAnalysis,
  options: DiaryTextOptions,
): StatisticText[] => {
  if (trend === null) {
    return [];
  }
  const {t} = options;
  const {statistics} = trend;
  const describeValue = <Value>(
    label: string,
    value: Value | null,
    formatValue: FormatValue<Value>,
  ): StatisticText[] => (value === null ? [] : [{label, ...formatValue(value, options)}]);
  const describeSummary = <Value>(
    summary: Record<'min' | 'max' | 'mean', Value>,
    formatValue: FormatValue<Value>,
    meanLabel: string = t('statistics.mean'),
  ): StatisticText[] => [
    ...describeValue(meanLabel, summary.mean, formatValue),
    ...describeValue(t('statistics.min'), summary.min, formatValue),
    ...describeValue(t('statistics.max'), summary.max, formatValue),
  ];
  const entryCount = describeValue(t('statistics.entryCount'), entries.length, formatCount);

  switch (statistics.type) {
    case 'bloodPressure':
      return [
        ...describeSummary(statistics, formatBloodPressure),
        ...describeValue(t('statistics.morningMean'), statistics.morningMean, formatBloodPressure),
        ...describeValue(t('statistics.eveningMean'), statistics.eveningMean, formatBloodPressure),
        ...describeValue(t('statistics.meanPulse'), statistics.meanPulse, formatPulse),
        ...entryCount,
      ];
    case 'bloodSugar':
      return [
        ...describeSummary(statistics, formatGlucose),
        ...statistics.contextMeans.flatMap(({context, mean}) =>
          describeValue(t(`statistics.contextMeans.${context}`), mean, formatGlucose),
        ),
        ...entryCount,
      ];
    case 'weight':
      return [
        ...describeSummary(statistics, formatWeight),
        ...describeValue(t('statistics.change'), statistics.changeKg, formatWeightChange),
        ...entryCount,
      ];
    case 'migraine':
      return [
        ...describeValue(t('statistics.symptomDays'), statistics.symptomDayCount, formatCount),
        ...describeValue(t('statistics.attackCount'), entries.length, formatCount),
        ...describeSummary(statistics, formatIntensity, t('statistics.meanIntensity')),
        ...describeValue(
          t('statistics.meanDuration'),
          statistics.meanDurationMinutes,
          formatDuration,
        ),
        ...describeValue(
          t('statistics.medicationDays'),
          statistics.medicationDayCount,
          formatCount,
        ),
      ];
    case 'menstrual':
      return [
        ...describeValue(t('statistics.symptomDays'), statistics.symptomDayCount, formatCount),
        ...describeValue(t('statistics.bleedingDays'), statistics.bleedingDayCount, formatCount),
        ...describeSummary(statistics, formatIntensity, t('statistics.meanPain')),
        ...entryCount,
      ];
  }
};

/** Formats the migraine months or the past cycles, where the diary has any. */
export const describeTable = (
  {migraineMonths, cycles}: DiaryAnalysis,
  {t, language}: DiaryTextOptions,
): TableText | null => {
  const formatDays = (count: number): string => t('values.days', {count});
  if (migraineMonths.length > 0) {
    return {
      title: t('months.title'),
      columns: [t('months.month'), t('months.symptoms'), t('months.medication')],
      rows: migraineMonths.map(month => [
        formatDate(month.monthStart, 'monthAndYear', language),
        formatDays(month.symptomDayCount),
        formatDays(month.medicationDayCount),
      ]),
    };
  }
  if (cycles.length > 0) {
    return {
      title: t('cycles.title'),
      columns: [t('cycles.start'), t('cycles.length')],
      rows: cycles.map(cycle => [
        formatDate(cycle.startDate, 'long', language),
        formatDays(cycle.dayCount),
      ]),
    };
  }
  return null;
};

/** Returns one name for each series, and an explanation where points are merged. */
export const describeChart = (
  type: DiaryType,
  {kind, bucketDayCount}: ChartData,
  {t, glucoseUnit}: DiaryTextOptions,
): {seriesNames: string[]; caption: string | null} => ({
  seriesNames:
    type === 'bloodPressure'
      ? [t('chart.series.systolic'), t('chart.series.diastolic')]
      : [t(`chart.series.${type}`, {unit: MEASUREMENT_RANGES[glucoseUnit].unit})],
  caption: bucketDayCount === null ? null : t(`chart.merged.${kind}`, {count: bucketDayCount}),
});

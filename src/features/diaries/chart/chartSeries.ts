import {groupItems} from '@apobell/contract/groupItems';

import {DAY_MS, HOUR_MS, type LocalDate} from '../../../shared/datetime/localDate';
import type {ColorToken} from '../../../shared/theme/colors';
import {summariseValues, type Summary} from '../aggregation';
import type {DiaryEntry} from '../diaryEntry';
import type {DiaryPeriod} from '../diaryPeriod';
import type {TargetLimits} from '../target/targetRepository';
import {type DiaryTextOptions, formatIntensity} from '../valueText';
import {type ChartAxis, createTimeAxis} from './chartAxes';

export const MAX_POINT_COUNT = {line: 60, bar: 90};
/** A longer bucket is rounded up to whole days. */
const MAX_BUCKET_HOURS = 6;
const PAIN_TICKS = [0, 2, 4, 6, 8, 10];

export type DayValue = {date: LocalDate; value: number};

/**
 * `timestamp` is on the scale of `toWallTimestamp`. `values` has one stored value for each series.
 * The sample of a bar covers a day and has no `entry`.
 */
export type ChartSample = {timestamp: number; values: number[]; entry?: DiaryEntry};

/** In the displayed unit. A single reading has three equal values. */
export type ChartPoint = Summary & {timestamp: number};

export type ChartSeries = {
  name: string;
  color: ColorToken;
  /** One for each bucket. */
  points: ChartPoint[];
  /** In the displayed unit. */
  target: TargetLimits | null;
};

/** A caption of the chart names the medicine of each `letter`. */
export type DoseMarker = {timestamp: number; letter: string};

export type ChartData = {
  kind: 'line' | 'bar';
  timeAxis: ChartAxis;
  valueAxis: ChartAxis;
  buckets: ChartSample[][];
  isMerged: boolean;
  series: ChartSeries[];
  doseMarkers: DoseMarker[];
  captions: string[];
  formatValues: (values: number[]) => string;
};

/** Gives each sample its own bucket, unless there are too many to draw. */
export const bucketSamples = (
  kind: ChartData['kind'],
  samples: ChartSample[],
  period: DiaryPeriod,
  {t, language}: DiaryTextOptions,
): Pick<ChartData, 'kind' | 'timeAxis' | 'buckets' | 'isMerged' | 'captions'> => {
  const timeAxis = createTimeAxis(period, language);
  if (samples.length <= MAX_POINT_COUNT[kind]) {
    return {
      kind,
      timeAxis,
      buckets: samples.map(sample => [sample]),
      isMerged: false,
      captions: [],
    };
  }
  const minBucketMs = (timeAxis.max - timeAxis.min) / MAX_POINT_COUNT[kind];
  const isHourly = minBucketMs <= MAX_BUCKET_HOURS * HOUR_MS;
  const unitMs = isHourly ? HOUR_MS : DAY_MS;
  const unitCount = Math.ceil(minBucketMs / unitMs);
  const buckets = groupItems(samples, ({timestamp}) =>
    Math.floor((timestamp - timeAxis.min) / (unitCount * unitMs)),
  );
  const caption = t(`chart.merged.${isHourly ? 'hourlyLine' : kind}`, {count: unitCount});
  return {kind, timeAxis, buckets: [...buckets.values()], isMerged: true, captions: [caption]};
};

export const listPoints = (
  buckets: ChartSample[][],
  getValue: (sample: ChartSample) => number,
): ChartPoint[] =>
  buckets.map(bucket => ({
    timestamp: (bucket[0].timestamp + bucket[bucket.length - 1].timestamp) / 2,
    ...summariseValues(bucket.map(getValue)),
  }));

type BarSeries = {
  name: string;
  color: ColorToken;
  days: DayValue[];
  /** From 0 to the highest possible value. */
  ticks: ChartAxis['ticks'];
  formatValue: (value: number) => string;
};

/** A bar stands at noon of its day and is drawn up to `max`. */
export const createBarChart = (
  {name, color, days, ticks, formatValue}: BarSeries,
  period: DiaryPeriod,
  options: DiaryTextOptions,
): ChartData => {
  const samples = days.map(({date, value}) => ({
    timestamp: Date.parse(date) + DAY_MS / 2,
    values: [value],
  }));
  const base = bucketSamples('bar', samples, period, options);
  const points = listPoints(base.buckets, sample => sample.values[0]);
  return {
    ...base,
    valueAxis: {min: 0, max: ticks[ticks.length - 1].value, ticks},
    series: [{name, color, points, target: null}],
    doseMarkers: [],
    formatValues: ([value]) => formatValue(value),
  };
};

export const createPainChart = (
  name: string,
  days: DayValue[],
  period: DiaryPeriod,
  options: DiaryTextOptions,
): ChartData =>
  createBarChart(
    {
      name,
      color: 'accentGraphic',
      days,
      ticks: PAIN_TICKS.map(value => ({value, label: String(value)})),
      formatValue: level => formatIntensity(level, options),
    },
    period,
    options,
  );

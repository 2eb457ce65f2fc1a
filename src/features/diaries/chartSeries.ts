import {groupItems} from '../../shared/collections/groupItems';
import {type DateRange, DAY_MS} from '../../shared/datetime/localDate';
import {summariseValues, type Summary} from './aggregation';
import {countPeriodDays} from './diaryPeriod';
import type {SymptomDay} from './symptomDays';
import {toWallTimestamp, type WallClockTime} from './wallClockTime';

export const MAX_POINT_COUNT = {line: 60, bar: 90};

/** `timestamp` is on the scale of `toWallTimestamp`. A single reading has three equal values. */
export type ChartPoint = Summary & {timestamp: number};

export type ChartData = {
  kind: 'line' | 'bar';
  /** The number of days that one point summarises, or null when no points are merged. */
  bucketDayCount: number | null;
  /** Blood pressure has two series, systolic first. */
  series: ChartPoint[][];
};

/** `values` has one value for each series. */
type Sample = {timestamp: number; values: number[]};

const createChartData = (
  kind: ChartData['kind'],
  samples: Sample[],
  period: DateRange,
): ChartData => {
  const startTimestamp = Date.parse(period.startDate);
  const bucketDayCount =
    samples.length > MAX_POINT_COUNT[kind]
      ? Math.ceil(countPeriodDays(period) / MAX_POINT_COUNT[kind])
      : null;
  const buckets =
    bucketDayCount === null
      ? samples.map(sample => [sample])
      : [
          ...groupItems(samples, ({timestamp}) =>
            Math.floor((timestamp - startTimestamp) / (bucketDayCount * DAY_MS)),
          ).values(),
        ];
  const series = (samples[0]?.values ?? []).map((_value, seriesIndex) =>
    buckets.map(bucket => ({
      timestamp: (bucket[0].timestamp + bucket[bucket.length - 1].timestamp) / 2,
      ...summariseValues(bucket.map(sample => sample.values[seriesIndex])),
    })),
  );
  return {kind, bucketDayCount, series};
};

/** `entries` are oldest first. */
export const createLineChartData = <Entry extends {recordedAt: WallClockTime}>(
  entries: Entry[],
  period: DateRange,
  getValues: (entry: Entry) => number[],
): ChartData => {
  const samples = entries.map(entry => ({
    timestamp: toWallTimestamp(entry.recordedAt),
    values: getValues(entry),
  }));
  return createChartData('line', samples, period);
};

/** A bar stands at noon of its day and is drawn up to `max`. */
export const createBarChartData = (days: SymptomDay[], period: DateRange): ChartData => {
  const samples = days.map(day => ({
    timestamp: Date.parse(day.date) + DAY_MS / 2,
    values: [day.meanIntensity],
  }));
  return createChartData('bar', samples, period);
};

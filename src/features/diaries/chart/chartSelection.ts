import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {summariseColumns} from '../aggregation';
import {describeDiaryEntry, formatRecordedAt} from '../diaryText';
import type {DiaryTextOptions} from '../valueText';
import {getAxisFraction} from './chartAxes';
import type {ChartData, ChartSample} from './chartSeries';

/** The height only decides between points that are close in time. */
const VERTICAL_WEIGHT = 0.1;

/** Returns the index of the nearest bucket. `x` and `y` are fractions of the two axes. */
export const findNearestBucket = (
  {series, timeAxis, valueAxis}: ChartData,
  {x, y}: {x: number; y: number},
): number | null => {
  const candidates = series.flatMap(({points}) =>
    points.map((point, index) => ({
      index,
      distance:
        Math.abs(getAxisFraction(point.timestamp, timeAxis) - x) +
        Math.abs(getAxisFraction(point.mean, valueAxis) - y) * VERTICAL_WEIGHT,
    })),
  );
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.index ?? null;
};

const formatBucketDates = (bucket: ChartSample[], language: string): string => {
  const texts = [bucket[0], bucket[bucket.length - 1]].map(({timestamp}) =>
    formatDate(new Date(timestamp).toISOString().slice(0, 10), 'dayAndMonth', language),
  );
  return [...new Set(texts)].join(' – ');
};

export const describeBucket = (
  {kind, buckets, formatValues}: ChartData,
  index: number,
  today: LocalDate,
  options: DiaryTextOptions,
): {title: string; details: string[]} => {
  const bucket = buckets[index];
  const [{entry}] = bucket;
  if (entry && bucket.length === 1) {
    const {value, details} = describeDiaryEntry(entry, options);
    return {
      title: value,
      details: [formatRecordedAt(entry.recordedAt, today, options), ...details],
    };
  }
  const {t, language} = options;
  const {min, max, mean} = summariseColumns(bucket.map(sample => sample.values));
  const dates = formatBucketDates(bucket, language);
  return kind === 'bar'
    ? {title: formatValues(max), details: [dates]}
    : {
        title: t('chart.bucketMean', {mean: formatValues(mean), readingCount: bucket.length}),
        details: [dates, `${formatValues(min)} – ${formatValues(max)}`],
      };
};

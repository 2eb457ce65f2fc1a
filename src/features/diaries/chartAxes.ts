import {formatDate} from '../../shared/datetime/dateFormat';
import {type DateRange, DAY_MS} from '../../shared/datetime/localDate';
import {formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import {summariseValues} from './aggregation';
import type {ChartData} from './chartSeries';
import {getMonthStart, listPeriodDates} from './diaryPeriod';
import {MEASUREMENT_RANGES} from './measurementRanges';

export type ChartAxis = {min: number; max: number; ticks: {value: number; label: string}[]};

const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100];
const LARGEST_VALUE_STEP = 150;
const MAX_STEP_COUNT = 5;
const MAX_DAYS_WITH_WEEKDAY_TICKS = 7;
const MAX_DAYS_WITH_DATE_TICKS = 120;
const MAX_DAYS_WITH_MONTH_TICKS = 731;

export const createValueAxis = ({kind, series}: ChartData, language: string): ChartAxis => {
  const extent =
    kind === 'bar'
      ? MEASUREMENT_RANGES.intensity
      : summariseValues(series.flat().flatMap(point => [point.min, point.max]));
  const step =
    VALUE_STEPS.find(size => extent.max - extent.min <= size * MAX_STEP_COUNT) ??
    LARGEST_VALUE_STEP;
  // Without a margin, equal readings would give an axis of zero height.
  const margin = extent.max - extent.min < step ? step : 0;
  const min = Math.floor(extent.min / step) * step - margin;
  const max = Math.ceil(extent.max / step) * step + margin;
  const values = Array.from({length: (max - min) / step + 1}, (_, index) => min + index * step);
  return {
    min,
    max,
    ticks: values.map(value => ({
      value,
      label: formatFixedDecimal(value, language, step < 1 ? 1 : 0),
    })),
  };
};

/** Selects at most `maxCount` evenly spaced items, clear of both ends. */
const sampleItems = <Item>(items: Item[], maxCount: number): Item[] => {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === Math.floor((stride - 1) / 2));
};

const listTimeTicks = (period: DateRange, language: string): ChartAxis['ticks'] => {
  const dates = listPeriodDates(period);
  if (dates.length > MAX_DAYS_WITH_MONTH_TICKS) {
    const yearStarts = dates.filter(date => date.endsWith('-01-01'));
    return sampleItems(yearStarts, 6).map(date => ({
      value: Date.parse(date),
      label: date.slice(0, 4),
    }));
  }
  if (dates.length > MAX_DAYS_WITH_DATE_TICKS) {
    const monthStarts = dates.filter(date => date === getMonthStart(date));
    return sampleItems(monthStarts, 6).map(date => ({
      value: Date.parse(date),
      label: formatDate(date, 'shortMonth', language),
    }));
  }
  const isWeek = dates.length <= MAX_DAYS_WITH_WEEKDAY_TICKS;
  return (isWeek ? dates : sampleItems(dates, 4)).map(date => ({
    value: Date.parse(date) + DAY_MS / 2,
    label: formatDate(date, isWeek ? 'shortWeekday' : 'dayAndMonth', language),
  }));
};

export const createTimeAxis = (period: DateRange, language: string): ChartAxis => ({
  min: Date.parse(period.startDate),
  max: Date.parse(period.endDate) + DAY_MS,
  ticks: listTimeTicks(period, language),
});

import {getMonthStart} from '../../../shared/datetime/calendarMonth';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {addDays, DAY_MS, listDates, MINUTE_MS} from '../../../shared/datetime/localDate';
import {toWallClockTime, toWallTimestamp} from '../../../shared/datetime/wallClockTime';
import {formatFixedDecimal} from '../../../shared/numbers/decimalFormat';
import {summariseValues} from '../aggregation';
import {countPeriodDays, type DiaryPeriod, getPeriodLimits} from '../diaryPeriod';

export type ChartAxis = {min: number; max: number; ticks: {value: number; label: string}[]};

const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100];
const LARGEST_VALUE_STEP = 150;
const MAX_STEP_COUNT = 5;
const MAX_DAYS_WITH_WEEKDAY_TICKS = 7;
const MAX_DAYS_WITH_DATE_TICKS = 120;
const MAX_DAYS_WITH_MONTH_TICKS = 731;
const HOURLY_TICK_TIMES = ['00:00', '12:00'];

/** Returns 0 for the axis' minimum and 1 for its maximum. */
export const getAxisFraction = (value: number, {min, max}: ChartAxis): number =>
  (value - min) / (max - min);

/** The axis contains `values`, and spans at least `minSpan` around them. */
export const createValueAxis = (values: number[], minSpan: number, language: string): ChartAxis => {
  const extent = summariseValues(values);
  const padding = Math.max(minSpan - (extent.max - extent.min), 0) / 2;
  const lowerLimit = Math.max(extent.min - padding, 0);
  const upperLimit = Math.max(extent.max + padding, minSpan);
  const step =
    VALUE_STEPS.find(size => upperLimit - lowerLimit <= size * MAX_STEP_COUNT) ??
    LARGEST_VALUE_STEP;
  const min = Math.floor(lowerLimit / step) * step;
  const max = Math.ceil(upperLimit / step) * step;
  const ticks = Array.from({length: (max - min) / step + 1}, (_, index) => {
    const value = min + index * step;
    return {value, label: formatFixedDecimal(value, language, step < 1 ? 1 : 0)};
  });
  return {min, max, ticks};
};

/** Selects at most `maxCount` evenly spaced items, clear of both ends. */
const sampleItems = <Item>(items: Item[], maxCount: number): Item[] => {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === Math.floor((stride - 1) / 2));
};

const listTimeTicks = (period: DiaryPeriod, language: string): ChartAxis['ticks'] => {
  const dayCount = countPeriodDays(period);
  if (period.startTime !== undefined) {
    return listDates(period).flatMap(date =>
      HOURLY_TICK_TIMES.map(time => ({
        value: toWallTimestamp(toWallClockTime({date, time})),
        label: time === '00:00' ? formatDate(date, 'shortWeekday', language) : time,
      })),
    );
  }
  if (dayCount > MAX_DAYS_WITH_MONTH_TICKS) {
    const yearStarts = listDates(period).filter(date => date.endsWith('-01-01'));
    return sampleItems(yearStarts, 6).map(date => ({
      value: Date.parse(date),
      label: date.slice(0, 4),
    }));
  }
  if (dayCount > MAX_DAYS_WITH_DATE_TICKS) {
    const monthStarts = listDates(period).filter(date => date === getMonthStart(date));
    return sampleItems(monthStarts, 6).map(date => ({
      value: Date.parse(date),
      label: formatDate(date, 'shortMonth', language),
    }));
  }
  const isWeek = dayCount <= MAX_DAYS_WITH_WEEKDAY_TICKS;
  const dayOffsets = sampleItems([...Array(dayCount).keys()], isWeek ? dayCount : 4);
  const dates = dayOffsets.map(offset => addDays(period.startDate, offset));
  return dates.map(date => ({
    value: Date.parse(date) + DAY_MS / 2,
    label: formatDate(date, isWeek ? 'shortWeekday' : 'dayAndMonth', language),
  }));
};

export const createTimeAxis = (period: DiaryPeriod, language: string): ChartAxis => {
  const [min, lastMinute] = getPeriodLimits(period).map(toWallTimestamp);
  return {
    min,
    max: lastMinute + MINUTE_MS,
    ticks: listTimeTicks(period, language).filter(({value}) => value >= min && value <= lastMinute),
  };
};

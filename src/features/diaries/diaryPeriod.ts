import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../../shared/datetime/localDate';
import {
  addMinutes,
  splitWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';

export const YEAR_DAY_COUNT = 365;
/** This range covers 48 hours up to the current hour instead of whole days. */
export const HOURLY_DAY_COUNT = 2;

export type ChartRanges = {dayCounts: number[]; defaultDayCount: number};

export const DEFAULT_CHART_RANGES: ChartRanges = {
  dayCounts: [7, 30, 90, YEAR_DAY_COUNT],
  defaultDayCount: 30,
};

/** A null `endDate` follows the current date. */
export type ChartRange = {dayCount: number; endDate: LocalDate | null};

/** Without times it covers whole days. */
export type DiaryPeriod = DateRange & {startTime?: LocalTime; endTime?: LocalTime};

export const createPeriod = (endDate: LocalDate, dayCount: number): DateRange => ({
  startDate: addDays(endDate, 1 - dayCount),
  endDate,
});

export const countPeriodDays = ({startDate, endDate}: DateRange): number =>
  countDaysBetween(startDate, endDate) + 1;

export const isDateInPeriod = (date: LocalDate, {startDate, endDate}: DateRange): boolean =>
  date >= startDate && date <= endDate;

/** Returns the first and the last minute of `period`. */
export const getPeriodLimits = (period: DiaryPeriod): [WallClockTime, WallClockTime] => [
  toWallClockTime({date: period.startDate, time: period.startTime ?? '00:00'}),
  toWallClockTime({date: period.endDate, time: period.endTime ?? '23:59'}),
];

export const resolveChartRange = (range: ChartRange, currentTime: WallClockTime): DiaryPeriod => {
  const {date: today, time} = splitWallClockTime(currentTime);
  const endDate = range.endDate ?? today;
  if (range.dayCount !== HOURLY_DAY_COUNT) {
    return createPeriod(endDate, range.dayCount);
  }
  const endTime = `${time.slice(0, 2)}:59`;
  const previousEnd = toWallClockTime({date: addDays(endDate, -HOURLY_DAY_COUNT), time: endTime});
  const start = splitWallClockTime(addMinutes(previousEnd, 1));
  return {startDate: start.date, startTime: start.time, endDate, endTime};
};

export const shiftChartRange = (
  range: ChartRange,
  direction: -1 | 1,
  today: LocalDate,
): ChartRange => {
  const endDate = addDays(range.endDate ?? today, direction * range.dayCount);
  return {...range, endDate: endDate < today ? endDate : null};
};

/** Returns the shortest range, from the default upwards, that contains `dates`. */
export const fitChartRange = (
  dates: DateRange,
  {dayCounts, defaultDayCount}: ChartRanges,
  today: LocalDate,
): ChartRange => {
  const minDayCount = Math.max(countPeriodDays(dates), defaultDayCount);
  const dayCount = dayCounts.find(count => count >= minDayCount) ?? Math.max(...dayCounts);
  const isCurrent =
    dates.endDate >= today || isDateInPeriod(dates.startDate, createPeriod(today, dayCount));
  if (isCurrent) {
    return {dayCount, endDate: null};
  }
  // The hourly range ends at the current hour, which could cut off the last date's readings.
  return {dayCount: dayCount === HOURLY_DAY_COUNT ? 7 : dayCount, endDate: dates.endDate};
};

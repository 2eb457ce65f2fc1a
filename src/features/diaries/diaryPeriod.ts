import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../../shared/datetime/localDate';

export const createPeriod = (endDate: LocalDate, dayCount: number): DateRange => ({
  startDate: addDays(endDate, 1 - dayCount),
  endDate,
});

export const countPeriodDays = ({startDate, endDate}: DateRange): number =>
  countDaysBetween(startDate, endDate) + 1;

export const isDateInPeriod = (date: LocalDate, {startDate, endDate}: DateRange): boolean =>
  date >= startDate && date <= endDate;

export const listPeriodDates = (period: DateRange): LocalDate[] =>
  Array.from({length: countPeriodDays(period)}, (_, index) => addDays(period.startDate, index));

export const getMonthStart = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;

/** Extends the period to whole calendar months. */
export const extendToMonths = ({startDate, endDate}: DateRange): DateRange => {
  const nextMonthStart = getMonthStart(addDays(getMonthStart(endDate), 31));
  return {startDate: getMonthStart(startDate), endDate: addDays(nextMonthStart, -1)};
};

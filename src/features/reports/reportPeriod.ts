import type {DateRange, LocalDate} from '../../shared/datetime/localDate';
import {createPeriod} from '../diaries/diaryPeriod';

/** A number of days up to today, all records, or fixed dates. */
export type PeriodChoice = number | 'all' | DateRange;

/** `earliestDate` is that of the person's first record. */
export const resolveReportPeriod = (
  choice: PeriodChoice,
  earliestDate: LocalDate,
  today: LocalDate,
): DateRange => {
  if (choice === 'all') {
    return {startDate: earliestDate, endDate: today};
  }
  return typeof choice === 'number' ? createPeriod(today, choice) : choice;
};

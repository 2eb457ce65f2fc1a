import {addDays, type LocalDate, type LocalTime} from '../../shared/datetime/localDate';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import {DAY_PERIODS} from '../medicationPlans/medicationPlan';
import {findNearestPeriod, type PeriodTimes} from '../medicationPlans/periodTimes';

/** Returns the doses of each of `DAY_PERIODS`. */
export const groupByPeriod = <Item extends {time: LocalTime}>(
  doses: Item[],
  periodTimes: PeriodTimes,
): Item[][] =>
  DAY_PERIODS.map(period =>
    doses.filter(({time}) => findNearestPeriod(time, periodTimes) === period),
  );

/** A night dose after midnight is taken from the compartment of the day before. */
export const getCompartmentDate = (
  {date, time}: LocalDateTime,
  periodTimes: PeriodTimes,
): LocalDate =>
  time < periodTimes.morning && findNearestPeriod(time, periodTimes) !== 'morning'
    ? addDays(date, -1)
    : date;

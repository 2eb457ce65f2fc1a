import type {CalendarRow} from '@apobell/contract/vaccines';
import moment from 'moment';

import {type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';

type Season = NonNullable<CalendarRow['season']>;

const DATE_FORMAT = 'YYYY-MM-DD';
/** A dose from July on counts for the coming season. */
const SEASON_BOUNDARY_MONTH = 7;

/** `duration` is ISO 8601 text such as `P6M`. */
export const addDuration = (date: LocalDate, duration = 'P0D'): LocalDate =>
  moment.utc(date).add(moment.duration(duration)).format(DATE_FORMAT);

export const addAgeUnits = (
  date: LocalDate,
  count: number,
  unit: CalendarRow['age']['unit'],
): LocalDate => moment.utc(date).add(count, unit).format(DATE_FORMAT);

export const getLatestDate = (
  firstDate: LocalDate,
  ...dates: (LocalDate | undefined)[]
): LocalDate =>
  dates.reduce<LocalDate>((latest, date) => (date && date > latest ? date : latest), firstDate);

export const getRowStartDate = ({age}: CalendarRow, birthDate: LocalDate): LocalDate =>
  addAgeUnits(birthDate, age.from, age.unit);

/** Returns the first date after the row's ages. */
export const getRowEndDate = ({age}: CalendarRow, birthDate: LocalDate): LocalDate =>
  age.to === undefined ? MAX_DATE : addAgeUnits(birthDate, age.to + 1, age.unit);

export const isRowForAge = (row: CalendarRow, birthDate: LocalDate, date: LocalDate): boolean =>
  birthDate >= (row.earliestBirthDate ?? '') &&
  date >= getRowStartDate(row, birthDate) &&
  date < getRowEndDate(row, birthDate);

const getMonth = (date: LocalDate): number => Number(date.slice(5, 7));

/** Returns the year in which the season of `date` starts: 2026 for 5 January 2027. */
export const getSeasonYear = (date: LocalDate): number =>
  Number(date.slice(0, 4)) - (getMonth(date) < SEASON_BOUNDARY_MONTH ? 1 : 0);

export const getSeasonStartDate = ({startMonth}: Season, year: number): LocalDate =>
  `${year}-${String(startMonth).padStart(2, '0')}-01`;

/** Returns the start year of the season that is running on `date`, or else of the next one. */
export const getOpenSeasonYear = ({endMonth}: Season, date: LocalDate): number =>
  Number(date.slice(0, 4)) - (getMonth(date) <= endMonth ? 1 : 0);

import type {CalendarRow} from '@apobell/contract/vaccines';

import {countDaysBetween, type LocalDate} from '../../../shared/datetime/localDate';
import {
  addAgeUnits,
  addDuration,
  getLatestDate,
  getOpenSeasonYear,
  getRowEndDate,
  getRowStartDate,
  getSeasonStartDate,
  getSeasonYear,
  isRowForAge,
} from './calendarDates';
import type {CountedDose} from './doseHistory';
import {
  type DiseaseHistory,
  getCourseEndDate,
  getCourseProgress,
  type NextDose,
} from './primaryCourse';

export type DiseaseProgress = {
  /** The entries that count towards the calendar. */
  enteredCount: number;
  /** The calendar's doses: the whole primary course, and the boosters up to today. */
  expectedCount: number;
  /** Set where both counts refer to the season that starts in this year. */
  seasonYear?: number;
  /** A dose number or a booster stands for earlier doses that have no entry. */
  hasImpliedDoses?: boolean;
  /** The entries that were given too early, or with a superseded vaccine. */
  excludedCount?: number;
  nextDose?: NextDose;
};

/** Doses closer together than this are one course, not boosters. */
const MIN_BOOSTER_GAP_DAYS = 365;

/** Booklets do not number boosters, and many people enter only their latest one. */
const isUnnumberedBooster = (dose: CountedDose, doses: CountedDose[]): boolean =>
  dose.doseNumber === null &&
  doses.every(
    other =>
      other === dose || Math.abs(countDaysBetween(other.date, dose.date)) > MIN_BOOSTER_GAP_DAYS,
  );

const getBoosterCountStartDate = (row: CalendarRow, birthDate: LocalDate): LocalDate =>
  row.countsFromAge ? addDuration(birthDate, row.countsFromAge) : getRowStartDate(row, birthDate);

/** A missed booster is not made up for once the next one's age is reached. */
const findNextBooster = (
  boosterRows: CalendarRow[],
  boosters: CountedDose[],
  {doses, birthDate, today}: DiseaseHistory,
): NextDose | undefined => {
  const lastDate = doses.at(-1)?.date;
  return boosterRows
    .map(row => {
      const interval = row.intervalYears ? `P${row.intervalYears}Y` : row.minInterval;
      const startDate = getRowStartDate(row, birthDate);
      return {row, date: getLatestDate(startDate, lastDate && addDuration(lastDate, interval))};
    })
    .find(({row, date}, index) => {
      const countsFromDate = getBoosterCountStartDate(row, birthDate);
      const isEntered = !row.intervalYears && boosters.some(dose => dose.date >= countsFromDate);
      const nextRow = boosterRows.at(index + 1);
      const isSuperseded =
        nextRow &&
        (today >= getRowStartDate(nextRow, birthDate) || date >= getRowEndDate(row, birthDate));
      return !isEntered && !isSuperseded;
    });
};

const getCourseAndBoosterProgress = (
  calendar: CalendarRow[],
  history: DiseaseHistory,
): DiseaseProgress => {
  const {doses, birthDate, today} = history;
  const course = getCourseProgress(calendar, history);
  const courseEndDate = getCourseEndDate(calendar, birthDate);
  const boosterRows = calendar.filter(({kind}) => kind === 'booster');
  const firstBoosterDate = boosterRows[0] && getBoosterCountStartDate(boosterRows[0], birthDate);
  const boosters = doses
    .filter(({date}) => firstBoosterDate && date >= firstBoosterDate)
    .filter(
      dose =>
        dose.ordinal > course.doseCount ||
        dose.date >= courseEndDate ||
        isUnnumberedBooster(dose, doses),
    );
  const enteredCount = doses.length;
  if (course.nextDose && boosters.length === 0) {
    return {
      enteredCount,
      expectedCount: course.doseCount,
      hasImpliedDoses: enteredCount + course.missingCount < course.doseCount,
      nextDose: course.nextDose,
    };
  }
  const nextDose = findNextBooster(boosterRows, boosters, history);
  const dueCount = nextDose && nextDose.date <= today ? 1 : 0;
  // Past the catch-up ages, the calendar no longer asks for missed doses of the course.
  const courseCount = today < courseEndDate ? course.doseCount : 0;
  const pastCount = boosterRows.length > 0 ? Math.max(enteredCount, courseCount) : courseCount;
  return {
    enteredCount,
    expectedCount: pastCount + dueCount,
    hasImpliedDoses: enteredCount > 0 && enteredCount < courseCount,
    nextDose,
  };
};

const getSeasonalProgress = (
  row: CalendarRow,
  season: NonNullable<CalendarRow['season']>,
  {doses, birthDate, today}: DiseaseHistory,
): DiseaseProgress => {
  const startDate = getRowStartDate(row, birthDate);
  const seasonYear = getOpenSeasonYear(season, getLatestDate(today, startDate));
  const createNextDose = (year: number): NextDose => ({
    row,
    date: getLatestDate(startDate, getSeasonStartDate(season, year)),
  });
  if (row.intervalYears === undefined) {
    const isDue = doses.length === 0 && seasonYear === getOpenSeasonYear(season, startDate);
    return {
      enteredCount: doses.length,
      expectedCount: 1,
      nextDose: isDue ? createNextDose(seasonYear) : undefined,
    };
  }
  const enteredCount = doses.filter(({date}) => getSeasonYear(date) === seasonYear).length;
  const nextYear = enteredCount > 0 ? seasonYear + row.intervalYears : seasonYear;
  return {enteredCount, expectedCount: 1, seasonYear, nextDose: createNextDose(nextYear)};
};

const getSingleDoseProgress = (
  row: CalendarRow,
  {doses, birthDate}: DiseaseHistory,
): DiseaseProgress => ({
  enteredCount: doses.length,
  expectedCount: 1,
  nextDose: doses.length === 0 ? {row, date: getRowStartDate(row, birthDate)} : undefined,
});

/** The adult measles dose: it is due unless the course is complete or an adult dose is entered. */
const getWaivableDoseProgress = (
  row: CalendarRow,
  calendar: CalendarRow[],
  history: DiseaseHistory,
): DiseaseProgress => {
  const {doseCount} = getCourseProgress(calendar, history);
  const enteredCount = history.doses.length;
  const lastDose = history.doses.at(-1);
  const date = getRowStartDate(row, history.birthDate);
  if (lastDose && lastDose.ordinal >= doseCount) {
    return {enteredCount, expectedCount: doseCount, hasImpliedDoses: enteredCount < doseCount};
  }
  return lastDose && lastDose.date >= date
    ? {enteredCount, expectedCount: enteredCount}
    : {enteredCount, expectedCount: enteredCount + 1, nextDose: {row, date}};
};

/** Returns the standard vaccination for the age, up to a year ahead, or else the first row. */
const findLeadingRow = (
  calendar: CalendarRow[],
  {birthDate, today}: DiseaseHistory,
): CalendarRow | undefined =>
  calendar.find(
    row =>
      row.kind === 'standard' &&
      isRowForAge(row, birthDate, addAgeUnits(today, row.isWaivedByPrimaryCourse ? 0 : 1, 'years')),
  ) ?? calendar.find(({kind}) => kind === 'primary' || kind === 'antibody');

const getRowProgress = (
  row: CalendarRow,
  calendar: CalendarRow[],
  history: DiseaseHistory,
): DiseaseProgress => {
  if (row.kind === 'primary') {
    return getCourseAndBoosterProgress(calendar, history);
  }
  if (row.isWaivedByPrimaryCourse) {
    return getWaivableDoseProgress(row, calendar, history);
  }
  return row.season
    ? getSeasonalProgress(row, row.season, history)
    : getSingleDoseProgress(row, history);
};

/** Returns undefined where `calendar` has nothing to compare the doses with. */
export const getDiseaseProgress = (
  calendar: CalendarRow[],
  history: DiseaseHistory,
): DiseaseProgress | undefined => {
  const row = findLeadingRow(calendar, history);
  if (!row) {
    return undefined;
  }
  const getWaitingInterval = ({vaccineCode}: CountedDose): string | undefined =>
    row.supersededVaccines?.[vaccineCode ?? ''];
  const countsFromDate = addDuration(history.birthDate, row.countsFromAge);
  const countedDoses = history.doses.filter(
    dose => dose.date >= countsFromDate && !getWaitingInterval(dose),
  );
  const doses =
    countedDoses.length === history.doses.length
      ? countedDoses
      : countedDoses.map((dose, index) => ({...dose, ordinal: index + 1}));
  const {nextDose, ...counts} = getRowProgress(row, calendar, {...history, doses});
  const waitingEndDates = history.doses
    .filter(getWaitingInterval)
    .map(dose => addDuration(dose.date, getWaitingInterval(dose)));
  return {
    ...counts,
    excludedCount: history.doses.length - doses.length,
    nextDose: nextDose && {...nextDose, date: getLatestDate(nextDose.date, ...waitingEndDates)},
  };
};

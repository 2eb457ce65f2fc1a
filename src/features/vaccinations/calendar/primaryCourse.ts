import type {CalendarRow} from '@apobell/contract/vaccines';

import {type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';
import {addDuration, getLatestDate, getRowEndDate, getRowStartDate} from './calendarDates';
import type {CountedDose} from './doseHistory';

/** One person's doses for one disease, oldest first. */
export type DiseaseHistory = {doses: CountedDose[]; birthDate: LocalDate; today: LocalDate};

export type NextDose = {
  /** The earliest date by age and interval. It can be in the past. */
  date: LocalDate;
  row: CalendarRow;
  /** Set within a course of several doses. */
  doseNumber?: number;
};

type CourseProgress = {
  doseCount: number;
  /** Zero also when the person is too old for the missing doses. */
  missingCount: number;
  nextDose?: NextDose;
};

type CourseStep = {row: CalendarRow; minInterval?: string};

const expandRow = (row: CalendarRow): CourseStep[] =>
  [row.minInterval, ...(row.doseIntervals ?? [])].map(minInterval => ({row, minInterval}));

/** Returns the regular course, then those for a later start, by age. */
const listCourses = (calendar: CalendarRow[]): CourseStep[][] => [
  calendar.filter(({kind}) => kind === 'primary').flatMap(expandRow),
  ...calendar.filter(row => row.kind === 'catchUp' && row.doseIntervals).map(expandRow),
];

/** Returns the first date on which the calendar no longer starts or catches up the course. */
export const getCourseEndDate = (calendar: CalendarRow[], birthDate: LocalDate): LocalDate =>
  getLatestDate(
    birthDate,
    ...calendar
      .filter(({kind}) => kind === 'primary' || kind === 'catchUp')
      .map(row => getRowEndDate(row, birthDate)),
  );

/** Repeats the last step if its dose came too soon, as in a premature baby's series. */
const listRequiredSteps = (course: CourseStep[], doses: CountedDose[]): CourseStep[] => {
  const vaccineCode = doses.at(-1)?.vaccineCode ?? '';
  const steps = course.filter(({row}) => !row.exceptAfterVaccineCodes?.includes(vaccineCode));
  const lastStep = steps.at(-1);
  const [previousDose, lastDose] = [steps.length - 1, steps.length].map(ordinal =>
    doses.find(dose => dose.ordinal === ordinal),
  );
  return lastStep &&
    previousDose &&
    lastDose &&
    lastDose.date < addDuration(previousDose.date, lastStep.row.repeatBelowInterval)
    ? [...steps, lastStep]
    : steps;
};

/** `earlierCount` doses were given before the age at which `course` starts. */
const measureProgress = (
  course: CourseStep[],
  earlierCount: number,
  courseEndDate: LocalDate,
  {doses, birthDate, today}: DiseaseHistory,
): CourseProgress => {
  const steps = listRequiredSteps(course, doses);
  const doseCount = earlierCount + steps.length;
  const lastDose = doses.at(-1);
  const givenCount = lastDose?.ordinal ?? 0;
  if (givenCount >= doseCount) {
    return {doseCount, missingCount: 0};
  }
  const {row, minInterval} = steps[givenCount - earlierCount];
  // A course that is defined by intervals is continued at any age once it has started.
  const isAgeIndependent = givenCount > earlierCount && row.doseIntervals !== undefined;
  const date = getLatestDate(
    isAgeIndependent ? birthDate : getRowStartDate(row, birthDate),
    lastDose && addDuration(lastDose.date, minInterval),
  );
  const defaultEndDate = isAgeIndependent ? MAX_DATE : courseEndDate;
  const endDate = row.ageLimit ? addDuration(birthDate, row.ageLimit) : defaultEndDate;
  if (getLatestDate(date, today) >= endDate) {
    return {doseCount, missingCount: 0};
  }
  const doseNumber = doseCount > 1 ? givenCount + 1 : undefined;
  return {doseCount, missingCount: doseCount - givenCount, nextDose: {date, row, doseNumber}};
};

/**
 * The age at the first dose selects the course. A child who has since reached the age of a
 * shorter course follows that one, if it needs fewer doses in all.
 */
export const getCourseProgress = (
  calendar: CalendarRow[],
  history: DiseaseHistory,
): CourseProgress => {
  const {doses, birthDate, today} = history;
  const courses = listCourses(calendar);
  const startDates = courses.map(([{row}]) => getRowStartDate(row, birthDate));
  const getCourseIndex = (date: LocalDate): number =>
    startDates.slice(1).filter(startDate => startDate <= date).length;
  const firstIndex = getCourseIndex(doses[0]?.date ?? today);
  const endDate = getCourseEndDate(calendar, birthDate);
  let progress = measureProgress(courses[firstIndex], 0, endDate, history);
  for (let index = firstIndex + 1; index <= getCourseIndex(today); index++) {
    const earlierCount = doses.filter(({date}) => date < startDates[index]).at(-1)?.ordinal ?? 0;
    const alternative = measureProgress(courses[index], earlierCount, endDate, history);
    if (alternative.doseCount < progress.doseCount) {
      progress = alternative;
    }
  }
  return progress;
};

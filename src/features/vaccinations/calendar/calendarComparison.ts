import type {DiseaseCode, Recommendation} from '@apobell/contract/vaccines';

import {countDaysBetween, type LocalDate} from '../../../shared/datetime/localDate';
import {filterKnownDiseases} from '../diseases';
import type {Vaccination} from '../vaccination';
import {getLatestDate, isRowForAge} from './calendarDates';
import {type DiseaseProgress, getDiseaseProgress} from './diseaseProgress';
import {groupDosesByDisease} from './doseHistory';

type VaccinationHistory = {
  vaccinations: Vaccination[];
  birthDate: LocalDate;
  today: LocalDate;
};

type DiseaseComparison = DiseaseProgress & {code: DiseaseCode; lastDose?: Vaccination};

export const OVERVIEW_STATUSES = ['open', 'upcoming', 'noFurtherDose'] as const;

export type OverviewRow = DiseaseComparison & {status: (typeof OVERVIEW_STATUSES)[number]};

/** A disease outside the person's age is listed while its next dose is this near. */
const NEARBY_DAY_COUNT = 365;

/** A dose that waits for another disease's is not yet among the expected ones. */
const alignCombinedDose = (
  comparison: DiseaseComparison,
  comparisons: DiseaseComparison[],
  today: LocalDate,
): DiseaseComparison => {
  const {nextDose, enteredCount, expectedCount} = comparison;
  const partnerDose = comparisons.find(
    ({code}) => code === nextDose?.row.dueWithDiseaseCode,
  )?.nextDose;
  if (!nextDose || !partnerDose) {
    return comparison;
  }
  const date = getLatestDate(nextDose.date, partnerDose.date);
  const isDeferred = nextDose.date <= today && date > today && enteredCount > 0;
  return {
    ...comparison,
    expectedCount: expectedCount - Number(isDeferred),
    nextDose: {...nextDose, date},
  };
};

/** Compares the entries with the calendar, in the display order of the diseases. */
export const compareWithCalendar = (
  {vaccinations, birthDate, today}: VaccinationHistory,
  recommendations: Recommendation[],
): DiseaseComparison[] => {
  const dosesByDisease = groupDosesByDisease(vaccinations);
  const calendars = new Map(recommendations.map(({code, calendar}) => [code, calendar]));
  const comparisons = filterKnownDiseases([...calendars.keys()]).flatMap(code => {
    const doses = dosesByDisease.get(code) ?? [];
    const progress = getDiseaseProgress(calendars.get(code) ?? [], {doses, birthDate, today});
    return progress ? [{code, lastDose: doses.at(-1), ...progress}] : [];
  });
  return comparisons.map(comparison => alignCombinedDose(comparison, comparisons, today));
};

const getOverviewStatus = (
  {nextDose}: DiseaseComparison,
  today: LocalDate,
): OverviewRow['status'] => {
  if (!nextDose) {
    return 'noFurtherDose';
  }
  return nextDose.date <= today ? 'open' : 'upcoming';
};

/** Lists the diseases that the calendar names for the person's age, or will name within a year. */
export const listOverviewRows = (
  history: VaccinationHistory,
  recommendations: Recommendation[],
): OverviewRow[] => {
  const {birthDate, today} = history;
  const codesForAge = recommendations
    .filter(({calendar}) => calendar.some(row => isRowForAge(row, birthDate, today)))
    .map(({code}) => code);
  return compareWithCalendar(history, recommendations)
    .filter(
      ({code, nextDose}) =>
        codesForAge.includes(code) ||
        (nextDose && Math.abs(countDaysBetween(today, nextDose.date)) <= NEARBY_DAY_COUNT),
    )
    .map(comparison => ({...comparison, status: getOverviewStatus(comparison, today)}));
};

/** Returns the diseases that share `row`'s last entry and next date, and so usually its injection. */
export const listCombinedDiseases = (row: OverviewRow, rows: OverviewRow[]): DiseaseCode[] =>
  row.lastDose
    ? rows
        .filter(
          ({lastDose, nextDose}) =>
            lastDose?.id === row.lastDose?.id && nextDose?.date === row.nextDose?.date,
        )
        .map(({code}) => code)
    : [row.code];

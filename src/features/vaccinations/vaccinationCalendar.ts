import type {CalendarRow, Recommendation, Vaccine} from '@apobell/contract/vaccines';
import moment from 'moment';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {Vaccination} from './vaccination';

export type ReminderSuggestion = {
  dueDate: LocalDate;
  /** The diseases that are due on that date. */
  diseaseCodes: string[];
  calendarRow: CalendarRow;
};

type VaccineCatalogue = {vaccines: Vaccine[]; recommendations: Recommendation[]};

const computeAge = (
  birthDate: LocalDate,
  date: LocalDate,
  unit: CalendarRow['age']['unit'],
): number => moment.utc(date).diff(moment.utc(birthDate), unit);

export const isRowForAge = (
  {age, earliestBirthDate = ''}: CalendarRow,
  birthDate: LocalDate,
  date: LocalDate,
): boolean => {
  const completedUnits = computeAge(birthDate, date, age.unit);
  return (
    birthDate >= earliestBirthDate &&
    completedUnits >= age.from &&
    completedUnits <= (age.to ?? Infinity)
  );
};

const hasLaterBooster = (calendar: CalendarRow[], birthDate: LocalDate, date: LocalDate): boolean =>
  calendar.some(
    ({kind, intervalYears, age}) =>
      kind === 'booster' &&
      intervalYears === undefined &&
      computeAge(birthDate, date, age.unit) < age.from,
  );

/**
 * Returns the earliest date at which the calendar repeats one of the vaccination's diseases.
 * With a `birthDate`, the interval must apply at the age on that date, and must not skip a
 * booster that has a fixed age.
 */
export const suggestReminder = (
  {vaccineCode, date, diseaseCodes}: Vaccination,
  birthDate: LocalDate | null,
  {vaccines, recommendations}: VaccineCatalogue,
): ReminderSuggestion | null => {
  if (vaccines.find(({code}) => code === vaccineCode)?.isForChildren) {
    return null;
  }
  const candidates = recommendations
    .filter(({code}) => diseaseCodes.includes(code))
    .filter(({calendar}) => birthDate === null || !hasLaterBooster(calendar, birthDate, date))
    .flatMap(({code, calendar}) =>
      calendar
        .filter(row => row.intervalYears !== undefined)
        .map(row => ({
          code,
          row,
          dueDate: moment.utc(date).add(row.intervalYears, 'years').format('YYYY-MM-DD'),
        })),
    )
    .filter(({row, dueDate}) => birthDate === null || isRowForAge(row, birthDate, dueDate))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
  if (candidates.length === 0) {
    return null;
  }
  const [{dueDate, row}] = candidates;
  return {
    dueDate,
    diseaseCodes: candidates
      .filter(candidate => candidate.dueDate === dueDate)
      .map(({code}) => code),
    calendarRow: row,
  };
};

import type {CalendarRow, Recommendation} from '@apobell/contract/vaccines';
import moment from 'moment';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {Vaccination} from './vaccination';

export type ReminderSuggestion = {
  dueDate: LocalDate;
  /** The diseases that are due on that date. */
  diseaseCodes: string[];
  calendarRow: CalendarRow;
};

export const isRowForAge = (
  {age, earliestBirthDate = ''}: CalendarRow,
  birthDate: LocalDate,
  date: LocalDate,
): boolean => {
  const completedUnits = moment.utc(date).diff(moment.utc(birthDate), age.unit);
  return (
    birthDate >= earliestBirthDate &&
    completedUnits >= age.from &&
    completedUnits <= (age.to ?? Infinity)
  );
};

/**
 * Returns the earliest date at which the calendar repeats one of the vaccination's diseases.
 * With a `birthDate`, the interval must apply at the age on that date.
 */
export const suggestReminder = (
  {date, diseaseCodes}: Pick<Vaccination, 'date' | 'diseaseCodes'>,
  birthDate: LocalDate | null,
  recommendations: Recommendation[],
): ReminderSuggestion | null => {
  const candidates = recommendations
    .filter(({code}) => diseaseCodes.includes(code))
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

import type {LocalDateTime} from '../../shared/datetime/zonedTime';

/** Numbers are German in both languages: a German spreadsheet would turn `7.4` into 7 April. */
export const CSV_NUMBER_LANGUAGE = 'de';

export const formatDateCells = ({date, time}: LocalDateTime): string[] => [
  date.split('-').reverse().join('.'),
  time,
];

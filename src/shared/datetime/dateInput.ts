import {parseDateCell} from '@apobell/contract/csv/dateCell';

import type {LocalDate} from './localDate';

const SEPARATED_DATE = /^(\d\d?)[.,/ -]+(\d\d?)[.,/ -]+(\d\d|\d{4})$/;
const UNSEPARATED_DATE = /^(\d\d)(\d\d)(\d\d|\d{4})$/;
const MIN_DATE = '1900-01-01';

const expandYear = (yearText: string, today: LocalDate): number => {
  const currentYear = Number(today.slice(0, 4));
  const year = Number(yearText);
  return yearText.length === 2 ? currentYear - ((currentYear - year) % 100) : year;
};

/**
 * Reads a typed date, day first: `12.3.85`, `12,03,1985` or `120385`. A two-digit year is the
 * latest one up to `today`'s. Returns null for invalid text.
 */
export const parsePastDateInput = (text: string, today: LocalDate): LocalDate | null => {
  const match = SEPARATED_DATE.exec(text.trim()) ?? UNSEPARATED_DATE.exec(text.trim());
  const date = parseDateCell(
    match ? `${match[1]}.${match[2]}.${expandYear(match[3], today)}` : text,
  );
  return date !== null && date >= MIN_DATE ? date : null;
};

export const formatDateInput = (date: LocalDate): string => date.split('-').reverse().join('.');

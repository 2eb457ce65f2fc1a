import {parseDateCell} from '@apobell/contract/csv/dateCell';

import {getMonthRange} from '../../shared/datetime/calendarMonth';
import {formatDateInput} from '../../shared/datetime/dateInput';
import type {LocalDate} from '../../shared/datetime/localDate';

// Other runs of six digits are refused, since they could be DDMMYY or YYMMDD.
const UNSEPARATED_DATE = /^(\d\d)(\d\d)$|^(\d\d)?(\d\d)(20\d\d)$/;

/** Returns the year, the month and, if there is one, the day. */
const splitDateText = (text: string): string[] => {
  const parts = UNSEPARATED_DATE.exec(text)?.slice(1).filter(Boolean) ?? text.split(/[.,/ -]+/);
  return parts[0].length === 4 ? parts : parts.reverse();
};

/**
 * Reads a date as packs print it: `03/2028`, `3.28`, `2028-03` or `15.03.2028`. A month means its
 * last day. Returns null for invalid text.
 */
export const parseExpiryInput = (text: string): LocalDate | null => {
  const [year, month, day, ...otherParts] = splitDateText(text.trim());
  if (!/^(20)?\d\d$/.test(year) || !month || otherParts.length > 0) {
    return null;
  }
  const date = parseDateCell(`${day ?? 1}.${month}.20${year.slice(-2)}`);
  return date && (day === undefined ? getMonthRange(date).endDate : date);
};

/** Writes the last day of a month as packs do, `03/2028`, and any other date in full. */
export const formatExpiryDate = (date: LocalDate): string =>
  date === getMonthRange(date).endDate
    ? `${date.slice(5, 7)}/${date.slice(0, 4)}`
    : formatDateInput(date);

import moment from 'moment-timezone';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** German and English. The index is the month. */
const MONTH_NAMES = [
  /^j[aä]n/i,
  /^feb/i,
  /^m(ar|är|rz)/i,
  /^apr/i,
  /^ma[iy]/i,
  /^jun/i,
  /^jul/i,
  /^aug/i,
  /^sep/i,
  /^o[ck]t/i,
  /^nov/i,
  /^de[cz]/i,
];

// The phone parses a date and a time for each of thousands of rows, and trying a list of moment
// formats on each is too slow for that.
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_DATE = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?)[. -]+([a-zä]+)[., -]+(\d{4}|\d\d)$/i;
const MONTH_NAME_AND_DAY = /^([a-z]+)\.? (\d\d?),? (\d{4})$/i;
const AMBIGUOUS_DATE = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$/;
const TIME = /^(\d\d?)[:.](\d\d?)(?::(\d\d?)(?:\.\d+)?)?\s*(am|pm|uhr)?$/;

const padNumber = (value: number | string): string => String(value).padStart(2, '0');

const createIsoDate = (yearText: string, monthText: string, dayText: string): string | null => {
  const year = yearText.length === 2 ? moment.parseTwoDigitYear(yearText) : Number(yearText);
  const month = Number(monthText) || MONTH_NAMES.findIndex(name => name.test(monthText)) + 1;
  const day = Number(dayText);
  const date = new Date(Date.UTC(year, month - 1, day));
  // `Date` carries an impossible day over into the next month, and reads the year 0099 as 1999.
  const isValid = year >= 1000 && date.getUTCMonth() === month - 1;
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
};

const parseOrderedDate = (text: string, order: DateOrder): string | null => {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    return createIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayFirst =
    DOTTED_DATE.exec(text) ??
    DAY_AND_MONTH_NAME.exec(text) ??
    (order === 'dayFirst' ? AMBIGUOUS_DATE.exec(text) : null);
  if (dayFirst) {
    return createIsoDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_AND_DAY.exec(text) ?? AMBIGUOUS_DATE.exec(text);
  return monthFirst && createIsoDate(monthFirst[3], monthFirst[1], monthFirst[2]);
};

/**
 * Returns `YYYY-MM-DD`, or null when `text` is invalid. Without `order`, it also returns null for
 * text with two readings, such as `01/02/2027`.
 */
export const parseDateCell = (text: string, order?: DateOrder): string | null => {
  const dateText = text.trim();
  if (order || !AMBIGUOUS_DATE.test(dateText)) {
    return parseOrderedDate(dateText, order ?? 'dayFirst');
  }
  const readings = new Set(
    DATE_ORDERS.flatMap(candidate => parseOrderedDate(dateText, candidate) ?? []),
  );
  return readings.size === 1 ? [...readings][0] : null;
};

/** True for a date such as `01/02/2027`, which is valid in both orders and differs between them. */
export const isDateCellAmbiguous = (text: string): boolean =>
  AMBIGUOUS_DATE.test(text) && !parseDateCell(text) && parseDateCell(text, 'dayFirst') !== null;

/** Returns the order that a column proves, as `25/01/2027` does, unless another cell contradicts it. */
export const inferDateOrder = (texts: string[]): DateOrder | undefined => {
  const provenOrders = new Set(
    [...new Set(texts)]
      .filter(text => AMBIGUOUS_DATE.test(text))
      .map(text => DATE_ORDERS.filter(order => parseOrderedDate(text, order)))
      .filter(orders => orders.length === 1)
      .flat(),
  );
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
};

/** Returns `HH:mm:ss`, or null when `text` is invalid. The end of the day stays `24:00:00`. */
export const parseTimeCell = (text: string): string | null => {
  const [, hourText, minutes, seconds = '0', suffix] = TIME.exec(text.trim().toLowerCase()) ?? [];
  const hasMeridiem = suffix === 'am' || suffix === 'pm';
  if (!hourText || (hasMeridiem && Number(hourText) > 12)) {
    return null;
  }
  const afternoonOffset = suffix === 'pm' ? 12 : 0;
  const hours = hasMeridiem ? (Number(hourText) % 12) + afternoonOffset : hourText;
  const time = `${padNumber(hours)}:${padNumber(minutes)}:${padNumber(seconds)}`;
  return time <= '24:00:00' && Number(minutes) < 60 && Number(seconds) < 60 ? time : null;
};

/** Reads a date with a time. Text without a UTC offset is wall-clock time in `timeZone`. */
export const parseDateTimeCell = (text: string, timeZone: string): Date | null => {
  const [, dateText, timeText] = /^([\d./-]+),?[T\s]+(.+)$/.exec(text.trim()) ?? [];
  if (!dateText) {
    return null;
  }
  const isoInstant = moment.tz(text.trim(), moment.ISO_8601, true, timeZone);
  if (isoInstant.isValid()) {
    return isoInstant.toDate();
  }
  const date = parseDateCell(dateText);
  const time = parseTimeCell(timeText);
  return date && time ? moment.tz(`${date}T${time}`, timeZone).toDate() : null;
};

import {
  DATE_ORDERS,
  type DateOrder,
  inferDateOrder,
  isDateCellAmbiguous,
  parseDateCell,
  parseDateTimeCell,
  parseTimeCell,
} from '@apobell/contract/csv/dateCell';

import {addDays, MINUTE_MS} from '../../shared/datetime/localDate';
import {toWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';

const UNIX_TIMESTAMP = /^\d{10}(\d{3})?$/;
const UTC_OFFSET = /:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;
const TRAILING_TIME = /^(.+?)(?:,| [-–]| um| at)?[T\s]+(\d\d?[:.]\d\d.*)$/;
/** German or English, as in a spreadsheet's long date format. No month's name starts like one. */
const LEADING_WEEKDAY = /^(mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*[.,\s]+/i;
/** An earlier year is a typing error. */
const MIN_DATE = '1900-01-01';

const splitDateTime = (text: string): {dateText: string; timeText: string} => {
  // Midnight counts as neither morning nor evening, and is never later than now.
  const [, dateText = text, timeText = '00:00'] = TRAILING_TIME.exec(text) ?? [];
  return {dateText, timeText};
};

/** Either cell may hold both parts, as when a spreadsheet appends 00:00 to a date. */
export const joinDateAndTime = (dateCell: string, timeCell: string): string => {
  const date = dateCell.replace(LEADING_WEEKDAY, '');
  const text =
    date && timeCell
      ? `${splitDateTime(date).dateText} ${TRAILING_TIME.exec(timeCell)?.[2] ?? timeCell}`
      : date || timeCell;
  return text.replace(/\s+/g, ' ');
};

export const hasTime = (text: string): boolean =>
  UNIX_TIMESTAMP.test(text) || TRAILING_TIME.test(text);

export const findDateOrder = (texts: string[]): DateOrder | undefined =>
  inferDateOrder(texts.map(text => splitDateTime(text).dateText));

/** `unixMinute` is set for text that names an instant. */
type RecordedTime = {recordedAt: WallClockTime; unixMinute: number | null};

const parseInstant = (text: string, timeZone: string): RecordedTime | null => {
  // Padding turns seconds into milliseconds.
  const instant = UNIX_TIMESTAMP.test(text)
    ? new Date(Number(text.padEnd(13, '0')))
    : parseDateTimeCell(text, timeZone);
  return (
    instant && {
      recordedAt: toWallClockTime(toLocalDateTime(instant, timeZone)),
      unixMinute: Math.floor(instant.getTime() / MINUTE_MS),
    }
  );
};

const parseWallClockTime = (text: string, dateOrder?: DateOrder): RecordedTime | null => {
  const {dateText, timeText} = splitDateTime(text);
  const date = parseDateCell(dateText, dateOrder);
  const time = parseTimeCell(timeText)?.slice(0, 5);
  if (!date || !time) {
    return null;
  }
  const dateTime = time === '24:00' ? {date: addDays(date, 1), time: '00:00'} : {date, time};
  return {recordedAt: toWallClockTime(dateTime), unixMinute: null};
};

/** A Unix timestamp or a time with a UTC offset is converted to `timeZone`. */
export const parseRecordedAt = (
  text: string,
  timeZone: string,
  dateOrder?: DateOrder,
): RecordedTime | null => {
  const time =
    UNIX_TIMESTAMP.test(text) || UTC_OFFSET.test(text)
      ? parseInstant(text, timeZone)
      : parseWallClockTime(text, dateOrder);
  return time && time.recordedAt >= MIN_DATE ? time : null;
};

export const isDateText = (text: string): boolean =>
  DATE_ORDERS.some(order => parseRecordedAt(text.trim(), 'UTC', order) !== null);

export const isDateAmbiguous = (text: string): boolean =>
  isDateCellAmbiguous(splitDateTime(text).dateText);

import {
  type DateOrder,
  inferDateOrder,
  parseDateCell,
  parseDateTimeCell,
  parseTimeCell,
} from '@apobell/contract/csv/dateCell';

import {addDays} from '../../shared/datetime/localDate';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {toWallClockTime, type WallClockTime} from '../diaries/wallClockTime';
import type {ImportCells} from './importColumns';
import {readCell} from './readingCells';

const UNIX_TIMESTAMP = /^\d{10}(\d{3})?$/;
const UTC_OFFSET = /:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;
const TRAILING_TIME = /^(.+?),?[T\s]+(\d\d?[:.]\d\d.*)$/;
/** An earlier year is a typing error. */
const MIN_DATE = '1900-01-01';

const splitDateTime = (text: string): {dateText: string; timeText: string} => {
  // Midnight counts as neither morning nor evening, and is never later than now.
  const [, dateText = text, timeText = '00:00'] = TRAILING_TIME.exec(text) ?? [];
  return {dateText, timeText};
};

export const getRecordedAtText = ({date, time, timestamp}: ImportCells): string =>
  ((date && time) || !timestamp ? `${date ?? ''} ${readCell(time)}` : timestamp)
    .replace(/\s+/g, ' ')
    .trim();

export const findDateOrder = (rows: {values: ImportCells}[]): DateOrder | undefined =>
  inferDateOrder(rows.map(row => splitDateTime(getRecordedAtText(row.values)).dateText));

/** A Unix timestamp or a time with a UTC offset is converted to `timeZone`. */
export const parseRecordedAt = (
  text: string,
  timeZone: string,
  dateOrder?: DateOrder,
): WallClockTime | null => {
  const isUnixTimestamp = UNIX_TIMESTAMP.test(text);
  if (isUnixTimestamp || UTC_OFFSET.test(text)) {
    // Padding turns seconds into milliseconds.
    const instant = isUnixTimestamp
      ? new Date(Number(text.padEnd(13, '0')))
      : parseDateTimeCell(text, timeZone);
    const recordedAt = instant && toWallClockTime(toLocalDateTime(instant, timeZone));
    return recordedAt && recordedAt >= MIN_DATE ? recordedAt : null;
  }
  const {dateText, timeText} = splitDateTime(text);
  const date = parseDateCell(dateText, dateOrder);
  const time = parseTimeCell(timeText)?.slice(0, 5);
  if (!date || !time || date < MIN_DATE) {
    return null;
  }
  return toWallClockTime(time === '24:00' ? {date: addDays(date, 1), time: '00:00'} : {date, time});
};

import moment from 'moment-timezone';

const UNAMBIGUOUS_DATE_FORMATS = ['D.M.YYYY', 'D.M.YY', 'YYYY-M-D', 'YYYY/M/D'];
const SLASH_DATE_FORMATS = ['D/M/YYYY', 'M/D/YYYY'];
const TIME_FORMATS = ['H:m', 'H:m:s', 'H.m', 'h:m A', 'h:m:s A'];

// moment's strict one-letter tokens refuse a leading zero.
const removeLeadingZeros = (text: string): string => text.replace(/\b0(?=\d\b)/g, '');

/** Returns `YYYY-MM-DD`, or null when `text` is invalid or has two readings, as `01/02/2027` has. */
export const parseDateCell = (text: string): string | null => {
  const dateText = removeLeadingZeros(text.trim());
  const readings = new Set(
    [...UNAMBIGUOUS_DATE_FORMATS, ...SLASH_DATE_FORMATS]
      .map(format => moment.utc(dateText, format, true))
      .filter(date => date.isValid())
      .map(date => date.format('YYYY-MM-DD')),
  );
  return readings.size === 1 ? [...readings][0] : null;
};

/** Returns `HH:mm:ss`, or null when `text` is invalid. The end of the day stays `24:00:00`. */
export const parseTimeCell = (text: string): string | null => {
  const timeText = removeLeadingZeros(text.replace(/uhr/i, '').trim());
  const time = moment.utc(timeText, TIME_FORMATS, true);
  if (!time.isValid()) {
    return null;
  }
  return timeText.startsWith('24') ? '24:00:00' : time.format('HH:mm:ss');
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

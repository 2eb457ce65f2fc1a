/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** Both dates are included. */
export type DateRange = {startDate: LocalDate; endDate: LocalDate};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_DATE = '9999-12-31';
const MAX_TIMESTAMP = Date.parse(MAX_DATE);

/** Stops at `MAX_DATE`, since a five-digit year would sort first. Iterate with `listDates`. */
export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  new Date(Math.min(Date.parse(date) + dayCount * DAY_MS, MAX_TIMESTAMP))
    .toISOString()
    .slice(0, 10);

export const countDaysBetween = (startDate: LocalDate, endDate: LocalDate): number =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

export const listDates = ({startDate, endDate}: DateRange): LocalDate[] =>
  Array.from({length: countDaysBetween(startDate, endDate) + 1}, (_, index) =>
    addDays(startDate, index),
  );

/** Returns 1 for Monday to 7 for Sunday. */
export const getIsoWeekday = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const getMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The inverse of `getMinuteOfDay`. It wraps around at midnight. */
export const toLocalTime = (minuteOfDay: number): LocalTime =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);

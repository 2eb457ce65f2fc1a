import {type LocalDate, MINUTE_MS} from './localDate';
import type {LocalDateTime} from './zonedTime';

/** A date and time as `YYYY-MM-DDTHH:mm`, with no time zone. String order is time order. */
export type WallClockTime = string;

export const MIN_WALL_CLOCK_TIME = '0001-01-01T00:00';
export const MAX_WALL_CLOCK_TIME = '9999-12-31T24:00';

export const toWallClockTime = ({date, time}: LocalDateTime): WallClockTime => `${date}T${time}`;

export const splitWallClockTime = (wallClockTime: WallClockTime): LocalDateTime => ({
  date: wallClockTime.slice(0, 10),
  time: wallClockTime.slice(11, 16),
});

export const getDayStart = (date: LocalDate): WallClockTime => `${date}T00:00`;

export const getWallDate = (wallClockTime: WallClockTime): LocalDate => wallClockTime.slice(0, 10);

/** Returns milliseconds on the same scale as `Date.parse(localDate)`. */
export const toWallTimestamp = (wallClockTime: WallClockTime): number =>
  Date.parse(`${wallClockTime}:00Z`);

export const addMinutes = (wallClockTime: WallClockTime, minuteCount: number): WallClockTime =>
  new Date(toWallTimestamp(wallClockTime) + minuteCount * MINUTE_MS).toISOString().slice(0, 16);

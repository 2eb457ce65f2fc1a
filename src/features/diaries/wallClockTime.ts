import type {LocalDateTime} from '../../shared/datetime/zonedTime';

/**
 * `YYYY-MM-DDTHH:mm` with no time zone, so that a morning reading keeps its date and time after
 * travel. String order is time order.
 */
export type WallClockTime = string;

export const toWallClockTime = ({date, time}: LocalDateTime): WallClockTime => `${date}T${time}`;

export const splitWallClockTime = (wallClockTime: WallClockTime): LocalDateTime => ({
  date: wallClockTime.slice(0, 10),
  time: wallClockTime.slice(11),
});

/** Returns milliseconds on the same scale as `Date.parse(localDate)`. */
export const toWallTimestamp = (wallClockTime: WallClockTime): number =>
  Date.parse(`${wallClockTime}:00Z`);

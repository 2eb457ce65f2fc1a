import moment from 'moment-timezone';

import type {Clock} from '../dependencies/deviceServices';
import {DAY_MS, type LocalDate, type LocalTime, MINUTE_MS} from './localDate';

export type LocalDateTime = {date: LocalDate; time: LocalTime};

/** The current instant and the phone's zone. */
export type ZonedTime = {currentTime: Date; timeZone: string};

/** Both return minutes west of UTC: `utcOffset` for an instant, `parse` for a wall-clock time. */
type Zone = Pick<moment.MomentZone, 'utcOffset' | 'parse'>;

/** Android names a fixed offset `GMT+01:00`, and iOS `GMT+0100`. */
const FIXED_OFFSET_PATTERN = /^GMT[+-]\d\d:?\d\d$/;

/** The phone's own rules, for a zone name that is newer than the bundled zone data. */
const SYSTEM_ZONE: Zone = {
  utcOffset: timestamp => new Date(timestamp).getTimezoneOffset(),
  parse: wallTimestamp => {
    const localText = new Date(wallTimestamp).toISOString().replace('Z', '');
    return (Date.parse(localText) - wallTimestamp) / MINUTE_MS;
  },
};

const createFixedZone = (timeZone: string): Zone => {
  const offset = -moment(0).utcOffset(timeZone).utcOffset();
  return {utcOffset: () => offset, parse: () => offset};
};

// Offsets are read from the zone directly: lists convert thousands of times, and a moment
// object costs far more than the lookup.
const getZone = (timeZone: string): Zone =>
  moment.tz.zone(timeZone) ??
  (FIXED_OFFSET_PATTERN.test(timeZone) ? createFixedZone(timeZone) : SYSTEM_ZONE);

export const toLocalDateTime = (instant: Date, timeZone: string): LocalDateTime => {
  const timestamp = instant.getTime();
  const text = new Date(
    timestamp - getZone(timeZone).utcOffset(timestamp) * MINUTE_MS,
  ).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
};

/** A time that a clock change skips moves forward; a repeated time is its first occurrence. */
export const toInstant = ({date, time}: LocalDateTime, timeZone: string): Date => {
  const wallTimestamp = Date.parse(`${date}T${time}:00Z`);
  const zone = getZone(timeZone);
  // `parse` scans all clock changes in the zone's history, whereas `utcOffset` is a binary search.
  const previousDayOffset = zone.utcOffset(wallTimestamp - DAY_MS);
  const isNearClockChange = previousDayOffset !== zone.utcOffset(wallTimestamp + DAY_MS);
  const offset = isNearClockChange ? zone.parse(wallTimestamp) : previousDayOffset;
  return new Date(wallTimestamp + offset * MINUTE_MS);
};

export const readZonedTime = (clock: Clock): ZonedTime => ({
  currentTime: clock.getCurrentTime(),
  timeZone: clock.getTimeZone(),
});

export const getCurrentLocalDateTime = (clock: Clock): LocalDateTime =>
  toLocalDateTime(clock.getCurrentTime(), clock.getTimeZone());

import {addDays, type LocalTime} from './localDate';
import {type LocalDateTime, toInstant, toLocalDateTime, type ZonedTime} from './zonedTime';

/** Returns the first occurrence of `time` after `currentTime`. */
export const getNextLocalDateTime = (
  time: LocalTime,
  {currentTime, timeZone}: ZonedTime,
): LocalDateTime => {
  const {date} = toLocalDateTime(currentTime, timeZone);
  return {date: toInstant({date, time}, timeZone) > currentTime ? date : addDays(date, 1), time};
};

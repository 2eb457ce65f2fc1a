import type {Pharmacy, TimeRange} from '@apobell/contract/pharmacies';
import {mergeRanges} from '@apobell/contract/timeRanges';

import {addDays, getIsoWeekday, type LocalDate} from '../../shared/datetime/localDate';
import {type LocalDateTime, toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import {isPublicHoliday} from './publicHolidays';

export const PHARMACY_TIME_ZONE = 'Europe/Berlin';

/** Reaches a weekly opening even when Christmas and New Year both fall on its weekday. */
const LOOKAHEAD_DAY_COUNT = 22;

/** An assumption: most pharmacies close by 14:00 on 24 and 31 December, and few publish it. */
const EARLY_CLOSING_DATE_PATTERN = /-12-(24|31)$/;
const EARLY_CLOSING_TIME = '14:00';

/** `end` is undefined when the pharmacy does not close within the lookahead. */
type OpeningPeriod = {start: Date; end?: Date};

export const isEarlyClosingDay = (time: Date): boolean =>
  EARLY_CLOSING_DATE_PATTERN.test(toLocalDateTime(time, PHARMACY_TIME_ZONE).date);

/** Ends `ranges` at 14:00, or later when the pharmacy's holiday hours run past that time. */
const applyEarlyClosing = ({holidayHours}: Pharmacy, ranges: TimeRange[]): TimeRange[] => {
  const closingTime =
    holidayHours.find(({from, to}) => from <= EARLY_CLOSING_TIME && EARLY_CLOSING_TIME < to)?.to ??
    EARLY_CLOSING_TIME;
  return ranges
    .filter(({from}) => from < closingTime)
    .map(({from, to}) => ({from, to: to < closingTime ? to : closingTime}));
};

/** Returns the sorted, merged ranges of `date`, which are the holiday hours on a public holiday. */
export const listHoursOnDate = (pharmacy: Pharmacy, date: LocalDate): TimeRange[] => {
  if (isPublicHoliday(pharmacy, date)) {
    return mergeRanges(pharmacy.holidayHours);
  }
  const weekday = getIsoWeekday(date);
  const weekdayRanges = pharmacy.openingHours?.filter(range => range.weekday === weekday) ?? [];
  const ranges = mergeRanges(pharmacy.reducedHours?.[date] ?? weekdayRanges);
  return EARLY_CLOSING_DATE_PATTERN.test(date) ? applyEarlyClosing(pharmacy, ranges) : ranges;
};

/** Follows a range that ends at midnight into the next days. */
const findClosingTime = (
  pharmacy: Pharmacy,
  rangeEnd: LocalDateTime,
): LocalDateTime | undefined => {
  let {date, time} = rangeEnd;
  for (let dayIndex = 0; time === '24:00' && dayIndex < LOOKAHEAD_DAY_COUNT; dayIndex++) {
    date = addDays(date, 1);
    const [firstRange] = listHoursOnDate(pharmacy, date);
    time = firstRange?.from === '00:00' ? firstRange.to : '00:00';
  }
  return time === '24:00' ? undefined : {date, time};
};

/** Returns the opening period that contains `currentTime`, or else the next one. */
export const findOpeningPeriod = (
  pharmacy: Pharmacy,
  currentTime: Date,
): OpeningPeriod | undefined => {
  if (!pharmacy.openingHours) {
    return undefined;
  }
  let {date, time} = toLocalDateTime(currentTime, PHARMACY_TIME_ZONE);
  for (let dayIndex = 0; dayIndex < LOOKAHEAD_DAY_COUNT; dayIndex++) {
    const range = listHoursOnDate(pharmacy, date).find(({to}) => to > time);
    if (range) {
      const closingTime = findClosingTime(pharmacy, {date, time: range.to});
      return {
        start: toInstant({date, time: range.from}, PHARMACY_TIME_ZONE),
        end: closingTime && toInstant(closingTime, PHARMACY_TIME_ZONE),
      };
    }
    date = addDays(date, 1);
    time = '00:00';
  }
  return undefined;
};

import {isDeepStrictEqual} from 'node:util';

import type {OpeningInterval, TimeRange} from '@apobell/contract/pharmacies';
import {mergeRanges} from '@apobell/contract/timeRanges';
import type OpeningHours from 'opening_hours';

import type {PharmacyHours} from '../pharmacyWriter';
import {formatHoursNote, listIrregularRules} from './hoursNote';
import {parseExpression, type SampleDay, type SampleDays} from './sampleDays';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/;
/** School holidays differ by state, and an expression is evaluated without its pharmacy's state. */
const SCHOOL_HOLIDAY_PATTERN = /\bSH\b/;
/** Captures the times of a rule such as `PH,Su 10:00-12:00,17:00-18:00`. */
const HOLIDAY_TIMES_PATTERN = /\bPH(?:[,-][A-Z][a-z])*:? ((?:,?\d\d:\d\d-\d\d:\d\d)+)/;

const formatClockTime = (time: Date): string =>
  [time.getHours(), time.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');

/** True for `Su open "Notdienst"`. The library also adds comments of its own: holidays' names. */
const isConditional = (hours: OpeningHours, comment: string | undefined): boolean =>
  comment !== undefined && hours.prettifyValue().includes(`"${comment}"`);

const listCertainRanges = (hours: OpeningHours, day: SampleDay): TimeRange[] =>
  hours
    .getOpenIntervals(day.start, day.end)
    .filter(
      ([start, end, isUnknown, comment]) =>
        start < end && !isUnknown && !isConditional(hours, comment),
    )
    .map(([start, end]) => ({
      from: formatClockTime(start),
      to: end < day.end ? formatClockTime(end) : '24:00',
    }));

const intersectRanges = (firstRanges: TimeRange[], secondRanges: TimeRange[]): TimeRange[] =>
  firstRanges
    .flatMap(first =>
      secondRanges.map(second => ({
        from: first.from > second.from ? first.from : second.from,
        to: first.to < second.to ? first.to : second.to,
      })),
    )
    .filter(range => range.from < range.to);

const listCommonRanges = (hours: OpeningHours, days: SampleDay[]): TimeRange[] =>
  mergeRanges(days.map(day => listCertainRanges(hours, day)).reduce(intersectRanges));

/**
 * `02:30-18:30` and `19:00-16:00` are typing errors that would show a pharmacy as open at night.
 * Plausible night hours cover the whole day, or run from midnight until the morning at most.
 */
const isImplausibleAtNight = ({from, to}: TimeRange): boolean =>
  from < '05:00' && !(from === '00:00' && (to === '24:00' || to <= '09:00'));

const getWeeklyHours = (hours: OpeningHours, days: SampleDay[]): OpeningInterval[] | null => {
  const intervals = WEEKDAYS.flatMap(weekday => {
    const daysOfWeekday = days.filter(day => day.weekday === weekday);
    return listCommonRanges(hours, daysOfWeekday).map(range => ({weekday, ...range}));
  });
  const isUncertain =
    intervals.length === 0 &&
    days.some(day => hours.getOpenIntervals(day.start, day.end).length > 0);
  return isUncertain ? null : intervals;
};

/** The library applies weekday rules on holidays too. Shops close by law, so only `PH` times count. */
const getHolidayHours = (
  hours: OpeningHours,
  expression: string,
  holidays: SampleDay[],
): TimeRange[] => {
  const holidayTimes = HOLIDAY_TIMES_PATTERN.exec(expression)?.[1];
  if (!holidayTimes) {
    return [];
  }
  const statedRanges = listCertainRanges(parseExpression(holidayTimes), holidays[0]);
  return intersectRanges(statedRanges, listCommonRanges(hours, holidays));
};

/** Returns the hours of those `days` on which a seasonal or dated rule changes `weeklyHours`. */
const getDatedHours = (
  hours: OpeningHours,
  weeklyHours: OpeningInterval[],
  days: SampleDay[],
): PharmacyHours['reducedHours'] => {
  const entries = days.flatMap(day => {
    const weekdayRanges = weeklyHours
      .filter(({weekday}) => weekday === day.weekday)
      .map(({from, to}) => ({from, to}));
    const ranges = listCommonRanges(hours, [day]);
    return isDeepStrictEqual(ranges, weekdayRanges) || ranges.some(isImplausibleAtNight)
      ? []
      : [[day.date, ranges] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
};

/**
 * Converts an OpenStreetMap `opening_hours` value into the hours that hold in every week, and the
 * dates that differ. Rules that are not weekly become the note, as does a value that is not evaluated.
 */
export const convertOpeningHours = (value: string, sampleDays: SampleDays): PharmacyHours => {
  const unknownHours = {
    openingHours: null,
    holidayHours: [],
    openingHoursNote: formatHoursNote([value]),
  };
  try {
    const hours = parseExpression(value);
    const expression = hours.prettifyValue();
    if (SOLAR_TIME_PATTERN.test(expression)) {
      return unknownHours;
    }
    const irregularRules = listIrregularRules(expression);
    const isIrregular = irregularRules.length > 0;
    const days = isIrregular ? sampleDays.ordinaryYear : sampleDays.ordinaryWeek;
    const openingHours = getWeeklyHours(hours, days);
    if (openingHours?.some(isImplausibleAtNight)) {
      return unknownHours;
    }
    return {
      openingHours,
      holidayHours: getHolidayHours(hours, expression, sampleDays.holidays),
      reducedHours:
        isIrregular && openingHours && !SCHOOL_HOLIDAY_PATTERN.test(expression)
          ? getDatedHours(hours, openingHours, sampleDays.nonHolidays)
          : undefined,
      openingHoursNote: formatHoursNote(irregularRules),
    };
  } catch {
    // The library throws for invalid syntax, and for years whose school holidays it lacks.
    return unknownHours;
  }
};

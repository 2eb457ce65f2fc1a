import OpeningHours from 'opening_hours';

export type SampleDay = {date: string; start: Date; end: Date; weekday: number};

export type SampleDays = {
  /** Seven days that are unaffected by holidays, one of each weekday. */
  ordinaryWeek: SampleDay[];
  /** Every day of a year that is unaffected by holidays. */
  ordinaryYear: SampleDay[];
  /** Every day of the year except the public holidays. */
  nonHolidays: SampleDay[];
  /** The year's public holidays that fall on Monday to Friday. */
  holidays: SampleDay[];
};

const SAMPLED_DAY_COUNT = 53 * 7;

// `PH` and `SH` need a state. Any will do, since only their hours that always hold are kept.
const HOLIDAY_REGION = {lat: 50.6, lon: 9, address: {country_code: 'de', state: 'Hessen'}};

// A rule for a regional holiday or Christmas Eve must not shorten its weekday for the whole year.
const SPECIAL_DATES = 'PH; Jan 06,Mar 08,Aug 15,Sep 20,Oct 31,Nov 01,Dec 24,Dec 31';

export const parseExpression = (expression: string): OpeningHours =>
  new OpeningHours(expression, HOLIDAY_REGION);

/**
 * Lists the days on which expressions are evaluated. opening_hours reads a Date's local fields, so
 * local dates stand for German wall-clock time. Days around a clock change of the process's time
 * zone are not ordinary, which makes the weekly hours the same in every zone.
 */
export const listSampleDays = (currentTime: Date): SampleDays => {
  const year = currentTime.getUTCFullYear();
  const month = currentTime.getUTCMonth();
  const days = Array.from({length: SAMPLED_DAY_COUNT}, (_, dayIndex) => {
    const dayOfMonth = currentTime.getUTCDate() + dayIndex;
    const start = new Date(year, month, dayOfMonth);
    return {
      date: new Date(Date.UTC(year, month, dayOfMonth)).toISOString().slice(0, 10),
      previousStart: new Date(year, month, dayOfMonth - 1),
      start,
      end: new Date(year, month, dayOfMonth + 1),
      weekday: start.getDay() || 7,
    };
  });
  const daysWithoutClockChange = days.filter(
    day => day.previousStart.getTimezoneOffset() === day.end.getTimezoneOffset(),
  );
  const specialDates = parseExpression(SPECIAL_DATES);
  const publicHolidays = parseExpression('PH');
  const isHoliday = (day: SampleDay): boolean => publicHolidays.getState(day.start);
  // The previous day counts too, because its hours may run past midnight.
  const isOrdinary = (day: (typeof days)[number]): boolean =>
    !specialDates.getState(day.start) && !specialDates.getState(day.previousStart);
  const ordinaryYear = daysWithoutClockChange.filter(isOrdinary);
  return {
    ordinaryWeek: [...new Map(ordinaryYear.map(day => [day.weekday, day])).values()],
    ordinaryYear,
    nonHolidays: days.filter(day => !isHoliday(day)),
    holidays: daysWithoutClockChange.filter(day => day.weekday <= 5 && isHoliday(day)),
  };
};

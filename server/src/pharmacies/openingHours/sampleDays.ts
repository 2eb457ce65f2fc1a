import OpeningHours from 'opening_hours';

export type SampleDay = {start: Date; end: Date; weekday: number};

export type SampleDays = {
  /** Seven days that are unaffected by holidays, one of each weekday. */
  ordinaryWeek: SampleDay[];
  /** Every day of a year that is unaffected by holidays. */
  ordinaryYear: SampleDay[];
  /** The year's public holidays that fall on Monday to Friday. */
  holidays: SampleDay[];
};

const SAMPLED_DAY_COUNT = 53 * 7;

// `PH` and `SH` need a state. Any state will do, since only the hours that always hold are kept.
const HOLIDAY_REGION = {lat: 50.6, lon: 9, address: {country_code: 'de', state: 'Hessen'}};

// A rule for a regional holiday or Christmas Eve must not shorten its weekday for the whole year.
const SPECIAL_DAYS = 'PH; Jan 06,Mar 08,Aug 15,Sep 20,Oct 31,Nov 01,Dec 24,Dec 31';

export const parseExpression = (expression: string): OpeningHours =>
  new OpeningHours(expression, HOLIDAY_REGION);

/**
 * Lists the days on which expressions are evaluated. opening_hours reads a Date's local fields, so
 * local dates stand for German wall-clock time. Days around a clock change of the process's time
 * zone are left out, which makes the result the same in every zone.
 */
export const listSampleDays = (currentTime: Date): SampleDays => {
  const getMidnight = (dayIndex: number): Date =>
    new Date(
      currentTime.getUTCFullYear(),
      currentTime.getUTCMonth(),
      currentTime.getUTCDate() + dayIndex,
    );
  const days = Array.from({length: SAMPLED_DAY_COUNT}, (_, dayIndex) => ({
    previousStart: getMidnight(dayIndex - 1),
    start: getMidnight(dayIndex),
    end: getMidnight(dayIndex + 1),
    weekday: getMidnight(dayIndex).getDay() || 7,
  })).filter(day => day.previousStart.getTimezoneOffset() === day.end.getTimezoneOffset());
  const specialDays = parseExpression(SPECIAL_DAYS);
  const publicHolidays = parseExpression('PH');
  // The previous day counts too, because its hours may run past midnight.
  const ordinaryYear = days.filter(
    day => !specialDays.getState(day.start) && !specialDays.getState(day.previousStart),
  );
  return {
    ordinaryWeek: [...new Map(ordinaryYear.map(day => [day.weekday, day])).values()],
    ordinaryYear,
    holidays: days.filter(day => day.weekday <= 5 && publicHolidays.getState(day.start)),
  };
};

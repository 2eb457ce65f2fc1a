import {z} from 'zod';

import type {LocalTime} from '../../shared/datetime/localDate';
import {getMinuteOfDay} from '../../shared/datetime/localDate';
import type {Setting} from '../core/settings/settingsRepository';
import type {IntakeTime} from '../medications/regimen/intakeTimes';
import {DAY_PERIODS, type DayPeriod} from './medicationPlan';
import type {PeriodDose} from './planDosing';

export type PeriodTimes = Record<DayPeriod, LocalTime>;

const MINUTES_PER_DAY = 24 * 60;
/** A dose before this time is the previous evening's last. */
const NIGHT_END_TIME = '04:00';
/** The hours in which a stored time can stand for a period, although another period's is nearer. */
const PERIOD_HOURS: Record<DayPeriod, number[]> = {
  morning: [4, 5, 6, 7, 8, 9, 10, 11],
  noon: [10, 11, 12, 13, 14, 15],
  evening: [15, 16, 17, 18, 19, 20, 21, 22, 23, 0],
  night: [20, 21, 22, 23, 0, 1, 2, 3],
};

export const PERIOD_TIMES_SETTING: Setting<PeriodTimes> = {
  name: 'medicationPlanTimes',
  schema: z.record(z.enum(DAY_PERIODS), z.iso.time({precision: -1})),
  defaultValue: {morning: '08:00', noon: '12:00', evening: '18:00', night: '22:00'},
};

/** Returns the periods that repeat an earlier one's time. A medication has one dose per time. */
export const listDuplicatePeriods = (times: PeriodTimes): DayPeriod[] =>
  DAY_PERIODS.filter((period, index) =>
    DAY_PERIODS.slice(0, index).some(other => times[other] === times[period]),
  );

const getDistanceMinutes = (first: LocalTime, second: LocalTime): number => {
  const minuteCount = Math.abs(getMinuteOfDay(first) - getMinuteOfDay(second));
  return Math.min(minuteCount, MINUTES_PER_DAY - minuteCount);
};

export const findNearestPeriod = (time: LocalTime, times: PeriodTimes): DayPeriod => {
  const distances = DAY_PERIODS.map(period => getDistanceMinutes(times[period], time));
  return DAY_PERIODS[distances.indexOf(Math.min(...distances))];
};

const sortFromMorning = (intakeTimes: IntakeTime[]): LocalTime[] => {
  const clockTimes = [...new Set(intakeTimes.map(({time}) => time))].sort();
  return [
    ...clockTimes.filter(time => time >= NIGHT_END_TIME),
    ...clockTimes.filter(time => time < NIGHT_END_TIME),
  ];
};

/**
 * Gives each dose the stored clock time of its period, or else the period's default.
 * `earlierPeriods` are those of the earlier plan, which the stored times stand for in their order.
 */
export const toIntakeTimes = (
  doses: PeriodDose[],
  times: PeriodTimes,
  storedTimes: IntakeTime[],
  earlierPeriods: DayPeriod[],
): IntakeTime[] => {
  type TimeRule = (time: LocalTime, period: DayPeriod) => boolean;
  const clockTimes = sortFromMorning(storedTimes);
  const wasPeriod: TimeRule = (time, period) => earlierPeriods[clockTimes.indexOf(time)] === period;
  const isNearest: TimeRule = (time, period) => findNearestPeriod(time, times) === period;
  const isInPeriod: TimeRule = (time, period) =>
    PERIOD_HOURS[period].includes(Math.floor(getMinuteOfDay(time) / 60));
  const rules =
    earlierPeriods.length === clockTimes.length ? [wasPeriod, isNearest] : [isNearest, isInPeriod];

  const keptTimes: Partial<PeriodTimes> = {};
  for (const isMatch of rules) {
    for (const {period} of doses) {
      keptTimes[period] ??= clockTimes.find(
        time => isMatch(time, period) && !Object.values(keptTimes).includes(time),
      );
    }
  }
  const chosenTimes = doses.map(({period}) => keptTimes[period] ?? times[period]);
  const hasCollision = new Set(chosenTimes).size < doses.length;
  return doses
    .map(({period, amount}, index) => ({
      time: hasCollision ? times[period] : chosenTimes[index],
      amount,
    }))
    .sort((first, second) => first.time.localeCompare(second.time));
};

import {z} from 'zod';

import type {LocalTime} from '../../shared/datetime/localDate';
import {getMinuteOfDay} from '../../shared/datetime/localDate';
import type {Setting} from '../core/settings/settingsRepository';
import type {IntakeTime} from '../medications/regimen/intakeTimes';
import {DAY_PERIODS, type DayPeriod} from './medicationPlan';
import type {PeriodDose} from './planDosing';

export type PeriodTimes = Record<DayPeriod, LocalTime>;

const MINUTES_PER_DAY = 24 * 60;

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

const findNearestPeriod = (time: LocalTime, times: PeriodTimes): DayPeriod => {
  const distances = DAY_PERIODS.map(period => {
    const minuteCount = Math.abs(getMinuteOfDay(times[period]) - getMinuteOfDay(time));
    return Math.min(minuteCount, MINUTES_PER_DAY - minuteCount);
  });
  return DAY_PERIODS[distances.indexOf(Math.min(...distances))];
};

/** A stored intake time in the same period of the day keeps its clock time. */
export const toIntakeTimes = (
  doses: PeriodDose[],
  times: PeriodTimes,
  storedTimes: IntakeTime[],
): IntakeTime[] =>
  doses
    .map(({period, amount}) => ({
      time:
        storedTimes.find(({time}) => findNearestPeriod(time, times) === period)?.time ??
        times[period],
      amount,
    }))
    .sort((first, second) => first.time.localeCompare(second.time));

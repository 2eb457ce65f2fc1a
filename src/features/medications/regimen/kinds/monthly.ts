import {z} from 'zod';

import {addDays, type LocalDate} from '../../../../shared/datetime/localDate';
import {describeIntakeTimes, intakeTimesSchema} from '../intakeTimes';
import {phaseBaseSchema, type PhaseKind} from '../phaseKind';

/** The fewest days in 1 to 12 consecutive months. */
const SHORTEST_GAP_DAYS = [28, 59, 89, 120, 150, 181, 212, 242, 273, 303, 334, 365];

export const monthlyPhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('monthly'),
  intervalMonths: z.int().min(1).max(12),
  intakeTimes: intakeTimesSchema,
});

const getMonthIndex = (date: LocalDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

const getDayOfMonth = (date: LocalDate): number => Number(date.slice(8));

/** In a month that is too short for `dayOfMonth`, its last day matches. */
const matchesDayOfMonth = (date: LocalDate, dayOfMonth: number): boolean =>
  getDayOfMonth(date) === dayOfMonth ||
  (getDayOfMonth(date) < dayOfMonth && getDayOfMonth(addDays(date, 1)) === 1);

/** Every N months, on the day of the month on which the phase starts. */
export const MONTHLY_KIND: PhaseKind<z.infer<typeof monthlyPhaseSchema>> = {
  createPhase: base => ({...base, kind: 'monthly', intervalMonths: NaN}),
  listDoses: ({intervalMonths, intakeTimes}, date, firstDate) =>
    (getMonthIndex(date) - getMonthIndex(firstDate)) % intervalMonths === 0 &&
    matchesDayOfMonth(date, getDayOfMonth(firstDate))
      ? intakeTimes
      : [],
  getShortestGapDays: ({intervalMonths}) => SHORTEST_GAP_DAYS[intervalMonths - 1],
  describePhase: ({intervalMonths, intakeTimes}, {unit, firstDate, t}) => ({
    frequency: t('schedule.monthly', {count: intervalMonths, day: getDayOfMonth(firstDate)}),
    ...describeIntakeTimes(intakeTimes, unit, t),
  }),
};

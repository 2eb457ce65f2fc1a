import type {TFunction} from 'i18next';
import {z} from 'zod';

import {countDaysBetween} from '../../../../shared/datetime/localDate';
import {describeIntakeTimes, intakeTimesSchema} from '../intakeTimes';
import {dayCountSchema, phaseBaseSchema, type PhaseKind} from '../phaseKind';

export const cyclePhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('cycle'),
  intakeDays: dayCountSchema,
  breakDays: dayCountSchema,
  intakeTimes: intakeTimesSchema,
});

export const formatCycle = (
  {intakeDays, breakDays}: {intakeDays: number; breakDays: number},
  t: TFunction<'medications'>,
): string =>
  t('schedule.cycle', {
    intakeDays: t('schedule.dayCount', {count: intakeDays}),
    breakDays: t('schedule.dayCount', {count: breakDays}),
  });

/** `intakeDays` on and `breakDays` off, repeated from the first day of the phase. */
export const CYCLE_KIND: PhaseKind<z.infer<typeof cyclePhaseSchema>> = {
  createPhase: base => ({...base, kind: 'cycle', intakeDays: NaN, breakDays: NaN}),
  listDoses: ({intakeDays, breakDays, intakeTimes}, date, firstDate) =>
    countDaysBetween(firstDate, date) % (intakeDays + breakDays) < intakeDays ? intakeTimes : [],
  getShortestGapDays: ({intakeDays, breakDays}) => (intakeDays > 1 ? 1 : breakDays + 1),
  describePhase: ({intakeDays, breakDays, intakeTimes}, {unit, t}) => ({
    frequency: formatCycle({intakeDays, breakDays}, t),
    ...describeIntakeTimes(intakeTimes, unit, t),
  }),
};

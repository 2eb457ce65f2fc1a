import {z} from 'zod';

import {formatDate} from '../../../../shared/datetime/dateFormat';
import {countDaysBetween} from '../../../../shared/datetime/localDate';
import {describeIntakeTimes, intakeTimesSchema} from '../intakeTimes';
import {dayCountSchema, phaseBaseSchema, type PhaseKind} from '../phaseKind';

export const intervalPhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('interval'),
  intervalDays: dayCountSchema,
  intakeTimes: intakeTimesSchema,
});

/** Every N days from the first day of the phase. Every N weeks is a multiple of 7. */
export const INTERVAL_KIND: PhaseKind<z.infer<typeof intervalPhaseSchema>> = {
  createPhase: base => ({...base, kind: 'interval', intervalDays: NaN}),
  listDoses: ({intervalDays, intakeTimes}, date, firstDate) =>
    countDaysBetween(firstDate, date) % intervalDays === 0 ? intakeTimes : [],
  getShortestGapDays: ({intervalDays}) => intervalDays,
  describePhase: ({intervalDays, intakeTimes}, {unit, firstDate, t}) => ({
    frequency:
      intervalDays % 7 === 0
        ? t('schedule.weekInterval', {
            count: intervalDays / 7,
            weekday: formatDate(firstDate, 'weekday', t('languageCode')),
          })
        : t('schedule.interval', {count: intervalDays}),
    ...describeIntakeTimes(intakeTimes, unit, t),
  }),
};

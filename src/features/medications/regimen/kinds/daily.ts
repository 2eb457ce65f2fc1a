import {z} from 'zod';

import {describeIntakeTimes, intakeTimesSchema} from '../intakeTimes';
import {phaseBaseSchema, type PhaseKind} from '../phaseKind';

export const dailyPhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('daily'),
  intakeTimes: intakeTimesSchema,
});

export const DAILY_KIND: PhaseKind<z.infer<typeof dailyPhaseSchema>> = {
  createPhase: base => ({...base, kind: 'daily'}),
  listDoses: ({intakeTimes}) => intakeTimes,
  getShortestGapDays: () => 1,
  describePhase: ({intakeTimes}, {unit, t}) => ({
    frequency: t('schedule.daily'),
    ...describeIntakeTimes(intakeTimes, unit, t),
  }),
};

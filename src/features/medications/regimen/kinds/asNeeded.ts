import {z} from 'zod';

import {formatDecimal} from '../../../../shared/numbers/decimalFormat';
import {formatDose} from '../../doseFormat';
import {amountSchema} from '../intakeTimes';
import {phaseBaseSchema, type PhaseKind} from '../phaseKind';

const MAX_INTERVAL_HOURS = 7 * 24;

/** Both limits are the user's own. The app never proposes one. */
export const asNeededPhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('asNeeded'),
  amount: amountSchema,
  minIntervalHours: z.number().positive().max(MAX_INTERVAL_HOURS).nullable(),
  maxAmountPer24Hours: amountSchema.nullable(),
});

export const AS_NEEDED_KIND: PhaseKind<z.infer<typeof asNeededPhaseSchema>> = {
  createPhase: ({dayCount, intakeTimes}) => ({
    dayCount,
    kind: 'asNeeded',
    amount: intakeTimes[0].amount,
    minIntervalHours: null,
    maxAmountPer24Hours: null,
  }),
  listDoses: () => [],
  getShortestGapDays: () => 1,
  describePhase: ({amount, minIntervalHours, maxAmountPer24Hours}, {unit, t}) => {
    const dosageLines = [formatDose({amount, unit}, t)];
    if (minIntervalHours !== null) {
      const hours = formatDecimal(minIntervalHours, t('languageCode'));
      dosageLines.push(t('schedule.minInterval', {hours}));
    }
    if (maxAmountPer24Hours !== null) {
      const dose = formatDose({amount: maxAmountPer24Hours, unit}, t);
      dosageLines.push(t('schedule.maxAmount', {dose}));
    }
    return {frequency: t('schedule.asNeeded'), dosage: dosageLines.join(', '), dosageLines};
  },
};

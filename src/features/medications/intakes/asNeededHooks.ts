import type {UseQueryResult} from '@tanstack/react-query';

import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import type {Medication} from '../medication';
import {type AsNeededSummary, logAsNeededDose, readAsNeededSummary} from './asNeededIntakes';
import {type ExceededLimit, listExceededLimits, type PlannedIntake} from './asNeededLimits';

/** Logs the dose and returns no limit, or writes nothing and returns the limits it would pass. */
export const useLogAsNeededDose = (
  medication: Medication,
): Submission<PlannedIntake & {overridesLimits: boolean}, ExceededLimit[]> =>
  useFormMutation(({clock, database}, {overridesLimits, ...intake}) =>
    database.runTransaction(async transaction => {
      const limits = overridesLimits
        ? []
        : await listExceededLimits(transaction, medication, intake);
      if (limits.length === 0) {
        await logAsNeededDose(transaction, {medicationId: medication.id, ...intake}, clock);
      }
      return limits;
    }),
  );

export const useAsNeededSummary = (medicationId: string): UseQueryResult<AsNeededSummary> => {
  const {clock} = useDependencies();
  return usePersonalQuery(['asNeededSummary', medicationId], reader =>
    readAsNeededSummary(reader, medicationId, clock.getCurrentTime()),
  );
};

import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import {readZonedTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {deleteMedicationWithPhoto} from './form/medicationEditing';
import type {Medication, MedicationStatus} from './medication';
import {endMedication, pauseMedication, resumeMedication} from './medicationActions';
import {listMedicationOverviews} from './medicationOverviews';

/**
 * Reads a medication for its form, with the expected stock as `stockCount`. The result is null
 * without `medicationId`, and for a deleted medication.
 */
export const useEditedMedication = (medicationId?: string): UseQueryResult<Medication | null> => {
  const {clock} = useDependencies();
  return usePersonalQuery(['medication', medicationId], async reader => {
    const now = readZonedTime(clock);
    const [overview] =
      medicationId === undefined ? [] : await listMedicationOverviews(reader, {medicationId}, now);
    return overview
      ? {...overview.medication, stockCount: overview.stock?.expectedCount ?? null}
      : null;
  });
};

export const useDeleteMedication = (): UseMutationResult<void, Error, string> =>
  usePersonalMutation(deleteMedicationWithPhoto);

const STATUS_ACTIONS = {active: resumeMedication, paused: pauseMedication, ended: endMedication};

export const useChangeMedicationStatus = (
  medicationId: string,
): UseMutationResult<void, Error, MedicationStatus> =>
  usePersonalMutation(({clock, database}, status) =>
    database.runTransaction(transaction =>
      STATUS_ACTIONS[status](transaction, medicationId, clock),
    ),
  );

import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {DraftResult, DraftSubmission} from './form/medicationEditing';
import {deleteMedicationWithPhoto, saveMedicationDraft} from './form/medicationEditing';
import type {Medication, MedicationStatus} from './medication';
import {endMedication, pauseMedication, resumeMedication} from './medicationActions';
import {findMedication} from './medicationRepository';
import {restockMedication} from './stock/stock';

/** The result is null without `medicationId`, and for a deleted medication. */
export const useMedication = (medicationId?: string): UseQueryResult<Medication | null> =>
  usePersonalQuery(['medication', medicationId], async reader =>
    medicationId === undefined ? null : findMedication(reader, medicationId),
  );

export const useSaveMedicationDraft = (): Submission<DraftSubmission, DraftResult> =>
  useFormMutation(saveMedicationDraft);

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

export const useRestockMedication = (medicationId: string): Submission<number> =>
  useFormMutation(({clock, database}, amount) =>
    database.runTransaction(transaction =>
      restockMedication(transaction, medicationId, amount, clock),
    ),
  );

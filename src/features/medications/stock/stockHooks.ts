import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {restockMedication} from './stock';

export const useRestockMedication = (medicationId: string): Submission<number> =>
  useFormMutation(({clock, database}, amount) =>
    database.runTransaction(transaction =>
      restockMedication(transaction, medicationId, amount, clock),
    ),
  );

import type {UseMutationResult} from '@tanstack/react-query';

import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {countStock, enableRefillReminder, restockMedication} from './stock';

export const useRestockMedication = (medicationId: string): Submission<number> =>
  useFormMutation(({clock, database}, amount) =>
    database.runTransaction(transaction =>
      restockMedication(transaction, medicationId, amount, clock),
    ),
  );

export const useCountStock = (medicationId: string): Submission<number> =>
  useFormMutation(({clock, database}, stockCount) =>
    database.runTransaction(transaction =>
      countStock(transaction, medicationId, stockCount, clock),
    ),
  );

export const useEnableRefillReminder = (): UseMutationResult<void, Error, string> =>
  usePersonalMutation(({database}, medicationId) =>
    database.runTransaction(transaction => enableRefillReminder(transaction, medicationId)),
  );

import type {UseMutationResult} from '@tanstack/react-query';

import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {completeVaccinationReminder} from './vaccinationRepository';

export const useCompleteVaccinationReminder = (): UseMutationResult<number, Error, string> =>
  usePersonalMutation(({database}, reminderId) =>
    database.runTransaction(transaction => completeVaccinationReminder(transaction, reminderId)),
  );

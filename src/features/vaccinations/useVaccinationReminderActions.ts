import type {UseMutationResult} from '@tanstack/react-query';

import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import type {Services} from '../core/services/services';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import type {VaccinationReminder} from './vaccination';
import {deleteVaccinationReminder, saveVaccinationReminder} from './vaccinationRepository';

const storeReminder = ({database}: Services, reminder: VaccinationReminder): Promise<void> =>
  database.runTransaction(transaction => saveVaccinationReminder(transaction, reminder));

export const useSubmitVaccinationReminder = (): Submission<VaccinationReminder> =>
  useFormMutation(storeReminder);

export const useUpdateVaccinationReminder = (): UseMutationResult<
  void,
  Error,
  VaccinationReminder
> => usePersonalMutation(storeReminder);

export const useDeleteVaccinationReminder = (): UseMutationResult<number, Error, string> =>
  usePersonalMutation(({database}, reminderId) =>
    database.runTransaction(transaction => deleteVaccinationReminder(transaction, reminderId)),
  );

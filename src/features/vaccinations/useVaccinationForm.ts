import {zodResolver} from '@hookform/resolvers/zod';
import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useDiscardGuard} from '../core/forms/useDiscardGuard';
import {useFormMutation} from '../core/forms/useFormMutation';
import {useReminderSetup} from '../reminderSetup/useReminderSetup';
import {
  createVaccinationSchema,
  getInitialValues,
  getPickedValues,
  toVaccinationEntry,
  type VaccinationFormContext,
  type VaccinationFormValues,
} from './vaccinationForm';
import {deleteVaccination, saveVaccination, type VaccinationEntry} from './vaccinationRepository';
import type {VaccinationEditParams} from './vaccinationRouteParams';

export type VaccinationFormMethods = UseFormReturn<VaccinationFormValues>;

type VaccinationFormState = {
  form: VaccinationFormMethods;
  isBusy: boolean;
  submitForm: () => void;
  confirmDeletion: () => void;
};

export const useVaccinationForm = (
  params: VaccinationEditParams,
  context: VaccinationFormContext,
): VaccinationFormState => {
  const {t} = useTranslation('vaccinations');
  const navigation =
    useNavigation<NavigationProp<{VaccinationEdit: VaccinationEditParams}, 'VaccinationEdit'>>();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const setUpReminders = useReminderSetup();
  const form = useForm<VaccinationFormValues>({
    defaultValues: getInitialValues(params, context),
    resolver: zodResolver(createVaccinationSchema(context, t)),
  });
  const {closeForm, releaseGuard} = useDiscardGuard(form.formState.isDirty);
  const saving = useFormMutation(({database}, entry: VaccinationEntry) =>
    database.runTransaction(transaction => saveVaccination(transaction, entry)),
  );
  const deletion = useFormMutation(({database}) =>
    database.runTransaction(transaction => deleteVaccination(transaction, context.vaccinationId)),
  );

  const {setValues, clearErrors} = form;
  useEffect(() => {
    const pickedValues = getPickedValues(params);
    if (Object.keys(pickedValues).length > 0) {
      setValues(pickedValues, {shouldDirty: true});
      clearErrors('vaccineName');
      // The next pick is merged into the parameters, so this one must not remain in them.
      navigation.setParams({vaccine: undefined, productName: undefined, batch: undefined});
    }
  }, [params, setValues, clearErrors, navigation]);

  const saveValues = (values: VaccinationFormValues): void => {
    const entry = toVaccinationEntry(values, context);
    saving.mutate(entry, {
      onSuccess: async () => {
        releaseGuard();
        if (entry.reminder && entry.reminder.dueDate >= context.today) {
          await setUpReminders();
        }
        closeForm();
        showToast(t('edit.saved'));
      },
    });
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmTitle: t('deletion.confirm'),
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {onSuccess: closeForm});
    }
  };

  return {
    form,
    isBusy: saving.isBusy || deletion.isBusy,
    // The invalid field can be scrolled out of view.
    submitForm: form.handleSubmit(saveValues, () => showToast(t('errors.checkFields'), 'warning')),
    confirmDeletion,
  };
};

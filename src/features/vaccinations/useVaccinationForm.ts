import {zodResolver} from '@hookform/resolvers/zod';
import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {createRecordId} from '../../shared/identifiers/recordId';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useDiscardGuard} from '../core/forms/useDiscardGuard';
import {useFormMutation} from '../core/forms/useFormMutation';
import {useReminderSetup} from '../reminderSetup/useReminderSetup';
import type {Vaccination} from './vaccination';
import {
  getInitialValues,
  toVaccinationDraft,
  type VaccinationFormContext,
  type VaccinationFormValues,
} from './vaccinationForm';
import {deleteVaccination, saveVaccination, type VaccinationEntry} from './vaccinationRepository';
import type {VaccinationEditParams} from './vaccinationRouteParams';
import {createVaccinationSchema} from './vaccinationSchema';
import {applyVaccinePick, readVaccinePick, type VaccinePick} from './vaccinePick';

export type VaccinationFormMethods = UseFormReturn<VaccinationFormValues>;

type VaccinationFormState = {
  form: VaccinationFormMethods;
  isBusy: boolean;
  /** The last scan, if it was no known vaccine. */
  unconfirmedPick: VaccinePick | null;
  pickVaccine: (pick: VaccinePick) => void;
  saveAndClose: () => void;
  saveAndAddAnother: () => void;
  confirmDeletion: () => void;
};

export const useVaccinationForm = (
  params: VaccinationEditParams,
  context: VaccinationFormContext,
): VaccinationFormState => {
  const {t, catalogue} = context;
  const navigation =
    useNavigation<NavigationProp<{VaccinationEdit: VaccinationEditParams}, 'VaccinationEdit'>>();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const setUpReminders = useReminderSetup();
  const [unconfirmedPick, setUnconfirmedPick] = useState<VaccinePick | null>(null);
  const [defaultValues] = useState(() => {
    const values = getInitialValues(params, context);
    const pick = readVaccinePick(params, catalogue.vaccines);
    return pick && !pick.needsConfirmation ? applyVaccinePick(values, pick) : values;
  });
  const form = useForm<VaccinationFormValues>({
    defaultValues,
    resolver: zodResolver(createVaccinationSchema(context)),
  });
  const saving = useFormMutation(({database}, entry: VaccinationEntry) =>
    database.runTransaction(transaction => saveVaccination(transaction, entry)),
  );
  const deletion = useFormMutation(({database}) =>
    database.runTransaction(transaction => deleteVaccination(transaction, context.vaccinationId)),
  );
  const {closeForm} = useDiscardGuard(form.formState.isDirty && !saving.isSuccess);

  const pickVaccine = (pick: VaccinePick): void => {
    setUnconfirmedPick(null);
    form.setValues(applyVaccinePick(form.getValues(), pick), {shouldDirty: true});
    form.clearErrors('vaccineName');
  };

  const receivePick = useEffectEvent((pickParams: VaccinationEditParams) => {
    const pick = readVaccinePick(pickParams, catalogue.vaccines);
    if (!pick) {
      return;
    }
    if (pick.needsConfirmation) {
      setUnconfirmedPick(pick);
    } else {
      pickVaccine(pick);
    }
    // The next pick is merged into the parameters, so this one must not remain in them.
    const {vaccinationId, nextEntry} = pickParams;
    navigation.replaceParams({vaccinationId, nextEntry});
  });
  useEffect(() => receivePick(params), [params]);

  const createSubmitHandler = (onSaved: (vaccination: Vaccination) => void): (() => void) =>
    form.handleSubmit(
      values => {
        const {vaccination, reminder} = toVaccinationDraft(values, context);
        const finishSaving = async (): Promise<void> => {
          if (reminder && reminder.dueDate >= context.today) {
            await setUpReminders();
          }
          onSaved(vaccination);
          showToast(t('edit.saved'));
        };
        saving.mutate({vaccination, reminder}, {onSuccess: finishSaving});
      },
      // The invalid field can be scrolled out of view.
      () => showToast(t('errors.checkFields'), 'warning'),
    );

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
    unconfirmedPick,
    pickVaccine,
    saveAndClose: createSubmitHandler(closeForm),
    saveAndAddAnother: createSubmitHandler(({date}) =>
      navigation.replaceParams({nextEntry: {id: createRecordId(), date}}),
    ),
    confirmDeletion,
  };
};

import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef, useState} from 'react';
import {type Control, useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCurrentLocalDateTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {createRecordId} from '../../../shared/identifiers/recordId';
import {useActiveProfile} from '../../profiles/useProfiles';
import type {Medication} from '../medication';
import type {MedicationEditParams} from '../medicationRouteParams';
import {createMedicationSchema, type MedicationDraft} from './medicationFormSchema';
import {
  getBlankFormValues,
  getPrefilledValues,
  type MedicationFormValues,
  mergePrefilledValues,
  toFormValues,
} from './medicationFormValues';

export type MedicationForm = UseFormReturn<MedicationFormValues, unknown, MedicationDraft>;

export type MedicationControl = Control<MedicationFormValues, unknown, MedicationDraft>;

/** The form of a stored medication, or of a new one when `medication` is null. */
export const useMedicationForm = (
  medication: Medication | null,
  {profileId, product}: MedicationEditParams,
): MedicationForm => {
  const {t, i18n} = useTranslation('medications');
  const {language} = i18n;
  const {clock, fileStorage} = useDependencies();
  const activeProfile = useActiveProfile();
  const [storedValues] = useState(() => medication && toFormValues(medication, language));
  const [defaultValues] = useState(() => {
    const identity = {id: createRecordId(), profileId: profileId ?? activeProfile.id};
    const blankValues = getBlankFormValues(identity, getCurrentLocalDateTime(clock).date, language);
    return storedValues ?? {...blankValues, ...getPrefilledValues(product, language)};
  });
  const form = useForm({
    resolver: zodResolver(createMedicationSchema(storedValues, t)),
    defaultValues,
  });
  const {control, getValues, reset} = form;

  const appliedProduct = useRef(storedValues ? undefined : product);
  useEffect(() => {
    if (product && product !== appliedProduct.current) {
      const formerPrefill = storedValues
        ? null
        : getPrefilledValues(appliedProduct.current, language);
      const prefill = getPrefilledValues(product, language);
      reset(mergePrefilledValues(getValues(), prefill, formerPrefill), {keepDefaultValues: true});
      appliedProduct.current = product;
    }
  }, [getValues, language, product, reset, storedValues]);

  const pickedPath = useWatch({control, name: 'pickedPhoto'})?.path;
  useEffect(() => {
    if (pickedPath !== undefined) {
      return () => {
        // The system clears its temporary directory if this fails.
        fileStorage.deleteFile(pickedPath).catch(() => {});
      };
    }
  }, [fileStorage, pickedPath]);

  return form;
};

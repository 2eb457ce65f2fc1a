import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef, useState} from 'react';
import {type Control, useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCurrentLocalDateTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {createRecordId} from '../../../shared/identifiers/recordId';
import {useActiveProfile} from '../../profiles/useProfiles';
import {createBlankMedication} from '../blankMedication';
import type {Medication} from '../medication';
import type {MedicationEditParams} from '../medicationRouteParams';
import {createMedicationSchema, type MedicationDraft} from './medicationFormSchema';
import {
  applyProduct,
  applyRegimen,
  getPrefilledValues,
  type MedicationFormValues,
  toFormValues,
  toStoredFormValues,
} from './medicationFormValues';

type MedicationForm = UseFormReturn<MedicationFormValues, unknown, MedicationDraft>;

export type MedicationControl = Control<MedicationFormValues, unknown, MedicationDraft>;

/** The form of a stored medication, or of a new one when `medication` is null. */
export const useMedicationForm = (
  medication: Medication | null,
  {profileId, product, regimen}: MedicationEditParams,
): MedicationForm => {
  const {i18n} = useTranslation();
  const {language} = i18n;
  const {clock, fileStorage} = useDependencies();
  const activeProfile = useActiveProfile();
  const [storedValues] = useState(
    () => medication && toStoredFormValues(medication, language, clock.getCurrentTime()),
  );
  const [defaultValues] = useState(() => {
    const today = getCurrentLocalDateTime(clock).date;
    const blankMedication = createBlankMedication(profileId ?? activeProfile.id, today);
    const values = toFormValues({...blankMedication, id: createRecordId()}, language);
    const blankPrefill = getPrefilledValues(undefined, language);
    return (
      storedValues ?? (product ? applyProduct(values, product, blankPrefill, language) : values)
    );
  });
  const form = useForm({
    resolver: zodResolver(createMedicationSchema(storedValues, i18n)),
    defaultValues,
  });
  const {control, getValues, reset} = form;

  const appliedProduct = useRef(storedValues ? undefined : product);
  useEffect(() => {
    if (product && product !== appliedProduct.current) {
      const formerPrefill = storedValues
        ? null
        : getPrefilledValues(appliedProduct.current, language);
      reset(applyProduct(getValues(), product, formerPrefill, language), {keepDefaultValues: true});
      appliedProduct.current = product;
    }
  }, [getValues, language, product, reset, storedValues]);

  useEffect(() => {
    if (regimen) {
      reset(applyRegimen(getValues(), regimen, medication), {keepDefaultValues: true});
    }
  }, [getValues, medication, regimen, reset]);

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

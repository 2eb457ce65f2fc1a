import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {type Control, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {createRecordId} from '../../shared/identifiers/recordId';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useDiscardGuard} from '../core/forms/useDiscardGuard';
import {useFormMutation} from '../core/forms/useFormMutation';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import type {Diary, DiaryEntry, DiaryEntryContent} from './diaryEntry';
import {createDiaryEntrySchema} from './diaryEntrySchema';
import {
  createEmptyFormValues,
  type DiaryFormValues,
  keepUneditedGlucose,
  toFormValues,
} from './diaryFormValues';
import {deleteDiaryEntry, saveDiaryEntry} from './diaryRepository';
import type {GlucoseUnit} from './glucoseUnit';
import {useDiaryTextOptions} from './useDiaryTextOptions';
import {toWallClockTime, type WallClockTime} from './wallClockTime';

export type DiaryFormControl = Control<DiaryFormValues, unknown, DiaryEntryContent>;

type DiaryEntryFormState = {
  control: DiaryFormControl;
  isSaving: boolean;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
};

/** Edits `entry`, or adds one when it is null. Saving and deleting close the screen. */
export const useDiaryEntryForm = (
  diary: Diary,
  entry: DiaryEntry | null,
  glucoseUnit: GlucoseUnit,
): DiaryEntryFormState => {
  const {t} = useTranslation(['diaries', 'common']);
  const {clock} = useDependencies();
  const options = useDiaryTextOptions(glucoseUnit);
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  // A fixed id makes a second press of Save update the entry instead of adding another.
  const [id] = useState(() => entry?.id ?? createRecordId());
  const readWallClock = (): WallClockTime => toWallClockTime(getCurrentLocalDateTime(clock));

  const {control, formState, handleSubmit, trigger} = useForm<
    DiaryFormValues,
    unknown,
    DiaryEntryContent
  >({
    defaultValues: entry
      ? toFormValues(entry, options)
      : createEmptyFormValues(diary.type, readWallClock()),
    resolver: (...parameters) => {
      // After travel to the west, a stored time can be ahead of the clock.
      const currentTime = readWallClock();
      const latestRecordedAt =
        entry && entry.recordedAt > currentTime ? entry.recordedAt : currentTime;
      return zodResolver(createDiaryEntrySchema(options, latestRecordedAt))(...parameters);
    },
  });
  const {closeForm} = useDiscardGuard(formState.isDirty);

  // The form revalidates only the edited field, but these two decide the errors of others.
  const diastolic = useWatch({control, name: 'diastolic'});
  const {isSubmitted} = formState;
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [diastolic, glucoseUnit, isSubmitted, trigger]);

  const saving = useFormMutation(({database}, content: DiaryEntryContent) =>
    database.runTransaction(transaction =>
      saveDiaryEntry(transaction, {
        ...keepUneditedGlucose(content, entry, options),
        id,
        profileId: diary.profileId,
      }),
    ),
  );
  const deletion = usePersonalMutation(({database}) =>
    database.runTransaction(transaction => deleteDiaryEntry(transaction, id)),
  );

  const closeWithMessage = (message: string): void => {
    showToast(message);
    closeForm();
  };

  return {
    control,
    isSaving: saving.isBusy,
    saveEntry: handleSubmit(
      content => saving.mutate(content, {onSuccess: () => closeWithMessage(t('form.saved'))}),
      // The invalid field may be scrolled out of view.
      () => showToast(t('errors.invalidFields'), 'warning'),
    ),
    deleteEntry: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('form.deleteTitle'),
        message: t('form.deleteMessage'),
        confirmTitle: t('common:delete'),
      });
      if (isConfirmed) {
        deletion.mutate(undefined, {onSuccess: () => closeWithMessage(t('form.deleted'))});
      }
    },
  };
};

import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {type Control, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {toWallClockTime, type WallClockTime} from '../../../shared/datetime/wallClockTime';
import {getCurrentLocalDateTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {useShowToast} from '../../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';
import {useDiscardGuard} from '../../core/forms/useDiscardGuard';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import type {Diary, DiaryEntry} from '../diaryEntry';
import {deleteDiaryEntry} from '../diaryRepository';
import type {GlucoseUnit} from '../glucoseUnit';
import {useDiaryTextOptions} from '../useDiaryTextOptions';
import {createDiaryFormSchema} from './diaryEntrySchema';
import {
  createEmptyInputs,
  type DiaryFormValues,
  type DiarySubmission,
  pickUneditedValues,
  toInputs,
} from './diaryFormValues';
import {useSaveDiaryForm} from './useSaveDiaryForm';

export type DiaryFormControl = Control<DiaryFormValues, unknown, DiarySubmission>;

export type DiaryFormSubject = {
  diary: Diary;
  /** Null adds an entry. */
  entry: DiaryEntry | null;
  glucoseUnit: GlucoseUnit;
  /** The initial time of a new entry, if not the current time. */
  recordedAt?: WallClockTime;
};

type DiaryEntryFormState = {
  control: DiaryFormControl;
  isSaving: boolean;
  saveEntry: () => Promise<void>;
  deleteEntry: (entryId: string) => Promise<void>;
};

/** Saving and deleting close the screen. */
export const useDiaryEntryForm = ({
  diary,
  entry,
  glucoseUnit,
  recordedAt,
}: DiaryFormSubject): DiaryEntryFormState => {
  const {t} = useTranslation(['diaries', 'common']);
  const {clock} = useDependencies();
  const options = useDiaryTextOptions(glucoseUnit);
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const readWallClock = (): WallClockTime => toWallClockTime(getCurrentLocalDateTime(clock));

  const {control, formState, handleSubmit, trigger} = useForm<
    DiaryFormValues,
    unknown,
    DiarySubmission
  >({
    defaultValues: {
      recordedAt: entry?.recordedAt ?? recordedAt ?? readWallClock(),
      note: entry?.note ?? '',
      glucoseUnit,
      readings: [entry ? toInputs(entry, options) : createEmptyInputs(diary.type)],
    },
    resolver: (values, ...parameters) => {
      // After travel to the west, a stored time can be ahead of the clock.
      const currentTime = readWallClock();
      const latestTime = entry && entry.recordedAt > currentTime ? entry.recordedAt : currentTime;
      const schema = createDiaryFormSchema(
        diary.type,
        {...options, glucoseUnit: values.glucoseUnit, latestTime},
        entry ? pickUneditedValues(entry, values.readings[0], options) : {},
      );
      return zodResolver(schema)(values, ...parameters);
    },
  });
  const {closeForm} = useDiscardGuard(formState.isDirty);

  // The form revalidates only the edited field, but a constraint and the unit affect others.
  const currentValues = useWatch({control});
  const {isSubmitted} = formState;
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [currentValues, isSubmitted, trigger]);

  const saving = useSaveDiaryForm(diary, entry);
  const deletion = usePersonalMutation(({database}, entryId: string) =>
    database.runTransaction(transaction => deleteDiaryEntry(transaction, entryId)),
  );

  const closeWithMessage = (message: string): void => {
    showToast(message);
    closeForm();
  };

  return {
    control,
    isSaving: saving.isBusy,
    saveEntry: handleSubmit(
      submission =>
        saving.mutate(submission, {
          onSuccess: isSaved => (isSaved ? closeWithMessage(t('form.saved')) : saving.reset()),
        }),
      // The invalid field may be scrolled out of view.
      () => showToast(t('errors.invalidFields'), 'warning'),
    ),
    deleteEntry: async entryId => {
      const hasLoggedDoses = entry?.type === 'migraine' && entry.intakes.length > 0;
      const isConfirmed = await requestConfirmation({
        title: t('form.deleteTitle'),
        message: t(hasLoggedDoses ? 'form.deleteMessageWithDoses' : 'form.deleteMessage'),
        confirmTitle: t('common:delete'),
      });
      if (isConfirmed) {
        deletion.mutate(entryId, {onSuccess: () => closeWithMessage(t('form.deleted'))});
      }
    },
  };
};

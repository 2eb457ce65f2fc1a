import {zodResolver} from '@hookform/resolvers/zod';
import {type Control, useForm} from 'react-hook-form';

import {useDiscardGuard} from '../../core/forms/useDiscardGuard';
import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Diary} from '../diaryEntry';
import type {DiaryTextOptions} from '../valueText';
import {type DiaryTarget, saveDiaryTarget} from './targetRepository';
import {createTargetSchema, type TargetFormValues, toTargetFormValues} from './targetSchema';

type TargetFormState = {
  control: Control<TargetFormValues, unknown, DiaryTarget>;
  isSaving: boolean;
  saveTarget: () => Promise<void>;
  removeTarget: () => void;
};

/** Saving and removing close the screen. */
export const useTargetForm = (
  diary: Diary,
  storedTarget: DiaryTarget,
  options: DiaryTextOptions,
): TargetFormState => {
  const {control, formState, handleSubmit} = useForm<TargetFormValues, unknown, DiaryTarget>({
    defaultValues: toTargetFormValues(diary.type, storedTarget, options),
    resolver: zodResolver(createTargetSchema(diary.type, options)),
  });
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const saving = useFormMutation(({database}, target: DiaryTarget) =>
    database.runTransaction(transaction => saveDiaryTarget(transaction, diary, target)),
  );
  const saveAndClose = (target: DiaryTarget): void => saving.mutate(target, {onSuccess: closeForm});
  return {
    control,
    isSaving: saving.isBusy,
    saveTarget: handleSubmit(saveAndClose),
    removeTarget: () => saveAndClose({}),
  };
};

import {useState} from 'react';

import {useFormMutation} from '../../core/forms/useFormMutation';
import {useReminderSetup} from '../../reminderSetup/useReminderSetup';
import type {Medication} from '../medication';
import {hasReminder} from '../medicationState';
import {useWeeklyWarning} from '../regimen/useWeeklyWarning';
import {useClockCheck} from '../timeline/useClockCheck';
import {type DraftQuestion, type DraftSubmission, saveMedicationDraft} from './medicationEditing';
import type {MedicationDraft} from './medicationFormSchema';

type SubmissionOptions = {
  /** Null for a new medication. */
  medication: Medication | null;
  isPrescribedWeekly: boolean;
  onSaved: () => void;
};

type PendingQuestion = {question: DraftQuestion; submission: DraftSubmission; isOpen: boolean};

type DraftSubmissionState = {
  isSaving: boolean;
  /** The last question. It stays set while its sheet closes. */
  question?: DraftQuestion;
  isQuestionOpen: boolean;
  submitDraft: (draft: MedicationDraft) => Promise<void>;
  answerQuestion: (answer: DraftSubmission['answers']) => void;
  closeQuestion: () => void;
};

/** The save path of the medication form: confirmations first, then the timeline's questions. */
export const useDraftSubmission = ({
  medication,
  isPrescribedWeekly,
  onSaved,
}: SubmissionOptions): DraftSubmissionState => {
  const confirmFrequency = useWeeklyWarning();
  const checkClock = useClockCheck();
  const setUpReminders = useReminderSetup();
  const saving = useFormMutation(saveMedicationDraft);
  const [pending, setPending] = useState<PendingQuestion | null>(null);

  const closeQuestion = (): void => setPending(current => current && {...current, isOpen: false});

  const saveSubmission = (submission: DraftSubmission): void =>
    saving.mutate(submission, {
      onError: closeQuestion,
      onSuccess: async question => {
        if (question) {
          saving.reset();
          return setPending({question, submission, isOpen: true});
        }
        closeQuestion();
        if (hasReminder(submission.draft)) {
          await setUpReminders();
        }
        onSaved();
      },
    });

  const submitDraft = async (draft: MedicationDraft): Promise<void> => {
    const isConfirmed =
      (await confirmFrequency(draft, isPrescribedWeekly)) &&
      (await checkClock(medication ? [medication] : []));
    if (isConfirmed) {
      saveSubmission({draft});
    }
  };

  return {
    isSaving: saving.isBusy,
    question: pending?.question,
    isQuestionOpen: pending?.isOpen ?? false,
    submitDraft,
    answerQuestion: answer => {
      if (pending) {
        const {draft, answers} = pending.submission;
        saveSubmission({draft, answers: {...answers, ...answer}});
      }
    },
    closeQuestion,
  };
};

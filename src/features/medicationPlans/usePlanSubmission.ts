import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useFormMutation} from '../core/forms/useFormMutation';
import {hasReminder} from '../medications/medicationState';
import {useClockCheck} from '../medications/timeline/useClockCheck';
import {useReminderSetup} from '../reminderSetup/useReminderSetup';
import {listDuplicatePeriods} from './periodTimes';
import {describeConsequences, listUnscheduledRows} from './planConsequences';
import type {PlanImport, PlanReview} from './planReview';
import {saveMedicationPlan} from './planSaving';

type PlanSubmission = {
  isSaving: boolean;
  submitPlan: (planImport: PlanImport, review: PlanReview) => Promise<void>;
};

export const usePlanSubmission = (onSaved: () => void): PlanSubmission => {
  const {t} = useTranslation('medicationPlans');
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const setUpReminders = useReminderSetup();
  const checkClock = useClockCheck();
  const saving = useFormMutation(saveMedicationPlan);

  const handleSuccess = async (review: PlanReview): Promise<void> => {
    if (review.rows.some(({medication}) => hasReminder(medication))) {
      await setUpReminders();
    }
    const count = listUnscheduledRows(review).length;
    showToast(
      count > 0 ? t('review.savedUnscheduled', {count}) : t('review.saved'),
      count > 0 ? 'warning' : 'success',
    );
    onSaved();
  };

  const submitPlan = async (planImport: PlanImport, review: PlanReview): Promise<void> => {
    if (listDuplicatePeriods(planImport.times).length > 0) {
      return showToast(t('times.invalid'), 'warning');
    }
    const consequences = describeConsequences(planImport, review, t);
    const isConfirmed =
      consequences.length === 0 ||
      (await requestConfirmation({
        title: t('confirmation.title', {profile: planImport.profile.name}),
        message: consequences.join('\n\n'),
        confirmTitle: t('confirmation.confirm'),
        variant: 'primary',
      }));
    if (isConfirmed && (await checkClock(review.medications))) {
      saving.mutate(planImport, {onSuccess: () => handleSuccess(review)});
    }
  };

  return {isSaving: saving.isBusy, submitPlan};
};

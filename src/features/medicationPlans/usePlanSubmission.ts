import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useFormMutation} from '../core/forms/useFormMutation';
import {hasReminder} from '../medications/medicationState';
import {useClockCheck} from '../medications/timeline/useClockCheck';
import {useReminderSetup} from '../reminderSetup/useReminderSetup';
import {listDuplicatePeriods} from './periodTimes';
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

  // The save button is pinned, so it can be pressed before these consequences were in view.
  const listConsequences = ({plan, profile}: PlanImport, review: PlanReview): string[] => {
    const hasAddedRows = review.rows.some(({change}) => change === 'added');
    const groups = {
      ended: review.omissions.filter(({isContinued}) => !isContinued),
      stopped: review.rows.filter(({notices}) => notices.includes('scheduleStopped')),
      frequencyChanged: review.rows.filter(({notices}) => notices.includes('frequencyChanged')),
      stockCleared: review.rows.filter(({notices}) => notices.includes('stockCleared')),
      continued: review.omissions.filter(({isContinued}) => isContinued && hasAddedRows),
    };
    return [
      ...review.warnings.map(warning =>
        t(`warnings.${warning}`, {patient: plan.patient.fullName, profile: profile.name}),
      ),
      ...(['ended', 'stopped', 'frequencyChanged', 'stockCleared', 'continued'] as const)
        .filter(kind => groups[kind].length > 0)
        .map(kind =>
          t(`confirmation.${kind}`, {
            names: groups[kind].map(({medication}) => medication.name).join(', '),
          }),
        ),
    ];
  };

  const handleSuccess = async ({rows}: PlanReview): Promise<void> => {
    if (rows.some(({medication}) => hasReminder(medication))) {
      await setUpReminders();
    }
    const count = rows.filter(row => row.unscheduledReason).length;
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
    const consequences = listConsequences(planImport, review);
    const isConfirmed =
      consequences.length === 0 ||
      (await requestConfirmation({
        title: t('confirmation.title', {profile: planImport.profile.name}),
        message: consequences.join('\n\n'),
        confirmTitle: t('confirmation.confirm'),
        variant: 'primary',
      }));
    const storedMedications = [
      ...review.rows.flatMap(({stored}) => stored ?? []),
      ...review.omissions.map(({medication}) => medication),
    ];
    if (isConfirmed && (await checkClock(storedMedications))) {
      saving.mutate(planImport, {onSuccess: () => handleSuccess(review)});
    }
  };

  return {isSaving: saving.isBusy, submitPlan};
};

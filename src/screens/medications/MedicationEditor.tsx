import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {isWeeklyRowTakenDaily} from '../../features/medicationPlans/planDosing';
import {useListedPlanRow} from '../../features/medicationPlans/useListedPlanRow';
import {
  type DraftResult,
  type DraftSubmission,
} from '../../features/medications/form/medicationEditing';
import {useMedicationForm} from '../../features/medications/form/useMedicationForm';
import {hasReminder, type Medication} from '../../features/medications/medication';
import {
  useDeleteMedication,
  useSaveMedicationDraft,
} from '../../features/medications/medicationHooks';
import type {MedicationEditParams} from '../../features/medications/medicationRouteParams';
import type {ChangeStart, RegimenChange} from '../../features/medications/regimenChange';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import {Button} from '../../shared/ui/buttons/Button';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {PlanWordingCard} from '../../widgets/medicationPlans/PlanWordingCard';
import {ChangeStartSheet} from '../../widgets/medications/ChangeStartSheet';
import {FrequencyFields} from '../../widgets/medications/form/FrequencyFields';
import {IntakeTimeFields} from '../../widgets/medications/form/IntakeTimeFields';
import {MedicineFields} from '../../widgets/medications/form/MedicineFields';
import {NoteFields} from '../../widgets/medications/form/NoteFields';
import {PeriodFields} from '../../widgets/medications/form/PeriodFields';
import {ScheduleSummary} from '../../widgets/medications/form/ScheduleSummary';
import {StockFields} from '../../widgets/medications/form/StockFields';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

const VALIDATED_FIELDS = [
  'name',
  'doseAmount',
  'frequencyKind',
  'weekdays',
  'intervalDays',
  'intakeDays',
  'breakDays',
  'intakeTimes',
  'endDate',
  'stockCount',
  'refillThreshold',
  'intakeAdvice',
  'notes',
] as const;

type MedicationEditorProps = {
  /** Null for a new medication. Only its value at the first render is used. */
  initialMedication: Medication | null;
  params: MedicationEditParams;
  onSearch: () => void;
  onScan: () => void;
};

export const MedicationEditor = ({
  initialMedication,
  params,
  onSearch,
  onScan,
}: MedicationEditorProps): ReactElement => {
  const {t} = useTranslation(['medications', 'common']);
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const setUpReminders = useReminderSetup();
  const [medication] = useState(initialMedication);
  const form = useMedicationForm(medication, params);
  const {control, formState, handleSubmit} = form;
  const {field: ownerField} = useController({control, name: 'profileId'});
  const planRow = useListedPlanRow(medication?.id);
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const saving = useSaveMedicationDraft();
  const deletion = useDeleteMedication();
  const [change, setChange] = useState<RegimenChange | null>(null);
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);

  const handleResult = async (result: DraftResult, {draft}: DraftSubmission): Promise<void> => {
    if (result.kind === 'needsChoice') {
      saving.reset();
      setChange(result.change);
      setIsChoiceOpen(true);
      return;
    }
    if (hasReminder(draft)) {
      await setUpReminders();
    }
    closeForm();
  };

  const saveDraft = async (submission: DraftSubmission): Promise<void> => {
    // A submission with `changeStart` repeats one that was already confirmed.
    const needsConfirmation =
      planRow &&
      !submission.changeStart &&
      isWeeklyRowTakenDaily(planRow, submission.draft.frequency);
    const isConfirmed =
      !needsConfirmation ||
      (await requestConfirmation({
        title: t('weeklyWarning.title'),
        message: t('weeklyWarning.message'),
        confirmTitle: t('weeklyWarning.confirm'),
      }));
    if (isConfirmed) {
      saving.mutate(submission, {onSuccess: handleResult});
    }
  };

  const submitForm = (changeStart?: ChangeStart): Promise<void> =>
    handleSubmit(
      draft => saveDraft({draft, changeStart}),
      // The form is longer than the screen, so an invalid field may be out of view.
      errors => {
        const labels = VALIDATED_FIELDS.filter(name => name in errors).map(name =>
          t(`fields.${name}`),
        );
        showToast(t('form.invalid', {fields: labels.join(', ')}), 'warning');
      },
    )();

  const confirmDeletion = async ({id, name}: Medication): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', {name}),
      message: t('delete.message'),
      confirmTitle: t('common:delete'),
    });
    if (isConfirmed) {
      deletion.mutate(id, {onSuccess: closeForm});
    }
  };

  return (
    <ScrollScreen
      title={t(medication ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <>
          <ScheduleSummary control={control} />
          <Button title={t('common:save')} isBusy={saving.isBusy} onPress={() => submitForm()} />
        </>
      }>
      <OwnerRow
        profileId={ownerField.value}
        onChange={medication ? undefined : ownerField.onChange}
      />
      {planRow && <PlanWordingCard row={planRow} />}
      <MedicineFields form={form} onSearch={onSearch} onScan={onScan} />
      <FrequencyFields control={control} />
      <IntakeTimeFields form={form} />
      <PeriodFields control={control} />
      <StockFields control={control} />
      <NoteFields control={control} />
      {medication && (
        <Button
          title={t('delete.action')}
          icon={Trash}
          variant="dangerLink"
          onPress={() => confirmDeletion(medication)}
        />
      )}
      {change && (
        <ChangeStartSheet
          change={change}
          isOpen={isChoiceOpen}
          onSelect={submitForm}
          onClose={() => setIsChoiceOpen(false)}
        />
      )}
    </ScrollScreen>
  );
};

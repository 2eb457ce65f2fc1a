import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {isWeeklyRowTakenDaily} from '../../features/medicationPlans/planDosing';
import {getRowEdit} from '../../features/medicationPlans/rowEdit';
import type {MedicationDraft} from '../../features/medications/form/medicationFormSchema';
import {useMedicationForm} from '../../features/medications/form/useMedicationForm';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {PlanWordingCard} from '../../widgets/medicationPlans/PlanWordingCard';
import {FrequencyFields} from '../../widgets/medications/form/FrequencyFields';
import {IntakeTimeFields} from '../../widgets/medications/form/IntakeTimeFields';
import {NameAndDoseFields} from '../../widgets/medications/form/NameAndDoseFields';
import {PeriodFields} from '../../widgets/medications/form/PeriodFields';
import {ScheduleSummary} from '../../widgets/medications/form/ScheduleSummary';

/** Names a row and chooses its schedule. The result returns to the review, and nothing is stored. */
export const MedicationPlanRowScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationPlanRow'>): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {row, rowIndex, medication, pageTexts, edits = {}} = route.params;
  const showToast = useShowToast();
  const form = useMedicationForm(medication, {});
  const {control, formState, handleSubmit, setError} = form;
  const {releaseGuard} = useDiscardGuard(formState.isDirty);

  const applyDraft = (draft: MedicationDraft): void => {
    if (isWeeklyRowTakenDaily(row, draft.frequency)) {
      setError('frequencyKind', {message: t('row.weeklyError')});
      return showToast(t('row.weeklyToast'), 'danger');
    }
    const edit = {...edits[rowIndex], ...getRowEdit(medication, draft)};
    releaseGuard();
    navigation.popTo('MedicationPlanReview', {pageTexts, edits: {...edits, [rowIndex]: edit}});
  };
  const submitForm = handleSubmit(applyDraft, () => showToast(t('row.invalid'), 'warning'));

  return (
    <ScrollScreen
      title={t('row.title')}
      footer={
        <>
          <ScheduleSummary control={control} />
          <Button title={t('row.apply')} onPress={() => submitForm()} />
        </>
      }>
      <PlanWordingCard row={row} />
      <Card>
        <NameAndDoseFields form={form} />
      </Card>
      <FrequencyFields control={control} />
      <IntakeTimeFields form={form} />
      <PeriodFields control={control} />
    </ScrollScreen>
  );
};

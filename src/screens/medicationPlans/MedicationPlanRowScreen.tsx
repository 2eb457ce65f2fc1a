import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {isWeeklyRow} from '../../features/medicationPlans/planDosing';
import {mergeRowEdit} from '../../features/medicationPlans/rowEdit';
import {MAX_NAME_LENGTH} from '../../features/medications/form/medicationFormSchema';
import {hasSchedule} from '../../features/medications/regimen/regimen';
import {useRegimenDraft} from '../../features/medications/regimen/useRegimenDraft';
import {useWeeklyWarning} from '../../features/medications/regimen/useWeeklyWarning';
import {needsWeeklyWarning} from '../../features/medications/regimen/weeklyRule';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {TextField} from '../../shared/ui/fields/TextField';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {PlanWordingCard} from '../../widgets/medicationPlans/PlanWordingCard';
import {RegimenFields} from '../../widgets/medications/regimen/RegimenFields';
import {RegimenSummary} from '../../widgets/medications/regimen/RegimenSummary';

/** Names a row and chooses its schedule. The result returns to the review, and nothing is stored. */
export const MedicationPlanRowScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationPlanRow'>): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {row, rowIndex, medication, stepRegimen, pageTexts, edits = {}} = route.params;
  const showToast = useShowToast();
  const {t: tMedication} = useTranslation('medications');
  const confirmFrequency = useWeeklyWarning();
  const [nameText, setNameText] = useState(medication.name);
  const [hasIntakeReminders, setHasIntakeReminders] = useState(medication.hasIntakeReminders);
  const name = nameText.trim();
  const initialRegimen =
    stepRegimen && !hasSchedule(medication.regimen) ? stepRegimen : medication.regimen;
  const draft = useRegimenDraft({
    regimen: initialRegimen,
    storedStartDate: initialRegimen.startDate,
  });
  const {releaseGuard} = useDiscardGuard(draft.isDirty || name !== medication.name);

  const applyDraft = async (): Promise<void> => {
    // Untouched steps have no durations yet, which must not prevent naming the row.
    const regimen = draft.isDirty ? draft.validateRegimen() : medication.regimen;
    if (!regimen || !name) {
      return showToast(t('row.invalid'), 'warning');
    }
    const edited = {...medication, name, regimen, hasIntakeReminders};
    if (await confirmFrequency(edited, isWeeklyRow(row))) {
      const edit = {
        ...mergeRowEdit(edits[rowIndex], medication, edited),
        isWeeklyException: needsWeeklyWarning(edited, isWeeklyRow(row)),
      };
      releaseGuard();
      navigation.popTo('MedicationPlanReview', {pageTexts, edits: {...edits, [rowIndex]: edit}});
    }
  };

  return (
    <ScrollScreen
      title={t('row.title')}
      footer={
        <>
          <RegimenSummary draft={draft} />
          <Button title={t('row.apply')} onPress={applyDraft} />
        </>
      }>
      <PlanWordingCard row={row} />
      <Card>
        <TextField
          label={tMedication('fields.name')}
          error={name ? undefined : tMedication('errors.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          value={nameText}
          onChangeText={setNameText}
        />
      </Card>
      <RegimenFields draft={draft} />
      <RowGroup>
        <SwitchRow
          title={tMedication('form.intakeReminder')}
          isOn={hasIntakeReminders}
          onChange={setHasIntakeReminders}
        />
      </RowGroup>
    </ScrollScreen>
  );
};

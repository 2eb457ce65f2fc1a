import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {isWeeklyRow} from '../../features/medicationPlans/planDosing';
import {useListedPlanRow} from '../../features/medicationPlans/useListedPlanRow';
import {listInvalidFieldLabels} from '../../features/medications/form/medicationFormSchema';
import {useDraftSubmission} from '../../features/medications/form/useDraftSubmission';
import {useMedicationForm} from '../../features/medications/form/useMedicationForm';
import type {Medication} from '../../features/medications/medication';
import {useDeleteMedication, useEditedMedication} from '../../features/medications/medicationHooks';
import type {
  MedicationEditParams,
  RegimenEditParams,
} from '../../features/medications/medicationRouteParams';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {useOverlapCheck} from '../../features/medications/packs/useOverlapCheck';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {PlanWordingCard} from '../../widgets/medicationPlans/PlanWordingCard';
import {DraftQuestionSheet} from '../../widgets/medications/form/DraftQuestionSheet';
import {MedicineFields} from '../../widgets/medications/form/MedicineFields';
import {NoteFields} from '../../widgets/medications/form/NoteFields';
import {ScheduleRows} from '../../widgets/medications/form/ScheduleRows';
import {PackComparison} from '../../widgets/medications/packs/PackComparison';
import {StockFields} from '../../widgets/medications/stock/StockFields';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

type MedicationEditorProps = {
  /** Null for a new medication. Only its value at the first render is used. */
  initialMedication: Medication | null;
  params: MedicationEditParams;
  onSearch: () => void;
  onScan: () => void;
  onEditRegimen: (params: RegimenEditParams) => void;
};

const MedicationEditor = ({
  initialMedication,
  params,
  onSearch,
  onScan,
  onEditRegimen,
}: MedicationEditorProps): ReactElement => {
  const {t, i18n} = useTranslation(['medications', 'common']);
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const [medication] = useState(initialMedication);
  const form = useMedicationForm(medication, params);
  const {control, formState, handleSubmit} = form;
  const {field: ownerField} = useController({control, name: 'profileId'});
  const planRow = useListedPlanRow(medication?.id);
  const {closeForm} = useDiscardGuard(formState.isDirty);
  const deletion = useDeleteMedication();
  const storedRegimen = medication && getLatestRegimen(medication);
  const submission = useDraftSubmission({
    medication,
    isPrescribedWeekly: planRow !== undefined && isWeeklyRow(planRow),
    onSaved: closeForm,
  });
  const {product, expiryDate} = params;
  const overlapCheck = useOverlapCheck(product, submission.submitDraft);

  // The form is longer than the screen, so an invalid field may be out of view.
  const submitForm = handleSubmit(overlapCheck.checkDraft, errors => {
    const fields = listInvalidFieldLabels(errors, i18n).join(', ');
    showToast(t('form.invalid', {fields}), 'warning');
  });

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
        <Button
          title={t('common:save')}
          isBusy={submission.isSaving}
          onPress={() => submitForm()}
        />
      }>
      <OwnerRow
        profileId={ownerField.value}
        onChange={medication ? undefined : ownerField.onChange}
      />
      <PackComparison
        control={control}
        pack={product && {product, expiryDate}}
        overlapCheck={overlapCheck}
        onReplaced={closeForm}
      />
      {planRow && <PlanWordingCard row={planRow} />}
      <MedicineFields control={control} onSearch={onSearch} onScan={onScan} />
      <ScheduleRows
        control={control}
        storedRegimen={storedRegimen}
        onEditRegimen={regimen =>
          onEditRegimen({regimen, storedStartDate: storedRegimen?.startDate})
        }
      />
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
      {submission.question && (
        <DraftQuestionSheet
          question={submission.question}
          isOpen={submission.isQuestionOpen}
          onAnswer={submission.answerQuestion}
          onClose={submission.closeQuestion}
        />
      )}
    </ScrollScreen>
  );
};

export const MedicationEditScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationEdit'>): ReactElement => {
  const {t} = useTranslation('medications');
  const {medicationId} = route.params;
  const query = useEditedMedication(medicationId);

  if (medicationId !== undefined && query.data === undefined) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <MedicationEditor
      key={medicationId}
      initialMedication={query.data ?? null}
      params={route.params}
      onSearch={() => navigation.navigate('ProductPicker')}
      onEditRegimen={params => navigation.navigate('RegimenEdit', params)}
      onScan={() => navigation.navigate('Scanner', {purpose: 'medication'})}
    />
  );
};

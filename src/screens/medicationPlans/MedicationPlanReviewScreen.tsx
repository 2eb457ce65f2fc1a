import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import {
  listOpenQuestions,
  type PlanReview,
  type PlanRowReview,
} from '../../features/medicationPlans/planReview';
import {usePlanReview} from '../../features/medicationPlans/usePlanReview';
import {usePlanSubmission} from '../../features/medicationPlans/usePlanSubmission';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {DosePreviewLines} from '../../widgets/medicationPlans/DosePreviewLines';
import {OmissionSection} from '../../widgets/medicationPlans/OmissionSection';
import {PeriodTimeFields} from '../../widgets/medicationPlans/PeriodTimeFields';
import {PlanHeader} from '../../widgets/medicationPlans/PlanHeader';
import {PlanRowCard} from '../../widgets/medicationPlans/PlanRowCard';
import {PlanRows} from '../../widgets/medicationPlans/PlanRows';
import {QuestionSheet} from '../../widgets/medicationPlans/QuestionSheet';
import {ReviewSummary} from '../../widgets/medicationPlans/ReviewSummary';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

export const MedicationPlanReviewScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationPlanReview'>): ReactElement => {
  const {t} = useTranslation(['medicationPlans', 'common']);
  const {
    planImport,
    review,
    recordsQuery,
    productsQuery,
    setProfileId,
    setTimes,
    setContinuation,
    setAnswer,
    confirmStart,
  } = usePlanReview(route.params);
  const {closeForm} = useDiscardGuard(true);
  const {isSaving, submitPlan} = usePlanSubmission(closeForm);
  const [isAsking, setIsAsking] = useState(false);
  const {plan, profile, times, confirmedStarts} = planImport;
  const isLoadingNames = productsQuery.isFetching;
  const questionCount = review && !isLoadingNames ? listOpenQuestions(review).length : 0;

  const renderRow = (rowReview: PlanRowReview): ReactElement => (
    <PlanRowCard
      review={rowReview}
      isLoadingNames={isLoadingNames}
      dosePreview={
        <DosePreviewLines
          review={rowReview}
          confirmedStarts={confirmedStarts}
          onConfirmStart={confirmStart}
        />
      }
      onAnswer={setAnswer}
      onEdit={() =>
        navigation.navigate('MedicationPlanRow', {
          ...route.params,
          row: rowReview.row,
          rowIndex: rowReview.rowIndex,
          medication: rowReview.medication,
          stepRegimen: rowReview.stepRegimen,
        })
      }
    />
  );

  const renderReview = (planReview: PlanReview): ReactElement => (
    <>
      <ReviewSummary planImport={planImport} review={planReview} />
      <OmissionSection
        kind="removed"
        omissions={planReview.omissions.filter(({isRemoved}) => isRemoved)}
        onChange={setContinuation}
      />
      <PeriodTimeFields
        times={times}
        hasStoredRows={planReview.rows.some(({stored}) => stored)}
        onChange={setTimes}
      />
      <PlanRows rows={plan.rows} reviews={planReview.rows} renderRow={renderRow} />
      <OmissionSection
        kind="unlisted"
        omissions={planReview.omissions.filter(({isRemoved}) => !isRemoved)}
        onChange={setContinuation}
      />
      <Footnote text={t('review.disclaimer')} />
      <QuestionSheet
        review={planReview}
        isOpen={isAsking}
        onAnswer={setAnswer}
        onClose={() => setIsAsking(false)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t('review.title')}
      footer={
        questionCount > 0 ? (
          <Button
            title={t('questions.answer', {count: questionCount})}
            onPress={() => setIsAsking(true)}
          />
        ) : (
          <Button
            title={t(isLoadingNames ? 'review.loadingNames' : 'review.save')}
            isBusy={isSaving || isLoadingNames}
            isDisabled={!review}
            onPress={() => review && submitPlan(planImport, review)}
          />
        )
      }>
      <PlanHeader plan={plan} />
      <OwnerRow profileId={profile.id} onChange={setProfileId} />
      {productsQuery.data?.hasFailed && (
        <Gutter>
          <Banner
            icon={WifiOff}
            title={t('review.namesFailed')}
            message={t('review.namesFailedMessage')}
            action={{title: t('common:retry'), onPress: () => productsQuery.refetch()}}
          />
        </Gutter>
      )}
      <QueryContent query={recordsQuery}>{() => review && renderReview(review)}</QueryContent>
    </ScrollScreen>
  );
};

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {PlanReview} from '../../features/medicationPlans/planReview';
import {usePlanReview} from '../../features/medicationPlans/usePlanReview';
import {usePlanSubmission} from '../../features/medicationPlans/usePlanSubmission';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {OmissionSection} from '../../widgets/medicationPlans/OmissionSection';
import {PeriodTimeFields} from '../../widgets/medicationPlans/PeriodTimeFields';
import {PlanHeader} from '../../widgets/medicationPlans/PlanHeader';
import {PlanRows} from '../../widgets/medicationPlans/PlanRows';
import {ReviewSummary} from '../../widgets/medicationPlans/ReviewSummary';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

export const MedicationPlanReviewScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationPlanReview'>): ReactElement => {
  const {t} = useTranslation(['medicationPlans', 'common']);
  const {planImport, review, recordsQuery, productsQuery, setProfileId, setTimes, setContinuation} =
    usePlanReview(route.params);
  const {closeForm} = useDiscardGuard(true);
  const {isSaving, submitPlan} = usePlanSubmission(closeForm);
  const {plan, profile, times} = planImport;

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
      <PlanRows
        rows={plan.rows}
        reviews={planReview.rows}
        isLoadingNames={productsQuery.isFetching}
        onEdit={({row, rowIndex, medication}) =>
          navigation.navigate('MedicationPlanRow', {...route.params, row, rowIndex, medication})
        }
      />
      <OmissionSection
        kind="unlisted"
        omissions={planReview.omissions.filter(({isRemoved}) => !isRemoved)}
        onChange={setContinuation}
      />
      <Footnote text={t('review.disclaimer')} />
    </>
  );

  return (
    <ScrollScreen
      title={t('review.title')}
      footer={
        <Button
          title={t(productsQuery.isFetching ? 'review.loadingNames' : 'review.save')}
          isBusy={isSaving || productsQuery.isFetching}
          isDisabled={!review}
          onPress={() => review && submitPlan(planImport, review)}
        />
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

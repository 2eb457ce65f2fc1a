import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listUnscheduledRows} from '../../features/medicationPlans/planConsequences';
import type {PlanImport, PlanReview} from '../../features/medicationPlans/planReview';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ChangeBadge} from './ChangeBadge';

const CHANGE_ORDER = ['added', 'changed', 'removed', 'unchanged'] as const;

type ReviewSummaryProps = {planImport: PlanImport; review: PlanReview};

export const ReviewSummary = ({
  planImport: {plan, profile},
  review,
}: ReviewSummaryProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const unscheduledCount = listUnscheduledRows(review).length;
  const countRows = (change: (typeof CHANGE_ORDER)[number]): number =>
    change === 'removed'
      ? review.omissions.filter(({isRemoved}) => isRemoved).length
      : review.rows.filter(row => row.change === change).length;
  return (
    <Gutter>
      {review.warnings.map(warning => (
        <Banner
          key={warning}
          tone="danger"
          message={t(`warnings.${warning}`, {
            patient: plan.patient.fullName,
            profile: profile.name,
          })}
        />
      ))}
      {review.rows.length === 0 && <Banner message={t('review.empty')} />}
      {unscheduledCount > 0 && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          title={t('review.unscheduled', {count: unscheduledCount})}
          message={t('review.unscheduledMessage')}
        />
      )}
      <WrapRow>
        {CHANGE_ORDER.filter(change => countRows(change) > 0).map(change => (
          <ChangeBadge key={change} change={change} rowCount={countRows(change)} />
        ))}
      </WrapRow>
    </Gutter>
  );
};

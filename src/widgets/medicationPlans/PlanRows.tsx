import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanRow} from '../../features/medicationPlans/medicationPlan';
import type {PlanRowReview} from '../../features/medicationPlans/planReview';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type PlanRowsProps = {
  rows: PlanRow[];
  reviews: PlanRowReview[];
  renderRow: (review: PlanRowReview) => ReactElement;
};

/** Every row of the plan, in printed order under the plan's headings. */
export const PlanRows = ({rows, reviews, renderRow}: PlanRowsProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  // The later steps of a taper have no review: the first one's row stands for them.
  const items = rows.flatMap((row, rowIndex) => {
    const review = reviews.find(candidate => candidate.rowIndex === rowIndex);
    return review || row.kind === 'note' ? {row: review?.row ?? row, rowIndex, review} : [];
  });
  return (
    <>
      {items.map(({row, rowIndex, review}, index) => {
        const startsSection = index === 0 || items[index - 1].row.sectionTitle !== row.sectionTitle;
        return (
          <Fragment key={rowIndex}>
            {startsSection && (
              <SectionHeading title={row.sectionTitle ?? t('review.medications')} />
            )}
            {row.kind === 'note' && (
              <RowGroup>
                <RowLayout caption={t('note')} title={row.text} />
              </RowGroup>
            )}
            {review && renderRow(review)}
          </Fragment>
        );
      })}
    </>
  );
};

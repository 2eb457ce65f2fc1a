import type {RowEdits} from './planReview';
import type {RowReview} from './rowReview';

export type MedicationPlanReviewParams = {
  pageTexts: string[];
  /** Set by the row screen on the review that is open. */
  edits?: RowEdits;
};

export type MedicationPlanRowParams = Pick<
  RowReview,
  'row' | 'rowIndex' | 'medication' | 'stepRegimen'
> &
  MedicationPlanReviewParams;

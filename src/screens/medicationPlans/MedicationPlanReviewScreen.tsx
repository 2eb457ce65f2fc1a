import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationPlanReviewScreen = (): ReactElement => (
  <Screen title="MedicationPlanReview">{null}</Screen>
);

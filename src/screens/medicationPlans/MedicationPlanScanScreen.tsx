import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationPlanScanScreen = (): ReactElement => (
  <Screen title="MedicationPlanScan">{null}</Screen>
);

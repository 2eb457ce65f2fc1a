import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationPlanRowScreen = (): ReactElement => (
  <Screen title="MedicationPlanRow">{null}</Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationDetailScreen = (): ReactElement => (
  <Screen title="MedicationDetail">{null}</Screen>
);

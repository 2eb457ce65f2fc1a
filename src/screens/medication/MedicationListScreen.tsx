import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationListScreen = (): ReactElement => (
  <Screen title="MedicationList">{null}</Screen>
);

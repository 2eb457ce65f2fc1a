import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicationEditScreen = (): ReactElement => (
  <Screen title="MedicationEdit">{null}</Screen>
);

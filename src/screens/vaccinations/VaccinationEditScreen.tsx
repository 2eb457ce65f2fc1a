import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const VaccinationEditScreen = (): ReactElement => (
  <Screen title="VaccinationEdit">{null}</Screen>
);

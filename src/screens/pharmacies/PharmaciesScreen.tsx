import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const PharmaciesScreen = (): ReactElement => (
  <Screen title="Pharmacies" isTabRoot>
    {null}
  </Screen>
);

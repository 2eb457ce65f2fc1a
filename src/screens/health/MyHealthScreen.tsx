import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MyHealthScreen = (): ReactElement => (
  <Screen title="MyHealth" isTabRoot>
    {null}
  </Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MoreScreen = (): ReactElement => (
  <Screen title="More" isTabRoot>
    {null}
  </Screen>
);

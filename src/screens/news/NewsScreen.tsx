import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const NewsScreen = (): ReactElement => (
  <Screen title="News" isTabRoot>
    {null}
  </Screen>
);

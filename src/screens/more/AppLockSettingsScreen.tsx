import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const AppLockSettingsScreen = (): ReactElement => (
  <Screen title="AppLockSettings">{null}</Screen>
);

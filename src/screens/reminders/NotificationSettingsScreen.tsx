import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const NotificationSettingsScreen = (): ReactElement => (
  <Screen title="NotificationSettings">{null}</Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const BackupInformationScreen = (): ReactElement => (
  <Screen title="BackupInformation">{null}</Screen>
);

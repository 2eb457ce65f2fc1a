import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const BackupRestoreScreen = (): ReactElement => (
  <Screen title="BackupRestore">{null}</Screen>
);

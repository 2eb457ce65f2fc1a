import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const BackupCreateScreen = (): ReactElement => <Screen title="BackupCreate">{null}</Screen>;

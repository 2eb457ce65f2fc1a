import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const DiaryImportScreen = (): ReactElement => <Screen title="DiaryImport">{null}</Screen>;

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ScannerScreen = (): ReactElement => <Screen title="Scanner">{null}</Screen>;

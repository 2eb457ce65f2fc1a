import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const VaccineListScreen = (): ReactElement => <Screen title="VaccineList">{null}</Screen>;

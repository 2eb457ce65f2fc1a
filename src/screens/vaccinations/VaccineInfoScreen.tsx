import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const VaccineInfoScreen = (): ReactElement => <Screen title="VaccineInfo">{null}</Screen>;

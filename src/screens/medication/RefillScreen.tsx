import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const RefillScreen = (): ReactElement => <Screen title="Refill">{null}</Screen>;

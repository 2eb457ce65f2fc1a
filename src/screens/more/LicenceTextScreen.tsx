import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const LicenceTextScreen = (): ReactElement => <Screen title="LicenceText">{null}</Screen>;

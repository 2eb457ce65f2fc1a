import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const LicencesScreen = (): ReactElement => <Screen title="Licences">{null}</Screen>;

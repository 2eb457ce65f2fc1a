import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const VaccinationsScreen = (): ReactElement => <Screen title="Vaccinations">{null}</Screen>;

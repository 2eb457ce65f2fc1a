import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const AboutScreen = (): ReactElement => <Screen title="About">{null}</Screen>;

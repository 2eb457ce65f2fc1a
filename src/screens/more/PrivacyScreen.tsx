import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const PrivacyScreen = (): ReactElement => <Screen title="Privacy">{null}</Screen>;

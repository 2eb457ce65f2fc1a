import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const TodayScreen = (): ReactElement => <Screen title="Today">{null}</Screen>;

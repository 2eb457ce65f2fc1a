import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const DiariesScreen = (): ReactElement => <Screen title="Diaries">{null}</Screen>;

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const DiaryChartScreen = (): ReactElement => <Screen title="DiaryChart">{null}</Screen>;

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ReportScreen = (): ReactElement => <Screen title="Report">{null}</Screen>;

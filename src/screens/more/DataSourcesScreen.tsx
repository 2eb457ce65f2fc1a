import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const DataSourcesScreen = (): ReactElement => <Screen title="DataSources">{null}</Screen>;

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProductVideoScreen = (): ReactElement => <Screen title="ProductVideo">{null}</Screen>;

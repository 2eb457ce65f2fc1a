import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProductPickerScreen = (): ReactElement => (
  <Screen title="ProductPicker">{null}</Screen>
);

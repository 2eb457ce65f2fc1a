import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProductDetailScreen = (): ReactElement => (
  <Screen title="ProductDetail">{null}</Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const ProductDocumentScreen = (): ReactElement => (
  <Screen title="ProductDocument">{null}</Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const PharmacyDetailScreen = (): ReactElement => (
  <Screen title="PharmacyDetail">{null}</Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const MedicinesScreen = (): ReactElement => (
  <Screen title="Medicines" isTabRoot>
    {null}
  </Screen>
);

import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const OnboardingScreen = (): ReactElement => (
  <Screen title="Onboarding" isTabRoot>
    {null}
  </Screen>
);

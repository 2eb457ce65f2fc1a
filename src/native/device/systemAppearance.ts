import {Appearance} from 'react-native';

import type {SystemAppearance} from '../../shared/dependencies/deviceServices';

export const systemAppearance: SystemAppearance = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};

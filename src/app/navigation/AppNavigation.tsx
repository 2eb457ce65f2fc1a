import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';

import {useTheme} from '../../shared/theme/ThemeContext';
import {LookupFindingSheet} from '../../widgets/medicationPlans/LookupFindingSheet';
import {CabinetEffects} from '../CabinetEffects';
import {ReminderEffects} from '../ReminderEffects';
import {RootStack} from './RootStack';

export const AppNavigation = (): ReactElement => {
  const {colorScheme, colors} = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <RootStack />
      {isReady && <ReminderEffects />}
      {isReady && <CabinetEffects />}
      {isReady && <LookupFindingSheet />}
    </NavigationContainer>
  );
};

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';

import type {RootStackParams} from '../../features/navigation/routes';
import {useTheme} from '../../shared/theme/ThemeContext';
import {useReminders} from '../useReminders';
import {RootStack} from './RootStack';

export const AppNavigation = (): ReactElement => {
  const {colorScheme, colors} = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  useReminders(navigationRef);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <RootStack />
    </NavigationContainer>
  );
};

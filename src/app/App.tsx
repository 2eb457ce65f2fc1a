import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {getServices} from '../features/core/services/services';
import {ServicesContext} from '../features/core/services/ServicesContext';
import {createI18n, resolveLanguage} from '../features/localisation/i18n';
import type {Dependencies} from '../shared/dependencies/dependencies';
import {DependenciesContext} from '../shared/dependencies/DependenciesContext';
import {RenderErrorBoundary} from './RenderErrorBoundary';
import {Startup} from './Startup';
import {useAppQueryClient} from './useAppQueryClient';

type AppProps = {dependencies: Dependencies};

export const App = ({dependencies}: AppProps): ReactElement => {
  const [i18n] = useState(() => createI18n(resolveLanguage('system', dependencies.locale)));
  const queryClient = useAppQueryClient(dependencies);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <I18nextProvider i18n={i18n}>
              <QueryClientProvider client={queryClient}>
                {/* Catches errors of the lock itself. Recovery then starts locked again. */}
                <RenderErrorBoundary>
                  <ServicesContext value={getServices(dependencies)}>
                    <Startup />
                  </ServicesContext>
                </RenderErrorBoundary>
              </QueryClientProvider>
            </I18nextProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

import type {ReactElement} from 'react';

import {ProfilesContext} from '../features/profiles/useProfiles';
import {ServicesContext} from '../features/services/ServicesContext';
import {StoredSettingsContext} from '../features/settings/useSetting';
import {StartFailureScreen} from '../screens/startup/StartFailureScreen';
import {ToastProvider} from '../shared/ui/feedback/ToastProvider';
import {ConfirmationProvider} from '../shared/ui/overlays/ConfirmationProvider';
import {OverlayProvider} from '../shared/ui/overlays/OverlayProvider';
import {AppearanceProvider} from './AppearanceProvider';
import {AppLockGate} from './AppLockGate';
import {AppNavigation} from './navigation/AppNavigation';
import {RenderErrorBoundary} from './RenderErrorBoundary';
import {useStartupData} from './useStartupData';

export const Startup = (): ReactElement => {
  const {data, hasFailed, retryStartup} = useStartupData();
  if (!data) {
    return (
      <AppearanceProvider>
        {hasFailed && <StartFailureScreen onRetry={retryStartup} />}
      </AppearanceProvider>
    );
  }
  return (
    <ServicesContext value={data.services}>
      <StoredSettingsContext value={data.settings}>
        <ProfilesContext value={data.profiles}>
          <AppearanceProvider>
            <AppLockGate>
              <RenderErrorBoundary>
                <ToastProvider>
                  <OverlayProvider>
                    <ConfirmationProvider>
                      <AppNavigation />
                    </ConfirmationProvider>
                  </OverlayProvider>
                </ToastProvider>
              </RenderErrorBoundary>
            </AppLockGate>
          </AppearanceProvider>
        </ProfilesContext>
      </StoredSettingsContext>
    </ServicesContext>
  );
};

import type {PropsWithChildren, ReactElement} from 'react';

import {StoredSettingsContext} from '../features/core/settings/useSetting';
import {ProfilesContext} from '../features/profiles/useProfiles';
import {ToastProvider} from '../shared/ui/feedback/ToastProvider';
import {ConfirmationProvider} from '../shared/ui/overlays/ConfirmationProvider';
import {OverlayProvider} from '../shared/ui/overlays/OverlayProvider';
import {AppearanceProvider} from './AppearanceProvider';
import {AppLockGate} from './AppLockGate';
import {AppNavigation} from './navigation/AppNavigation';
import {StartFailureStack} from './navigation/StartFailureStack';
import {RenderErrorBoundary} from './RenderErrorBoundary';
import {useStartupData} from './useStartupData';

const FeedbackProviders = ({children}: PropsWithChildren): ReactElement => (
  <ToastProvider>
    <OverlayProvider>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </OverlayProvider>
  </ToastProvider>
);

export const Startup = (): ReactElement => {
  const {data, isFetched, refetch} = useStartupData();
  if (!data) {
    return (
      <AppearanceProvider>
        {isFetched && (
          <FeedbackProviders>
            <StartFailureStack onRetry={() => refetch()} />
          </FeedbackProviders>
        )}
      </AppearanceProvider>
    );
  }
  return (
    <StoredSettingsContext value={data.settings}>
      <ProfilesContext value={data.profiles}>
        <AppearanceProvider>
          <AppLockGate>
            <RenderErrorBoundary>
              <FeedbackProviders>
                <AppNavigation />
              </FeedbackProviders>
            </RenderErrorBoundary>
          </AppLockGate>
        </AppearanceProvider>
      </ProfilesContext>
    </StoredSettingsContext>
  );
};

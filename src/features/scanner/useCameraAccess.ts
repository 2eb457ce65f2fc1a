import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useIsAppLocked} from '../appLock/useIsAppLocked';

type CameraAccess = {
  permission: 'pending' | 'granted' | 'denied';
  /** The screen is focused and the app is unlocked and in the foreground. */
  isScreenVisible: boolean;
};

/** Asks for the permission once. A change in the system settings is read on return from them. */
export const useCameraAccess = (): CameraAccess => {
  const {appLifecycle, cameraPermission} = useDependencies();
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribeToState, appLifecycle.getState);
  const isAppLocked = useIsAppLocked();
  const isScreenVisible = useIsFocused() && lifecycleState === 'active' && !isAppLocked;
  const [isRequestSettled, setIsRequestSettled] = useState(false);

  useEffect(() => {
    const settleRequest = (): void => setIsRequestSettled(true);
    cameraPermission.requestPermission().then(settleRequest, settleRequest);
  }, [cameraPermission]);

  if (cameraPermission.isGranted()) {
    return {permission: 'granted', isScreenVisible};
  }
  return {permission: isRequestSettled ? 'denied' : 'pending', isScreenVisible};
};

import {createContext, useSyncExternalStore} from 'react';

import {useRequiredContext} from '../../shared/react/useRequiredContext';
import type {AppLock, LockState} from './appLock';

export const AppLockContext = createContext<AppLock | null>(null);

export const useAppLock = (): LockState & {appLock: AppLock} => {
  const appLock = useRequiredContext(AppLockContext, 'AppLockContext');
  return {...useSyncExternalStore(appLock.subscribeToState, appLock.getState), appLock};
};

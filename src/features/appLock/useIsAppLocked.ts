import {createContext, useContext} from 'react';

export const IsAppLockedContext = createContext(false);

/** Screens stay mounted and focused behind the lock. */
export const useIsAppLocked = (): boolean => useContext(IsAppLockedContext);

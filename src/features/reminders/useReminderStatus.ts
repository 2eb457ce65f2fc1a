import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../core/services/ServicesContext';
import {getReminderState, type SyncResult} from './reminderState';
import {syncReminders} from './reminderSync';

/** Returns the outcome of the last synchronisation. */
export const useReminderStatus = (): SyncResult => {
  const state = getReminderState(useServices());
  return useSyncExternalStore(state.resultEvents.addListener, () => state.lastResult);
};

/** Returns a function that starts a synchronisation. `useReminderStatus` reports a failure. */
export const useStartReminderSync = (): (() => void) => {
  const services = useServices();
  return useCallback(() => {
    syncReminders(services).catch(() => {});
  }, [services]);
};

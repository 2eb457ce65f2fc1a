import type {Unsubscribe} from '../../../shared/dependencies/deviceServices';
import type {Services} from '../services/services';

/** Calls `listener` when a failed request may succeed: on reconnection and in the foreground. */
export const subscribeToRetryEvents = (
  {appLifecycle, networkState}: Services,
  listener: () => void,
): Unsubscribe => {
  const unsubscribers = [
    networkState.subscribeToConnection(isConnected => isConnected && listener()),
    appLifecycle.subscribeToState(state => state === 'active' && listener()),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};

import {AppState, type AppStateStatus} from 'react-native';

import type {AppLifecycle, LifecycleState} from '../../shared/dependencies/deviceServices';

const toLifecycleState = (status: AppStateStatus): LifecycleState =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribeToState: listener => {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};

import NetInfo from '@react-native-community/netinfo';

import type {NetworkState} from '../../shared/dependencies/deviceServices';

export const createNetworkState = (): NetworkState => {
  // By default NetInfo polls a Google address on iOS. `configure` drops existing listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribeToConnection: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
};

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../../types/services/device';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The library's default probe goes to a Google host. `configure` drops existing listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability` });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
      // iOS reports no change that happened in the background.
      const foregroundSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        foregroundSubscription.remove();
      };
    },
  };
}

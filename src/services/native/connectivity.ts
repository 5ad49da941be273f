import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../../types/services/device';
import { subscribeToForeground } from '../foreground';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The library's default probe goes to a Google host. `configure` drops existing listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability` });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
      // iOS reports no change that happened in the background.
      const unsubscribeFromForeground = subscribeToForeground(() => void NetInfo.refresh());
      return () => {
        unsubscribe();
        unsubscribeFromForeground();
      };
    },
  };
}

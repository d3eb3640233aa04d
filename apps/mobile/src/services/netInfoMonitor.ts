import * as NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './types';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host. The app contacts the slot service only.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectionChanged(handler) {
      // `isConnected` is null while the state is unknown; requests are then worth trying.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
      // NetInfo misses changes that happen while the app is suspended.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetworkAdapter(apiUrl) {
  return {
    /** Calls `listener(isConnected)` with the current state, and on each change. */
    subscribe(listener) {
      // NetInfo would otherwise poll a Google address on iOS.
      NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz` });
      // `isConnected` is null while unknown, and the app should try the network then.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false));
      // iOS reports no change that happens while the app is in the background.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') NetInfo.refresh();
      });
    },
  };
}

export function createSocket(url, token) {
  return new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}

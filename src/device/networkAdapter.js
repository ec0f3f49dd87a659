import NetInfo from '@react-native-community/netinfo';

export function createNetworkAdapter(apiUrl) {
  return {
    /** Calls `listener(isConnected)` with the current state, and on each change. */
    subscribe(listener) {
      // NetInfo would otherwise poll a Google address on iOS.
      NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz` });
      // `isConnected` is null while unknown, and the app should try the network then.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}

export function createSocket(url, token) {
  return new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}

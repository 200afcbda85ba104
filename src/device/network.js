import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // NetInfo would otherwise probe a Google address. The API layer tracks reachability.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  return {
    // `isConnected` is null until the first reading.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "../../interfaces/Connectivity";

export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // By default NetInfo polls a Google server on iOS and trusts the system on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // `isInternetReachable` is null while a check runs, which keeps the last known value.
    const nextIsOnline = isConnected !== false && (isInternetReachable ?? isOnline);
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
